function splitWords(name: string): string[] {
  return name.split(/\s+/).filter(Boolean);
}

export function getFirstName(name: string): string {
  return splitWords(name)[0] ?? "";
}

/** The first letters of the first and last words. */
export function getInitials(name: string): string {
  const [firstWord = "", ...otherWords] = splitWords(name);
  // `Array.from` iterates by code point, so it never splits a surrogate pair.
  const [firstLetter = ""] = Array.from(firstWord);
  const [lastLetter = ""] = Array.from(otherWords.at(-1) ?? "");
  return (firstLetter + lastLetter).toUpperCase();
}

/** "Maria", "Maria and Sam", "Maria, Sam and you". Hermes has no `Intl.ListFormat`. */
export function joinNames(names: string[]): string {
  if (names.length < 2) return names.join("");
  return `${names.slice(0, -1).join(", ")} and ${names.at(-1)}`;
}
