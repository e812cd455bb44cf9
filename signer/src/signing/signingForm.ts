import type { Field } from "@/api/generated/types.gen";
import type { Submission } from "../api";
import { type Ink, type InkKind, isInkKind } from "../ink/ink";
import type { Progress } from "./progressStorage";
import { createSteps, findNextStepIndex, type Step } from "./steps";

/** The signer's values and position in the guide. It has no knowledge of the DOM. */
export class SigningForm {
  readonly steps: Step[];
  readonly progress: Progress;
  hasConsented: boolean;
  private readonly stepIndexes = new Map<string, number>();
  /** The signatures and initials on the row of each optional date, by its id. */
  private readonly inkFieldsByDateId = new Map<string, Field[]>();
  private readonly listeners: (() => void)[] = [];

  constructor(
    readonly fields: Field[],
    savedProgress: Progress | null,
  ) {
    this.steps = createSteps(fields);
    this.hasConsented = savedProgress !== null;
    this.progress = savedProgress ?? {
      stepIndex: 0,
      inks: {},
      values: new Map(),
    };
    this.steps.forEach((step, index) => {
      for (const { id } of step.fields) this.stepIndexes.set(id, index);
    });
    for (const field of fields) {
      if (field.type === "date" && !field.required)
        this.inkFieldsByDateId.set(field.id, listInkFieldsOnRow(field, fields));
    }
  }

  subscribe(listener: () => void): void {
    this.listeners.push(listener);
  }

  /** Returns undefined before consent and on the summary. */
  getCurrentStep(): Step | undefined {
    return this.hasConsented ? this.steps[this.progress.stepIndex] : undefined;
  }

  /** Returns -1 for a date. */
  getStepIndex(field: Field): number {
    return this.stepIndexes.get(field.id) ?? -1;
  }

  getNextStepIndex(): number {
    return findNextStepIndex(this.steps, this.progress.stepIndex, (step) =>
      this.isStepFilled(step),
    );
  }

  getMissingSteps(): Step[] {
    return this.steps.filter(
      (step) => step.isRequired && !this.isStepFilled(step),
    );
  }

  getText(field: Field): string {
    return this.progress.values.get(field.id) ?? "";
  }

  /** A date fills itself, unless it is optional and the ink fields on its row are all empty. */
  isFilled(field: Field): boolean {
    const { values } = this.progress;
    if (field.type !== "date") return values.has(field.id);
    const inkFields = this.inkFieldsByDateId.get(field.id) ?? [];
    return inkFields.length === 0 || inkFields.some(({ id }) => values.has(id));
  }

  isStepFilled(step: Step): boolean {
    return step.fields.some((field) => this.isFilled(field));
  }

  giveConsent(): void {
    this.hasConsented = true;
    this.notifyListeners();
  }

  setStepIndex(stepIndex: number): void {
    this.progress.stepIndex = stepIndex;
    this.notifyListeners();
  }

  /** Also replaces the ink in the fields that are already filled. */
  adoptInk(kind: InkKind, ink: Ink): void {
    this.progress.inks[kind] = ink;
    this.notifyListeners();
  }

  /** Fills `field` and empties the other options of its choice. */
  fillField(field: Field, text = ""): void {
    const options = this.steps[this.getStepIndex(field)]?.fields ?? [];
    for (const { id } of options) this.progress.values.delete(id);
    this.progress.values.set(field.id, text);
    this.notifyListeners();
  }

  clearField(field: Field): void {
    this.progress.values.delete(field.id);
    this.notifyListeners();
  }

  setText(field: Field, text: string): void {
    if (text.trim()) this.fillField(field, text.trim());
    else this.clearField(field);
  }

  createSubmission(): Submission {
    const fields = this.fields
      .filter((field) => this.isFilled(field))
      .map((field) => ({
        id: field.id,
        text: this.getText(field) || undefined,
      }));
    return { consent: this.hasConsented, ...this.progress.inks, fields };
  }

  private notifyListeners(): void {
    for (const listener of this.listeners) listener();
  }
}

function listInkFieldsOnRow(date: Field, fields: Field[]): Field[] {
  return fields.filter(
    ({ type, page, y, h }) =>
      isInkKind(type) &&
      page === date.page &&
      Math.abs(y + h / 2 - (date.y + date.h / 2)) < Math.max(h, date.h) / 2,
  );
}
