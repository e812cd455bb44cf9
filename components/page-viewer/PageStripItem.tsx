import type { ReactElement } from "react";
import { Pressable, View } from "react-native";
import AppText from "@/components/common/AppText";

export const PAGE_STRIP_ITEM_WIDTH = 48;
const MAX_DOT_COUNT = 4;

/** What a page contains: a dot for each colour, and the same in words. */
export type PageSummary = { colors: string[]; description: string };

export type PageStripItemProps = {
  page: number;
  summary?: PageSummary;
  isCurrent: boolean;
  onPress: () => void;
};

export default function PageStripItem({
  page,
  summary,
  isCurrent,
  onPress,
}: PageStripItemProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={`Go to page ${page}${summary ? `, ${summary.description}` : ""}`}
      onPress={onPress}
      className="h-12 items-center justify-center active:opacity-60"
      style={{ width: PAGE_STRIP_ITEM_WIDTH }}
    >
      <View
        className={`h-11 w-10 items-center justify-center gap-0.5 rounded-lg bg-card ${isCurrent ? "border-2 border-accent" : "border border-border"}`}
      >
        <AppText
          variant="label"
          color={isCurrent ? "accent" : "text"}
          maxFontSizeMultiplier={1.3}
        >
          {page}
        </AppText>
        {summary && (
          <View className="h-[5px] flex-row gap-0.5">
            {summary.colors.slice(0, MAX_DOT_COUNT).map((color) => (
              <View
                key={color}
                className="w-[5px] rounded-full"
                style={{ backgroundColor: color }}
              />
            ))}
          </View>
        )}
      </View>
    </Pressable>
  );
}
