/** Returns the first letters of the first and last words of `name`, without a suffix such as "Jr.". */
export function getInitials(name: string): string {
  const letters = name
    .replace(/,?\s+(Jr|Sr|II|III|IV)\.?$/, "")
    .split(/\s+/)
    .flatMap((word) => /[\p{L}\p{N}]/u.exec(word)?.[0] ?? []);
  const [first = "", ...others] = letters;
  return (first + (others.at(-1) ?? "")).toUpperCase();
}

export function formatCount(
  count: number,
  singular: string,
  plural = `${singular}s`,
): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** Joins `items` as "A", "A and B" or "A, B and C". */
export function formatList(items: string[]): string {
  return new Intl.ListFormat("en-GB").format(items);
}
