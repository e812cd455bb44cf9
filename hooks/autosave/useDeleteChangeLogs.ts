import { useQueryClient } from "@tanstack/react-query";
import type { Agent } from "@/api/generated/types.gen";
import { queryKeys } from "@/constants/queryKeys";
import { useDevice } from "@/hooks/useDevice";
import { getChangeLogDirectory } from "@/services/autosave/changeLog";

/** Deletes the unsaved changes of one document or, without `documentId`, all of the agent's. */
export function useDeleteChangeLogs(): (documentId?: string) => Promise<void> {
  const { files } = useDevice();
  const queryClient = useQueryClient();
  return async (documentId) => {
    const agent = queryClient.getQueryData<Agent>(queryKeys.account);
    if (agent)
      await files.deleteDirectory(getChangeLogDirectory(agent.id, documentId));
  };
}
