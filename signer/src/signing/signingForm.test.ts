import type { Field } from "@/api/generated/types.gen";
import { SigningForm } from "./signingForm";

function createOptionalField(id: string, type: Field["type"], y: number) {
  const position = { page: 1, y, h: 0.02 };
  return { id, type, required: false, choiceGroup: null, ...position } as Field;
}

function listSubmittedIds(form: SigningForm) {
  return form.createSubmission().fields.map(({ id }) => id);
}

const initials = createOptionalField("initials", "initials", 0.5);
const date = createOptionalField("date", "date", 0.505);

test("an optional date is submitted only with the initials on its row", () => {
  const form = new SigningForm([initials, date], null);
  expect(listSubmittedIds(form)).toEqual([]);

  form.fillField(initials);

  expect(listSubmittedIds(form)).toEqual(["initials", "date"]);
});

test.each([
  ["required", { required: true }],
  ["on its own row", { y: 0.52 }],
])("a date that is %s fills itself", (_, overrides) => {
  const form = new SigningForm([initials, { ...date, ...overrides }], null);

  expect(listSubmittedIds(form)).toEqual(["date"]);
});
