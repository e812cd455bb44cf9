import type { InkInput } from "@/api/generated/types.gen";
import { createElement } from "../ui/dom";

const PNG_URL_PREFIX = "data:image/png;base64,";

/** An adopted signature or set of initials. */
export type Ink = { method: InkMethod; pngBase64: string };
export type InkMethod = NonNullable<InkInput["method"]>;
export type InkKind = "signature" | "initials";

/** One tab of the adopt sheet. */
export type InkEditor = {
  element: HTMLElement;
  /** Returns why the input cannot be adopted, in the signer's words. */
  findProblem(): string | null;
  renderCanvas(): Promise<HTMLCanvasElement>;
};

export function isInkKind(type: string): type is InkKind {
  return type === "signature" || type === "initials";
}

export function encodeInk(canvas: HTMLCanvasElement, method: InkMethod): Ink {
  return {
    method,
    pngBase64: canvas.toDataURL("image/png").slice(PNG_URL_PREFIX.length),
  };
}

export function createInkImage(ink: Ink, alt: string): HTMLImageElement {
  return createElement("img", {
    class: "ink",
    src: PNG_URL_PREFIX + ink.pngBase64,
    alt,
    draggable: "false",
  });
}

export function getCanvasContext(
  canvas: HTMLCanvasElement,
): CanvasRenderingContext2D {
  const context = canvas.getContext("2d");
  if (!context) throw new Error("The canvas has no 2D context");
  return context;
}
