import type { LucideIcon } from "lucide-react-native";
import Check from "lucide-react-native/icons/check";
import type { ReactElement } from "react";
import { Pressable, View } from "react-native";
import { colors } from "@/constants/theme";
import { getTintColor } from "@/lib/color";
import AppText from "./AppText";

export type ChipProps = {
  label: string;
  onPress: () => void;
  role?: "button" | "checkbox" | "radio";
  /** A selected chip is tinted with `color` and shows a check mark instead of `icon`. */
  isSelected?: boolean;
  color?: string;
  icon?: LucideIcon;
  /** Narrower, for a row in which as many chips as possible should show. */
  isCompact?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
};

/** A 40 pt pill in a 48 pt target, so wrapped rows need only a horizontal gap. */
export default function Chip({
  label,
  onPress,
  role = "button",
  isSelected = false,
  color = colors.accent,
  icon,
  isCompact = false,
  isDisabled = false,
  accessibilityLabel = label,
}: ChipProps): ReactElement {
  const Icon = isSelected ? Check : icon;
  return (
    <Pressable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === "button" ? undefined : isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      className="max-w-full py-1 active:opacity-60"
    >
      <View
        className={`min-h-10 flex-row items-center rounded-full border py-1 ${isCompact ? "gap-1 pl-2 pr-2.5" : "gap-1.5 px-4"} ${isDisabled ? "opacity-50" : ""}`}
        style={{
          borderColor: isSelected ? color : colors.border,
          backgroundColor: isSelected ? getTintColor(color) : colors.card,
        }}
      >
        {Icon && <Icon size={16} color={color} />}
        <AppText
          variant="label"
          numberOfLines={1}
          className="shrink"
          style={isSelected && { color }}
        >
          {label}
        </AppText>
      </View>
    </Pressable>
  );
}
