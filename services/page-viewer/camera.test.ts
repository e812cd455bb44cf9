import { buildPageImages } from "@/tests/draftBuilders";
import { checkProperty, generateRect } from "@/tests/randomGeometry";
import {
  constrainCamera,
  convertToContent,
  convertToScreen,
  focusOnPage,
  focusOnRect,
  getVisiblePages,
  MAX_ZOOM,
  READING_ZOOM,
  zoomCamera,
} from "./camera";
import { getContentRect, getPagePoint, layOutPages } from "./layout";

const PAGE_COUNT = 100;
const pages = buildPageImages(PAGE_COUNT).map((page, index) =>
  index % 3 === 1 ? { width: 792, height: 612 } : page,
);
const layout = layOutPages(pages, 390);
const scene = { layout, viewport: { x: 0, y: 80, w: 390, h: 480 } };

const generatePage = (random) => Math.ceil(random(0, PAGE_COUNT));

function generateCamera(random) {
  return constrainCamera(
    { x: random(-2000, 0), y: random(-40_000, -1000), zoom: random(1, 3) },
    scene,
  );
}

test("a page position maps to the screen and back at every zoom", () => {
  checkProperty((random) => {
    const rect = { ...generateRect(random), page: generatePage(random) };
    const camera = generateCamera(random);
    const screenRect = convertToScreen(getContentRect(layout, rect), camera);
    expect(getPagePoint(layout, convertToContent(screenRect, camera))).toEqual({
      page: rect.page,
      x: expect.closeTo(rect.x, 6),
      y: expect.closeTo(rect.y, 6),
    });
  });
});

test("zooming in keeps the content under the fingers still", () => {
  checkProperty((random) => {
    const camera = generateCamera(random);
    const focus = { x: random(0, 390), y: random(80, 560) };
    const { x, y } = convertToContent(focus, camera);
    const zoomed = zoomCamera(camera, focus, camera.zoom * random(1, 3), scene);
    expect(zoomed.zoom).toBeLessThanOrEqual(MAX_ZOOM);
    expect(convertToContent(focus, zoomed)).toEqual({
      x: expect.closeTo(x, 6),
      y: expect.closeTo(y, 6),
    });
  });
});

test("a focused box is entirely inside the viewport, however much a panel covers", () => {
  checkProperty((random) => {
    const viewport = { x: 0, y: random(0, 100), w: 390, h: random(100, 500) };
    const rect = getContentRect(layout, {
      ...generateRect(random),
      page: generatePage(random),
    });
    const { x, y, w, h } = convertToScreen(
      rect,
      focusOnRect(rect, READING_ZOOM, { layout, viewport }),
    );
    expect(x).toBeGreaterThanOrEqual(0);
    expect(x + w).toBeLessThanOrEqual(viewport.w);
    expect(y).toBeGreaterThanOrEqual(viewport.y);
    expect(y + h).toBeLessThanOrEqual(viewport.y + viewport.h);
  });
});

test("going to a page makes it the current page", () => {
  for (let page = 1; page <= PAGE_COUNT; page += 1) {
    expect(getVisiblePages(focusOnPage(page, scene), scene).current).toBe(page);
  }
});

test("a document shorter than the viewport does not scroll", () => {
  const shortScene = {
    ...scene,
    layout: layOutPages([{ width: 792, height: 612 }], 390),
  };
  expect(constrainCamera({ x: -50, y: -200, zoom: 1 }, shortScene)).toEqual({
    x: 0,
    y: 80,
    zoom: 1,
  });
});
