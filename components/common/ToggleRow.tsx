import type { ReactElement } from "react";
import { Pressable, View } from "react-native";
import Animated, {
  useAnimatedStyle,
  withTiming,
} from "react-native-reanimated";
import RowLabel, { type RowLabelProps } from "./RowLabel";

const THUMB_TRAVEL = 20;
const THUMB_DURATION_MS = 150;

export type ToggleRowProps = RowLabelProps & {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
};

/** The whole row is the switch, so its target is far larger than the track. */
export default function ToggleRow({
  isOn,
  onChange,
  ...labelProps
}: ToggleRowProps): ReactElement {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      {
        translateX: withTiming(isOn ? THUMB_TRAVEL : 0, {
          duration: THUMB_DURATION_MS,
        }),
      },
    ],
  }));

  return (
    <Pressable
      role="switch"
      aria-label={labelProps.label}
      accessibilityHint={labelProps.description}
      aria-checked={isOn}
      disabled={labelProps.isDisabled}
      onPress={() => onChange(!isOn)}
      className="flex-row items-center gap-3 active:opacity-70"
    >
      <RowLabel {...labelProps} />
      <View
        className={`w-[52px] rounded-full p-0.5 ${isOn ? "bg-accent" : "bg-inactive"} ${labelProps.isDisabled ? "opacity-40" : ""}`}
      >
        <Animated.View style={[{ alignSelf: "flex-start" }, thumbStyle]}>
          <View className="h-7 w-7 rounded-full bg-card" />
        </Animated.View>
      </View>
    </Pressable>
  );
}
