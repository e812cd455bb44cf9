import { useNavigation, usePreventRemove } from "@react-navigation/native";
import {
  type ConfirmationSheetProps,
  useConfirmation,
} from "./useConfirmation";

/** While `isRequired`, leaving the screen waits for a confirmation, then calls `onLeave`. */
export function useLeaveConfirmation(
  isRequired: boolean,
  onLeave: () => void,
): ConfirmationSheetProps {
  const navigation = useNavigation();
  const { requestConfirmation, sheetProps } = useConfirmation();

  usePreventRemove(isRequired, ({ data: { action } }) => {
    // The app resets the stack only when a flow has finished.
    if (action.type === "RESET") {
      navigation.dispatch(action);
      return;
    }
    requestConfirmation(() => {
      onLeave();
      navigation.dispatch(action);
    });
  });

  return sheetProps;
}
