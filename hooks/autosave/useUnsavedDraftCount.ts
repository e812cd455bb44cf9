import { useQuery, useQueryClient } from "@tanstack/react-query";
import { queryKeys } from "@/constants/queryKeys";
import { ACCOUNT_QUERY_OPTIONS } from "@/hooks/queries/useAccount";
import { useDevice } from "@/hooks/useDevice";
import { countUnsavedDrafts } from "@/services/autosave/changeLog";

/** The number of drafts with unsaved changes, read from disk whenever `isEnabled` becomes true. */
export function useUnsavedDraftCount(isEnabled: boolean): number {
  const { files } = useDevice();
  const queryClient = useQueryClient();
  const { data: draftCount = 0 } = useQuery({
    queryKey: queryKeys.unsavedDraftCount,
    queryFn: async () => {
      const agent = await queryClient.ensureQueryData(ACCOUNT_QUERY_OPTIONS);
      return countUnsavedDrafts(files, agent.id);
    },
    enabled: isEnabled,
    networkMode: "always",
  });
  return draftCount;
}
