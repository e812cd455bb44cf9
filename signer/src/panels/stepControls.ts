import type { Field } from "@/api/generated/types.gen";
import { MAX_TEXT_LENGTH } from "@/constants/limits";
import { createInkImage, type Ink, type InkKind } from "../ink/ink";
import type { Guide } from "../signing/guide";
import type { Step } from "../signing/steps";
import { createButton, createOption } from "../ui/components";
import { type Child, createElement, setChildren } from "../ui/dom";

const INK_KINDS: InkKind[] = ["signature", "initials"];

/** The middle of the guide panel. It lasts for one step, so that it keeps the keyboard focus. */
export type StepControl = { element: HTMLElement; update(): void };

/** An undefined `step` is the summary. */
export function createStepControl(
  guide: Guide,
  step: Step | undefined,
): StepControl {
  if (!step) return createSummaryControl(guide);
  const [field] = step.fields;
  switch (step.kind) {
    case "text":
      return createTextControl(guide, field);
    case "choice":
      return createChoiceControl(guide, step.fields);
    case "checkbox":
      return createToggleControl(guide, field, "Check the highlighted box");
    default:
      return step.isRequired
        ? createInkControl(guide, step.kind, field)
        : createToggleControl(guide, field, `Add my ${step.kind} here`);
  }
}

/** Shows the adopted ink. Before there is one, offers the other method for filling `field`. */
function createInkControl(
  guide: Guide,
  kind: InkKind,
  field?: Field,
): StepControl {
  const element = createElement(
    "div",
    { class: "tile" },
    ...(field ? createInkPrompt(guide, kind, field) : []),
  );
  const changeButton = createButton({ label: "Change", variant: "text" }, () =>
    guide.chooseInk(kind),
  );
  changeButton.setAttribute("aria-label", `Change ${kind}`);
  const preview = createElement("div", { class: "ink-preview" });
  let displayedInk: Ink | undefined;
  return {
    element,
    update() {
      const ink = guide.form.progress.inks[kind];
      if (!ink || ink === displayedInk) return;
      if (!displayedInk) setChildren(element, preview, changeButton);
      displayedInk = ink;
      setChildren(preview, createInkImage(ink, `Your ${ink.method} ${kind}`));
    },
  };
}

function createInkPrompt(guide: Guide, kind: InkKind, field: Field): Child[] {
  const isDrawn = guide.getDefaultMethod(kind) === "drawn";
  return [
    createElement(
      "p",
      { class: "caption" },
      `You’ll ${isDrawn ? "draw" : "type"} your ${kind} just once.`,
    ),
    createButton(
      { label: isDrawn ? "Type instead" : "Draw instead", variant: "text" },
      () => guide.fillField(field, isDrawn ? "typed" : "drawn"),
    ),
  ];
}

function createSummaryControl(guide: Guide): StepControl {
  const controls = INK_KINDS.filter(
    (kind) => guide.form.progress.inks[kind],
  ).map((kind) => createInkControl(guide, kind));
  return combineControls({ class: "summary-inks" }, controls);
}

function createChoiceControl(
  guide: Guide,
  fields: Step["fields"],
): StepControl {
  const spansPages = fields.some(({ page }) => page !== fields[0].page);
  const controls = fields.map((field, index) => {
    const label = `Option ${index + 1}${spansPages ? `, page ${field.page}` : ""}`;
    const control = createToggleControl(guide, field, label);
    control.element.addEventListener("change", () =>
      guide.viewer.revealFields([field, ...fields]),
    );
    return control;
  });
  return combineControls(
    { class: "choice-options", role: "radiogroup", "aria-label": "Options" },
    controls,
  );
}

function createToggleControl(
  guide: Guide,
  field: Field,
  label: string,
): StepControl {
  const update = (): void => {
    input.checked = guide.form.isFilled(field);
  };
  const { element, input } = createOption(
    {
      className: "option",
      radioName: field.choiceGroup === null ? undefined : "choice",
    },
    // The field stays empty if the signer closes the adopt sheet.
    (isChecked) =>
      isChecked ? guide.fillField(field).then(update) : guide.clearField(field),
    label,
  );
  return { element, update };
}

function createTextControl(guide: Guide, field: Field): StepControl {
  const input = createElement("input", {
    class: "text-input",
    value: guide.form.getText(field),
    maxlength: MAX_TEXT_LENGTH,
    dir: "auto",
    autocomplete: "off",
    enterkeyhint: "next",
    placeholder: "What goes in the highlighted space",
    "aria-label": `Text for page ${field.page}`,
  });
  input.addEventListener("input", () => guide.form.setText(field, input.value));
  const element = createElement("form", {}, input);
  element.addEventListener("submit", (event) => {
    event.preventDefault();
    if (!field.required || guide.form.isFilled(field)) guide.goToNextStep();
  });
  return { element, update() {} };
}

function combineControls(
  attributes: Record<string, string>,
  controls: StepControl[],
): StepControl {
  return {
    element: createElement(
      "div",
      attributes,
      ...controls.map(({ element }) => element),
    ),
    update() {
      for (const control of controls) control.update();
    },
  };
}
