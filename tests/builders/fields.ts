import type { Field, Markup, PageImage } from "@/api/generated/types.gen";
import type { Draft } from "@/services/fields/draft";

export const BUYER_1 = {
  role: "buyer",
  roleIndex: 1,
  roleLabel: null,
} as const;
export const BUYER_2 = {
  role: "buyer",
  roleIndex: 2,
  roleLabel: null,
} as const;
export const SELLER_1 = {
  role: "seller",
  roleIndex: 1,
  roleLabel: null,
} as const;
export const WITNESS = {
  role: "other",
  roleIndex: 1,
  roleLabel: "Witness",
} as const;

let nextId = 1;

export function buildField(overrides: Partial<Field> = {}): Field {
  return {
    id: `field-${nextId++}`,
    partyId: null,
    type: "signature",
    page: 1,
    x: 0.1,
    y: 0.5,
    w: 0.3,
    h: 0.04,
    required: true,
    source: "detected",
    value: null,
    ...BUYER_1,
    enabled: true,
    confidence: 0.9,
    section: null,
    sharedGroup: null,
    choiceGroup: null,
    ...overrides,
  };
}

export function buildMarkup(overrides: Partial<Markup> = {}): Markup {
  return {
    id: `markup-${nextId++}`,
    type: "strike",
    page: 1,
    x: 0.4,
    y: 0.2,
    w: 0.1,
    h: 0.015,
    text: null,
    ...overrides,
  };
}

export function buildDraft(...fields: Partial<Field>[]): Draft {
  return { fields: fields.map(buildField), markups: [] };
}

export function buildPageImage(page = 1, signature = "first"): PageImage {
  return {
    page,
    width: 612,
    height: 792,
    revision: "0",
    imageUrl: `https://api.test/files/${page}?width=800&signature=${signature}`,
    zoomImageUrl: `https://api.test/files/${page}?width=1800&signature=${signature}`,
  };
}

export function buildPageImages(
  pageCount: number,
  signature?: string,
): PageImage[] {
  return Array.from({ length: pageCount }, (_, index) =>
    buildPageImage(index + 1, signature),
  );
}
