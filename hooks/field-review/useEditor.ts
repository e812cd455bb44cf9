import { useMemo, useState } from "react";
import type { PageImage } from "@/api/generated/types.gen";
import {
  type PageViewerState,
  usePageViewer,
} from "@/hooks/page-viewer/usePageViewer";
import type { FieldChangeLog } from "@/services/fields/changeLogFormat";
import { type Box, listVisibleBoxes } from "@/services/fields/draft";
import { listSigners, type Signer } from "@/services/fields/signers";
import {
  applyRotations,
  type ViewerPage,
} from "@/services/page-viewer/rotation";
import { type DraftStore, useDraftStore } from "./useDraftStore";
import { type Selection, useSelection } from "./useSelection";
import { useSelectionCamera } from "./useSelectionCamera";

type SheetName = "more" | "signer" | "markup" | "pages" | "rotation";

/** The state that the parts of Field review share. */
export type Editor = DraftStore & {
  documentId: string;
  /** The markups and enabled fields, in reading order. */
  boxes: Box[];
  signers: Signer[];
  selection: Selection;
  viewer: PageViewerState;
  openSheet: SheetName | null;
  setOpenSheet: (sheet: SheetName | null) => void;
  getPage: (page: number) => ViewerPage;
};

export function useEditor(
  documentId: string,
  pageImages: PageImage[],
  changeLog: FieldChangeLog,
  hasDetectionEnded: boolean,
): Editor {
  const [openSheet, setOpenSheet] = useState<SheetName | null>(null);
  const store = useDraftStore({
    documentId,
    changeLog,
    hasDetectionEnded,
    isAddingPages: openSheet === "pages",
  });
  const { draft, isLoaded } = store;
  const pages = useMemo(
    () => (isLoaded ? applyRotations(pageImages, draft.rotations) : pageImages),
    [isLoaded, pageImages, draft.rotations],
  );
  // After pages are added, their fields can arrive before the new page list.
  const boxes = useMemo(
    () => listVisibleBoxes(draft).filter((box) => box.page <= pages.length),
    [draft, pages.length],
  );
  const signers = useMemo(() => listSigners(draft.fields), [draft]);
  const selection = useSelection(boxes);
  const viewer = usePageViewer(pages);
  useSelectionCamera(viewer, selection);

  function getPage(page: number): ViewerPage {
    const image = pages[page - 1];
    if (!image)
      throw new RangeError(`page ${page} is outside 1..${pages.length}`);
    return image;
  }

  return {
    ...store,
    documentId,
    boxes,
    signers,
    selection,
    viewer,
    openSheet,
    setOpenSheet,
    getPage,
  };
}
