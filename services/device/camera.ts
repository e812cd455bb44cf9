import type { ComponentType, Ref } from "react";

export type CameraPermission = "granted" | "denied";

export type CameraHandle = {
  /** Resolves to the URI of a temporary portrait JPEG that fits a page at 150 dpi. */
  takePhoto(): Promise<string>;
};

export type CameraPreviewProps = {
  ref: Ref<CameraHandle>;
  isTorchOn: boolean;
  onReady: () => void;
  onError: () => void;
};

export type Camera = {
  getPermission(): Promise<CameraPermission>;
  /** Shows the system prompt, if the system still allows it. */
  requestPermission(): Promise<CameraPermission>;
  /** Fills its parent, which must be 3:4 because iOS crops photos to the preview. */
  Preview: ComponentType<CameraPreviewProps>;
  /** Resolves to the URI of a temporary copy, rotated 90 degrees clockwise. */
  rotatePhoto(uri: string): Promise<string>;
};
