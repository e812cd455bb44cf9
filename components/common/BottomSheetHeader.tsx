import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { Pressable, View } from "react-native";
import { colors } from "@/constants/theme";
import AppText from "./AppText";

export type BottomSheetHeaderProps = { title: string; onClose: () => void };

export default function BottomSheetHeader({
  title,
  onClose,
}: BottomSheetHeaderProps): ReactElement {
  return (
    <View className="pb-1 pl-4 pr-2.5 pt-2">
      <View className="mb-1 h-1 w-12 self-center rounded-full bg-text/20" />
      <View className="flex-row items-start gap-2">
        <AppText
          role="heading"
          variant="heading"
          numberOfLines={3}
          maxFontSizeMultiplier={1.4}
          className="flex-1 py-2.5"
        >
          {title}
        </AppText>
        <Pressable
          role="button"
          aria-label="Close"
          onPress={() => onClose()}
          className="p-1.5 active:opacity-60"
        >
          <View className="h-9 w-9 items-center justify-center rounded-full bg-accentTint">
            <X size={18} color={colors.accent} />
          </View>
        </Pressable>
      </View>
    </View>
  );
}
