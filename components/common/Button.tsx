import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { ActivityIndicator, Pressable } from "react-native";
import { colors } from "@/constants/theme";
import AppText from "./AppText";

const VARIANTS = {
  primary: { background: "bg-accent", foreground: "card" },
  secondary: { background: "bg-accentTint", foreground: "accent" },
  destructive: { background: "bg-error", foreground: "card" },
  text: { background: null, foreground: "accent" },
  neutralText: { background: null, foreground: "text" },
  destructiveText: { background: null, foreground: "error" },
} as const;

export type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: LucideIcon;
  /** 48 pt high instead of 56. Text variants are always compact. */
  isCompact?: boolean;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  accessibilityLabel?: string;
  className?: string;
};

export default function Button({
  label,
  onPress,
  variant = "primary",
  icon: Icon,
  isCompact = false,
  isDisabled = false,
  isLoading = false,
  accessibilityLabel = label,
  className = "",
}: ButtonProps): ReactElement {
  const { background, foreground } = VARIANTS[variant];
  const color = isDisabled ? "muted" : foreground;
  const backgroundClass = background && isDisabled ? "bg-border" : background;
  const heightClass = background && !isCompact ? "min-h-14" : "min-h-12";

  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      className={`flex-row items-center justify-center gap-2 rounded-2xl px-4 py-2 active:opacity-70 ${heightClass} ${backgroundClass ?? ""} ${className}`}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[color]} />}
      {Icon && !isLoading && <Icon size={20} color={colors[color]} />}
      <AppText
        weight={background ? "bold" : "semibold"}
        color={color}
        className="shrink text-center"
      >
        {label}
      </AppText>
    </Pressable>
  );
}
