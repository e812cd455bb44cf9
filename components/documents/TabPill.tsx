import type { ReactElement } from "react";
import { Pressable, View } from "react-native";
import AppText from "@/components/common/AppText";
import { useIsNarrowScreen } from "@/hooks/useIsNarrowScreen";

const MAX_SHOWN_COUNT = 99;

export type TabPillProps = {
  label: string;
  count?: number;
  /** Drawn as a dot and read by screen readers. */
  notice?: string;
  isSelected: boolean;
  onPress: () => void;
};

export default function TabPill({
  label,
  count = 0,
  notice,
  isSelected,
  onPress,
}: TabPillProps): ReactElement {
  const isNarrow = useIsNarrowScreen();
  const color = isSelected ? "card" : "text";
  const colorClass = isSelected
    ? "border-accent bg-accent"
    : "border-border bg-card";
  return (
    <Pressable
      role="tab"
      aria-selected={isSelected}
      accessibilityHint={notice}
      onPress={onPress}
      className="py-1 active:opacity-70"
    >
      <View
        className={`min-h-10 flex-row items-center gap-1.5 rounded-full border ${colorClass} ${isNarrow ? "px-2.5" : "px-4"}`}
      >
        <AppText
          variant={isNarrow ? "secondary" : "label"}
          weight="semibold"
          color={color}
        >
          {label}
        </AppText>
        {count > 0 && (
          <View
            className={`min-w-5 items-center rounded-full px-1.5 py-0.5 ${isSelected ? "bg-black/20" : "bg-mutedTint"}`}
          >
            <AppText variant="caption" color={color}>
              {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
            </AppText>
          </View>
        )}
        {notice ? (
          <View
            className={`h-2 w-2 rounded-full ${isSelected ? "bg-card" : "bg-warning"}`}
          />
        ) : null}
      </View>
    </Pressable>
  );
}
