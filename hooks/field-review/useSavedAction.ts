import { useState } from "react";
import { useDevice } from "@/hooks/useDevice";
import { useToast } from "@/hooks/useToast";
import type { Editor } from "./useEditor";

type SavedAction = { isWaiting: boolean; runAction: () => Promise<void> };

/** Runs `action` once every edit is saved, and not at all if saving fails. */
export function useSavedAction(
  { flushEdits }: Editor,
  action: () => void,
): SavedAction {
  const { haptics } = useDevice();
  const showToast = useToast();
  const [isWaiting, setIsWaiting] = useState(false);

  async function runAction(): Promise<void> {
    setIsWaiting(true);
    const isSaved = await flushEdits();
    setIsWaiting(false);
    if (isSaved) {
      action();
      return;
    }
    haptics.playError();
    showToast({
      tone: "error",
      message: "You can go on once your changes are saved.",
    });
  }

  return { isWaiting, runAction };
}
