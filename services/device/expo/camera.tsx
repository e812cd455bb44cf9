import { CameraView, Camera as ExpoCamera } from "expo-camera";
import { type ReactElement, useImperativeHandle, useRef } from "react";
import { StyleSheet } from "react-native";
import type { Camera, CameraPermission, CameraPreviewProps } from "../camera";
import { resizePhotoToPage, rotatePhoto } from "./pagePhotos";

function CameraPreview({
  ref,
  isTorchOn,
  onReady,
  onError,
}: CameraPreviewProps): ReactElement {
  const viewRef = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const photo = await viewRef.current?.takePictureAsync();
      if (!photo) throw new Error("takePhoto requires a mounted CameraView");
      return resizePhotoToPage(photo);
    },
  }));

  return (
    <CameraView
      ref={viewRef}
      style={StyleSheet.absoluteFill}
      facing="back"
      ratio="4:3"
      enableTorch={isTorchOn}
      onCameraReady={onReady}
      onMountError={onError}
    />
  );
}

function convertPermission({
  granted,
}: {
  granted: boolean;
}): CameraPermission {
  return granted ? "granted" : "denied";
}

export const expoCamera: Camera = {
  getPermission: () =>
    ExpoCamera.getCameraPermissionsAsync().then(convertPermission),
  requestPermission: () =>
    ExpoCamera.requestCameraPermissionsAsync().then(convertPermission),
  Preview: CameraPreview,
  rotatePhoto,
};
