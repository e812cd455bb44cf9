import type { Field, FieldType, PageImage } from "@/api/generated/types.gen";
import { createInkImage, type Ink, isInkKind } from "../ink/ink";
import type { SigningForm } from "../signing/signingForm";
import { createIcon } from "../ui/components";
import { type Child, createElement, setChildren } from "../ui/dom";

const MAX_FONT_SIZE_PT = 10.5;
const AVERAGE_GLYPH_WIDTH_EM = 0.58;
const LINE_HEIGHT_EM = 1.2;
/** The share of a box that wrapped text covers, given its ragged line ends. */
const WRAPPED_TEXT_DENSITY = 0.7;

const LABELS: Record<FieldType, { empty: string; filled: string }> = {
  signature: { empty: "Sign here", filled: "Signed" },
  initials: { empty: "Initial", filled: "Initialed" },
  text: { empty: "Type here", filled: "Filled in" },
  checkbox: { empty: "Checkbox", filled: "Checked" },
  date: { empty: "Date", filled: "Date" },
};

/** One of the signer's fields, laid over the page image. */
export class FieldView {
  /** The hit area, which grows to 48 px around `box`. */
  readonly element: HTMLElement;
  readonly box = createElement("span", { class: "field-box" });
  private readonly stepIndex: number;
  /** The 1-based position in its choice, or 0 outside a choice. */
  private readonly optionNumber: number;
  private renderedValue: Ink | string | boolean | undefined;

  constructor(
    readonly field: Field,
    private readonly page: PageImage,
    private readonly form: SigningForm,
  ) {
    const { type, x, y, w, h, required } = field;
    this.stepIndex = form.getStepIndex(field);
    const step = form.steps[this.stepIndex];
    this.optionNumber =
      step?.kind === "choice" ? step.fields.indexOf(field) + 1 : 0;
    this.element = createElement(
      type === "date" ? "div" : "button",
      { class: `field field-${type}` },
      this.box,
    );
    this.element.classList.toggle(
      "is-optional",
      !(step?.isRequired ?? required),
    );
    const geometry = {
      x: x + w / 2,
      y: y + h / 2,
      width: w,
      height: (h * page.height) / page.width,
    };
    for (const [name, value] of Object.entries(geometry)) {
      this.element.style.setProperty(`--${name}`, String(value));
    }
  }

  /** `dateText` is empty until the server has formatted it for the signer. */
  update(dateText: string): void {
    const isCurrent =
      this.form.hasConsented && this.form.progress.stepIndex === this.stepIndex;
    this.element.classList.toggle("is-current", isCurrent);
    const value = this.getValue(dateText);
    if (value === this.renderedValue) return;
    this.renderedValue = value;
    this.element.classList.toggle("is-filled", Boolean(value));
    setChildren(
      this.box,
      value ? this.renderValue(value) : this.renderPrompt(),
    );
    if (this.field.type !== "date")
      this.element.setAttribute("aria-label", this.describe(value));
  }

  private getValue(dateText: string): Ink | string | boolean {
    const { field, form } = this;
    if (!form.isFilled(field)) return false;
    if (field.type === "date") return dateText;
    if (isInkKind(field.type)) return form.progress.inks[field.type] ?? false;
    return form.getText(field) || true;
  }

  private renderValue(value: Ink | string | true): Child {
    if (value === true) return createIcon("check");
    return typeof value === "string"
      ? this.renderText(value)
      : createInkImage(value, "");
  }

  private renderPrompt(): Child {
    if (this.optionNumber > 0)
      return this.renderText(String(this.optionNumber));
    return (
      this.field.type !== "checkbox" &&
      this.renderText(LABELS[this.field.type].empty)
    );
  }

  /** Estimates the font size at which `text` fits the box, on one line or wrapped. */
  private renderText(text: string): Child {
    const width = this.field.w * this.page.width;
    const height = this.field.h * this.page.height;
    const textWidthEm = text.length * AVERAGE_GLYPH_WIDTH_EM;
    const singleLineSize = Math.min(
      width / textWidthEm,
      height / LINE_HEIGHT_EM,
    );
    const wrappedSize = Math.min(
      Math.sqrt(
        (width * height * WRAPPED_TEXT_DENSITY) /
          (textWidthEm * LINE_HEIGHT_EM),
      ),
      height / (2 * LINE_HEIGHT_EM),
    );
    const size = Math.min(
      MAX_FONT_SIZE_PT,
      Math.max(singleLineSize, text.includes(" ") ? wrappedSize : 0),
    );
    this.box.style.setProperty("--font-size", String(size / this.page.width));
    return createElement("bdi", {}, text);
  }

  private describe(value: Ink | string | boolean): string {
    const { type, page, required } = this.field;
    const necessity = required ? "required" : "optional";
    return [
      LABELS[type][value ? "filled" : "empty"],
      typeof value === "string" && value,
      `page ${page}`,
      this.optionNumber > 0 ? `option ${this.optionNumber}` : necessity,
    ]
      .filter(Boolean)
      .join(", ");
  }
}
