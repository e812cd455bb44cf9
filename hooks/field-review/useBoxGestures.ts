import { useState } from "react";
import type { SharedValue } from "react-native-reanimated";
import type { Rect } from "@/api/generated/types.gen";
import { readCamera } from "@/hooks/page-viewer/cameraValues";
import type { OverlayGestures } from "@/hooks/page-viewer/usePageGestures";
import { useDevice } from "@/hooks/useDevice";
import { type Box, isBlankMarkup } from "@/services/fields/draft";
import { setBoxRect } from "@/services/fields/edits";
import {
  centerRect,
  type PageRect,
  type Point,
} from "@/services/fields/geometry";
import { findTouchedItem } from "@/services/fields/hitTest";
import {
  convertToContent,
  convertToScreen,
} from "@/services/page-viewer/camera";
import { getContentRect, getPagePoint } from "@/services/page-viewer/layout";
import { type Drag, useBoxDrag } from "./useBoxDrag";
import type { Editor } from "./useEditor";

export type BoxGestures = OverlayGestures & {
  drag: SharedValue<Drag | null>;
  /** The box picked up by a long press, or else the selected one. */
  draggableBox: Box | undefined;
  hasHandles: boolean;
  pressBox: (box: Box) => void;
  moveBox: (box: Box, rect: PageRect) => void;
};

export function useBoxGestures({
  boxes,
  selection,
  viewer,
  isLoaded,
  applyEdit,
}: Editor): BoxGestures {
  const { haptics } = useDevice();
  const [heldBox, setHeldBox] = useState<Box>();
  const draggableBox = heldBox ?? selection.box;
  const hasHandles = heldBox === undefined;

  function findBoxAt(point: Point): Box | undefined {
    const camera = readCamera(viewer.cameraValues);
    const touchableBoxes = isLoaded
      ? boxes.filter((box) => !isBlankMarkup(box) || box === selection.box)
      : [];
    return findTouchedItem(touchableBoxes, point, (box) =>
      convertToScreen(getContentRect(viewer.scene.layout, box), camera),
    );
  }

  function moveBox(box: Box, rect: PageRect): void {
    applyEdit((draft) => setBoxRect(draft, box, rect));
    if (selection.intent === "positioning") selection.selectBox(box, "editing");
  }

  function pressBox(box: Box): void {
    const selected = selection.multipleBoxes;
    if (!selected) selection.selectBox(box);
    else if (selected.includes(box))
      selection.selectMultiple(selected.filter((other) => other !== box));
    else selection.selectMultiple([...selected, box]);
  }

  function handleTap(point: Point): void {
    if (selection.box && selection.intent === "positioning") {
      const contentPoint = convertToContent(
        point,
        readCamera(viewer.cameraValues),
      );
      const center = getPagePoint(viewer.scene.layout, contentPoint);
      moveBox(selection.box, {
        ...centerRect(selection.box, center),
        page: center.page,
      });
      return;
    }
    const box = findBoxAt(point);
    if (box) pressBox(box);
    else if (selection.box) selection.clearSelection();
  }

  function handleLongPress(point: Point): void {
    // Near the selected box, a pause before dragging a handle is not a pick-up.
    const box = selection.box ? undefined : findBoxAt(point);
    if (box) haptics.playLight();
    setHeldBox(box);
  }

  function handleDrop(boxId: string, rect: Rect): void {
    const box = boxes.find(({ id }) => id === boxId);
    if (box) moveBox(box, { ...rect, page: box.page });
  }

  const boxDrag = useBoxDrag({
    viewer,
    box: draggableBox,
    hasHandles,
    onDragStart: () => {
      if (!heldBox) haptics.playLight();
    },
    onDrop: handleDrop,
  });

  return {
    ...boxDrag,
    draggableBox,
    hasHandles,
    pressBox,
    moveBox,
    onTap: handleTap,
    onLongPress: handleLongPress,
    onTouchEnd: () => setHeldBox(undefined),
  };
}
