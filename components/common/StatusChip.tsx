import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { View } from "react-native";
import { colors, type Tone } from "@/constants/theme";
import { getTintColor } from "@/lib/color";
import AppText from "./AppText";

export type StatusChipProps = {
  label: string;
  tone?: Tone;
  /** A party's colour, used instead of `tone`. */
  color?: string;
  icon?: LucideIcon;
};

export default function StatusChip({
  label,
  tone = "muted",
  color = colors[tone],
  icon: Icon,
}: StatusChipProps): ReactElement {
  return (
    <View
      className="max-w-full flex-row items-center gap-1 rounded-full px-2.5 py-[3px]"
      style={{ backgroundColor: getTintColor(color) }}
    >
      {Icon && <Icon size={14} color={color} />}
      <AppText
        variant="secondary"
        weight="semibold"
        numberOfLines={1}
        className="shrink"
        style={{ color }}
      >
        {label}
      </AppText>
    </View>
  );
}
