import {
  type UseQueryResult,
  useQuery,
  useQueryClient,
} from "@tanstack/react-query";
import { queryKeys } from "@/constants/queryKeys";
import { ACCOUNT_QUERY_OPTIONS } from "@/hooks/queries/useAccount";
import { useDevice } from "@/hooks/useDevice";
import {
  ChangeLog,
  type ChangeLogFormat,
  getChangeLogDirectory,
} from "@/services/autosave/changeLog";

/** Loads the signed-in agent's log from disk. Every caller receives the same instance. */
export function useChangeLog<Value, Item extends object>(
  documentId: string,
  format: ChangeLogFormat<Value, Item>,
): UseQueryResult<ChangeLog<Value, Item>> {
  const { files } = useDevice();
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: queryKeys.changeLog(documentId, format.name),
    queryFn: async () => {
      const agent = await queryClient.ensureQueryData(ACCOUNT_QUERY_OPTIONS);
      const directory = getChangeLogDirectory(agent.id, documentId);
      const changeLog = new ChangeLog(files, directory, format);
      await changeLog.loadChanges();
      return changeLog;
    },
    networkMode: "always",
    staleTime: "static",
  });
}
