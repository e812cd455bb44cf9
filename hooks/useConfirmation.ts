import { useAfterClose } from "./useAfterClose";
import { useSheet } from "./useSheet";

/** The props that connect a `ConfirmSheet` to `useConfirmation`. */
export type ConfirmationSheetProps = {
  isVisible: boolean;
  onConfirm: () => void;
  onClose: () => void;
  onClosed: () => void;
};

type Confirmation = {
  /** `action` runs after the sheet is dismissed, so it may unmount the sheet or navigate. */
  requestConfirmation: (action: () => void) => void;
  sheetProps: ConfirmationSheetProps;
};

export function useConfirmation(): Confirmation {
  const sheet = useSheet<{ action: () => void }>();
  const { closeThenRun, handleClosed } = useAfterClose(sheet.props.onClose);

  return {
    requestConfirmation: (action) => sheet.open({ action }),
    sheetProps: {
      ...sheet.props,
      onConfirm: () => closeThenRun(sheet.subject?.action),
      onClosed: handleClosed,
    },
  };
}
