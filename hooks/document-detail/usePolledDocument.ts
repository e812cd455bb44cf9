import { useIsFocused } from "@react-navigation/native";
import type { UseQueryResult } from "@tanstack/react-query";
import type { Document } from "@/api/generated/types.gen";
import { useDocument } from "@/hooks/queries/useDocuments";

const POLL_INTERVAL_MS = 5_000;

/** Polls while the screen is focused. The query client pauses it in the background. */
export function usePolledDocument(
  documentId: string,
): UseQueryResult<Document> {
  return useDocument(documentId, {
    enabled: useIsFocused(),
    // Without data, each poll would replace the error message with the skeleton.
    refetchInterval: ({ state }) => (state.data ? POLL_INTERVAL_MS : false),
  });
}
