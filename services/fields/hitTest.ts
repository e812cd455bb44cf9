// All rectangles and points in this file are in screen points.
import type { Rect } from "@/api/generated/types.gen";
import {
  CORNERS,
  type Corner,
  getCenter,
  getCornerPoint,
  getDistanceToRect,
  type Point,
} from "./geometry";

const TOUCH_TARGET_SIZE = 48;

export type DragTarget = Corner | "body";

/**
 * A handle's hit area reaches at most a quarter of the way into the box and
 * extends outwards instead, so the middle of a small box still moves it.
 */
export function getHandleHitArea(rect: Rect, corner: Corner): Rect {
  "worklet";
  const point = getCornerPoint(rect, corner);
  const insetX = Math.min(TOUCH_TARGET_SIZE / 2, rect.w / 4);
  const insetY = Math.min(TOUCH_TARGET_SIZE / 2, rect.h / 4);
  return {
    x: point.x - (corner.x ? insetX : TOUCH_TARGET_SIZE - insetX),
    y: point.y - (corner.y ? insetY : TOUCH_TARGET_SIZE - insetY),
    w: TOUCH_TARGET_SIZE,
    h: TOUCH_TARGET_SIZE,
  };
}

function isNearRect(point: Point, rect: Rect): boolean {
  "worklet";
  return getDistanceToRect(point, rect) <= TOUCH_TARGET_SIZE / 2;
}

export function findDragTarget(
  rect: Rect,
  point: Point,
  hasHandles: boolean,
): DragTarget | null {
  "worklet";
  const corner = CORNERS.find(
    (candidate) =>
      getDistanceToRect(point, getHandleHitArea(rect, candidate)) === 0,
  );
  if (hasHandles && corner) return corner;
  return isNearRect(point, rect) ? "body" : null;
}

/** Returns the item closest to `point`; of nested ones, the best centred. */
export function findTouchedItem<Item>(
  items: Item[],
  point: Point,
  getRect: (item: Item) => Rect,
): Item | undefined {
  return items
    .map((item) => ({ item, rect: getRect(item) }))
    .filter(({ rect }) => isNearRect(point, rect))
    .map(({ item, rect }) => ({
      item,
      edgeDistance: getDistanceToRect(point, rect),
      centerDistance: getDistanceToRect(point, {
        ...getCenter(rect),
        w: 0,
        h: 0,
      }),
    }))
    .sort(
      (a, b) =>
        a.edgeDistance - b.edgeDistance || a.centerDistance - b.centerDistance,
    )[0]?.item;
}
