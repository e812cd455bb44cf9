import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { useIsNarrowScreen } from "@/hooks/useIsNarrowScreen";
import AppText from "./AppText";

export type TabScreenHeaderProps = {
  title: string;
  /** The actions at the right of the title. */
  children?: ReactNode;
};

export default function TabScreenHeader({
  title,
  children,
}: TabScreenHeaderProps): ReactElement {
  const isNarrow = useIsNarrowScreen();
  return (
    <View className="min-h-[72px] flex-row items-center gap-2.5 px-4 py-3">
      <AppText
        role="heading"
        variant={isNarrow ? "heading" : "title"}
        numberOfLines={1}
        adjustsFontSizeToFit
        // iOS does not scale a fixed line height, so the text might never fit.
        style={{ lineHeight: undefined }}
        className="flex-1"
      >
        {title}
      </AppText>
      {children}
    </View>
  );
}
