import type { ReactElement } from "react";
import {
  PixelRatio,
  StyleSheet,
  View,
  type ViewProps,
  type ViewStyle,
} from "react-native";
import Animated, {
  type SharedValue,
  useAnimatedStyle,
} from "react-native-reanimated";
import type { Rect } from "@/api/generated/types.gen";
import { type Drag, getDraggedRect } from "@/hooks/field-review/useBoxDrag";
import type { Box } from "@/services/fields/draft";
import type { Size } from "@/services/fields/geometry";
import { getBoxRasterScale } from "@/services/page-viewer/raster";

const PIXEL_RATIO = PixelRatio.get();

type BoxStyle = Pick<ViewStyle, "transform"> & {
  width: number;
  height: number;
};

export type BoxFrameProps = ViewProps & {
  box: Box;
  pageSize: Size;
  zoom: number;
  /** Given only to the draggable box, so that a drag animates one view. */
  drag?: SharedValue<Drag | null>;
};

/** Lays a box out at its zoomed size and scales it back, so that its SVG is sharp. */
export function getBoxStyle(
  rect: Rect,
  pageSize: Size,
  zoom: number,
): BoxStyle {
  "worklet";
  const size = { w: rect.w * pageSize.w, h: rect.h * pageSize.h };
  const scale = getBoxRasterScale(size, zoom, PIXEL_RATIO);
  return {
    width: size.w * scale,
    height: size.h * scale,
    // Unlike `left` and `top`, a translation is not rounded to whole pixels.
    transform: [
      { translateX: rect.x * pageSize.w },
      { translateY: rect.y * pageSize.h },
      { scale: 1 / scale },
    ],
  };
}

function DraggableFrame({
  box,
  pageSize,
  zoom,
  drag,
  ...viewProps
}: BoxFrameProps & { drag: SharedValue<Drag | null> }): ReactElement {
  const boxStyle = useAnimatedStyle(() =>
    getBoxStyle(getDraggedRect(box, drag.get()), pageSize, zoom),
  );
  return <Animated.View {...viewProps} style={[styles.frame, boxStyle]} />;
}

export default function BoxFrame({
  drag,
  ...props
}: BoxFrameProps): ReactElement {
  if (drag) return <DraggableFrame {...props} drag={drag} />;
  const { box, pageSize, zoom, ...viewProps } = props;
  return (
    <View
      {...viewProps}
      style={[styles.frame, getBoxStyle(box, pageSize, zoom)]}
    />
  );
}

const styles = StyleSheet.create({
  frame: { position: "absolute", transformOrigin: "left top" },
});
