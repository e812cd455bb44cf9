import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import Animated, {
  type DerivedValue,
  useAnimatedStyle,
} from "react-native-reanimated";
import type { Rect } from "@/api/generated/types.gen";
import { colors, shadows } from "@/constants/theme";
import { type Camera, convertToScreen } from "@/services/page-viewer/camera";

export type PageFrameProps = {
  page: number;
  frame: Rect;
  camera: DerivedValue<Camera>;
  children: ReactNode;
};

/** One transform moves a page's image and its overlay, so they cannot drift apart. */
export default function PageFrame({
  page,
  frame,
  camera,
  children,
}: PageFrameProps): ReactElement {
  const cameraStyle = useAnimatedStyle(() => {
    const { x, y } = convertToScreen(frame, camera.get());
    return {
      transform: [
        { translateX: x },
        { translateY: y },
        { scale: camera.get().zoom },
      ],
    };
  });

  return (
    <Animated.View
      testID={`page-${page}`}
      style={[styles.page, { width: frame.w, height: frame.h }, cameraStyle]}
    >
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  page: {
    ...shadows.card,
    position: "absolute",
    transformOrigin: "left top",
    backgroundColor: colors.card,
  },
});
