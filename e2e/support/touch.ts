import type { Locator, Page } from "@playwright/test";

const MOVES_PER_SEGMENT = 4;

export type Point = { x: number; y: number };
export type Box = Point & { width: number; height: number };

/** Returns the bounding box of `locator` once it has stopped moving. */
export async function getStableBox(locator: Locator): Promise<Box> {
  await (await locator.elementHandle())?.waitForElementState("stable");
  const box = await locator.boundingBox();
  if (!box) throw new Error(`${locator} has no bounding box`);
  return box;
}

/** Touches the first of `points`, moves through the others and lifts. */
export function dragFinger(page: Page, points: Point[]): Promise<void> {
  return dispatchGesture(
    page,
    points.map((point) => [point]),
  );
}

export function pinch(
  page: Page,
  center: Point,
  fromDistance: number,
  toDistance: number,
): Promise<void> {
  const keyframes = [fromDistance, toDistance].map((distance) =>
    [-0.5, 0.5].map((side) => ({ x: center.x + side * distance, y: center.y })),
  );
  return dispatchGesture(page, keyframes);
}

/** Each keyframe holds the position of every finger. */
async function dispatchGesture(
  page: Page,
  [first = [], ...others]: Point[][],
): Promise<void> {
  const session = await page.context().newCDPSession(page);
  const dispatch = (
    type: "touchStart" | "touchMove" | "touchEnd",
    fingers: Point[],
  ): Promise<unknown> =>
    session.send("Input.dispatchTouchEvent", {
      type,
      touchPoints: fingers.map(({ x, y }, id) => ({ x, y, id })),
    });

  await dispatch("touchStart", first);
  let previous = first;
  for (const keyframe of others) {
    for (let move = 1; move <= MOVES_PER_SEGMENT; move++) {
      const fingers = keyframe.map((to, index) =>
        interpolate(previous[index] ?? to, to, move / MOVES_PER_SEGMENT),
      );
      await dispatch("touchMove", fingers);
    }
    previous = keyframe;
  }
  await dispatch("touchEnd", []);
  await session.detach();
}

function interpolate(from: Point, to: Point, fraction: number): Point {
  return {
    x: from.x + (to.x - from.x) * fraction,
    y: from.y + (to.y - from.y) * fraction,
  };
}
