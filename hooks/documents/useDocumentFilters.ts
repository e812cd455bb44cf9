import { useQueryClient } from "@tanstack/react-query";
import { useState } from "react";
import type { DocumentTab } from "@/api/endpoints/documents";
import { truncateDocumentLists } from "@/hooks/queries/useDocuments";
import { useBackButton } from "@/hooks/useBackButton";
import { useDebouncedValue } from "@/hooks/useDebouncedValue";

const SEARCH_DEBOUNCE_MS = 250;

export type DocumentFilters = {
  tab: DocumentTab;
  /** The text in the search field, or null while the field is closed. */
  searchText: string | null;
  /** `searchText`, trimmed and debounced. */
  search: string;
  selectTab: (tab: DocumentTab) => void;
  setSearchText: (searchText: string | null) => void;
};

export function useDocumentFilters(): DocumentFilters {
  const queryClient = useQueryClient();
  const [tab, setTab] = useState<DocumentTab>("inProgress");
  const [searchText, setSearchText] = useState<string | null>(null);
  const debouncedSearch = useDebouncedValue(
    searchText?.trim() ?? "",
    SEARCH_DEBOUNCE_MS,
  );

  useBackButton(searchText !== null, () => setSearchText(null));

  function selectTab(nextTab: DocumentTab): void {
    truncateDocumentLists(queryClient);
    setTab(nextTab);
  }

  return {
    tab,
    searchText,
    search: searchText ? debouncedSearch : "",
    selectTab,
    setSearchText,
  };
}
