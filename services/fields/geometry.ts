// Functions marked "worklet" also run on the UI thread. Worklets are not
// hoisted, so each one is declared before its callers.
import type { Rect } from "@/api/generated/types.gen";

export type Point = Pick<Rect, "x" | "y">;
export type Size = Pick<Rect, "w" | "h">;

/** A rectangle in fractions of its page, measured from the top left. */
export type PageRect = Rect & { page: number };
export type PagePoint = Point & { page: number };

/** 0 is the left or top edge, and 1 is the right or bottom edge. */
export type Corner = { x: 0 | 1; y: 0 | 1 };

export const BOTTOM_RIGHT: Corner = { x: 1, y: 1 };
export const CORNERS: Corner[] = [
  { x: 0, y: 0 },
  { x: 1, y: 0 },
  { x: 0, y: 1 },
  BOTTOM_RIGHT,
];

/** About 6 pt square on a letter page. */
export const MIN_BOX_SIZE: Size = { w: 0.01, h: 0.008 };
const NEIGHBOR_GAP = 0.006;

export function clamp(value: number, min: number, max: number): number {
  "worklet";
  return Math.min(Math.max(value, min), max);
}

export function pickRect({ x, y, w, h }: Rect): Rect {
  return { x, y, w, h };
}

export function getCenter(rect: Rect): Point {
  "worklet";
  return { x: rect.x + rect.w / 2, y: rect.y + rect.h / 2 };
}

export function getCornerPoint(rect: Rect, corner: Corner): Point {
  "worklet";
  return { x: rect.x + rect.w * corner.x, y: rect.y + rect.h * corner.y };
}

/** Returns 0 for a point inside `rect`. */
export function getDistanceToRect(point: Point, rect: Rect): number {
  "worklet";
  return Math.hypot(
    point.x - clamp(point.x, rect.x, rect.x + rect.w),
    point.y - clamp(point.y, rect.y, rect.y + rect.h),
  );
}

/** Translates `rect` by `delta`, stopping at the edges of the page. */
export function moveRect(rect: Rect, delta: Point): Rect {
  "worklet";
  return {
    x: clamp(rect.x + delta.x, 0, 1 - rect.w),
    y: clamp(rect.y + delta.y, 0, 1 - rect.h),
    w: rect.w,
    h: rect.h,
  };
}

/** Moves one corner by `delta` within the page. The opposite corner is fixed. */
export function resizeRect(
  rect: Rect,
  corner: Corner,
  delta: Point,
  isAspectLocked: boolean,
): Rect {
  "worklet";
  const fixedX = corner.x ? rect.x : rect.x + rect.w;
  const fixedY = corner.y ? rect.y : rect.y + rect.h;
  const maxW = corner.x ? 1 - fixedX : fixedX;
  const maxH = corner.y ? 1 - fixedY : fixedY;
  const draggedW = rect.w + (corner.x ? delta.x : -delta.x);
  const draggedH = rect.h + (corner.y ? delta.y : -delta.y);
  const scale = clamp(
    (draggedW + draggedH) / (rect.w + rect.h),
    MIN_BOX_SIZE.h / rect.h,
    Math.min(maxW / rect.w, maxH / rect.h),
  );
  const w = clamp(
    isAspectLocked ? rect.w * scale : draggedW,
    MIN_BOX_SIZE.w,
    maxW,
  );
  const h = clamp(
    isAspectLocked ? rect.h * scale : draggedH,
    MIN_BOX_SIZE.h,
    maxH,
  );
  return {
    x: corner.x ? fixedX : fixedX - w,
    y: corner.y ? fixedY : fixedY - h,
    w,
    h,
  };
}

/** Shrinks and shifts `rect` by the least amount that puts it on the page. */
export function constrainToPage(rect: Rect): Rect {
  const size = { w: Math.min(rect.w, 1), h: Math.min(rect.h, 1) };
  return moveRect({ ...rect, ...size }, { x: 0, y: 0 });
}

export function centerRect({ w, h }: Size, center: Point): Rect {
  return constrainToPage({ x: center.x - w / 2, y: center.y - h / 2, w, h });
}

export function getBoundingRect(rects: Rect[]): Rect {
  const x = Math.min(...rects.map((rect) => rect.x));
  const y = Math.min(...rects.map((rect) => rect.y));
  const right = Math.max(...rects.map((rect) => rect.x + rect.w));
  const bottom = Math.max(...rects.map((rect) => rect.y + rect.h));
  return { x, y, w: right - x, h: bottom - y };
}

export function doRectsOverlap(a: Rect, b: Rect): boolean {
  return (
    a.x < b.x + b.w && b.x < a.x + a.w && a.y < b.y + b.h && b.y < a.y + a.h
  );
}

/** Returns the closest position in the column of `rect` that is not occupied. */
export function findVacantRect(rect: Rect, occupied: Rect[]): Rect {
  const step = rect.h + NEIGHBOR_GAP;
  for (let offset = 0; offset < 1; offset += step) {
    const vacantRect = [offset, -offset]
      .map((y) => moveRect(rect, { x: 0, y }))
      .find((moved) => !occupied.some((other) => doRectsOverlap(moved, other)));
    if (vacantRect) return vacantRect;
  }
  return pickRect(rect);
}

export function compareReadingOrder(a: PageRect, b: PageRect): number {
  return a.page - b.page || a.y - b.y || a.x - b.x;
}
