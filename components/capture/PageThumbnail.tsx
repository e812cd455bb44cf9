import type { ReactElement } from "react";
import { Pressable, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import AppText from "@/components/common/AppText";
import { useDevice } from "@/hooks/useDevice";
import PagePhoto, { type PagePhotoProps } from "./PagePhoto";

const THUMBNAIL_SIZE = { width: 54, height: 70 };
export const THUMBNAIL_GAP = 8;
const LONG_PRESS_MS = 250;
const DRAG_SCALE = 1.1;

export type PageThumbnailProps = PagePhotoProps & {
  pageNumber: number;
  isSelected: boolean;
  onPress: () => void;
  /** Receives the signed number of positions that the thumbnail was dragged. */
  onDrop: (indexOffset: number) => void;
};

export default function PageThumbnail({
  pageNumber,
  isSelected,
  onPress,
  onDrop,
  ...photoProps
}: PageThumbnailProps): ReactElement {
  const { playLight } = useDevice().haptics;
  const dragOffset = useSharedValue(0);
  const isDragging = useSharedValue(false);

  const dragGesture = Gesture.Pan()
    .withTestId(`page-${pageNumber}-drag`)
    .activateAfterLongPress(LONG_PRESS_MS)
    .onStart(() => {
      isDragging.set(true);
      scheduleOnRN(playLight);
    })
    .onUpdate(({ translationX }) => dragOffset.set(translationX))
    .onEnd(({ translationX }) => {
      scheduleOnRN(
        onDrop,
        Math.round(translationX / (THUMBNAIL_SIZE.width + THUMBNAIL_GAP)),
      );
    })
    .onFinalize(() => {
      isDragging.set(false);
      dragOffset.set(0);
    });

  const dragStyle = useAnimatedStyle(() => ({
    zIndex: isDragging.get() ? 1 : 0,
    transform: [
      { translateX: dragOffset.get() },
      { scale: isDragging.get() ? DRAG_SCALE : 1 },
    ],
  }));

  return (
    <GestureDetector gesture={dragGesture}>
      <Animated.View style={dragStyle}>
        <Pressable
          role="button"
          aria-label={`Page ${pageNumber}`}
          accessibilityHint="Opens the page to check, move, rotate or delete it"
          onPress={() => onPress()}
          className={`overflow-hidden rounded-xl border-2 bg-text active:opacity-70 ${isSelected ? "border-accent" : "border-card"}`}
          style={THUMBNAIL_SIZE}
        >
          <PagePhoto {...photoProps} />
          <View className="absolute bottom-1 left-1 h-5 min-w-5 items-center justify-center rounded-full bg-text px-1">
            <AppText variant="caption" color="card" allowFontScaling={false}>
              {pageNumber}
            </AppText>
          </View>
        </Pressable>
      </Animated.View>
    </GestureDetector>
  );
}
