import {
  type InfiniteData,
  keepPreviousData,
  type QueryClient,
  type UseInfiniteQueryResult,
  type UseQueryOptions,
  type UseQueryResult,
  useInfiniteQuery,
  useQuery,
} from "@tanstack/react-query";
import {
  type DocumentFilter,
  getDocument,
  listDocuments,
} from "@/api/endpoints/documents";
import type { Document, DocumentList } from "@/api/generated/types.gen";
import { queryKeys } from "@/constants/queryKeys";
import { keepFirstPage, PERSISTED_QUERY_OPTIONS } from "@/lib/queryPersister";

export function useDocumentList(
  filter: DocumentFilter,
): UseInfiniteQueryResult<InfiniteData<DocumentList>> {
  return useInfiniteQuery({
    ...("tab" in filter && PERSISTED_QUERY_OPTIONS),
    queryKey: queryKeys.documentList(filter),
    queryFn: ({ pageParam, signal }) =>
      listDocuments(filter, pageParam, signal),
    initialPageParam: null as string | null,
    getNextPageParam: (lastPage) => lastPage.nextCursor,
    enabled: "tab" in filter || filter.search !== "",
    placeholderData: "search" in filter ? keepPreviousData : undefined,
  });
}

/** A refetch requests every loaded page in sequence, so pages that are off screen are dropped. */
export function truncateDocumentLists(queryClient: QueryClient): void {
  queryClient.setQueriesData<InfiniteData<DocumentList>>(
    { queryKey: queryKeys.documentLists },
    (data) => (data && data.pages.length > 1 ? keepFirstPage(data) : undefined),
  );
}

export function useDocument(
  documentId: string,
  options?: Pick<UseQueryOptions<Document>, "refetchInterval" | "enabled">,
): UseQueryResult<Document> {
  return useQuery({
    ...PERSISTED_QUERY_OPTIONS,
    ...options,
    queryKey: queryKeys.document(documentId),
    queryFn: ({ signal }) => getDocument(documentId, signal),
  });
}

/** Stores the `Document` that a mutation returned, and refreshes the lists. */
export async function cacheDocument(
  queryClient: QueryClient,
  document: Document,
): Promise<void> {
  const queryKey = queryKeys.document(document.id);
  // A poll that began before the change would restore the old values.
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, document);
  void queryClient.invalidateQueries({ queryKey: queryKeys.documentLists });
}
