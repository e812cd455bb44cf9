import { useState } from "react";
import { type Box, isField, needsReview } from "@/services/fields/draft";

/**
 * Why a box is open. A new box is "positioning" until it is first moved, and a
 * tap on the page then moves it. "reviewing" offers the next uncertain field.
 */
type Intent = "editing" | "positioning" | "reviewing";

type SelectionState =
  | { mode: "none" }
  | { mode: "single"; id: string; intent: Intent }
  | { mode: "multiple"; ids: string[] };

export type Selection = {
  /** The box whose panel is open. */
  box: Box | undefined;
  intent: Intent | undefined;
  /** Defined, even if empty, while several boxes are being selected. */
  multipleBoxes: Box[] | undefined;
  selectBox: (box: Box, intent?: Intent) => void;
  selectMultiple: (boxes: Box[]) => void;
  clearSelection: () => void;
};

function getDefaultIntent(box: Box): Intent {
  return isField(box) && needsReview(box) ? "reviewing" : "editing";
}

/** A box that leaves `boxes`, by deletion or undo, also leaves the selection. */
export function useSelection(boxes: Box[]): Selection {
  const [state, setState] = useState<SelectionState>({ mode: "none" });
  const box =
    state.mode === "single"
      ? boxes.find(({ id }) => id === state.id)
      : undefined;
  const ids = state.mode === "multiple" ? new Set(state.ids) : undefined;
  if (state.mode === "single" && !box) setState({ mode: "none" });

  return {
    box,
    intent: state.mode === "single" ? state.intent : undefined,
    multipleBoxes: ids && boxes.filter(({ id }) => ids.has(id)),
    selectBox: (selected, intent = getDefaultIntent(selected)) =>
      setState({ mode: "single", id: selected.id, intent }),
    selectMultiple: (selected) =>
      setState({ mode: "multiple", ids: selected.map(({ id }) => id) }),
    clearSelection: () => setState({ mode: "none" }),
  };
}
