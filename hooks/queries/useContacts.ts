import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { searchContacts } from "@/api/endpoints/contacts";
import type { Contact } from "@/api/generated/types.gen";
import { queryKeys } from "@/constants/queryKeys";
import { useDebouncedValue } from "@/hooks/useDebouncedValue";

const SEARCH_DELAY_MS = 150;

/** The agent's earlier parties that match `text`. Suggestions are optional, so a failure yields none. */
export function useContacts(text: string): Contact[] {
  const search = useDebouncedValue(text.trim(), SEARCH_DELAY_MS);
  const { data } = useQuery({
    queryKey: queryKeys.contacts(search),
    queryFn: ({ signal }) => searchContacts(search, signal),
    enabled: search !== "",
    placeholderData: keepPreviousData,
  });
  return search && data ? data.contacts : [];
}
