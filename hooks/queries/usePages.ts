import { type UseQueryResult, useQuery } from "@tanstack/react-query";
import { getPages } from "@/api/endpoints/pages";
import type { PageList } from "@/api/generated/types.gen";
import { queryKeys } from "@/constants/queryKeys";

/** Image URLs last 5 minutes. Unlike `urlsExpireAt`, an interval works with a wrong device clock. */
const URL_RENEWAL_INTERVAL_MS = 3 * 60_000;

export function usePages(documentId: string): UseQueryResult<PageList> {
  return useQuery({
    queryKey: queryKeys.pages(documentId),
    queryFn: ({ signal }) => getPages(documentId, signal),
    refetchInterval: URL_RENEWAL_INTERVAL_MS,
    gcTime: 0,
  });
}
