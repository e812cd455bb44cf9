import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { View } from "react-native";
import { colors, type Tone } from "@/constants/theme";

const SIZES = {
  small: { className: "h-9 w-9 rounded-xl", iconSize: 18 },
  medium: { className: "h-11 w-11 rounded-xl", iconSize: 22 },
  large: { className: "h-20 w-20 rounded-full", iconSize: 36 },
};

export type IconTileProps = {
  icon: LucideIcon;
  tone?: Tone;
  size?: keyof typeof SIZES;
};

export default function IconTile({
  icon: Icon,
  tone = "accent",
  size = "medium",
}: IconTileProps): ReactElement {
  const { className, iconSize } = SIZES[size];
  return (
    <View
      aria-hidden
      className={`items-center justify-center ${className}`}
      style={{ backgroundColor: colors[`${tone}Tint`] }}
    >
      <Icon size={iconSize} color={colors[tone]} />
    </View>
  );
}
