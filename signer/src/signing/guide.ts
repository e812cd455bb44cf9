import type { Field } from "@/api/generated/types.gen";
import { type InkKind, type InkMethod, isInkKind } from "../ink/ink";
import { openAdoptSheet } from "../sheets/adoptSheet";
import type { Viewer } from "../viewer/viewer";
import type { SigningForm } from "./signingForm";

/** Long enough to see the ink land, and for a double tap not to sign the next field unseen. */
const ADVANCE_DELAY_MS = 400;

/** Carries out the signer's actions, from the panel or from a tap on a field. */
export class Guide {
  private advanceTimer: number | undefined;

  constructor(
    readonly form: SigningForm,
    private readonly signerName: string,
    readonly viewer: Viewer,
  ) {}

  /** Whether the current field was just filled and the next step follows shortly. */
  get isAdvancing(): boolean {
    return this.advanceTimer !== undefined;
  }

  goToStep(stepIndex: number): void {
    this.cancelAdvance();
    this.form.setStepIndex(stepIndex);
    const step = this.form.getCurrentStep();
    if (step) this.viewer.revealFields(step.fields);
  }

  goToNextStep(): void {
    this.goToStep(this.form.getNextStepIndex());
  }

  /** Fills a signature, initials or checkbox field, first asking for the ink if there is none. */
  async fillField(field: Field, method?: InkMethod): Promise<void> {
    const { type } = field;
    if (isInkKind(type) && !this.form.progress.inks[type]) {
      await this.chooseInk(type, method);
      if (!this.form.progress.inks[type]) return;
    }
    this.cancelAdvance();
    // A choice stays on screen, so that the signer can check it before moving on.
    if (field.choiceGroup === null) {
      this.advanceTimer = window.setTimeout(
        () => this.goToNextStep(),
        ADVANCE_DELAY_MS,
      );
    }
    this.form.fillField(field);
  }

  /** If the signer has scrolled away from `field`, returns to it instead, so that nothing is signed unseen. */
  fillVisibleField(field: Field): void {
    if (this.viewer.isFieldVisible(field)) void this.fillField(field);
    else this.viewer.revealFields([field]);
  }

  clearField(field: Field): void {
    this.cancelAdvance();
    this.form.clearField(field);
  }

  /** Makes `field` the current step and fills it. A checkbox is toggled. */
  activateField(field: Field): void {
    this.goToStep(this.form.getStepIndex(field));
    if (field.type === "text") return;
    if (!this.form.isFilled(field)) void this.fillField(field);
    else if (field.type === "checkbox" && field.choiceGroup === null)
      this.clearField(field);
  }

  async chooseInk(
    kind: InkKind,
    method = this.getDefaultMethod(kind),
  ): Promise<void> {
    const ink = await openAdoptSheet({
      kind,
      method,
      signerName: this.signerName,
      isReplacement: kind in this.form.progress.inks,
    });
    if (ink) this.form.adoptInk(kind, ink);
  }

  /** Repeats the signer's earlier method. Without one, fingers draw and keyboards type. */
  getDefaultMethod(kind: InkKind): InkMethod {
    const { inks } = this.form.progress;
    const earlierInk = inks[kind] ?? inks.signature ?? inks.initials;
    if (earlierInk) return earlierInk.method;
    return matchMedia("(pointer: coarse)").matches ? "drawn" : "typed";
  }

  private cancelAdvance(): void {
    clearTimeout(this.advanceTimer);
    this.advanceTimer = undefined;
  }
}
