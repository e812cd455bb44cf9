import LockOpen from "lucide-react-native/icons/lock-open";
import type { ReactElement } from "react";
import { Pressable } from "react-native";
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import AppText from "@/components/common/AppText";
import { colors } from "@/constants/theme";

const HOLD_DURATION_MS = 1_200;
/** The fill reports the remaining time, so it also runs with reduced motion. */
const FILL_TIMING = {
  duration: HOLD_DURATION_MS,
  easing: Easing.linear,
  reduceMotion: ReduceMotion.Never,
};

export type HoldButtonProps = { label: string; onHold: () => void };

/** Needs a long press, so that a stray tap cannot trigger it. */
export default function HoldButton({
  label,
  onHold,
}: HoldButtonProps): ReactElement {
  const progress = useSharedValue(0);
  const fillStyle = useAnimatedStyle(() => ({
    width: `${progress.get() * 100}%`,
  }));

  return (
    <Pressable
      role="button"
      delayLongPress={HOLD_DURATION_MS}
      onPressIn={() => progress.set(withTiming(1, FILL_TIMING))}
      onPressOut={() => progress.set(withTiming(0))}
      onLongPress={() => onHold()}
      // A screen reader's activation is already deliberate.
      accessibilityActions={[{ name: "activate" }]}
      onAccessibilityAction={() => onHold()}
      // VoiceOver's double tap does not invoke the "activate" action.
      onAccessibilityTap={() => onHold()}
      className="min-h-14 flex-row items-center justify-center gap-2 overflow-hidden rounded-2xl bg-text"
    >
      <Animated.View
        style={[
          {
            position: "absolute",
            left: 0,
            top: 0,
            bottom: 0,
            backgroundColor: colors.accent,
          },
          fillStyle,
        ]}
      />
      <LockOpen size={20} color={colors.card} style={{ zIndex: 1 }} />
      <AppText
        weight="bold"
        color="card"
        selectable={false}
        className="max-w-[80%] py-2 text-center"
      >
        {label}
      </AppText>
    </Pressable>
  );
}
