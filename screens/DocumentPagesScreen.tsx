export default function DocumentPagesScreen(): null {
  return null;
}
