import type { ReactElement, ReactNode } from "react";
import { useKeyboardState } from "react-native-keyboard-controller";
import AppText from "./AppText";
import BottomSheet, { type BottomSheetProps } from "./BottomSheet";
import Button from "./Button";
import ErrorBanner from "./ErrorBanner";

export type ConfirmSheetProps = Pick<
  BottomSheetProps,
  "isVisible" | "title" | "onClose" | "onClosed"
> & {
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  isDestructive?: boolean;
  isConfirmDisabled?: boolean;
  isLoading?: boolean;
  /** The error of the confirmed action, shown inside the sheet. */
  error?: unknown;
  children?: ReactNode;
};

export default function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel = "Cancel",
  onConfirm,
  isDestructive = false,
  isConfirmDisabled = false,
  isLoading = false,
  error,
  children,
  ...sheetProps
}: ConfirmSheetProps): ReactElement {
  // With the keyboard open the inputs need the space, and the close button still cancels.
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const footer = (
    <>
      <Button
        label={confirmLabel}
        variant={isDestructive ? "destructive" : "primary"}
        isDisabled={isConfirmDisabled}
        isLoading={isLoading}
        onPress={onConfirm}
      />
      {!isKeyboardVisible && (
        <Button
          label={cancelLabel}
          variant="neutralText"
          onPress={sheetProps.onClose}
        />
      )}
    </>
  );
  return (
    <BottomSheet {...sheetProps} footer={footer}>
      <AppText color="muted">{message}</AppText>
      {children}
      <ErrorBanner error={error} />
    </BottomSheet>
  );
}
