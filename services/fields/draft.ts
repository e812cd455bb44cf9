import type {
  Field,
  FieldList,
  Markup,
  PageRotation,
} from "@/api/generated/types.gen";
import { compareReadingOrder } from "./geometry";

/** A field without the properties that the server derives. */
export type DraftField = Omit<Field, "partyId" | "value">;

/** Anything that the agent can position on a page. */
export type Box = DraftField | Markup;

/** Positions are on the rotated pages, so the three lists are saved together. */
export type Draft = {
  fields: DraftField[];
  markups: Markup[];
  rotations: PageRotation[];
};

export const MAX_BOX_COUNT = 2000;
const MIN_CONFIDENCE = 0.5;

export function createDraft({ fields, markups, rotations }: FieldList): Draft {
  return {
    fields: fields.map(
      ({ partyId: _partyId, value: _value, ...field }) => field,
    ),
    markups,
    rotations,
  };
}

export function isField(box: Box): box is DraftField {
  return "role" in box;
}

/** A text markup with no text yet. It is shown while selected and never saved. */
export function isBlankMarkup(box: Box): boolean {
  return !isField(box) && box.type === "text" && !box.text?.trim();
}

export function removeBlankMarkups(draft: Draft): Draft {
  return {
    ...draft,
    markups: draft.markups.filter((markup) => !isBlankMarkup(markup)),
  };
}

/** Text and check marks scale with their box, so they keep its proportions. */
export function hasLockedAspect(box: Box): boolean {
  return !isField(box) && box.type !== "strike";
}

export function isUncertain(field: DraftField): boolean {
  return field.confidence !== null && field.confidence < MIN_CONFIDENCE;
}

export function needsReview(field: DraftField): boolean {
  return field.enabled && (field.role === null || isUncertain(field));
}

export function countBoxes(draft: Draft): number {
  return draft.fields.length + draft.markups.length;
}

/** Lists the markups and enabled fields in reading order. */
export function listVisibleBoxes(draft: Draft): Box[] {
  return [
    ...draft.markups,
    ...draft.fields.filter((field) => field.enabled),
  ].sort(compareReadingOrder);
}

/** Finds the field to review after `current` in reading order, wrapping around. */
export function findNextFieldToReview(
  draft: Draft,
  current?: Box,
): DraftField | undefined {
  const fields = draft.fields
    .filter((field) => needsReview(field) && field.id !== current?.id)
    .sort(compareReadingOrder);
  return (
    fields.find(
      (field) => current && compareReadingOrder(field, current) > 0,
    ) ?? fields[0]
  );
}
