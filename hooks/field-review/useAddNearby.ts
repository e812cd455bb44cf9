import { getErrorMessage } from "@/api/errors";
import type { FieldType } from "@/api/generated/types.gen";
import { useFindFreeSpace } from "@/hooks/queries/useFields";
import { useToast } from "@/hooks/useToast";
import type { DraftField } from "@/services/fields/draft";
import { addBoxes } from "@/services/fields/edits";
import { type PageRect, pickRect, type Size } from "@/services/fields/geometry";
import {
  createField,
  createMarkup,
  getDefaultFieldSize,
  getDefaultMarkupSize,
} from "@/services/fields/newBoxes";
import { setSignerEnabled } from "@/services/fields/participation";
import type { Assignment } from "@/services/fields/signers";
import { getRotation } from "@/services/page-viewer/rotation";
import type { Editor } from "./useEditor";

type FreeSpaceQuery = { anchor: PageRect; size: Size; count: number };

type NearbyFieldsRequest = {
  type: FieldType;
  signers: Assignment[];
  anchor: PageRect;
  onAdded: (fields: DraftField[]) => void;
};

export type AddNearby = {
  isPending: boolean;
  /** Adds one field per signer. */
  addFields: (request: NearbyFieldsRequest) => void;
  /** Adds and selects an empty text markup. */
  addText: (anchor: PageRect) => void;
};

/** Adds boxes near an anchor, where the server finds no print. */
export function useAddNearby({
  documentId,
  draft: { rotations },
  boxes,
  selection,
  applyEdit,
  getPage,
}: Editor): AddNearby {
  const freeSpace = useFindFreeSpace(documentId);
  const showToast = useToast();

  function findRects(
    { anchor, size, count }: FreeSpaceQuery,
    onFound: (rects: PageRect[]) => void,
  ): void {
    const { page } = anchor;
    const occupied = boxes.filter((box) => box.page === page).map(pickRect);
    const rotation = getRotation(rotations, page);
    freeSpace.mutate(
      { ...size, page, rotation, anchor: pickRect(anchor), count, occupied },
      {
        onSuccess: (response) =>
          onFound(response.boxes.map((rect) => ({ ...rect, page }))),
        onError: (error) =>
          showToast({ tone: "error", message: getErrorMessage(error) }),
      },
    );
  }

  function addFields({
    type,
    signers,
    anchor,
    onAdded,
  }: NearbyFieldsRequest): void {
    const size = getDefaultFieldSize(type, getPage(anchor.page));
    findRects({ anchor, size, count: signers.length }, (rects) => {
      const fields = signers.flatMap((signer, index) => {
        const rect = rects[index];
        return rect ? createField(type, signer, rect) : [];
      });
      const isAdded = applyEdit((draft) =>
        signers.reduce(
          (result, signer) => setSignerEnabled(result, signer, true),
          addBoxes(draft, fields),
        ),
      );
      if (isAdded) onAdded(fields);
    });
  }

  function addText(anchor: PageRect): void {
    const size = getDefaultMarkupSize("text", getPage(anchor.page));
    findRects({ anchor, size, count: 1 }, ([rect = anchor]) => {
      const text = createMarkup("text", rect);
      if (applyEdit((draft) => addBoxes(draft, [text])))
        selection.selectBox(text);
    });
  }

  return { isPending: freeSpace.isPending, addFields, addText };
}
