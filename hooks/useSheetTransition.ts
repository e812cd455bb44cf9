import { useEffect, useEffectEvent, useState } from "react";
import {
  Keyboard,
  Platform,
  useWindowDimensions,
  type ViewStyle,
} from "react-native";
import { Gesture, type PanGesture } from "react-native-gesture-handler";
import {
  type AnimatedStyle,
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

const OPEN_TIMING = { duration: 300, easing: Easing.out(Easing.cubic) };
const CLOSE_TIMING = { duration: 200, easing: Easing.in(Easing.quad) };
const CLOSE_DRAG_DISTANCE = 80;
const CLOSE_DRAG_VELOCITY = 800;
/** `Modal` calls `onDismiss` only on iOS; Android removes its window synchronously. */
const HAS_DISMISS_EVENT = Platform.OS === "ios";

type SheetTransitionOptions = {
  isVisible: boolean;
  onClose: () => void;
  onClosed?: () => void;
};

type SheetTransition = {
  /** Stays true until the closing animation ends. */
  isPresented: boolean;
  backdropStyle: AnimatedStyle<ViewStyle>;
  sheetStyle: AnimatedStyle<ViewStyle>;
  dragGesture: PanGesture;
  setSheetHeight: (height: number) => void;
  handleModalDismiss: (() => void) | undefined;
};

export function useSheetTransition({
  isVisible,
  onClose,
  onClosed,
}: SheetTransitionOptions): SheetTransition {
  const [isPresented, setIsPresented] = useState(isVisible);
  const progress = useSharedValue(0);
  const dragOffset = useSharedValue(0);
  const sheetHeight = useSharedValue(useWindowDimensions().height);

  if (isVisible && !isPresented) setIsPresented(true);

  const hideModal = useEffectEvent(() => {
    setIsPresented(false);
    if (!HAS_DISMISS_EVENT) onClosed?.();
  });

  useEffect(() => {
    if (!isPresented) return;
    if (isVisible) {
      progress.set(withTiming(1, OPEN_TIMING));
      return;
    }
    Keyboard.dismiss();
    progress.set(withTiming(0, CLOSE_TIMING));
    const timer = setTimeout(hideModal, CLOSE_TIMING.duration);
    return () => clearTimeout(timer);
  }, [isVisible, isPresented, progress]);

  const dragGesture = Gesture.Pan()
    .activeOffsetY(8)
    .onUpdate(({ translationY }) => {
      dragOffset.set(Math.max(0, translationY));
    })
    .onEnd(({ translationY, velocityY }) => {
      dragOffset.set(withTiming(0, CLOSE_TIMING));
      if (
        translationY > CLOSE_DRAG_DISTANCE ||
        velocityY > CLOSE_DRAG_VELOCITY
      ) {
        scheduleOnRN(onClose);
      }
    });

  const backdropStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const sheetStyle = useAnimatedStyle(() => ({
    transform: [
      {
        translateY: (1 - progress.get()) * sheetHeight.get() + dragOffset.get(),
      },
    ],
  }));

  return {
    isPresented,
    backdropStyle,
    sheetStyle,
    dragGesture,
    setSheetHeight: (height) => sheetHeight.set(height),
    handleModalDismiss: HAS_DISMISS_EVENT ? onClosed : undefined,
  };
}
