import type { Field, FieldType } from "@/api/generated/types.gen";
import { formatCount, formatList } from "../ui/text";

export type StepKind = Exclude<FieldType, "date"> | "choice";

/** One stop of the guide: a single field, or all the options of one choice. */
export type Step = {
  kind: StepKind;
  fields: [Field, ...Field[]];
  isRequired: boolean;
};

const STEP_NOUNS: Record<StepKind, [singular: string, plural: string]> = {
  signature: ["signature", "signatures"],
  initials: ["initial", "initials"],
  choice: ["choice", "choices"],
  checkbox: ["checkbox", "checkboxes"],
  text: ["text field", "text fields"],
};

/** Groups `fields`, which are in reading order. Dates fill themselves, so they have no step. */
export function createSteps(fields: Field[]): Step[] {
  const steps: Step[] = [];
  const choices = new Map<string, Step>();
  for (const field of fields) {
    const { type, choiceGroup, required } = field;
    if (type === "date") continue;
    if (choiceGroup === null) {
      steps.push({ kind: type, fields: [field], isRequired: required });
    } else if (choices.has(choiceGroup)) {
      choices.get(choiceGroup)?.fields.push(field);
    } else {
      const choice: Step = {
        kind: "choice",
        fields: [field],
        isRequired: true,
      };
      choices.set(choiceGroup, choice);
      steps.push(choice);
    }
  }
  return steps;
}

/**
 * Returns the index of the next empty step after `currentIndex`, or else of the first
 * required step that was passed over, or else `steps.length`, which is the summary.
 */
export function findNextStepIndex(
  steps: Step[],
  currentIndex: number,
  isFilled: (step: Step) => boolean,
): number {
  const ahead = steps.findIndex(
    (step, index) => index > currentIndex && !isFilled(step),
  );
  if (ahead >= 0) return ahead;
  const behind = steps.findIndex((step) => step.isRequired && !isFilled(step));
  return behind >= 0 ? behind : steps.length;
}

/** Counts `steps` by kind: "1 signature and 2 initials". */
export function describeSteps(steps: Step[]): string {
  const counts = Object.entries(STEP_NOUNS).flatMap(([kind, nouns]) => {
    const count = steps.filter((step) => step.kind === kind).length;
    return count > 0 ? formatCount(count, ...nouns) : [];
  });
  return formatList(counts);
}
