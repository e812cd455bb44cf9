export default function PartiesScreen(): null {
  return null;
}
