import {
  type ComposedGesture,
  Gesture,
  type PanGesture,
  type PinchGesture,
} from "react-native-gesture-handler";
import {
  cancelAnimation,
  ReduceMotion,
  useSharedValue,
  withDecay,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import type { Point } from "@/services/fields/geometry";
import {
  constrainCamera,
  getPanLimits,
  MIN_ZOOM,
  READING_ZOOM,
  zoomCamera,
} from "@/services/page-viewer/camera";
import { readCamera, writeCamera } from "./cameraValues";
import type { PageViewerState } from "./usePageViewer";

const PAN_MIN_DISTANCE = 8;
const LONG_PRESS_MS = 350;
/** A single tap waits this long for a second one. */
const DOUBLE_TAP_DELAY_MS = 200;
const DOUBLE_TAP_MAX_DISTANCE = 24;

/** What an overlay does with touches. Points are in the viewer's screen coordinates. */
export type OverlayGestures = {
  onTap: (point: Point) => void;
  onLongPress: (point: Point) => void;
  onTouchEnd: () => void;
  /** A worklet. Returns true to take the drag, so that the pages do not scroll. */
  startDrag: (origin: Point) => boolean;
  /** A worklet. */
  updateDrag: (translation: Point) => void;
  /** A worklet. `isCompleted` is false if the system cancelled the touch. */
  endDrag: (isCompleted: boolean) => void;
};

function usePanGesture(
  { cameraValues, scene, handleGestureEnd }: PageViewerState,
  overlay?: OverlayGestures,
): PanGesture {
  const { startDrag, updateDrag, endDrag, onTouchEnd } = overlay ?? {};
  const origin = useSharedValue<Point>({ x: 0, y: 0 });
  const isOverlayDrag = useSharedValue(false);
  const hasMomentum = useSharedValue(false);

  return Gesture.Pan()
    .withTestId("page-pan")
    .minDistance(PAN_MIN_DISTANCE)
    .averageTouches(true)
    .enableTrackpadTwoFingerGesture(true)
    .onBegin(({ x, y }) => {
      origin.set({ x, y });
      if (!hasMomentum.get()) return;
      hasMomentum.set(false);
      cancelAnimation(cameraValues.x);
      cancelAnimation(cameraValues.y);
    })
    .onStart(({ numberOfPointers }) => {
      isOverlayDrag.set(
        numberOfPointers === 1 && startDrag?.(origin.get()) === true,
      );
    })
    .onChange(({ x, y, changeX, changeY, numberOfPointers }) => {
      if (isOverlayDrag.get() && numberOfPointers > 1) {
        // The first finger of a pinch landed on the overlay.
        isOverlayDrag.set(false);
        endDrag?.(false);
      }
      if (isOverlayDrag.get()) {
        updateDrag?.({ x: x - origin.get().x, y: y - origin.get().y });
        return;
      }
      const camera = readCamera(cameraValues);
      const moved = {
        x: camera.x + changeX,
        y: camera.y + changeY,
        zoom: camera.zoom,
      };
      writeCamera(cameraValues, constrainCamera(moved, scene));
    })
    .onEnd(({ velocityX, velocityY }, isCompleted) => {
      if (isOverlayDrag.get()) {
        endDrag?.(isCompleted);
        return;
      }
      const zoom = cameraValues.zoom.get();
      const limits = getPanLimits(scene, zoom);
      // System scroll views also keep their momentum under reduced motion.
      const reduceMotion = ReduceMotion.Never;
      cameraValues.x.set(
        withDecay({ velocity: velocityX, clamp: limits.x, reduceMotion }),
      );
      cameraValues.y.set(
        withDecay({ velocity: velocityY, clamp: limits.y, reduceMotion }),
      );
      hasMomentum.set(true);
      scheduleOnRN(handleGestureEnd, zoom);
    })
    .onFinalize(() => {
      if (onTouchEnd) scheduleOnRN(onTouchEnd);
    });
}

function createPinchGesture({
  cameraValues,
  scene,
  handleGestureEnd,
}: PageViewerState): PinchGesture {
  return Gesture.Pinch()
    .withTestId("page-pinch")
    .onChange(({ focalX, focalY, scaleChange }) => {
      const camera = readCamera(cameraValues);
      const focus = { x: focalX, y: focalY };
      writeCamera(
        cameraValues,
        zoomCamera(camera, focus, camera.zoom * scaleChange, scene),
      );
    })
    .onEnd(() => {
      scheduleOnRN(handleGestureEnd, cameraValues.zoom.get());
    });
}

function createTapGestures(
  viewer: PageViewerState,
  overlay?: OverlayGestures,
): ComposedGesture {
  const doubleTap = Gesture.Tap()
    .withTestId("page-double-tap")
    .runOnJS(true)
    .numberOfTaps(2)
    .maxDelay(DOUBLE_TAP_DELAY_MS)
    .maxDistance(DOUBLE_TAP_MAX_DISTANCE)
    .onStart(({ x, y }) => {
      const camera = viewer.getSettledCamera();
      const zoom = camera.zoom > MIN_ZOOM ? MIN_ZOOM : READING_ZOOM;
      viewer.moveCamera(zoomCamera(camera, { x, y }, zoom, viewer.scene));
    });
  const singleTap = Gesture.Tap()
    .withTestId("page-tap")
    .runOnJS(true)
    .onStart(({ x, y }) => overlay?.onTap({ x, y }));
  return Gesture.Exclusive(doubleTap, singleTap);
}

export function usePageGestures(
  viewer: PageViewerState,
  overlay?: OverlayGestures,
): ComposedGesture {
  const pan = usePanGesture(viewer, overlay);
  const onLongPress = overlay?.onLongPress;
  const longPress = Gesture.LongPress()
    .withTestId("page-long-press")
    .minDuration(LONG_PRESS_MS)
    .maxDistance(PAN_MIN_DISTANCE)
    .onStart(({ x, y }) => {
      // Scheduled like `onTouchEnd`, so that the two arrive in order.
      if (onLongPress) scheduleOnRN(onLongPress, { x, y });
    });

  return Gesture.Simultaneous(
    longPress,
    Gesture.Race(
      Gesture.Simultaneous(pan, createPinchGesture(viewer)),
      createTapGestures(viewer, overlay),
    ),
  );
}
