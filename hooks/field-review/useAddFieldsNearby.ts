import { getErrorMessage } from "@/api/errors";
import type { FieldType } from "@/api/generated/types.gen";
import { useFindFreeSpace } from "@/hooks/queries/useFields";
import { useToast } from "@/hooks/useToast";
import type { DraftField } from "@/services/fields/draft";
import { addBoxes } from "@/services/fields/edits";
import { type PageRect, pickRect } from "@/services/fields/geometry";
import { createField, getDefaultFieldSize } from "@/services/fields/newBoxes";
import { setSignerEnabled } from "@/services/fields/participation";
import type { Assignment } from "@/services/fields/signers";
import type { Editor } from "./useEditor";

type NearbyFieldsRequest = {
  type: FieldType;
  signers: Assignment[];
  anchor: PageRect;
  onAdded: (fields: DraftField[]) => void;
};

export type AddFieldsNearby = {
  isPending: boolean;
  addFields: (request: NearbyFieldsRequest) => void;
};

/** Adds one field per signer near `anchor`, where the server finds no print. */
export function useAddFieldsNearby({
  documentId,
  boxes,
  applyEdit,
  getPage,
}: Editor): AddFieldsNearby {
  const freeSpace = useFindFreeSpace(documentId);
  const showToast = useToast();

  function addFields({
    type,
    signers,
    anchor,
    onAdded,
  }: NearbyFieldsRequest): void {
    const { page } = anchor;
    const request = {
      ...getDefaultFieldSize(type, getPage(page)),
      page,
      anchor: pickRect(anchor),
      count: signers.length,
      occupied: boxes.filter((box) => box.page === page).map(pickRect),
    };
    freeSpace.mutate(request, {
      onError: (error) =>
        showToast({ tone: "error", message: getErrorMessage(error) }),
      onSuccess: (response) => {
        const fields = signers.flatMap((signer, index) => {
          const rect = response.boxes[index];
          return rect ? createField(type, signer, { ...rect, page }) : [];
        });
        const isAdded = applyEdit((draft) =>
          signers.reduce(
            (result, signer) => setSignerEnabled(result, signer, true),
            addBoxes(draft, fields),
          ),
        );
        if (isAdded) onAdded(fields);
      },
    });
  }

  return { isPending: freeSpace.isPending, addFields };
}
