import type { ReactElement } from "react";
import { Pressable, View } from "react-native";
import AppText from "@/components/common/AppText";
import { colors, shadows } from "@/constants/theme";
import SourceIllustration, {
  type SourceIllustrationProps,
} from "./SourceIllustration";

export type SourceCardProps = Pick<SourceIllustrationProps, "source"> & {
  label: string;
  description: string;
  isDisabled?: boolean;
  onPress: () => void;
};

export default function SourceCard({
  source,
  label,
  description,
  isDisabled = false,
  onPress,
}: SourceCardProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      accessibilityHint={description}
      disabled={isDisabled}
      onPress={() => onPress()}
      className="flex-1 rounded-2xl bg-card p-1.5 active:opacity-70"
      style={shadows.card}
    >
      <View
        aria-hidden
        className={`rounded-xl py-3 ${isDisabled ? "bg-mutedTint" : "bg-accentTint"}`}
      >
        <SourceIllustration
          source={source}
          color={isDisabled ? colors.inactive : colors.accent}
        />
      </View>
      <View className="gap-0.5 p-2.5">
        <AppText
          variant="header"
          color={isDisabled ? "muted" : "text"}
          maxFontSizeMultiplier={1.5}
        >
          {label}
        </AppText>
        <AppText variant="secondary">{description}</AppText>
      </View>
    </Pressable>
  );
}
