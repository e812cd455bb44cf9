import { buildPageImage } from "@/tests/builders";
import { BUYER_1, BUYER_2, buildDraft, SELLER_1 } from "@/tests/draftBuilders";
import { canFormChoice, expandToChoices } from "./choices";
import {
  assignFields,
  changeFieldType,
  createChoice,
  deleteBoxes,
  dissolveChoices,
  normalizeDraft,
} from "./edits";

const checkbox = { type: "checkbox" };
const draft = createChoice(
  buildDraft(
    { id: "yes-1", ...checkbox, ...BUYER_1 },
    { id: "no-1", ...checkbox, ...BUYER_1 },
    { id: "yes-2", ...checkbox, ...BUYER_2 },
    { id: "no-2", ...checkbox, ...BUYER_2 },
  ),
  ["yes-1", "no-1", "yes-2", "no-2"],
);
const independent = { choiceGroup: null, required: false };

test.each([
  ["two checkboxes", [checkbox, checkbox], true],
  ["a checkbox and initials", [checkbox, { type: "initials" }], true],
  ["nothing", [], false],
  ["one checkbox", [checkbox], false],
  [
    "one checkbox for each of two signers",
    [checkbox, { ...checkbox, ...BUYER_2 }],
    false,
  ],
  ["a checkbox and a signature", [checkbox, { type: "signature" }], false],
])("whether %s can form a choice", (_description, fields, expected) => {
  expect(canFormChoice(buildDraft(...fields).fields)).toBe(expected);
});

test("each signer's options form a choice of their own", () => {
  expect([...expandToChoices(draft.fields, ["yes-2"])]).toEqual([
    "yes-2",
    "no-2",
  ]);
});

test("dissolving a choice leaves all of its options optional", () => {
  const { fields } = dissolveChoices(draft, ["yes-1"]);
  expect(fields).toMatchObject([
    independent,
    independent,
    ...draft.fields.slice(2),
  ]);
});

test("deleting all but one option leaves that one optional", () => {
  expect(normalizeDraft(deleteBoxes(draft, ["no-1"])).fields[0]).toMatchObject(
    independent,
  );
});

test("an option that becomes a date leaves its choice", () => {
  const { fields } = changeFieldType(
    draft,
    draft.fields[0],
    "date",
    buildPageImage(),
  );
  expect(fields[0].choiceGroup).toBeNull();
});

test("reassigning one option reassigns the whole choice", () => {
  expect(assignFields(draft, ["no-1"], SELLER_1).fields).toMatchObject([
    SELLER_1,
    SELLER_1,
    BUYER_2,
    BUYER_2,
  ]);
});
