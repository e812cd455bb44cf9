import { useRef, useState } from "react";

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
  const [request, setRequest] = useState<{ action: () => void } | null>(null);
  const confirmedAction = useRef<() => void>(undefined);

  return {
    requestConfirmation: (action) => setRequest({ action }),
    sheetProps: {
      isVisible: request !== null,
      onClose: () => setRequest(null),
      onConfirm: () => {
        confirmedAction.current ??= request?.action;
        setRequest(null);
      },
      onClosed: () => {
        confirmedAction.current?.();
        confirmedAction.current = undefined;
      },
    },
  };
}
