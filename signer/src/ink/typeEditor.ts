import { colors } from "@/constants/theme";
import { createOption } from "../ui/components";
import { createElement } from "../ui/dom";
import { getInitials } from "../ui/text";
import { getCanvasContext, type InkEditor, type InkKind } from "./ink";

const FONT_FAMILIES = ['"Dancing Script", cursive', "Caveat, cursive"] as const;
const FONT_SIZE = 160;
const MAX_TEXT_WIDTH = 1800;
const INPUTS = {
  signature: {
    label: "Your full name",
    maxlength: 120,
    autocapitalize: "words",
  },
  initials: {
    label: "Your initials",
    maxlength: 8,
    autocapitalize: "characters",
  },
};

export class TypeEditor implements InkEditor {
  readonly element: HTMLElement;
  private readonly input: HTMLInputElement;
  private fontFamily: string = FONT_FAMILIES[0];

  constructor(
    private readonly kind: InkKind,
    signerName: string,
    onInput: () => void,
  ) {
    const { label, ...attributes } = INPUTS[kind];
    this.input = createElement("input", {
      ...attributes,
      class: "text-input",
      value: kind === "signature" ? signerName : getInitials(signerName),
      dir: "auto",
      autocomplete: "off",
      autocorrect: "off",
      spellcheck: "false",
      enterkeyhint: "done",
    });
    this.input.addEventListener("input", onInput);
    this.element = createElement(
      "div",
      { class: "stack" },
      createElement("label", { class: "input-label" }, label, this.input),
      createElement(
        "div",
        {
          class: "ink-styles",
          role: "radiogroup",
          "aria-label": "Handwriting style",
        },
        ...FONT_FAMILIES.map((family, index) =>
          this.createStyleOption(family, index),
        ),
      ),
    );
  }

  findProblem(): string | null {
    if (/[\p{L}\p{N}]/u.test(this.input.value)) return null;
    return `Type your ${this.kind === "signature" ? "name" : "initials"} first.`;
  }

  async renderCanvas(): Promise<HTMLCanvasElement> {
    const text = this.input.value.trim();
    // Offline, the canvas falls back to the same system font as the preview.
    await document.fonts
      .load(`${FONT_SIZE}px ${this.fontFamily}`, text)
      .catch(() => []);
    return renderText(text, this.fontFamily);
  }

  private createStyleOption(fontFamily: string, index: number): HTMLElement {
    const preview = createElement("bdi", {}, this.input.value);
    preview.style.fontFamily = fontFamily;
    this.input.addEventListener("input", () => {
      preview.textContent = this.input.value;
    });
    const select = (): void => {
      this.fontFamily = fontFamily;
    };
    const { element, input } = createOption(
      { className: "option ink-style", radioName: "style" },
      select,
      preview,
    );
    input.checked = fontFamily === this.fontFamily;
    input.setAttribute("aria-label", `Style ${index + 1}`);
    return element;
  }
}

/** Draws `text` on a canvas that just encloses its glyphs. */
function renderText(text: string, fontFamily: string): HTMLCanvasElement {
  const canvas = createElement("canvas");
  const context = getCanvasContext(canvas);
  context.font = `${FONT_SIZE}px ${fontFamily}`;
  const fontSize =
    FONT_SIZE * Math.min(1, MAX_TEXT_WIDTH / context.measureText(text).width);
  const font = `${fontSize}px ${fontFamily}`;
  context.font = font;
  const metrics = context.measureText(text);
  const margin = fontSize / 10;
  const x = margin + metrics.actualBoundingBoxLeft;
  const y = margin + metrics.actualBoundingBoxAscent;
  canvas.width =
    x + Math.max(metrics.width, metrics.actualBoundingBoxRight) + margin;
  canvas.height = y + metrics.actualBoundingBoxDescent + margin;
  // Resizing a canvas resets its context.
  context.font = font;
  context.fillStyle = colors.ink;
  context.fillText(text, x, y);
  return canvas;
}
