import type { PageImage, Rect } from "@/api/generated/types.gen";
import { getRotation } from "@/services/page-viewer/rotation";
import type { Box, Draft } from "./draft";
import { centerRect, getCenter } from "./geometry";
import type { PageSize } from "./markupText";

/** Clockwise degrees. */
export type QuarterTurn = 90 | 270;

function rotateRect({ x, y, w, h }: Rect, turn: QuarterTurn): Rect {
  return turn === 90
    ? { x: 1 - y - h, y: x, w: h, h: w }
    : { x: y, y: 1 - x - w, w: h, h: w };
}

/** Text is always drawn upright, so its box keeps its size in points. */
function rotateTextRect(rect: Rect, turn: QuarterTurn, page: PageSize): Rect {
  const aspectRatio = page.width / page.height;
  return centerRect(
    { w: rect.w * aspectRatio, h: rect.h / aspectRatio },
    getCenter(rotateRect(rect, turn)),
  );
}

/** Turns `page`, whose size is the displayed one, together with its boxes. */
export function rotatePage(
  draft: Draft,
  page: Pick<PageImage, "page" | "width" | "height">,
  turn: QuarterTurn,
): Draft {
  const isOnPage = (box: Box): boolean => box.page === page.page;
  const degrees = (getRotation(draft.rotations, page.page) + turn) % 360;
  return {
    fields: draft.fields.map((field) =>
      isOnPage(field) ? { ...field, ...rotateRect(field, turn) } : field,
    ),
    markups: draft.markups.map((markup) => {
      if (!isOnPage(markup)) return markup;
      const rect =
        markup.type === "text"
          ? rotateTextRect(markup, turn, page)
          : rotateRect(markup, turn);
      return { ...markup, ...rect };
    }),
    rotations: [
      ...draft.rotations.filter((rotation) => rotation.page !== page.page),
      ...(degrees === 0 ? [] : [{ page: page.page, degrees }]),
    ],
  };
}
