import type { FieldType, MarkupType } from "@/api/generated/types.gen";
import type { Box } from "@/services/fields/draft";
import { addBoxes } from "@/services/fields/edits";
import {
  centerRect,
  findVacantRect,
  type PageRect,
  type Size,
} from "@/services/fields/geometry";
import {
  createField,
  createMarkup,
  getDefaultFieldSize,
  getDefaultMarkupSize,
} from "@/services/fields/newBoxes";
import {
  type Assignment,
  chooseDefaultSigner,
} from "@/services/fields/signers";
import {
  convertToContent,
  getVisiblePageRect,
} from "@/services/page-viewer/camera";
import { getPagePoint } from "@/services/page-viewer/layout";
import type { Editor } from "./useEditor";

/** How far down the visible page a new box appears: above the panel that opens. */
const NEW_BOX_TOP_RATIO = 0.35;

type AddBox = {
  addField: () => void;
  addSigner: (signer: Assignment) => void;
  addMarkup: (type: MarkupType) => void;
};

/** Adds a box to the visible page, ready to be positioned with a tap. */
export function useAddBox({
  draft,
  boxes,
  viewer,
  selection,
  applyEdit,
  getPage,
}: Editor): AddBox {
  const page = viewer.visiblePages.current;

  function findRect(size: Size): PageRect {
    const camera = viewer.getSettledCamera();
    const { x, y, w, h } = getVisiblePageRect(page, camera, viewer.scene);
    const screenPoint = { x: x + w / 2, y: y + h * NEW_BOX_TOP_RATIO };
    const center = getPagePoint(
      viewer.scene.layout,
      convertToContent(screenPoint, camera),
    );
    const occupied = boxes.filter((box) => box.page === center.page);
    return {
      ...findVacantRect(centerRect(size, center), occupied),
      page: center.page,
    };
  }

  function addBox(box: Box): void {
    if (applyEdit((current) => addBoxes(current, [box])))
      selection.selectBox(box, "positioning");
  }

  function addFieldOfType(type: FieldType, signer: Assignment): void {
    addBox(
      createField(
        type,
        signer,
        findRect(getDefaultFieldSize(type, getPage(page))),
      ),
    );
  }

  return {
    addField: () => {
      const previous = draft.fields
        .filter((field) => field.source === "manual")
        .at(-1);
      addFieldOfType(
        previous?.type ?? "signature",
        chooseDefaultSigner(draft.fields, previous),
      );
    },
    addSigner: (signer) => addFieldOfType("signature", signer),
    addMarkup: (type) =>
      addBox(
        createMarkup(type, findRect(getDefaultMarkupSize(type, getPage(page)))),
      ),
  };
}
