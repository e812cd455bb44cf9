import type { CameraCapturedPicture } from "expo-camera";
import { File } from "expo-file-system";
import {
  ImageManipulator,
  type ImageManipulatorContext,
  type ImageRef,
  SaveFormat,
} from "expo-image-manipulator";
import { Platform } from "react-native";
import { MAX_CAPTURE_PAGE_COUNT, MAX_PDF_BYTES } from "@/constants/limits";

/** US Letter at 150 dpi. */
const PAGE_SIZE_PIXELS = { width: 1275, height: 1650 };
/**
 * Android's print view loads its HTML as a data URL and drops one over 20 MiB.
 * The photos are base64-encoded twice in it, which makes them 1.8 times larger.
 */
const ANDROID_MAX_CAPTURE_BYTES = 11 * 1024 * 1024;
const MAX_CAPTURE_BYTES =
  Platform.OS === "android" ? ANDROID_MAX_CAPTURE_BYTES : MAX_PDF_BYTES;
/** One page's share of the limit is reserved for the document's structure. */
const MAX_PHOTO_BYTES = MAX_CAPTURE_BYTES / (MAX_CAPTURE_PAGE_COUNT + 1);
const JPEG_QUALITIES = [0.7, 0.5, 0.3, 0.15];

async function compressImage(image: ImageRef): Promise<string> {
  for (const compress of JPEG_QUALITIES) {
    const { uri } = await image.saveAsync({
      format: SaveFormat.JPEG,
      compress,
    });
    const file = new File(uri);
    if (file.size <= MAX_PHOTO_BYTES) return uri;
    file.delete();
  }
  throw new Error(`JPEG exceeds ${MAX_PHOTO_BYTES} bytes at every quality`);
}

async function saveJpeg(context: ImageManipulatorContext): Promise<string> {
  const image = await context.renderAsync();
  try {
    return await compressImage(image);
  } finally {
    image.release();
    context.release();
  }
}

/**
 * Replaces the full-resolution photo with a page-sized one. The result is portrait,
 * like the preview, even if a phone held flat over a desk reported landscape.
 */
export async function resizePhotoToPage(
  photo: CameraCapturedPicture,
): Promise<string> {
  const width = Math.min(photo.width, photo.height);
  const height = Math.max(photo.width, photo.height);
  const scale = Math.min(
    PAGE_SIZE_PIXELS.width / width,
    PAGE_SIZE_PIXELS.height / height,
  );
  try {
    return await saveJpeg(
      ImageManipulator.manipulate(photo.uri)
        .resize({ width: Math.floor(photo.width * scale) })
        .rotate(photo.width > photo.height ? 90 : 0),
    );
  } finally {
    new File(photo.uri).delete();
  }
}

export function rotatePhoto(uri: string): Promise<string> {
  return saveJpeg(ImageManipulator.manipulate(uri).rotate(90));
}
