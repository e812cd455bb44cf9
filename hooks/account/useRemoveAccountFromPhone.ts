import { useDeleteChangeLogs } from "@/hooks/autosave/useDeleteChangeLogs";
import { useCaptureContext } from "@/hooks/capture/useCaptureContext";
import { type SessionEndReason, useSession } from "@/hooks/useSession";

type RemovalReason = Exclude<SessionEndReason, "expired">;

/** Ends the session and deletes this agent's unfinished captures and unsaved changes, which an expired session keeps. */
export function useRemoveAccountFromPhone(): (
  reason: RemovalReason,
) => Promise<void> {
  const { endSession } = useSession();
  const { store } = useCaptureContext();
  const deleteChangeLogs = useDeleteChangeLogs();
  return async (reason) => {
    await Promise.allSettled([
      endSession(reason),
      store?.deleteAllCaptures(),
      deleteChangeLogs(),
    ]);
  };
}
