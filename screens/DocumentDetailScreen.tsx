export default function DocumentDetailScreen(): null {
  return null;
}
