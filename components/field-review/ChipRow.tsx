import type { ReactElement, ReactNode, Ref } from "react";
import { ScrollView, View } from "react-native";
import SectionLabel from "@/components/common/SectionLabel";

export type ChipRowProps = {
  label: string;
  children: ReactNode;
  scrollViewRef?: Ref<ScrollView>;
};

/** A labelled row that scrolls to the screen's edges. Its parent has 16 pt of padding. */
export default function ChipRow({
  label,
  children,
  scrollViewRef,
}: ChipRowProps): ReactElement {
  return (
    <View className="gap-1.5">
      <SectionLabel>{label}</SectionLabel>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        className="-mx-4"
        contentContainerClassName="grow gap-1.5 px-4"
      >
        {children}
      </ScrollView>
    </View>
  );
}
