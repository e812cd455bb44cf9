import type { PointGroup } from "signature_pad";
import {
  type Bounds,
  getDistance,
  getEnclosingBounds,
  type Point,
} from "../geometry";

/** As a fraction of the pad's width: 18 px on a typical phone. */
const MIN_STROKE_EXTENT = 0.05;

export function getStrokeBounds(strokes: PointGroup[]): Bounds {
  return getEnclosingBounds(strokes.flatMap(({ points }) => points));
}

/** Whether any stroke is more than a dot or the wobble of a resting finger. */
export function hasVisibleLine(
  strokes: PointGroup[],
  padWidth: number,
): boolean {
  return strokes.some(({ points: [start, ...others] }) =>
    others.some(
      (point) =>
        start && getDistance(start, point) >= padWidth * MIN_STROKE_EXTENT,
    ),
  );
}

/**
 * Scales `strokes` with `origin` moved to (0, 0). Time is scaled too, because
 * signature_pad derives the line width from the velocity.
 */
export function scaleStrokes(
  strokes: PointGroup[],
  scale: number,
  origin: Point = { x: 0, y: 0 },
): PointGroup[] {
  return strokes.map((stroke) => ({
    ...stroke,
    minWidth: stroke.minWidth * scale,
    maxWidth: stroke.maxWidth * scale,
    points: stroke.points.map(({ x, y, time, pressure }) => ({
      x: (x - origin.x) * scale,
      y: (y - origin.y) * scale,
      time: time * scale,
      pressure,
    })),
  }));
}
