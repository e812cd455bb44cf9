import { type ReactElement, useEffect } from "react";
import { View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";
import { colors } from "@/constants/theme";

const HALF_PULSE_MS = 500;

export type SkeletonProps = {
  /** The size and radius of the content that is loading. */
  className: string;
};

export default function Skeleton({ className }: SkeletonProps): ReactElement {
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(
      withRepeat(withTiming(0.5, { duration: HALF_PULSE_MS }), -1, true),
    );
  }, [opacity]);

  return (
    <View aria-hidden className={`overflow-hidden ${className}`}>
      <Animated.View
        style={[{ flex: 1, backgroundColor: colors.border }, pulseStyle]}
      />
    </View>
  );
}
