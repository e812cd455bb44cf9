export default function FieldReviewScreen(): null {
  return null;
}
