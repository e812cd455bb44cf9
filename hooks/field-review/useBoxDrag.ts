import { useEffect } from "react";
import { type SharedValue, useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import type { Rect } from "@/api/generated/types.gen";
import { readCamera } from "@/hooks/page-viewer/cameraValues";
import type { OverlayGestures } from "@/hooks/page-viewer/usePageGestures";
import type { PageViewerState } from "@/hooks/page-viewer/usePageViewer";
import { type Box, hasLockedAspect } from "@/services/fields/draft";
import { moveRect, type Point, resizeRect } from "@/services/fields/geometry";
import { type DragTarget, findDragTarget } from "@/services/fields/hitTest";
import { convertToScreen } from "@/services/page-viewer/camera";
import { getPageFrame, projectRect } from "@/services/page-viewer/layout";

export type Drag = {
  boxId: string;
  target: DragTarget;
  startRect: Rect;
  rect: Rect;
};

type BoxDragOptions = {
  viewer: PageViewerState;
  /** The only box that can be dragged, so that scrolling never moves one. */
  box: Box | undefined;
  hasHandles: boolean;
  onDragStart: () => void;
  onDrop: (boxId: string, rect: Rect) => void;
};

type BoxDrag = Pick<OverlayGestures, "startDrag" | "updateDrag" | "endDrag"> & {
  drag: SharedValue<Drag | null>;
};

/** Returns where `box` is drawn: under the finger while it is dragged. */
export function getDraggedRect(box: Box, drag: Drag | null): Rect {
  "worklet";
  return drag?.boxId === box.id ? drag.rect : box;
}

/** Moves and resizes `box` on the UI thread. React is notified only of the start and the drop. */
export function useBoxDrag({
  viewer: { cameraValues, scene },
  box,
  hasHandles,
  onDragStart,
  onDrop,
}: BoxDragOptions): BoxDrag {
  const drag = useSharedValue<Drag | null>(null);
  const frame = box && getPageFrame(scene.layout, box.page);
  const isAspectLocked = box !== undefined && hasLockedAspect(box);

  // Clearing before the dropped box has rendered would make it jump back.
  useEffect(() => drag.set(null), [box, drag]);

  function startDrag(origin: Point): boolean {
    "worklet";
    if (!box || !frame) return false;
    const rect = getDraggedRect(box, drag.get());
    const screenFrame = convertToScreen(frame, readCamera(cameraValues));
    const target = findDragTarget(
      projectRect(rect, screenFrame),
      origin,
      hasHandles,
    );
    if (!target) return false;
    drag.set({ boxId: box.id, target, startRect: rect, rect });
    scheduleOnRN(onDragStart);
    return true;
  }

  function updateDrag(translation: Point): void {
    "worklet";
    const current = drag.get();
    if (!current || !frame) return;
    const { w, h } = convertToScreen(frame, readCamera(cameraValues));
    const delta = { x: translation.x / w, y: translation.y / h };
    const rect =
      current.target === "body"
        ? moveRect(current.startRect, delta)
        : resizeRect(current.startRect, current.target, delta, isAspectLocked);
    drag.set({ ...current, rect });
  }

  function endDrag(isCompleted: boolean): void {
    "worklet";
    const current = drag.get();
    if (current && isCompleted)
      scheduleOnRN(onDrop, current.boxId, current.rect);
    else drag.set(null);
  }

  return { drag, startDrag, updateDrag, endDrag };
}
