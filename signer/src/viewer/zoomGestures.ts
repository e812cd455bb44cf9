import { clamp, getDistance, type Point } from "../geometry";
import type { Camera } from "./camera";

const WHEEL_ZOOM_RATE = 0.01;
/** A mouse wheel reports far larger deltas than a trackpad. */
const MAX_WHEEL_DELTA = 25;

type Pinch = { center: Point; distance: number };

/** Zooms only the document, so that the panel keeps its size and position. */
export function addZoomGestures(viewport: HTMLElement, camera: Camera): void {
  let start: { position: Point; distance: number; pageWidth: number } | null =
    null;

  function handleTouchStart(event: TouchEvent): void {
    const pinch = readPinch(event);
    start = pinch && {
      position: camera.getPosition(pinch.center),
      distance: pinch.distance,
      pageWidth: camera.pageWidth,
    };
    if (pinch && event.cancelable) event.preventDefault();
  }

  function handleTouchMove(event: TouchEvent): void {
    const pinch = readPinch(event);
    if (!pinch || !start) return;
    if (event.cancelable) event.preventDefault();
    camera.setView(
      start.position,
      pinch.center,
      (start.pageWidth * pinch.distance) / start.distance,
    );
  }

  // Browsers report a trackpad pinch as a wheel event with `ctrlKey`.
  function handleWheel(event: WheelEvent): void {
    if (!event.ctrlKey) return;
    event.preventDefault();
    const delta = clamp(event.deltaY, -MAX_WHEEL_DELTA, MAX_WHEEL_DELTA);
    camera.zoomAround(
      { x: event.clientX, y: event.clientY },
      camera.pageWidth * Math.exp(-delta * WHEEL_ZOOM_RATE),
    );
  }

  viewport.addEventListener("touchstart", handleTouchStart, { passive: false });
  viewport.addEventListener("touchmove", handleTouchMove, { passive: false });
  viewport.addEventListener("wheel", handleWheel, { passive: false });
}

function readPinch({ touches }: TouchEvent): Pinch | null {
  const [first, second] = Array.from(touches, (touch) => ({
    x: touch.clientX,
    y: touch.clientY,
  }));
  if (!first || !second) return null;
  return {
    center: { x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 },
    distance: Math.max(1, getDistance(first, second)),
  };
}
