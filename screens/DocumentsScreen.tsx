export default function DocumentsScreen(): null {
  return null;
}
