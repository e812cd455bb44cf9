import { useRef } from "react";

type AfterClose = {
  /** Closes the sheet and defers `action` until it is dismissed. */
  closeThenRun: (action?: () => void) => void;
  /** The sheet's `onClosed`. */
  handleClosed: () => void;
};

/** iOS ignores a modal, picker or focus request made while a sheet is dismissing. */
export function useAfterClose(onClose: () => void): AfterClose {
  const deferredAction = useRef<() => void>(undefined);
  return {
    closeThenRun: (action) => {
      deferredAction.current ??= action;
      onClose();
    },
    handleClosed: () => {
      const action = deferredAction.current;
      deferredAction.current = undefined;
      action?.();
    },
  };
}
