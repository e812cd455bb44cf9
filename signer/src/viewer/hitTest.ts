import {
  type Bounds,
  getCenter,
  getDistance,
  getDistanceToBounds,
  type Point,
} from "../geometry";

export type HitTarget = {
  /** The field as it is drawn. */
  box: Bounds;
  /** At least 48 px each way, so it can overlap a neighbour's. */
  hitArea: Bounds;
};

/** Returns the targets whose hit area contains `point`, starting with the one whose box is nearest. */
export function findTargetsAt<Target extends HitTarget>(
  point: Point,
  targets: Target[],
): Target[] {
  return targets
    .filter(({ hitArea }) => getDistanceToBounds(point, hitArea) === 0)
    .sort(
      (a, b) =>
        getDistanceToBounds(point, a.box) - getDistanceToBounds(point, b.box) ||
        getDistance(point, getCenter(a.box)) -
          getDistance(point, getCenter(b.box)),
    );
}
