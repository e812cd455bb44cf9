import type { Rect } from "@/api/generated/types.gen";
import { clamp, getCenter, getEnclosingBounds, type Point } from "../geometry";

/** Shows 10 pt contract text at 13 px. */
const READABLE_PIXELS_PER_POINT = 1.3;
const MIN_READABLE_WIDTH = 790;
const MAX_READABLE_WIDTH = 1400;
/** The largest share of the viewport that the fields may take. */
const MAX_FIELD_SHARE = { width: 0.9, height: 0.7 };
/** As fractions of the page width. */
const BLANK_PAGE_MARGIN = 0.045;
const FIELD_CLEARANCE = 0.02;
/** Smaller text shows more of the line that an option stands for. */
const OPTION_SCALE = 0.78;

type Size = { width: number; height: number };

/** `center` is in fractions of the page. */
type Frame = { center: Point; pageWidth: number };

export function getReadableWidth(page: Size): number {
  return clamp(
    page.width * READABLE_PIXELS_PER_POINT,
    MIN_READABLE_WIDTH,
    MAX_READABLE_WIDTH,
  );
}

/**
 * Returns the view that shows all of `fields`, with as much readable text as fits:
 * around them, or to their right if they `areOptions` that the text follows.
 */
export function frameFields(
  fields: Rect[],
  page: Size,
  viewport: Size,
  areOptions = false,
): Frame {
  const bounds = getEnclosingBounds(
    fields.flatMap(({ x, y, w, h }) => [
      { x, y },
      { x: x + w, y: y + h },
    ]),
  );
  const heightInPageWidths =
    ((bounds.bottom - bounds.top) * page.height) / page.width;
  const pageWidth = Math.min(
    getReadableWidth(page) * (areOptions ? OPTION_SCALE : 1),
    (viewport.width * MAX_FIELD_SHARE.width) / (bounds.right - bounds.left),
    (viewport.height * MAX_FIELD_SHARE.height) / heightInPageWidths,
  );
  const halfView = viewport.width / pageWidth / 2;
  const minX =
    Math.min(BLANK_PAGE_MARGIN, bounds.left - FIELD_CLEARANCE) + halfView;
  const maxX =
    Math.max(1 - BLANK_PAGE_MARGIN, bounds.right + FIELD_CLEARANCE) - halfView;
  const { x: centerX, y } = getCenter(bounds);
  const x = areOptions
    ? Math.max(centerX, bounds.left - FIELD_CLEARANCE + halfView)
    : centerX;
  return {
    center: { x: minX < maxX ? clamp(x, minX, maxX) : (minX + maxX) / 2, y },
    pageWidth,
  };
}
