import type { ReactElement, ReactNode } from "react";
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
  const footer = (
    <>
      <Button
        label={confirmLabel}
        variant={isDestructive ? "destructive" : "primary"}
        isDisabled={isConfirmDisabled}
        isLoading={isLoading}
        onPress={onConfirm}
      />
      <Button
        label={cancelLabel}
        variant="neutralText"
        onPress={sheetProps.onClose}
      />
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
