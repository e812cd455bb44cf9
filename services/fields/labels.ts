import type { FieldType, MarkupType } from "@/api/generated/types.gen";
import { colors } from "@/constants/theme";
import { getRoleColor } from "@/services/roles";
import { type Box, isField, isUncertain } from "./draft";
import type { Size } from "./geometry";
import { getSignerRole } from "./signers";
import { measureLine } from "./textMetrics";

export const FIELD_TYPE_LABELS: Record<FieldType, string> = {
  signature: "Signature",
  initials: "Initials",
  date: "Date",
  text: "Text",
  checkbox: "Checkbox",
};

export const MARKUP_TYPE_LABELS: Record<MarkupType, string> = {
  strike: "Strike-through",
  text: "Your text",
  check: "Check mark",
};

type Caption = { text: string; fontSize: number; hasIcon: boolean };

const MAX_CAPTION_FONT_SIZE = 13;
const CAPTION_HEIGHT_RATIO = 0.7;
const SEMIBOLD_WIDTH_RATIO = 1.08;
const PADDING_EM = 0.8;
const ICON_WIDTH_EM = 2;
const MIN_FONT_SIZE_WITH_ICON = 9;

export function getBoxColor(box: Box): string {
  if (!isField(box)) return colors.ink;
  const role = getSignerRole(box);
  return role ? getRoleColor(role) : colors.muted;
}

/** The accessible name of a box: "Initials for Buyer 1, page 3". */
export function describeBox(box: Box, signerLabel: string | undefined): string {
  if (!isField(box)) {
    const text = box.text ? ` “${box.text}”` : "";
    return `${MARKUP_TYPE_LABELS[box.type]}${text}, page ${box.page}`;
  }
  const signer = signerLabel ? `for ${signerLabel}` : "with no signer";
  return [
    `${FIELD_TYPE_LABELS[box.type]} ${signer}`,
    `page ${box.page}`,
    box.choiceGroup ? "one of a choice" : !box.required && "optional",
    isUncertain(box) && "needs checking",
  ]
    .filter(Boolean)
    .join(", ");
}

/** Longest first: "Buyer 1 signs", "Buyer 1", "B1". */
function listCaptions(
  type: FieldType,
  signerLabel: string | undefined,
): string[] {
  if (!signerLabel) return ["No signer", "?"];
  const abbreviation =
    signerLabel.charAt(0) + (signerLabel.match(/\d+$/)?.[0] ?? "");
  // These come in rows of small boxes, whose captions should match.
  if (type === "initials" || type === "checkbox") return [abbreviation];
  return [
    `${signerLabel} ${type === "signature" ? "signs" : type}`,
    type === "date" || type === "text"
      ? `${abbreviation} ${type}`
      : signerLabel,
    abbreviation,
  ];
}

/** Returns the width in em, with padding. */
function measureCaption(text: string): number {
  return measureLine(text) * SEMIBOLD_WIDTH_RATIO + PADDING_EM;
}

/** Chooses the longest caption that fits a field of `size` screen points. */
export function fitCaption(
  type: FieldType,
  signerLabel: string | undefined,
  size: Size,
): Caption {
  const maxFontSize = Math.min(
    size.h * CAPTION_HEIGHT_RATIO,
    MAX_CAPTION_FONT_SIZE,
  );
  const text = listCaptions(type, signerLabel).reduce((longer, shorter) =>
    measureCaption(longer) * maxFontSize <= size.w ? longer : shorter,
  );
  const fontSize = Math.min(maxFontSize, size.w / measureCaption(text));
  // The icon for initials is letters, which would read as part of the caption.
  const hasIcon =
    type !== "initials" &&
    fontSize >= MIN_FONT_SIZE_WITH_ICON &&
    (measureCaption(text) + ICON_WIDTH_EM) * fontSize <= size.w;
  return { text, fontSize, hasIcon };
}
