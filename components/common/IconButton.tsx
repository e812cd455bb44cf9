import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { Pressable } from "react-native";
import { colors, shadows } from "@/constants/theme";

const VARIANTS = {
  card: { background: "bg-card", color: colors.accent },
  tinted: { background: "bg-accentTint", color: colors.accent },
  plain: { background: "", color: colors.text },
  onDark: { background: "bg-white/15", color: colors.card },
};

export type IconButtonProps = {
  icon: LucideIcon;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  isDisabled?: boolean;
  className?: string;
};

export default function IconButton({
  icon: Icon,
  label,
  onPress,
  variant = "card",
  isDisabled = false,
  className = "",
}: IconButtonProps): ReactElement {
  const { background, color } = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`h-12 w-12 items-center justify-center rounded-2xl active:opacity-60 ${background} ${className}`}
      style={variant === "card" && shadows.card}
    >
      <Icon size={22} color={isDisabled ? colors.inactive : color} />
    </Pressable>
  );
}
