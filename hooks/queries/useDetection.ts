import {
  type UseMutationResult,
  type UseQueryResult,
  useMutation,
  useQuery,
  useQueryClient,
} from "@tanstack/react-query";
import { skipDetection, waitForDetection } from "@/api/endpoints/detection";
import type { DetectionResult } from "@/api/generated/types.gen";
import { queryKeys } from "@/constants/queryKeys";
import { getFieldsQueryOptions } from "./useFields";

/**
 * Succeeds once detection has ended and the fields that it saved are cached.
 * A failed detection has no results. A new `pageCount` waits again.
 */
export function useDetection(
  documentId: string,
  pageCount: number,
): UseQueryResult<DetectionResult[]> {
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: [...queryKeys.detection(documentId), pageCount],
    queryFn: async ({ signal }) => {
      const results = await waitForDetection(documentId, signal).catch(
        (error: unknown) => {
          if (signal.aborted) throw error;
          return [];
        },
      );
      const fieldsQuery = getFieldsQueryOptions(documentId);
      // A read that began during detection would lack its fields.
      await queryClient.cancelQueries({ queryKey: fieldsQuery.queryKey });
      await queryClient.fetchQuery(fieldsQuery);
      void queryClient.invalidateQueries({
        queryKey: queryKeys.document(documentId),
      });
      return results;
    },
    staleTime: Number.POSITIVE_INFINITY,
    gcTime: 0,
    retry: false,
  });
}

/** The server then answers the request that `useDetection` is waiting for. */
export function useSkipDetection(
  documentId: string,
): UseMutationResult<void, Error, void> {
  return useMutation({ mutationFn: () => skipDetection(documentId) });
}
