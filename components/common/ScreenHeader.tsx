import { useNavigation } from "@react-navigation/native";
import ArrowLeft from "lucide-react-native/icons/arrow-left";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import AppText from "./AppText";
import IconButton from "./IconButton";

/** The header does not scroll, so large text must leave room for the content. */
const MAX_HEADER_FONT_SCALE = 1.4;

export type ScreenHeaderProps = {
  title: string;
  subtitle?: string;
  /** Defaults to `navigation.goBack`. */
  onBack?: () => void;
  /** One or two `IconButton`s. */
  actions?: ReactNode;
};

export default function ScreenHeader({
  title,
  subtitle,
  onBack,
  actions,
}: ScreenHeaderProps): ReactElement {
  const navigation = useNavigation();
  return (
    <View className="flex-row items-center gap-2 px-4 py-2">
      <IconButton
        icon={ArrowLeft}
        label="Back"
        onPress={onBack ?? navigation.goBack}
      />
      <View className="flex-1">
        <AppText
          role="heading"
          variant="header"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          className="text-center"
        >
          {title}
        </AppText>
        {subtitle ? (
          <AppText
            variant="secondary"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
            className="text-center"
          >
            {subtitle}
          </AppText>
        ) : null}
      </View>
      <View className="min-w-12 flex-row gap-2">{actions}</View>
    </View>
  );
}
