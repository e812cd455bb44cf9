import { requestJson } from "@/api/client";
import type { PageList } from "@/api/generated/types.gen";
import { zPageList } from "@/api/generated/zod.gen";

export function getPages(
  documentId: string,
  signal: AbortSignal,
): Promise<PageList> {
  return requestJson(zPageList, `/documents/${documentId}/pages`, { signal });
}
