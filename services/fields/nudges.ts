import type { Rect } from "@/api/generated/types.gen";
import { type Box, hasLockedAspect } from "./draft";
import { BOTTOM_RIGHT, moveRect, resizeRect } from "./geometry";

/** A fraction of the page: about half a line of print. */
const STEP = 0.01;

/** Screen-reader actions that do in steps what dragging does. */
const NUDGES = [
  { name: "moveUp", label: "Move up", x: 0, y: -STEP, isResize: false },
  { name: "moveDown", label: "Move down", x: 0, y: STEP, isResize: false },
  { name: "moveLeft", label: "Move left", x: -STEP, y: 0, isResize: false },
  { name: "moveRight", label: "Move right", x: STEP, y: 0, isResize: false },
  { name: "widen", label: "Make wider", x: STEP, y: 0, isResize: true },
  { name: "narrow", label: "Make narrower", x: -STEP, y: 0, isResize: true },
  { name: "heighten", label: "Make taller", x: 0, y: STEP, isResize: true },
  { name: "shorten", label: "Make shorter", x: 0, y: -STEP, isResize: true },
];

export const NUDGE_ACTIONS = NUDGES.map(({ name, label }) => ({ name, label }));

export function getNudgedRect(box: Box, actionName: string): Rect | null {
  const nudge = NUDGES.find(({ name }) => name === actionName);
  if (!nudge) return null;
  return nudge.isResize
    ? resizeRect(box, BOTTOM_RIGHT, nudge, hasLockedAspect(box))
    : moveRect(box, nudge);
}
