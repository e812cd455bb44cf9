export default function NewDocumentScreen(): null {
  return null;
}
