import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { Pressable } from "react-native";
import AppText from "@/components/common/AppText";
import { colors } from "@/constants/theme";

/** Tool rows do not scroll, so large text must leave room for the page. */
const MAX_FONT_SCALE = 1.3;

export type ToolButtonProps = {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  color?: keyof typeof colors;
  /** Makes the button one of a radio group. */
  isChecked?: boolean;
  className?: string;
};

/** An icon above its label. */
export default function ToolButton({
  icon: Icon,
  label,
  onPress,
  color = "text",
  isChecked,
  className = "shrink grow",
}: ToolButtonProps): ReactElement {
  return (
    <Pressable
      role={isChecked === undefined ? "button" : "radio"}
      aria-checked={isChecked}
      aria-label={label}
      onPress={() => onPress()}
      className={`min-h-14 min-w-16 items-center justify-center gap-1 px-1 active:opacity-60 ${className}`}
    >
      <Icon size={20} color={colors[color]} />
      <AppText
        variant="caption"
        color={color}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        className="text-center"
      >
        {label}
      </AppText>
    </Pressable>
  );
}
