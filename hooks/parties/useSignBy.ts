import { skipToken, useQuery, useQueryClient } from "@tanstack/react-query";
import { queryKeys } from "@/constants/queryKeys";
import { PERSISTED_QUERY_OPTIONS } from "@/lib/queryPersister";

/**
 * The server receives the deadline only at Send. Until then it lives in the
 * persisted cache, so that it survives leaving the screen and a restart.
 */
export function useSignBy(
  documentId: string,
): [Date | null, (signBy: Date | null) => void] {
  const queryClient = useQueryClient();
  const queryKey = queryKeys.signBy(documentId);
  const { data: timestamp } = useQuery<string | null>({
    ...PERSISTED_QUERY_OPTIONS,
    queryKey,
    queryFn: skipToken,
  });
  return [
    timestamp ? new Date(timestamp) : null,
    (signBy) =>
      queryClient.setQueryData(queryKey, signBy?.toISOString() ?? null),
  ];
}
