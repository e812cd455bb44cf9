import type { SharedValue } from "react-native-reanimated";
import type { Camera } from "@/services/page-viewer/camera";

/** One shared value per axis, because `withDecay` animates only numbers. */
export type CameraValues = Record<keyof Camera, SharedValue<number>>;

export function readCamera({ x, y, zoom }: CameraValues): Camera {
  "worklet";
  return { x: x.get(), y: y.get(), zoom: zoom.get() };
}

export function writeCamera(values: CameraValues, camera: Camera): void {
  "worklet";
  values.x.set(camera.x);
  values.y.set(camera.y);
  values.zoom.set(camera.zoom);
}
