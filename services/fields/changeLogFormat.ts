import * as z from "zod";
import type { PageRotation } from "@/api/generated/types.gen";
import { zField, zMarkup, zPageRotation } from "@/api/generated/zod.gen";
import type { ChangeLog, ChangeLogFormat } from "@/services/autosave/changeLog";
import { type Box, type Draft, isField, removeBlankMarkups } from "./draft";

type DraftItem = Box | PageRotation;

export type FieldChangeLog = ChangeLog<Draft, DraftItem>;

function isRotation(item: DraftItem): item is PageRotation {
  return "degrees" in item;
}

export const FIELD_LOG_FORMAT: ChangeLogFormat<Draft, DraftItem> = {
  name: "fields",
  itemSchema: z.union([
    zField.omit({ partyId: true, value: true }),
    zMarkup,
    zPageRotation,
  ]),
  getKey: (item) => {
    if (isRotation(item)) return `rotation:${item.page}`;
    return `${isField(item) ? "field" : "markup"}:${item.id}`;
  },
  listItems: (draft) => [
    ...draft.fields,
    ...removeBlankMarkups(draft).markups,
    ...draft.rotations,
  ],
  createValue: (items) => {
    const boxes = items.filter((item): item is Box => !isRotation(item));
    return {
      fields: boxes.filter(isField),
      markups: boxes.flatMap((box) => (isField(box) ? [] : [box])),
      rotations: items.filter(isRotation),
    };
  },
};
