import { useEffect, useEffectEvent, useMemo, useRef, useState } from "react";
import { useWindowDimensions } from "react-native";
import {
  type DerivedValue,
  Easing,
  useAnimatedReaction,
  useDerivedValue,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import type { Rect } from "@/api/generated/types.gen";
import {
  type Camera,
  constrainCamera,
  focusOnPage,
  getVisiblePages,
  MIN_ZOOM,
  type PageRange,
  type Scene,
} from "@/services/page-viewer/camera";
import { layOutPages } from "@/services/page-viewer/layout";
import type { ViewerPage } from "@/services/page-viewer/rotation";
import { type CameraValues, readCamera } from "./cameraValues";

const CAMERA_TIMING = { duration: 300, easing: Easing.out(Easing.cubic) };
const CAMERA_AXES = ["x", "y", "zoom"] as const;

export type PageViewerState = {
  pages: ViewerPage[];
  scene: Scene;
  cameraValues: CameraValues;
  /** Follows gestures and animations on the UI thread. */
  camera: DerivedValue<Camera>;
  /** The zoom once the current gesture or animation has ended. */
  settledZoom: number;
  visiblePages: PageRange;
  setViewport: (viewport: Rect) => void;
  /** Returns where the camera is, or where its animation will end. */
  getSettledCamera: () => Camera;
  moveCamera: (camera: Camera) => void;
  goToPage: (page: number) => void;
  /** Records that a gesture, not `moveCamera`, last positioned the camera. */
  handleGestureEnd: (zoom: number) => void;
};

function useVisiblePages(
  camera: DerivedValue<Camera>,
  scene: Scene,
): PageRange {
  const [range, setRange] = useState<PageRange>({
    first: 1,
    last: 1,
    current: 1,
  });
  useAnimatedReaction(
    () => getVisiblePages(camera.get(), scene),
    (next, previous) => {
      const hasChanged =
        next.first !== previous?.first ||
        next.last !== previous.last ||
        next.current !== previous.current;
      if (hasChanged) scheduleOnRN(setRange, next);
    },
  );
  return range;
}

export function usePageViewer(pages: ViewerPage[]): PageViewerState {
  const { width, height } = useWindowDimensions();
  const [viewport, setViewport] = useState<Rect>({
    x: 0,
    y: 0,
    w: width,
    h: height,
  });
  const [settledZoom, setSettledZoom] = useState(MIN_ZOOM);
  const layout = useMemo(
    () => layOutPages(pages, viewport.w),
    [pages, viewport.w],
  );
  const scene = useMemo(() => ({ layout, viewport }), [layout, viewport]);

  const x = useSharedValue(0);
  const y = useSharedValue(0);
  const zoom = useSharedValue(MIN_ZOOM);
  const cameraValues = useMemo(() => ({ x, y, zoom }), [x, y, zoom]);
  const camera = useDerivedValue(() => readCamera(cameraValues));
  const visiblePages = useVisiblePages(camera, scene);
  const destination = useRef<Camera | null>(null);

  function getSettledCamera(): Camera {
    return destination.current ?? readCamera(cameraValues);
  }

  function moveCamera(target: Camera): void {
    destination.current = target;
    setSettledZoom(target.zoom);
    // Animating to a distant page would mount and load every page on the way.
    const isNearby =
      Math.abs(getVisiblePages(target, scene).current - visiblePages.current) <=
      1;
    for (const axis of CAMERA_AXES) {
      cameraValues[axis].set(
        isNearby ? withTiming(target[axis], CAMERA_TIMING) : target[axis],
      );
    }
  }

  const previousViewportTop = useRef(viewport.y);
  const keepPagesInView = useEffectEvent((changedScene: Scene) => {
    const current = getSettledCamera();
    // The top of the document stays visible when a bar appears above it.
    const isAtTop = current.y === previousViewportTop.current;
    previousViewportTop.current = changedScene.viewport.y;
    const constrained = constrainCamera(
      isAtTop ? { ...current, y: changedScene.viewport.y } : current,
      changedScene,
    );
    if (constrained.x !== current.x || constrained.y !== current.y)
      moveCamera(constrained);
  });
  useEffect(() => keepPagesInView(scene), [scene]);

  return {
    pages,
    scene,
    cameraValues,
    camera,
    settledZoom,
    visiblePages,
    setViewport,
    getSettledCamera,
    moveCamera,
    goToPage: (page) => moveCamera(focusOnPage(page, scene)),
    handleGestureEnd: (finalZoom) => {
      destination.current = null;
      setSettledZoom(finalZoom);
    },
  };
}
