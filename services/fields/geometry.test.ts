import {
  checkProperty,
  generateDelta,
  generateRect,
} from "@/tests/randomGeometry";
import {
  BOTTOM_RIGHT,
  CORNERS,
  centerRect,
  doRectsOverlap,
  findVacantRect,
  getCornerPoint,
  MIN_BOX_SIZE,
  moveRect,
  resizeRect,
} from "./geometry";

const EPSILON = 1e-9;

function expectOnPage(rect) {
  expect(Math.min(rect.x, rect.y)).toBeGreaterThanOrEqual(0);
  expect(Math.max(rect.x + rect.w, rect.y + rect.h)).toBeLessThan(1 + EPSILON);
}

test("a moved box keeps its size and stays on the page", () => {
  checkProperty((random) => {
    const rect = generateRect(random);
    const moved = moveRect(rect, generateDelta(random));
    expect(moved).toMatchObject({ w: rect.w, h: rect.h });
    expectOnPage(moved);
  });
});

describe.each(CORNERS)("resizing by corner %j", (corner) => {
  test.each([true, false])(
    "stays on the page and above the minimum size (aspect locked: %s)",
    (isAspectLocked) => {
      checkProperty((random) => {
        const resized = resizeRect(
          generateRect(random),
          corner,
          generateDelta(random),
          isAspectLocked,
        );
        expectOnPage(resized);
        expect(resized.w).toBeGreaterThan(MIN_BOX_SIZE.w - EPSILON);
        expect(resized.h).toBeGreaterThan(MIN_BOX_SIZE.h - EPSILON);
      });
    },
  );

  test("leaves the opposite corner where it was", () => {
    const opposite = { x: 1 - corner.x, y: 1 - corner.y };
    checkProperty((random) => {
      const rect = generateRect(random);
      const { x, y } = getCornerPoint(rect, opposite);
      const resized = resizeRect(rect, corner, generateDelta(random), false);
      expect(getCornerPoint(resized, opposite)).toEqual({
        x: expect.closeTo(x, 9),
        y: expect.closeTo(y, 9),
      });
    });
  });
});

test("a locked aspect ratio survives a horizontal drag", () => {
  const rect = { x: 0.1, y: 0.1, w: 0.2, h: 0.02 };
  const resized = resizeRect(rect, BOTTOM_RIGHT, { x: 0.22, y: 0 }, true);
  expect(resized).toMatchObject({
    w: expect.closeTo(0.4),
    h: expect.closeTo(0.04),
  });
});

test("a box centred anywhere, even off the page, ends up on it", () => {
  checkProperty((random) => {
    const size = { w: random(0.01, 1.5), h: random(0.01, 1.5) };
    expectOnPage(centerRect(size, generateDelta(random)));
  });
});

test("a vacant position overlaps no occupied box", () => {
  checkProperty((random) => {
    const rect = { ...generateRect(random), h: MIN_BOX_SIZE.h };
    const occupied = [rect, generateRect(random), generateRect(random)];
    const vacant = findVacantRect(rect, occupied);
    expect(occupied.filter((other) => doRectsOverlap(other, vacant))).toEqual(
      [],
    );
    expectOnPage(vacant);
  });
});
