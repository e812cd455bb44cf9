import SignaturePad, { type PointGroup } from "signature_pad";
import { colors } from "@/constants/theme";
import { createButton } from "../ui/components";
import { createElement } from "../ui/dom";
import { getCanvasContext, type InkEditor, type InkKind } from "./ink";
import { getStrokeBounds, hasVisibleLine, scaleStrokes } from "./strokes";

/** Pen radii as fractions of the pad's width. */
const MIN_PEN_RADIUS = 0.004;
const MAX_PEN_RADIUS = 0.008;
/** The pixels that the pad's full width takes in the exported image. */
const EXPORT_WIDTH = 1000;

export class DrawEditor implements InkEditor {
  readonly element: HTMLElement;
  private readonly canvas: HTMLCanvasElement;
  private readonly pad: SignaturePad;
  private padWidth = 0;

  constructor(
    private readonly kind: InkKind,
    onInput: () => void,
  ) {
    this.canvas = createElement("canvas", {
      role: "img",
      "aria-label": `Drawing area for your ${kind}`,
    });
    this.pad = new SignaturePad(this.canvas, {
      penColor: colors.ink,
      minDistance: 2,
      throttle: 8,
    });
    this.element = createElement(
      "div",
      { class: "draw-editor" },
      createElement(
        "div",
        { class: "pad" },
        createElement("span", { class: "pad-hint" }, `Draw your ${kind} here`),
        this.canvas,
      ),
      createElement(
        "div",
        { class: "pad-actions" },
        createButton({ label: "Undo", variant: "quiet", icon: "undo-2" }, () =>
          this.setStrokes(this.pad.toData().slice(0, -1)),
        ),
        createButton({ label: "Clear", variant: "quiet" }, () =>
          this.setStrokes([]),
        ),
      ),
    );
    this.pad.addEventListener("beginStroke", () =>
      this.element.classList.add("has-ink"),
    );
    // On `beginStroke`, removing an error message would move the pad under the finger.
    this.pad.addEventListener("endStroke", onInput);
    // Chromium otherwise takes a fast stroke for a fling, and drops the tap that follows it.
    this.canvas.addEventListener("touchstart", (event) =>
      event.preventDefault(),
    );
    new ResizeObserver(() => this.resizeCanvas()).observe(this.canvas);
  }

  findProblem(): string | null {
    const strokes = this.pad.toData();
    if (strokes.length === 0)
      return `Draw your ${this.kind} first, or choose Type.`;
    return hasVisibleLine(strokes, this.padWidth)
      ? null
      : `That’s too small to be your ${this.kind}. Draw a little more.`;
  }

  async renderCanvas(): Promise<HTMLCanvasElement> {
    const strokes = this.pad.toData();
    const margin = this.padWidth * MAX_PEN_RADIUS * 3;
    const bounds = getStrokeBounds(strokes);
    // A stroke continues outside the pad, where the signer cannot see it.
    const x = Math.max(0, bounds.left - margin);
    const y = Math.max(0, bounds.top - margin);
    const right = Math.min(this.padWidth, bounds.right + margin);
    const bottom = Math.min(this.canvas.clientHeight, bounds.bottom + margin);
    const scale = EXPORT_WIDTH / this.padWidth;
    const canvas = createElement("canvas", {
      width: Math.ceil((right - x) * scale),
      height: Math.ceil((bottom - y) * scale),
    });
    new SignaturePad(canvas).fromData(scaleStrokes(strokes, scale, { x, y }));
    return canvas;
  }

  private setStrokes(strokes: PointGroup[]): void {
    this.pad.fromData(strokes);
    this.element.classList.toggle("has-ink", strokes.length > 0);
  }

  /** The pad has a fixed aspect ratio, so one scale factor keeps the ink in position. */
  private resizeCanvas(): void {
    const { clientWidth, clientHeight } = this.canvas;
    const isHidden = clientWidth === 0;
    if (isHidden) return;
    const scale = clientWidth / (this.padWidth || clientWidth);
    this.padWidth = clientWidth;
    this.canvas.width = clientWidth * devicePixelRatio;
    this.canvas.height = clientHeight * devicePixelRatio;
    getCanvasContext(this.canvas).scale(devicePixelRatio, devicePixelRatio);
    this.pad.minWidth = clientWidth * MIN_PEN_RADIUS;
    this.pad.maxWidth = clientWidth * MAX_PEN_RADIUS;
    this.setStrokes(scaleStrokes(this.pad.toData(), scale));
  }
}
