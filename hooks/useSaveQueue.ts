import { useEffect, useState } from "react";
import { isTransientError } from "@/api/errors";
import { SaveQueue, type SaveState } from "@/services/fields/saveQueue";
import { useIsOnline } from "./useIsOnline";

export type Autosave<Value> = { queue: SaveQueue<Value>; saveState: SaveState };

/** Only the first render's `save` is used. */
export function useSaveQueue<Value>(
  save: (value: Value) => Promise<unknown>,
): Autosave<Value> {
  const isOnline = useIsOnline();
  const [saveState, setSaveState] = useState<SaveState>({ status: "saved" });
  const [queue] = useState(
    () =>
      new SaveQueue({
        save,
        isRetryable: isTransientError,
        onStateChange: setSaveState,
      }),
  );

  useEffect(() => {
    if (isOnline) void queue.flush();
  }, [isOnline, queue]);

  // A retry after leaving could overwrite later edits, or run in another session.
  useEffect(() => () => queue.clear(), [queue]);

  return { queue, saveState };
}
