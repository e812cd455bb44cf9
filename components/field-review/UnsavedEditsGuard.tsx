import { useNavigation, usePreventRemove } from "@react-navigation/native";
import type { ReactElement } from "react";
import ConfirmSheet from "@/components/common/ConfirmSheet";
import type { Editor } from "@/hooks/field-review/useEditor";
import { useConfirmation } from "@/hooks/useConfirmation";

export type UnsavedEditsGuardProps = { editor: Editor };

/** Delays leaving the screen until the edits are saved, and asks first if they cannot be. */
export default function UnsavedEditsGuard({
  editor: { saveState, flushEdits },
}: UnsavedEditsGuardProps): ReactElement {
  const navigation = useNavigation();
  const { requestConfirmation, sheetProps } = useConfirmation();

  usePreventRemove(saveState.status !== "saved", async ({ data }) => {
    const leaveScreen = (): void => navigation.dispatch(data.action);
    // Later screens open only after a save, and may reset the stack.
    if (!navigation.isFocused()) return leaveScreen();

    const isSaved = await flushEdits();
    // Back can be pressed twice during a slow save, but must go back once.
    if (!navigation.isFocused()) return;
    if (isSaved) leaveScreen();
    else requestConfirmation(leaveScreen);
  });

  return (
    <ConfirmSheet
      {...sheetProps}
      title="Leave without saving?"
      message="Your latest changes aren’t saved yet. If you leave now, they’re lost."
      confirmLabel="Discard changes"
      cancelLabel="Stay"
      isDestructive
    />
  );
}
