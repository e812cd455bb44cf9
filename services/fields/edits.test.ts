import { buildPageImage } from "@/tests/builders";
import { buildDraft, SELLER_1 } from "@/tests/draftBuilders";
import { isUncertain } from "./draft";
import { assignFields, changeFieldType, setBoxRect } from "./edits";
import { pickRect } from "./geometry";
import { getDefaultFieldSize } from "./newBoxes";

const page = buildPageImage();

function changeType(overrides, type) {
  const draft = buildDraft(overrides);
  return changeFieldType(draft, draft.fields[0], type, page).fields[0];
}

test("moving an uncertain field confirms it and keeps its source", () => {
  const draft = buildDraft({ confidence: 0.3 });
  const [moved] = setBoxRect(draft, draft.fields[0], {
    ...draft.fields[0],
    x: 0.2,
  }).fields;
  expect(isUncertain(moved)).toBe(false);
  expect(moved.source).toBe("detected");
});

test("assigning a field to a disabled signer enables that signer's other fields", () => {
  const draft = buildDraft({ id: "added" }, { ...SELLER_1, enabled: false });
  const expected = { ...SELLER_1, enabled: true };
  expect(assignFields(draft, ["added"], SELLER_1).fields).toMatchObject([
    expected,
    expected,
  ]);
});

test("a box that fits a blank keeps its size when its type changes", () => {
  const rect = { x: 0.1, y: 0.2, w: 0.22, h: 0.03 };
  expect(pickRect(changeType(rect, "date"))).toEqual(rect);
});

test("a box of the default size takes the default size of its new type", () => {
  const field = changeType(getDefaultFieldSize("signature", page), "initials");
  expect(field).toMatchObject(getDefaultFieldSize("initials", page));
});

test("a field that becomes a checkbox is square and optional", () => {
  const field = changeType({}, "checkbox");
  expect(field.w * page.width).toBeCloseTo(field.h * page.height);
  expect(field.required).toBe(false);
});
