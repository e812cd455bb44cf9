import type { LucideIcon } from "lucide-react-native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactElement } from "react";
import { Pressable, View } from "react-native";
import AppText from "@/components/common/AppText";
import Card from "@/components/common/Card";
import { colors } from "@/constants/theme";

export type SourceCardProps = {
  icon: LucideIcon;
  label: string;
  description: string;
  isDisabled?: boolean;
  onPress: () => void;
};

export default function SourceCard({
  icon: Icon,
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
      className="active:opacity-70"
    >
      <Card className="flex-row items-center gap-4">
        <View
          className={`h-16 w-16 items-center justify-center rounded-2xl ${isDisabled ? "bg-mutedTint" : "bg-accentTint"}`}
        >
          <Icon
            size={28}
            color={isDisabled ? colors.inactive : colors.accent}
          />
        </View>
        <View className="flex-1 gap-0.5">
          <AppText variant="header" color={isDisabled ? "muted" : "text"}>
            {label}
          </AppText>
          <AppText variant="secondary">{description}</AppText>
        </View>
        {!isDisabled && <ChevronRight size={20} color={colors.muted} />}
      </Card>
    </Pressable>
  );
}
