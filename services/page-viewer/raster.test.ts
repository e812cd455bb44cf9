import { checkProperty } from "@/tests/randomGeometry";
import {
  getBoxRasterScale,
  getPageRasterScale,
  MAX_BITMAP_SIDE_PX,
} from "./raster";

test("on a 3x phone a page has one device pixel per pixel of the large image", () => {
  expect(getPageRasterScale({ w: 358, h: 463 }, 3) * 358 * 3).toBeCloseTo(1800);
});

test("a signature box is rasterized at the full zoom", () => {
  expect(getBoxRasterScale({ w: 140, h: 16 }, 5, 3)).toBe(5);
});

test("no page or box needs a bitmap past the texture limit", () => {
  checkProperty((random) => {
    const size = { w: random(4, 1000), h: random(4, 5000) };
    const pixelRatio = random(1, 4);
    const scale = Math.max(
      getPageRasterScale(size, pixelRatio),
      getBoxRasterScale(size, random(1, 5), pixelRatio),
    );
    expect(
      Math.round(Math.max(size.w, size.h) * scale * pixelRatio),
    ).toBeLessThanOrEqual(MAX_BITMAP_SIDE_PX);
  });
});
