import type { FieldType, Markup, MarkupType } from "@/api/generated/types.gen";
import { generateId } from "@/services/generateId";
import type { DraftField } from "./draft";
import { type PageRect, pickRect, type Size } from "./geometry";
import { measureText, type PageSize } from "./markupText";
import { type Assignment, pickAssignment } from "./signers";

const MARKUP_FONT_SIZE = 11;
const TYPICAL_MARKUP_TEXT = "$1,000,000";

/** In PDF points. */
const FIELD_SIZES: Record<FieldType, Size> = {
  signature: { w: 170, h: 28 },
  initials: { w: 36, h: 20 },
  date: { w: 90, h: 18 },
  text: { w: 140, h: 18 },
  checkbox: { w: 14, h: 14 },
};

/** In PDF points. */
const MARKUP_SIZES: Record<MarkupType, Size> = {
  strike: { w: 64, h: 12 },
  text: measureText(TYPICAL_MARKUP_TEXT, MARKUP_FONT_SIZE),
  check: { w: 14, h: 14 },
};

function convertToFractions(size: Size, page: PageSize): Size {
  return {
    w: Math.min(size.w / page.width, 1),
    h: Math.min(size.h / page.height, 1),
  };
}

export function getDefaultFieldSize(type: FieldType, page: PageSize): Size {
  return convertToFractions(FIELD_SIZES[type], page);
}

export function getDefaultMarkupSize(type: MarkupType, page: PageSize): Size {
  return convertToFractions(MARKUP_SIZES[type], page);
}

export function createField(
  type: FieldType,
  signer: Assignment,
  rect: PageRect,
): DraftField {
  return {
    id: generateId(),
    type,
    page: rect.page,
    ...pickRect(rect),
    ...pickAssignment(signer),
    // A required checkbox would force the signer to agree.
    required: type !== "checkbox",
    source: "manual",
    enabled: true,
    confidence: null,
    section: null,
    sharedGroup: null,
    choiceGroup: null,
  };
}

export function createMarkup(type: MarkupType, rect: PageRect): Markup {
  return {
    id: generateId(),
    type,
    page: rect.page,
    ...pickRect(rect),
    text: null,
  };
}
