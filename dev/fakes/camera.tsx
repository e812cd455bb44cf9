import {
  type ReactElement,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
} from "react";
import type {
  Camera,
  CameraPermission,
  CameraPreviewProps,
} from "@/services/device/camera";
import { fetchBlob } from "./blobStore";
import { drawPaperForm, PHOTO_SIZE } from "./paperForm";

const JPEG_QUALITY = 0.7;

function PaperFormPreview({
  ref,
  isTorchOn,
  onReady,
}: CameraPreviewProps): ReactElement {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const [photoIndex, setPhotoIndex] = useState(0);

  useEffect(() => {
    const context = canvasRef.current?.getContext("2d");
    if (context) drawPaperForm(context, photoIndex);
  }, [photoIndex]);

  useEffect(onReady, [onReady]);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const canvas = canvasRef.current;
      if (!canvas) throw new Error("takePhoto requires a mounted canvas");
      setPhotoIndex(photoIndex + 1);
      return canvas.toDataURL("image/jpeg", JPEG_QUALITY);
    },
  }));

  return (
    <canvas
      ref={canvasRef}
      {...PHOTO_SIZE}
      style={{
        width: "100%",
        height: "100%",
        filter: isTorchOn ? "brightness(1.12)" : undefined,
      }}
    />
  );
}

/** `?camera=denied` in the preview's URL simulates a refused permission. */
async function getPermission(): Promise<CameraPermission> {
  const parameters = new URLSearchParams(window.location.search);
  return parameters.get("camera") === "denied" ? "denied" : "granted";
}

async function rotatePhoto(uri: string): Promise<string> {
  const image = await createImageBitmap(await fetchBlob(uri));
  const canvas = document.createElement("canvas");
  canvas.width = image.height;
  canvas.height = image.width;
  const context = canvas.getContext("2d");
  context?.rotate(Math.PI / 2);
  context?.drawImage(image, 0, -image.height);
  return canvas.toDataURL("image/jpeg", JPEG_QUALITY);
}

export const browserCamera: Camera = {
  getPermission,
  requestPermission: getPermission,
  Preview: PaperFormPreview,
  rotatePhoto,
};
