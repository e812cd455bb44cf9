import { checkProperty } from "@/tests/randomGeometry";
import { CORNERS, getCenter, getCornerPoint } from "./geometry";
import { findDragTarget, findTouchedItem, getHandleHitArea } from "./hitTest";

function generateScreenRect(random) {
  return {
    x: random(0, 300),
    y: random(0, 600),
    w: random(4, 300),
    h: random(4, 100),
  };
}

test("every handle responds over 48 by 48 points around its corner, at any box size", () => {
  checkProperty((random) => {
    const rect = generateScreenRect(random);
    for (const corner of CORNERS) {
      const area = getHandleHitArea(rect, corner);
      const point = { x: area.x + random(0, 48), y: area.y + random(0, 48) };
      expect(findDragTarget(rect, point, true)).toEqual(corner);
      expect(findDragTarget(rect, getCornerPoint(rect, corner), true)).toEqual(
        corner,
      );
    }
  });
});

test("the middle of a box moves it, at any box size", () => {
  checkProperty((random) => {
    const rect = generateScreenRect(random);
    expect(findDragTarget(rect, getCenter(rect), true)).toBe("body");
  });
});

const upper = { x: 100, y: 100, w: 20, h: 8 };
const lower = { x: 100, y: 120, w: 20, h: 8 };
const findTouchedRect = (rects, point) =>
  findTouchedItem(rects, point, (rect) => rect);

test("a drag that starts away from the box has no target", () => {
  expect(findDragTarget(upper, { x: 110, y: 200 }, true)).toBeNull();
});

test("a touch between two small boxes picks the closer one", () => {
  expect(findTouchedRect([upper, lower], { x: 130, y: 116 })).toBe(lower);
});

test("a touch more than 24 points from every box picks none", () => {
  expect(findTouchedRect([upper, lower], { x: 145, y: 104 })).toBeUndefined();
});

test("a box inside a larger one can be picked", () => {
  const outer = { x: 0, y: 0, w: 400, h: 400 };
  expect(findTouchedRect([outer, upper], getCenter(upper))).toBe(upper);
});
