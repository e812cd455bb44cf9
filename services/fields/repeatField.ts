import type { PageImage } from "@/api/generated/types.gen";
import type { DraftField } from "./draft";
import {
  centerRect,
  doRectsOverlap,
  findVacantRect,
  getCenter,
} from "./geometry";
import { groupFields } from "./groupFields";
import { createField } from "./newBoxes";
import { isSameSigner } from "./signers";

type Page = Pick<PageImage, "page" | "width" | "height">;

/**
 * Creates a copy of `field`, at its printed size, for each page that lacks one.
 * A copy shifts up or down where another field occupies its position.
 */
export function createPageCopies(
  field: DraftField,
  fields: DraftField[],
  pages: Page[],
): DraftField[] {
  const source = pages[field.page - 1];
  if (!source) return [];
  const fieldsByPage = groupFields(fields, (other) =>
    other.enabled ? other.page : null,
  );
  const isEquivalent = (other: DraftField): boolean =>
    other.type === field.type && isSameSigner(other, field);

  return pages.flatMap(({ page, width, height }) => {
    const neighbors: DraftField[] = fieldsByPage.get(page) ?? [];
    const size = {
      w: (field.w * source.width) / width,
      h: (field.h * source.height) / height,
    };
    const preferredRect = centerRect(size, getCenter(field));
    const rect = findVacantRect(
      preferredRect,
      neighbors.filter((other) => !isEquivalent(other)),
    );
    const hasCopy = neighbors
      .filter(isEquivalent)
      .some(
        (other) =>
          doRectsOverlap(other, preferredRect) || doRectsOverlap(other, rect),
      );
    return hasCopy
      ? []
      : {
          ...createField(field.type, field, { ...rect, page }),
          required: field.required,
        };
  });
}
