import { requestJson } from "@/api/client";
import type { Document, DocumentList } from "@/api/generated/types.gen";
import { zDocument, zDocumentList } from "@/api/generated/zod.gen";

const PAGE_SIZE = 30;

export type DocumentTab = "inProgress" | "completed" | "drafts";

/** A search covers every tab. */
export type DocumentFilter = { tab: DocumentTab } | { search: string };

export function listDocuments(
  filter: DocumentFilter,
  cursor: string | null,
  signal: AbortSignal,
): Promise<DocumentList> {
  return requestJson(zDocumentList, "/documents", {
    searchParams: { ...filter, limit: PAGE_SIZE, ...(cursor && { cursor }) },
    signal,
  });
}

export function getDocument(
  documentId: string,
  signal: AbortSignal,
): Promise<Document> {
  return requestJson(zDocument, `/documents/${documentId}`, { signal });
}
