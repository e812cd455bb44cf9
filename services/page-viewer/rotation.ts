// A rotation is a clockwise turn from the page as uploaded, in degrees.
import type { PageImage, PageRotation } from "@/api/generated/types.gen";

/** `width` and `height` are those of the displayed page. */
export type ViewerPage = PageImage & {
  /** Set while the page is edited. The image keeps the `rotation` of its URLs. */
  displayedRotation?: number;
};

export function isSideways(degrees: number): boolean {
  return degrees % 180 !== 0;
}

export function getRotation(rotations: PageRotation[], page: number): number {
  return rotations.find((rotation) => rotation.page === page)?.degrees ?? 0;
}

export function applyRotations(
  pages: PageImage[],
  rotations: PageRotation[],
): ViewerPage[] {
  return pages.map((page) => {
    const displayedRotation = getRotation(rotations, page.page);
    return isSideways(displayedRotation - page.rotation)
      ? { ...page, displayedRotation, width: page.height, height: page.width }
      : { ...page, displayedRotation };
  });
}
