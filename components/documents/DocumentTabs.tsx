import type { ReactElement } from "react";
import { Pressable, ScrollView, View } from "react-native";
import type { DocumentTab } from "@/api/endpoints/documents";
import AppText from "@/components/common/AppText";
import { useIsNarrowScreen } from "@/hooks/useIsNarrowScreen";

const TABS: { tab: DocumentTab; label: string }[] = [
  { tab: "inProgress", label: "In progress" },
  { tab: "completed", label: "Completed" },
  { tab: "drafts", label: "Drafts" },
];
const MAX_SHOWN_COUNT = 99;

export type DocumentTabsProps = {
  selectedTab: DocumentTab;
  counts: Partial<Record<DocumentTab, number>>;
  onSelect: (tab: DocumentTab) => void;
};

export default function DocumentTabs({
  selectedTab,
  counts,
  onSelect,
}: DocumentTabsProps): ReactElement {
  const isNarrow = useIsNarrowScreen();
  return (
    <View className="pb-2">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        alwaysBounceHorizontal={false}
      >
        <View
          role="tablist"
          className={`flex-row px-4 ${isNarrow ? "gap-1" : "gap-2"}`}
        >
          {TABS.map(({ tab, label }) => (
            <TabPill
              key={tab}
              label={label}
              count={counts[tab] ?? 0}
              isSelected={tab === selectedTab}
              isNarrow={isNarrow}
              onPress={() => onSelect(tab)}
            />
          ))}
        </View>
      </ScrollView>
    </View>
  );
}

type TabPillProps = {
  label: string;
  count: number;
  isSelected: boolean;
  isNarrow: boolean;
  onPress: () => void;
};

function TabPill({
  label,
  count,
  isSelected,
  isNarrow,
  onPress,
}: TabPillProps): ReactElement {
  const color = isSelected ? "card" : "text";
  const colorClass = isSelected
    ? "border-accent bg-accent"
    : "border-border bg-card";
  return (
    <Pressable
      role="tab"
      aria-selected={isSelected}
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
      </View>
    </Pressable>
  );
}
