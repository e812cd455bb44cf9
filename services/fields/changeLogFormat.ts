import * as z from "zod";
import { zField, zMarkup } from "@/api/generated/zod.gen";
import type { ChangeLog, ChangeLogFormat } from "@/services/autosave/changeLog";
import { type Box, type Draft, isField, removeBlankMarkups } from "./draft";

export type FieldChangeLog = ChangeLog<Draft, Box>;

export const FIELD_LOG_FORMAT: ChangeLogFormat<Draft, Box> = {
  name: "fields",
  itemSchema: z.union([zField.omit({ partyId: true, value: true }), zMarkup]),
  getKey: (box) => `${isField(box) ? "field" : "markup"}:${box.id}`,
  listItems: (draft) => [...draft.fields, ...removeBlankMarkups(draft).markups],
  createValue: (boxes) => ({
    fields: boxes.filter(isField),
    markups: boxes.flatMap((box) => (isField(box) ? [] : [box])),
  }),
};
