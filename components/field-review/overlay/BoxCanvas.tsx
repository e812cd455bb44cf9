import type { ReactElement } from "react";
import PageViewer, {
  type PageViewerProps,
} from "@/components/page-viewer/PageViewer";
import { useBoxGestures } from "@/hooks/field-review/useBoxGestures";
import type { Editor } from "@/hooks/field-review/useEditor";
import BoxView from "./BoxView";
import SelectionOutline from "./SelectionOutline";

export type BoxCanvasProps = Pick<
  PageViewerProps,
  "topBar" | "bottomBar" | "onRenewUrls"
> & { editor: Editor };

/** The pages with their editable fields and markups. */
export default function BoxCanvas({
  editor,
  ...viewerProps
}: BoxCanvasProps): ReactElement {
  const gestures = useBoxGestures(editor);
  const { draggableBox } = gestures;
  const boxes = editor.isLoaded ? editor.boxes : [];

  return (
    <PageViewer
      {...viewerProps}
      viewer={editor.viewer}
      overlayGestures={gestures}
      renderPageOverlay={({ page }, frame) =>
        boxes
          .filter((box) => box.page === page)
          .map((box) => (
            <BoxView
              key={box.id}
              box={box}
              pageSize={frame}
              editor={editor}
              gestures={gestures}
            />
          ))
      }
      screenOverlay={
        draggableBox && (
          <SelectionOutline
            key={draggableBox.id}
            box={draggableBox}
            viewer={editor.viewer}
            gestures={gestures}
          />
        )
      }
    />
  );
}
