import { CommonActions } from "@react-navigation/native";
import type { RootNavigation } from "./routes";

/** Ends a flow: Back from the opened screen returns to the tabs, not to a finished step. */
export function openAboveTabs(
  navigation: Pick<RootNavigation, "dispatch">,
  name: "FieldReview" | "DocumentDetail",
  documentId: string,
): void {
  navigation.dispatch((state) =>
    CommonActions.reset({
      ...state,
      index: 1,
      routes: [
        ...state.routes.slice(0, 1),
        { key: `${name}-${documentId}`, name, params: { documentId } },
      ],
    }),
  );
}
