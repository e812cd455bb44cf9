import type { Field } from "@/api/generated/types.gen";
import { createSteps, describeSteps, findNextStepIndex } from "./steps";

function createField(type: Field["type"], overrides: Partial<Field> = {}) {
  return { type, required: true, choiceGroup: null, ...overrides } as Field;
}

test("dates have no step", () => {
  expect(createSteps([createField("date")])).toEqual([]);
});

test("the options of a choice form one required step, even when apart and optional", () => {
  const option = createField("initials", {
    choiceGroup: "disclosure",
    required: false,
  });

  const steps = createSteps([option, createField("text"), option]);

  expect(steps).toMatchObject([
    { kind: "choice", isRequired: true, fields: [option, option] },
    { kind: "text" },
  ]);
});

describe("after the last step", () => {
  const steps = createSteps([
    createField("initials", { required: false }),
    createField("text"),
    createField("signature"),
  ]);

  test("the guide returns to a required step that was passed over", () => {
    expect(
      findNextStepIndex(steps, 2, ({ kind }) => kind === "signature"),
    ).toBe(1);
  });

  test("the guide does not return to a skipped optional step", () => {
    expect(findNextStepIndex(steps, 2, ({ isRequired }) => isRequired)).toBe(
      steps.length,
    );
  });
});

test("remaining steps are counted by kind", () => {
  const types = ["initials", "text", "initials", "signature"] as const;

  expect(
    describeSteps(createSteps(types.map((type) => createField(type)))),
  ).toBe("1 signature, 2 initials and 1 text field");
});
