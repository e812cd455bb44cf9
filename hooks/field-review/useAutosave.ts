import { useEffect, useState } from "react";
import { isTransientError } from "@/api/errors";
import type { FieldList } from "@/api/generated/types.gen";
import { useSaveFields } from "@/hooks/queries/useFields";
import { useIsOnline } from "@/hooks/useIsOnline";
import { type Draft, removeBlankMarkups } from "@/services/fields/draft";
import { SaveQueue, type SaveState } from "@/services/fields/saveQueue";

type Autosave = { queue: SaveQueue<Draft>; saveState: SaveState };

/** Only the first render's `onSaved` is used. */
export function useAutosave(
  documentId: string,
  onSaved: (fieldList: FieldList) => void,
): Autosave {
  const { mutateAsync: saveFields } = useSaveFields(documentId);
  const isOnline = useIsOnline();
  const [saveState, setSaveState] = useState<SaveState>({ status: "saved" });
  const [queue] = useState(
    () =>
      new SaveQueue<Draft>({
        save: (draft) => saveFields(removeBlankMarkups(draft)).then(onSaved),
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
