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
import type {
  Document,
  DocumentList,
  DocumentSummary,
} from "@/api/generated/types.gen";
import { zDocumentSummary } from "@/api/generated/zod.gen";
import { queryKeys } from "@/constants/queryKeys";
import { keepFirstPage, PERSISTED_QUERY_OPTIONS } from "@/lib/queryPersister";
import { replaceQueryData } from "@/lib/replaceQueryData";

/** A refetch requests every loaded page in sequence, so a longer list is not refetched. */
const MAX_REFETCHED_PAGE_COUNT = 3;

function exceedsRefetchLimit(list: InfiniteData<unknown> | undefined): boolean {
  return list !== undefined && list.pages.length > MAX_REFETCHED_PAGE_COUNT;
}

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
    staleTime: ({ state }) => (exceedsRefetchLimit(state.data) ? "static" : 0),
    enabled: "tab" in filter || filter.search !== "",
    placeholderData: "search" in filter ? keepPreviousData : undefined,
  });
}

export function hasListOverRefetchLimit(queryClient: QueryClient): boolean {
  return queryClient
    .getQueriesData<InfiniteData<DocumentList>>({
      queryKey: queryKeys.documentLists,
    })
    .some(([, list]) => exceedsRefetchLimit(list));
}

/** Updates a row, or removes it for null, in the lists that are too long to refetch. */
export function replaceListRow(
  queryClient: QueryClient,
  documentId: string,
  document: Document | null,
): void {
  function updateRow(row: DocumentSummary): DocumentSummary[] {
    if (row.id !== documentId) return [row];
    // Parsing strips the properties that a row does not have.
    return document ? [zDocumentSummary.parse({ ...row, ...document })] : [];
  }
  const updatePage = (page: DocumentList): DocumentList => ({
    ...page,
    documents: page.documents.flatMap(updateRow),
  });
  queryClient.setQueriesData<InfiniteData<DocumentList>>(
    { queryKey: queryKeys.documentLists },
    (list) =>
      list && exceedsRefetchLimit(list)
        ? { ...list, pages: list.pages.map(updatePage) }
        : undefined,
  );
}

/** Drops all but the first page of each list. */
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
    queryFn: async ({ client, signal }) => {
      const document = await getDocument(documentId, signal);
      replaceListRow(client, documentId, document);
      return document;
    },
  });
}

/** Stores the `Document` that a mutation returned, and refreshes the lists. */
export async function cacheDocument(
  queryClient: QueryClient,
  document: Document,
): Promise<void> {
  await replaceQueryData(
    queryClient,
    queryKeys.document(document.id),
    document,
  );
  replaceListRow(queryClient, document.id, document);
  void queryClient.invalidateQueries({ queryKey: queryKeys.documentLists });
}
