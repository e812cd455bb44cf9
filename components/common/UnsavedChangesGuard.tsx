import { useNavigation, usePreventRemove } from "@react-navigation/native";
import type { ReactElement } from "react";
import ConfirmSheet from "@/components/common/ConfirmSheet";
import { useConfirmation } from "@/hooks/useConfirmation";

export type UnsavedChangesGuardProps = {
  hasUnsavedChanges: boolean;
  /** Resolves to whether everything is saved. */
  saveChanges: () => Promise<boolean>;
  discardChanges: () => void;
};

/** Delays leaving the screen until the changes are saved, and asks first if they cannot be. */
export default function UnsavedChangesGuard({
  hasUnsavedChanges,
  saveChanges,
  discardChanges,
}: UnsavedChangesGuardProps): ReactElement {
  const navigation = useNavigation();
  const { requestConfirmation, sheetProps } = useConfirmation();

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    const leaveScreen = (): void => navigation.dispatch(data.action);
    // Later screens open only after a save, and may reset the stack.
    if (!navigation.isFocused()) return leaveScreen();

    const isSaved = await saveChanges();
    // Back can be pressed twice during a slow save, but must go back once.
    if (!navigation.isFocused()) return;
    if (isSaved) return leaveScreen();
    requestConfirmation(() => {
      discardChanges();
      leaveScreen();
    });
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
