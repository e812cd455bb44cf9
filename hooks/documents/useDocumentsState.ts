import { useFocusEffect } from "@react-navigation/native";
import { useQueryClient } from "@tanstack/react-query";
import { useCallback, useMemo, useState } from "react";
import type { DocumentTab } from "@/api/endpoints/documents";
import type { DocumentSummary } from "@/api/generated/types.gen";
import { queryKeys } from "@/constants/queryKeys";
import {
  hasListOverRefetchLimit,
  truncateDocumentLists,
  useDocumentList,
} from "@/hooks/queries/useDocuments";
import { useIsOnline } from "@/hooks/useIsOnline";
import { filterDocuments, mergePages } from "@/services/documents/list";

export type DocumentsState = {
  /** Undefined until the selected tab or search has loaded. */
  documents: DocumentSummary[] | undefined;
  inProgressCount: number;
  isAccountEmpty: boolean;
  isLoading: boolean;
  isLoadingMore: boolean;
  isRefreshing: boolean;
  error: Error | null;
  refresh: () => void;
  /** Call at the top of the list, where dropping later pages does not move it. */
  refreshLongLists: () => void;
  loadMore: () => void;
  retry: () => void;
};

/** A non-empty `search` takes precedence over `tab`. */
export function useDocumentsState(
  tab: DocumentTab,
  search: string,
): DocumentsState {
  const isOnline = useIsOnline();
  const listRefresh = useListRefresh();
  // Every tab loads at once, so that switching is instant and all three are saved for offline use.
  const tabQueries = {
    inProgress: useDocumentList({ tab: "inProgress" }),
    completed: useDocumentList({ tab: "completed" }),
    drafts: useDocumentList({ tab: "drafts" }),
  };
  const searchQuery = useDocumentList({ search });
  const query = search ? searchQuery : tabQueries[tab];
  const tabPages = Object.values(tabQueries).flatMap(
    ({ data }) => data?.pages ?? [],
  );
  const isAccountEmpty = tabPages.every((page) => page.documents.length === 0);

  const loadedDocuments = useMemo(
    () => query.data && mergePages(query.data.pages),
    [query.data],
  );
  const documents =
    search && !isOnline
      ? filterDocuments(mergePages(tabPages), search)
      : loadedDocuments;
  const awaitedQueries = isAccountEmpty
    ? [query, ...Object.values(tabQueries)]
    : [query];

  async function loadMore(): Promise<void> {
    if (!query.hasNextPage || query.isFetchingNextPage) return;
    // `fetchNextPage` would cancel a running refetch and leave the loaded rows stale.
    if (query.isRefetching) await query.refetch({ cancelRefetch: false });
    await query.fetchNextPage({ cancelRefetch: false });
  }

  return {
    ...listRefresh,
    documents,
    inProgressCount: tabQueries.inProgress.data?.pages[0]?.inProgressCount ?? 0,
    isAccountEmpty,
    isLoading:
      isOnline &&
      awaitedQueries.some(
        ({ isPending, isPlaceholderData }) => isPending || isPlaceholderData,
      ),
    isLoadingMore: query.isFetchingNextPage,
    error: query.error,
    loadMore,
    retry: () =>
      void (query.isFetchNextPageError
        ? query.fetchNextPage()
        : query.refetch()),
  };
}

function useListRefresh(): Pick<
  DocumentsState,
  "isRefreshing" | "refresh" | "refreshLongLists"
> {
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);

  useFocusEffect(
    useCallback(() => {
      void queryClient.invalidateQueries(
        { queryKey: queryKeys.documentLists },
        { cancelRefetch: false },
      );
    }, [queryClient]),
  );

  function reloadLists(): Promise<void> {
    truncateDocumentLists(queryClient);
    return queryClient.invalidateQueries({ queryKey: queryKeys.documentLists });
  }

  async function refresh(): Promise<void> {
    setIsRefreshing(true);
    await reloadLists();
    setIsRefreshing(false);
  }

  function refreshLongLists(): void {
    if (hasListOverRefetchLimit(queryClient)) void reloadLists();
  }

  return { isRefreshing: isRefreshing && isOnline, refresh, refreshLongLists };
}
