import { useEffect, useEffectEvent, useRef } from "react";
import type { PageViewerState } from "@/hooks/page-viewer/usePageViewer";
import { getCenter } from "@/services/fields/geometry";
import {
  focusOnRect,
  isRectInView,
  READING_ZOOM,
  zoomCamera,
} from "@/services/page-viewer/camera";
import { getContentRect } from "@/services/page-viewer/layout";
import type { Selection } from "./useSelection";

/** Zooms in on the selected box, above its panel, and back out when that closes. */
export function useSelectionCamera(
  viewer: PageViewerState,
  { box, intent }: Selection,
): void {
  const zoomBeforeSelection = useRef<number | null>(null);
  const isPositioning = intent === "positioning";
  const { scene } = viewer;

  const updateCamera = useEffectEvent(() => {
    const camera = viewer.getSettledCamera();
    if (box) {
      zoomBeforeSelection.current ??= camera.zoom;
      const rect = getContentRect(scene.layout, box);
      // The agent is looking at where the new box goes, so the page stays still.
      if (isPositioning && isRectInView(rect, camera, scene)) return;
      const zoom = isPositioning
        ? camera.zoom
        : Math.max(camera.zoom, READING_ZOOM);
      viewer.moveCamera(focusOnRect(rect, zoom, scene));
    } else if (zoomBeforeSelection.current !== null) {
      const zoom = Math.min(camera.zoom, zoomBeforeSelection.current);
      viewer.moveCamera(
        zoomCamera(camera, getCenter(scene.viewport), zoom, scene),
      );
      zoomBeforeSelection.current = null;
    }
  });

  const text = box && "text" in box ? box.text : null;
  // The position of the box is not a dependency: a drop must not move the camera.
  useEffect(
    () => updateCamera(),
    [box?.id, text, isPositioning, scene.viewport],
  );
}
