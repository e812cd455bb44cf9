import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import Svg, { Circle } from "react-native-svg";
import { colors, shadows } from "@/constants/theme";
import { getDraggedRect } from "@/hooks/field-review/useBoxDrag";
import type { BoxGestures } from "@/hooks/field-review/useBoxGestures";
import type { PageViewerState } from "@/hooks/page-viewer/usePageViewer";
import { type Box, isField } from "@/services/fields/draft";
import { CORNERS } from "@/services/fields/geometry";
import { getBoxColor } from "@/services/fields/labels";
import { convertToScreen } from "@/services/page-viewer/camera";
import { getPageFrame, projectRect } from "@/services/page-viewer/layout";

const HANDLE_SIZE = 14;
const HANDLE_STROKE_WIDTH = 2;
/** Handles sit mostly outside the box, so that they do not hide a small one. */
const HANDLE_OFFSET = -9;

export type SelectionOutlineProps = {
  box: Box;
  viewer: PageViewerState;
  gestures: BoxGestures;
};

/** Drawn in screen coordinates, so that handles have one size at every zoom. */
export default function SelectionOutline({
  box,
  viewer: { camera, scene },
  gestures: { drag, hasHandles },
}: SelectionOutlineProps): ReactElement {
  const color = getBoxColor(box);
  const frame = getPageFrame(scene.layout, box.page);
  const positionStyle = useAnimatedStyle(() => {
    const { x, y, w, h } = projectRect(
      getDraggedRect(box, drag.get()),
      convertToScreen(frame, camera.get()),
    );
    return {
      width: w,
      height: h,
      transform: [{ translateX: x }, { translateY: y }],
    };
  });

  return (
    <Animated.View
      testID="selection-outline"
      style={[
        styles.outline,
        !isField(box) && styles.markupOutline,
        !hasHandles && shadows.overlay,
        positionStyle,
      ]}
    >
      {hasHandles &&
        CORNERS.map(({ x, y }) => (
          <Svg
            key={`${x}-${y}`}
            width={HANDLE_SIZE}
            height={HANDLE_SIZE}
            style={{
              position: "absolute",
              [x ? "right" : "left"]: HANDLE_OFFSET,
              [y ? "bottom" : "top"]: HANDLE_OFFSET,
            }}
          >
            <Circle
              cx={HANDLE_SIZE / 2}
              cy={HANDLE_SIZE / 2}
              r={(HANDLE_SIZE - HANDLE_STROKE_WIDTH) / 2}
              fill={colors.card}
              stroke={color}
              strokeWidth={HANDLE_STROKE_WIDTH}
            />
          </Svg>
        ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  outline: { position: "absolute", pointerEvents: "none" },
  markupOutline: { borderWidth: 1, borderColor: colors.inactive },
});
