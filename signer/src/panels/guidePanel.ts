import { RefusalError, submitFields } from "../api";
import type { SessionStore } from "../sessionStore";
import type { Guide } from "../signing/guide";
import { describeSteps, type Step, type StepKind } from "../signing/steps";
import {
  type ButtonAppearance,
  createButton,
  createErrorMessage,
  createIconButton,
  showButtonBusy,
  updateButton,
} from "../ui/components";
import { createElement, setText } from "../ui/dom";
import { createStepControl, type StepControl } from "./stepControls";

const CONNECTION_ERROR =
  "That didn’t go through, but nothing is lost. Check your connection and tap Finish again.";

const WORDING: Record<
  StepKind,
  { title: string; action: string; done: string }
> = {
  signature: { title: "Your signature", action: "Sign here", done: "Signed" },
  initials: {
    title: "Your initials",
    action: "Initial here",
    done: "Initialed",
  },
  checkbox: { title: "Checkbox", action: "Check box", done: "Checked" },
  text: { title: "Fill this in", action: "Type here", done: "Next" },
  choice: { title: "Choose one", action: "Next", done: "Next" },
};

type MainAction = ButtonAppearance & { run(): void };

/** The bottom panel that leads from field to field, and then to Finish. */
export class GuidePanel {
  readonly element: HTMLElement;
  private readonly title = createElement("h2");
  private readonly counter = createElement("p", { class: "caption counter" });
  private readonly status = createElement("p", {
    class: "caption guide-status",
    id: "guide-status",
  });
  private readonly progressBar = createElement("div", {
    class: "progress-bar",
  });
  private readonly controlSlot = createElement("div");
  private readonly error = createErrorMessage();
  private readonly backButton = createIconButton(
    "chevron-left",
    "Previous field",
    () => this.goBack(),
  );
  private readonly mainButton = createButton(
    { label: "", variant: "primary" },
    () => this.getMainAction().run(),
  );
  private readonly finishButton = createButton(
    { label: "Finish", variant: "primary" },
    () => this.finish(),
  );
  private control: (StepControl & { step: Step | undefined }) | undefined;
  private isSubmitting = false;

  constructor(
    private readonly guide: Guide,
    private readonly store: SessionStore,
    private readonly onReview: () => void,
  ) {
    this.finishButton.setAttribute("aria-describedby", this.status.id);
    this.element = createElement(
      "section",
      { class: "panel guide", "aria-label": "Signing guide" },
      createElement(
        "div",
        { class: "guide-header", role: "status" },
        this.title,
        this.counter,
        this.status,
      ),
      this.progressBar,
      this.controlSlot,
      this.error.element,
      createElement(
        "div",
        { class: "guide-actions" },
        this.backButton,
        this.mainButton,
        this.finishButton,
      ),
    );
  }

  update(): void {
    const hadFocus = this.element.contains(document.activeElement);
    const step = this.guide.form.getCurrentStep();
    this.element.classList.toggle("is-summary", !step);
    this.updateHeader(step);
    this.updateControl(step);
    this.updateButtons();
    if (hadFocus && !this.element.contains(document.activeElement))
      this.focus();
  }

  /** Moves the focus to the text input if the step has one, and otherwise to the main button. */
  focus(): void {
    (
      this.controlSlot.querySelector<HTMLElement>(".text-input") ??
      this.mainButton
    ).focus();
  }

  private updateHeader(step: Step | undefined): void {
    const { form } = this.guide;
    const { steps, progress } = form;
    const optionalSuffix = step?.isRequired ? "" : " (optional)";
    setText(
      this.title,
      step ? WORDING[step.kind].title + optionalSuffix : "Ready to finish",
    );
    setText(
      this.counter,
      step ? `${progress.stepIndex + 1} of ${steps.length}` : "",
    );
    const missing = describeSteps(form.getMissingSteps());
    setText(
      this.status,
      missing ? `${missing} left` : "Nothing is final until you tap Finish.",
    );
    const doneCount = steps.filter(
      (other, index) =>
        form.isStepFilled(other) ||
        (!other.isRequired && index < progress.stepIndex),
    ).length;
    this.progressBar.style.setProperty(
      "--progress",
      String(doneCount / steps.length),
    );
  }

  private updateControl(step: Step | undefined): void {
    if (!this.control || this.control.step !== step) {
      this.control = { step, ...createStepControl(this.guide, step) };
      this.controlSlot.replaceChildren(this.control.element);
    }
    this.control.update();
  }

  private updateButtons(): void {
    const { form } = this.guide;
    this.backButton.setAttribute(
      "aria-disabled",
      String(form.progress.stepIndex === 0),
    );
    updateButton(this.mainButton, this.getMainAction());
    if (this.isSubmitting) {
      showButtonBusy(this.finishButton, "Finish");
    } else {
      updateButton(this.finishButton, {
        label: "Finish",
        variant: "primary",
        isDisabled: form.getMissingSteps().length > 0,
      });
    }
  }

  private getMainAction(): MainAction {
    const { guide } = this;
    const step = guide.form.getCurrentStep();
    if (!step)
      return { label: "Review", variant: "secondary", run: this.onReview };

    const { action, done } = WORDING[step.kind];
    const next: MainAction = {
      label: "Next",
      variant: "primary",
      run: () => guide.goToNextStep(),
    };
    if (guide.isAdvancing) return { ...next, label: done, icon: "check" };
    if (guide.form.isStepFilled(step)) return next;
    // Tapping through the guide must never agree to something optional.
    if (!step.isRequired)
      return { ...next, label: "Skip", variant: "secondary" };
    if (step.kind === "choice") return { ...next, isDisabled: true };
    if (step.kind === "text")
      return { label: action, variant: "primary", run: () => this.focus() };
    const icon = step.kind === "checkbox" ? "check" : "pen-line";
    return {
      label: action,
      variant: "primary",
      icon,
      run: () => guide.fillVisibleField(step.fields[0]),
    };
  }

  private goBack(): void {
    this.guide.goToStep(Math.max(0, this.guide.form.progress.stepIndex - 1));
  }

  private async finish(): Promise<void> {
    this.setSubmitting(true);
    this.error.show(null);
    try {
      await this.store.update(submitFields(this.guide.form.createSubmission()));
    } catch (error) {
      this.error.show(
        error instanceof RefusalError ? error.message : CONNECTION_ERROR,
      );
    }
    this.setSubmitting(false);
  }

  private setSubmitting(isSubmitting: boolean): void {
    this.isSubmitting = isSubmitting;
    // An edit during a slow request would be displayed but not signed.
    for (const element of [
      this.controlSlot,
      this.mainButton,
      this.guide.viewer.element,
    ]) {
      element.inert = isSubmitting;
    }
    this.updateButtons();
  }
}
