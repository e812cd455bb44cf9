import type { ReactElement } from "react";
import { ScrollView, View } from "react-native";
import type { DocumentTab } from "@/api/endpoints/documents";
import { useIsNarrowScreen } from "@/hooks/useIsNarrowScreen";
import TabPill from "./TabPill";

export type TabBadges = {
  inProgressCount: number;
  hasPendingCaptures: boolean;
};

export type DocumentTabsProps = TabBadges & {
  selectedTab: DocumentTab;
  onSelect: (tab: DocumentTab) => void;
};

export default function DocumentTabs({
  selectedTab,
  inProgressCount,
  hasPendingCaptures,
  onSelect,
}: DocumentTabsProps): ReactElement {
  const isNarrow = useIsNarrowScreen();
  const tabs = [
    { tab: "inProgress", label: "In progress", count: inProgressCount },
    { tab: "completed", label: "Completed" },
    {
      tab: "drafts",
      label: "Drafts",
      notice: hasPendingCaptures
        ? "Has photos that aren’t uploaded"
        : undefined,
    },
  ] as const;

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
          {tabs.map(({ tab, ...pillProps }) => (
            <TabPill
              key={tab}
              {...pillProps}
              isSelected={tab === selectedTab}
              onPress={() => onSelect(tab)}
            />
          ))}
        </View>
      </ScrollView>
    </View>
  );
}
