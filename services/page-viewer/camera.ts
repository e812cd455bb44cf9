import type { Rect } from "@/api/generated/types.gen";
import {
  CORNERS,
  clamp,
  getCenter,
  getCornerPoint,
  getDistanceToRect,
  type Point,
} from "@/services/fields/geometry";
import { findPageAt, getPageFrame, type PageLayout } from "./layout";

/** Maps content to the screen: screen = content * zoom + (x, y). */
export type Camera = Point & { zoom: number };

/** The pages, and the part of the viewer that no bar or panel covers. */
export type Scene = { layout: PageLayout; viewport: Rect };

export type PageRange = { first: number; last: number; current: number };

type Interval = [min: number, max: number];

export const MIN_ZOOM = 1;
export const MAX_ZOOM = 5;
/** Makes 10 pt print about as large as the app's own text. */
export const READING_ZOOM = 2.5;
/** The most of the viewport that a focused box fills, leaving room for handles. */
const FOCUS_FILL_RATIO = 0.75;
const PAGE_TOP_MARGIN = 6;

export function getPanLimits(
  { layout, viewport }: Scene,
  zoom: number,
): { x: Interval; y: Interval } {
  "worklet";
  const overflowY = Math.max(layout.height * zoom - viewport.h, 0);
  return {
    x: [layout.width * (1 - zoom), 0],
    y: [viewport.y - overflowY, viewport.y],
  };
}

export function constrainCamera(camera: Camera, scene: Scene): Camera {
  "worklet";
  const limits = getPanLimits(scene, camera.zoom);
  return {
    x: clamp(camera.x, limits.x[0], limits.x[1]),
    y: clamp(camera.y, limits.y[0], limits.y[1]),
    zoom: camera.zoom,
  };
}

export function convertToContent(point: Point, camera: Camera): Point {
  "worklet";
  return {
    x: (point.x - camera.x) / camera.zoom,
    y: (point.y - camera.y) / camera.zoom,
  };
}

export function convertToScreen(rect: Rect, camera: Camera): Rect {
  "worklet";
  return {
    x: rect.x * camera.zoom + camera.x,
    y: rect.y * camera.zoom + camera.y,
    w: rect.w * camera.zoom,
    h: rect.h * camera.zoom,
  };
}

export function isRectInView(
  rect: Rect,
  camera: Camera,
  { viewport }: Scene,
): boolean {
  const screenRect = convertToScreen(rect, camera);
  return CORNERS.every(
    (corner) =>
      getDistanceToRect(getCornerPoint(screenRect, corner), viewport) === 0,
  );
}

function alignPoints(
  content: Point,
  screen: Point,
  requestedZoom: number,
  scene: Scene,
): Camera {
  "worklet";
  const zoom = clamp(requestedZoom, MIN_ZOOM, MAX_ZOOM);
  return constrainCamera(
    { x: screen.x - content.x * zoom, y: screen.y - content.y * zoom, zoom },
    scene,
  );
}

/** Changes the zoom, keeping the content under the screen point `focus` still. */
export function zoomCamera(
  camera: Camera,
  focus: Point,
  zoom: number,
  scene: Scene,
): Camera {
  "worklet";
  return alignPoints(convertToContent(focus, camera), focus, zoom, scene);
}

/** Centres the content `rect` in the viewport, as close to `maxZoom` as it fits. */
export function focusOnRect(rect: Rect, maxZoom: number, scene: Scene): Camera {
  const { viewport } = scene;
  const fitZoom =
    FOCUS_FILL_RATIO * Math.min(viewport.w / rect.w, viewport.h / rect.h);
  return alignPoints(
    getCenter(rect),
    getCenter(viewport),
    Math.min(fitZoom, maxZoom),
    scene,
  );
}

export function focusOnPage(page: number, scene: Scene): Camera {
  const y =
    scene.viewport.y + PAGE_TOP_MARGIN - getPageFrame(scene.layout, page).y;
  return constrainCamera({ x: 0, y, zoom: MIN_ZOOM }, scene);
}

/** Returns the part of `page` that is inside the viewport, in screen points. */
export function getVisiblePageRect(
  page: number,
  camera: Camera,
  { layout, viewport }: Scene,
): Rect {
  "worklet";
  const frame = convertToScreen(getPageFrame(layout, page), camera);
  const top = Math.max(frame.y, viewport.y);
  const bottom = Math.min(frame.y + frame.h, viewport.y + viewport.h);
  return { x: viewport.x, y: top, w: viewport.w, h: bottom - top };
}

/** `current` is the first page that shows half of what it could, or the last at the end. */
export function getVisiblePages(camera: Camera, scene: Scene): PageRange {
  "worklet";
  const { layout, viewport } = scene;
  const top = convertToContent(viewport, camera).y;
  const first = findPageAt(layout, top);
  const last = findPageAt(layout, top + viewport.h / camera.zoom);
  const limits = getPanLimits(scene, camera.zoom).y;
  if (limits[0] < limits[1] && camera.y <= limits[0] + 1)
    return { first, last, current: last };

  const maxHeight = Math.min(
    getPageFrame(layout, first).h * camera.zoom,
    viewport.h,
  );
  const isFirstCurrent =
    getVisiblePageRect(first, camera, scene).h >= maxHeight / 2;
  return {
    first,
    last,
    current: isFirstCurrent ? first : Math.min(first + 1, last),
  };
}
