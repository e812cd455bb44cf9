import type { ReactElement } from "react";
import type { AccessibilityActionEvent } from "react-native";
import type { BoxGestures } from "@/hooks/field-review/useBoxGestures";
import type { Editor } from "@/hooks/field-review/useEditor";
import { type Box, isBlankMarkup, isField } from "@/services/fields/draft";
import type { Size } from "@/services/fields/geometry";
import { describeBox } from "@/services/fields/labels";
import { getNudgedRect, NUDGE_ACTIONS } from "@/services/fields/nudges";
import { isSameSigner } from "@/services/fields/signers";
import BoxFrame, { getBoxStyle } from "./BoxFrame";
import FieldShape from "./FieldShape";
import MarkupShape from "./MarkupShape";

const ACCESSIBILITY_ACTIONS = [{ name: "activate" }, ...NUDGE_ACTIONS];

export type BoxViewProps = {
  box: Box;
  pageSize: Size;
  editor: Editor;
  gestures: BoxGestures;
};

/** Touches are resolved by the viewer's gestures; this view handles only screen readers. */
export default function BoxView({
  box,
  pageSize,
  editor,
  gestures,
}: BoxViewProps): ReactElement | null {
  const isDraggable = box.id === gestures.draggableBox?.id;
  if (isBlankMarkup(box) && !isDraggable) return null;

  const zoom = editor.viewer.settledZoom;
  const { width, height } = getBoxStyle(box, pageSize, zoom);
  const isChecked = editor.selection.multipleBoxes?.includes(box);
  const signerLabel = editor.signers.find(
    (signer) => isField(box) && isSameSigner(signer, box),
  )?.label;

  function handleAccessibilityAction({
    nativeEvent,
  }: AccessibilityActionEvent): void {
    const rect = getNudgedRect(box, nativeEvent.actionName);
    if (rect) gestures.moveBox(box, { ...rect, page: box.page });
    else gestures.pressBox(box);
  }

  return (
    <BoxFrame
      box={box}
      pageSize={pageSize}
      zoom={zoom}
      drag={isDraggable ? gestures.drag : undefined}
      accessible
      role={isChecked === undefined ? "button" : "checkbox"}
      aria-checked={isChecked}
      aria-label={describeBox(box, signerLabel)}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={handleAccessibilityAction}
      onAccessibilityTap={() => gestures.pressBox(box)}
    >
      {isField(box) ? (
        <FieldShape
          field={box}
          signerLabel={signerLabel}
          width={width}
          height={height}
          isChecked={isChecked === true}
        />
      ) : (
        <MarkupShape
          markup={box}
          page={editor.getPage(box.page)}
          isChecked={isChecked === true}
        />
      )}
    </BoxFrame>
  );
}
