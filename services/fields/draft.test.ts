import { buildDraft, buildMarkup } from "@/tests/draftBuilders";
import {
  findNextFieldToReview,
  needsReview,
  removeBlankMarkups,
} from "./draft";
import { UNASSIGNED } from "./signers";

const draft = buildDraft(
  { id: "unassigned", page: 3, ...UNASSIGNED },
  { id: "uncertain", page: 1, confidence: 0.49 },
  { id: "certain", page: 2, confidence: 0.5 },
  { id: "manual", page: 2, confidence: null },
  { id: "disabled", page: 2, confidence: 0.2, enabled: false },
);

test("only enabled fields that are uncertain or unassigned need review", () => {
  expect(draft.fields.filter(needsReview).map((field) => field.id)).toEqual([
    "unassigned",
    "uncertain",
  ]);
});

test("review goes in reading order and wraps around", () => {
  const first = findNextFieldToReview(draft);
  const second = findNextFieldToReview(draft, first);
  const third = findNextFieldToReview(draft, second);
  expect([first.id, second.id, third.id]).toEqual([
    "uncertain",
    "unassigned",
    "uncertain",
  ]);
});

test("only text markups without text count as blank", () => {
  const kept = [
    buildMarkup({ type: "strike" }),
    buildMarkup({ type: "text", text: "$5" }),
  ];
  const markups = [...kept, buildMarkup({ type: "text", text: "" })];
  expect(removeBlankMarkups({ fields: [], markups }).markups).toEqual(kept);
});
