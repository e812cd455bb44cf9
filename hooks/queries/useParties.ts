import { useQueryClient } from "@tanstack/react-query";
import { type PartiesUpdate, saveParties } from "@/api/endpoints/parties";
import { isTransientError } from "@/api/errors";
import type { Document } from "@/api/generated/types.gen";
import { queryKeys } from "@/constants/queryKeys";
import { replaceQueryData } from "@/lib/replaceQueryData";

/** Not a mutation, because the caller's `SaveQueue` owns ordering, retries and state. */
export function useSaveParties(
  documentId: string,
): (update: PartiesUpdate) => Promise<void> {
  const queryClient = useQueryClient();
  const queryKey = queryKeys.document(documentId);

  return async (update) => {
    const partyList = await saveParties(documentId, update).catch(
      (error: unknown) => {
        // A refusal can mean that the document has been sent since it was cached.
        if (!isTransientError(error))
          void queryClient.invalidateQueries({ queryKey });
        throw error;
      },
    );
    await replaceQueryData<Document>(
      queryClient,
      queryKey,
      (document) => document && { ...document, ...partyList },
    );
  };
}
