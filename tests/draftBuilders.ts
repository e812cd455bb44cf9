import type {
  Field,
  Markup,
  PageImage,
  PageRotation,
} from "@/api/generated/types.gen";
import { buildField, buildPageImage } from "./builders";

export const BUYER_1 = {
  role: "buyer",
  roleIndex: 1,
  roleLabel: null,
} as const;
export const BUYER_2 = { ...BUYER_1, roleIndex: 2 } as const;
export const SELLER_1 = { ...BUYER_1, role: "seller" } as const;
export const WITNESS = {
  role: "other",
  roleIndex: 1,
  roleLabel: "Witness",
} as const;

export function buildMarkup(overrides: Partial<Markup> = {}): Markup {
  return {
    id: "markup-1",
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

export function buildDraft(...fields: Partial<Field>[]) {
  return {
    fields: fields.map((overrides, index) =>
      buildField({ id: `field-${index + 1}`, ...overrides }),
    ),
    markups: [] as Markup[],
    rotations: [] as PageRotation[],
  };
}

export function buildPageImages(pageCount: number): PageImage[] {
  return Array.from({ length: pageCount }, (_, index) =>
    buildPageImage({ page: index + 1 }),
  );
}
