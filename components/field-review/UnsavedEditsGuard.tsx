import {
  type NavigationAction,
  useNavigation,
  usePreventRemove,
} from "@react-navigation/native";
import { type ReactElement, useRef, useState } from "react";
import ConfirmSheet from "@/components/common/ConfirmSheet";
import type { Editor } from "@/hooks/field-review/useEditor";

export type UnsavedEditsGuardProps = { editor: Editor };

/** Delays leaving the screen until the edits are saved, and asks first if they cannot be. */
export default function UnsavedEditsGuard({
  editor: { saveState, flushEdits },
}: UnsavedEditsGuardProps): ReactElement {
  const navigation = useNavigation();
  const [isAsking, setIsAsking] = useState(false);
  const pendingAction = useRef<NavigationAction | null>(null);

  // Back can be pressed again during a slow save, but must go back only once.
  function dispatchPendingAction(): void {
    const action = pendingAction.current;
    pendingAction.current = null;
    if (action) navigation.dispatch(action);
  }

  usePreventRemove(saveState.status !== "saved", async ({ data }) => {
    pendingAction.current = data.action;
    if (await flushEdits()) dispatchPendingAction();
    else setIsAsking(true);
  });

  function handleStay(): void {
    pendingAction.current = null;
    setIsAsking(false);
  }

  return (
    <ConfirmSheet
      isVisible={isAsking && saveState.status !== "saved"}
      title="Leave without saving?"
      message="Your latest changes to the fields aren’t saved yet. If you leave now, they’re lost."
      confirmLabel="Discard changes"
      cancelLabel="Stay"
      isDestructive
      onConfirm={() => setIsAsking(false)}
      onClose={handleStay}
      onClosed={dispatchPendingAction}
    />
  );
}
