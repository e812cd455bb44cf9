// iOS and Android rasterize a web view or an SVG at its layout size, and a
// transform only stretches that bitmap. To stay sharp under zoom, a view is laid
// out larger by its raster scale and transformed back down.
import type { Size } from "@/services/fields/geometry";

const ZOOM_IMAGE_WIDTH_PX = 1800;
/** Every supported GPU has textures this large, and Android can draw the bitmap. */
export const MAX_BITMAP_SIDE_PX = 4096;
/** 16 MB. A page can have many boxes, each with a bitmap of its own. */
const MAX_BOX_AREA_PX = 2048 * 2048;
/** Bilinear filtering drops thin lines when it shrinks a bitmap by more. */
const MAX_MINIFICATION = 2;

function getMaxRasterScale(size: Size, pixelRatio: number): number {
  "worklet";
  return MAX_BITMAP_SIDE_PX / (Math.max(size.w, size.h) * pixelRatio);
}

/** Independent of the zoom: a web view resizes late, which would misalign the overlay. */
export function getPageRasterScale(size: Size, pixelRatio: number): number {
  return Math.min(
    ZOOM_IMAGE_WIDTH_PX / (size.w * pixelRatio),
    MAX_MINIFICATION,
    getMaxRasterScale(size, pixelRatio),
  );
}

export function getBoxRasterScale(
  size: Size,
  zoom: number,
  pixelRatio: number,
): number {
  "worklet";
  return Math.min(
    zoom,
    Math.sqrt(MAX_BOX_AREA_PX / (size.w * size.h)) / pixelRatio,
    getMaxRasterScale(size, pixelRatio),
  );
}
