import type { DocumentList, DocumentSummary } from "@/api/generated/types.gen";

/** A document can appear in two pages if it changes between their requests. */
export function mergePages(pages: DocumentList[]): DocumentSummary[] {
  const documents = pages.flatMap((page) => page.documents);
  return [
    ...new Map(documents.map((document) => [document.id, document])).values(),
  ];
}

/** The offline search: every word of `search` must occur in the title, a party's name or an address. */
export function filterDocuments(
  documents: DocumentSummary[],
  search: string,
): DocumentSummary[] {
  const words = normalizeText(search).split(/\s+/);
  return documents.filter(({ title, parties }) => {
    const text = normalizeText(
      [title, ...parties.flatMap(({ name, email }) => [name, email])].join(" "),
    );
    return words.every((word) => text.includes(word));
  });
}

/** Removes case and diacritics. */
function normalizeText(text: string): string {
  return text
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .toLowerCase();
}
