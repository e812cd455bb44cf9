import { buildField } from "@/tests/builders";
import { buildMarkup } from "@/tests/draftBuilders";
import { describeBox, fitCaption } from "./labels";

test.each([
  [160, "Buyer 2 signs"],
  [70, "Buyer 2"],
  [32, "B2"],
  [12, "B2"],
])("a signature box %i points wide has the caption %j", (w, expected) => {
  expect(fitCaption("signature", "Buyer 2", { w, h: 20 }).text).toBe(expected);
});

test("a screen reader hears what the dashes and the shape of a field show", () => {
  const field = buildField({
    type: "initials",
    choiceGroup: "pamphlet",
    confidence: 0.3,
  });
  expect(describeBox(field, "Buyer 1")).toBe(
    "Initials for Buyer 1, page 1, one of a choice, needs checking",
  );
});

test("a screen reader hears the text of a markup", () => {
  const markup = buildMarkup({ type: "text", text: "$525,000" });
  expect(describeBox(markup, undefined)).toBe("Your text “$525,000”, page 1");
});
