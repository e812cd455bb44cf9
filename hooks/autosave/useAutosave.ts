import { useEffect, useState } from "react";
import { isTransientError } from "@/api/errors";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useToast } from "@/hooks/useToast";
import type { ChangeLog } from "@/services/autosave/changeLog";
import { SaveQueue, type SaveState } from "@/services/autosave/saveQueue";

const CONFLICT_MESSAGE =
  "This draft was edited somewhere else, which replaced some of your unsaved changes.";

type Autosave<Value> = {
  saveState: SaveState;
  /** Starts from the server's `savedValue`, and saves `shownValue` if it differs. */
  resumeEdits: (savedValue: Value, shownValue: Value) => void;
  saveEdit: (value: Value) => void;
  /** Resolves to whether every edit is saved. */
  flushEdits: () => Promise<boolean>;
  discardEdits: () => void;
};

/** Saves each edit, and keeps it in `changeLog` until then. The arguments must not change. */
export function useAutosave<Value, Item extends object>(
  changeLog: ChangeLog<Value, Item>,
  save: (value: Value) => Promise<unknown>,
): Autosave<Value> {
  const isOnline = useIsOnline();
  const showToast = useToast();
  const [saveState, setSaveState] = useState<SaveState>({ status: "saved" });
  const [queue] = useState(
    () =>
      new SaveQueue<Value>({
        save: (value) => save(value).then(() => changeLog.recordSave(value)),
        isRetryable: isTransientError,
        onStateChange: setSaveState,
      }),
  );

  useEffect(() => {
    if (isOnline) void queue.flush();
  }, [isOnline, queue]);

  // A retry after leaving could overwrite later edits, or run in another session.
  useEffect(() => () => queue.clear(), [queue]);

  return {
    saveState,
    resumeEdits(savedValue, shownValue) {
      const { conflictCount } = changeLog.rebaseChanges(savedValue);
      if (conflictCount > 0)
        showToast({ tone: "error", message: CONFLICT_MESSAGE });
      changeLog.recordEdit(shownValue);
      if (changeLog.hasChanges() || queue.hasUnsavedValue())
        queue.enqueue(shownValue);
    },
    saveEdit(value) {
      changeLog.recordEdit(value);
      queue.enqueue(value);
    },
    flushEdits: () => queue.flush(),
    discardEdits() {
      queue.clear();
      changeLog.clearChanges();
    },
  };
}
