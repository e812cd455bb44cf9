import type { Markup, PageImage } from "@/api/generated/types.gen";
import { constrainToPage, MIN_BOX_SIZE, type Size } from "./geometry";
import { BASELINE_OFFSET, measureLine } from "./textMetrics";

export type PageSize = Pick<PageImage, "width" | "height">;

type TextLayout = {
  fontSize: number;
  lines: { text: string; baseline: number }[];
};

/** Shown in a text markup, and sizes it, until the agent types. */
const TEXT_PLACEHOLDER = "Your text";
const LINE_HEIGHT = 1.2;

function splitLines(text: string | null): string[] {
  return (text || TEXT_PLACEHOLDER).split("\n");
}

/** Returns the size of a block of text at `fontSize`. */
export function measureText(text: string | null, fontSize: number): Size {
  const lines = splitLines(text);
  return {
    w: Math.max(...lines.map(measureLine)) * fontSize,
    h: lines.length * LINE_HEIGHT * fontSize,
  };
}

/** The server's rule: the largest font size that fits, centred vertically. */
export function layOutText(text: string | null, size: Size): TextLayout {
  const unitSize = measureText(text, 1);
  const fontSize = Math.min(size.w / unitSize.w, size.h / unitSize.h);
  const top = (size.h - unitSize.h * fontSize) / 2;
  return {
    fontSize,
    lines: splitLines(text).map((line, index) => ({
      text: line,
      baseline:
        top + ((index + 0.5) * LINE_HEIGHT + BASELINE_OFFSET) * fontSize,
    })),
  };
}

/** Removes the white space that a page would not show, and keeps line breaks. */
export function normalizeText(input: string): string {
  return input
    .split(/\r\n?|\n/)
    .map((line) => line.replace(/\s+/g, " ").trim())
    .join("\n")
    .trim();
}

/** Resizes the box around the new text, shrinking the font only to fit the page. */
export function replaceText(
  markup: Markup,
  input: string,
  page: PageSize,
): Markup {
  const text = normalizeText(input);
  const { fontSize } = layOutText(markup.text, {
    w: markup.w * page.width,
    h: markup.h * page.height,
  });
  const maxFontSize = layOutText(text, {
    w: page.width,
    h: page.height,
  }).fontSize;
  const size = measureText(text, Math.min(fontSize, maxFontSize));
  const rect = constrainToPage({
    ...markup,
    w: Math.max(size.w / page.width, MIN_BOX_SIZE.w),
    h: size.h / page.height,
  });
  return { ...markup, ...rect, text };
}
