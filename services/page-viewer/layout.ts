// Content coordinates are screen points at zoom 1, from the top of the document.
import type { PageImage, Rect } from "@/api/generated/types.gen";
import type { PagePoint, PageRect, Point } from "@/services/fields/geometry";

/** The pages in one column. `frames[0]` is page 1, in content coordinates. */
export type PageLayout = { frames: Rect[]; width: number; height: number };

const SIDE_MARGIN = 16;
const PAGE_GAP = 12;

export function layOutPages(
  pages: Pick<PageImage, "width" | "height">[],
  width: number,
): PageLayout {
  const w = width - 2 * SIDE_MARGIN;
  const frames: Rect[] = [];
  let y = PAGE_GAP / 2;
  for (const page of pages) {
    const h = (w * page.height) / page.width;
    frames.push({ x: SIDE_MARGIN, y, w, h });
    y += h + PAGE_GAP;
  }
  return { frames, width, height: y };
}

export function getPageFrame(layout: PageLayout, page: number): Rect {
  "worklet";
  const frame = layout.frames[page - 1];
  if (!frame)
    throw new RangeError(`page ${page} is outside 1..${layout.frames.length}`);
  return frame;
}

/** Returns the page at content coordinate `y`, or the next one from a gap. */
export function findPageAt(layout: PageLayout, y: number): number {
  "worklet";
  const index = layout.frames.findIndex((frame) => y <= frame.y + frame.h);
  return index === -1 ? layout.frames.length : index + 1;
}

/** Converts `rect` from fractions of `frame` to the coordinates of `frame`. */
export function projectRect(rect: Rect, frame: Rect): Rect {
  "worklet";
  return {
    x: frame.x + rect.x * frame.w,
    y: frame.y + rect.y * frame.h,
    w: rect.w * frame.w,
    h: rect.h * frame.h,
  };
}

export function getContentRect(layout: PageLayout, rect: PageRect): Rect {
  return projectRect(rect, getPageFrame(layout, rect.page));
}

export function getPagePoint(layout: PageLayout, point: Point): PagePoint {
  const page = findPageAt(layout, point.y);
  const frame = getPageFrame(layout, page);
  return {
    page,
    x: (point.x - frame.x) / frame.w,
    y: (point.y - frame.y) / frame.h,
  };
}
