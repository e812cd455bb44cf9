import type { ReactElement } from "react";
import { Image, useWindowDimensions, View } from "react-native";
import AppText from "@/components/common/AppText";

/** On a shorter screen the mark sits beside the name, so that the form fits. */
const MIN_STACKED_HEIGHT = 700;

export default function BrandHeader(): ReactElement {
  const isStacked = useWindowDimensions().height >= MIN_STACKED_HEIGHT;
  const markSize = isStacked ? 72 : 48;
  return (
    <View className="grow justify-center gap-2 px-2 py-4">
      <View className={isStacked ? "gap-5" : "flex-row items-center gap-3"}>
        <Image
          aria-hidden
          source={require("../../assets/images/mark.png")}
          style={{ width: markSize, height: markSize }}
        />
        <AppText role="heading" variant="display" allowFontScaling={false}>
          Curbsign
        </AppText>
      </View>
      <AppText variant="header" weight="regular" color="muted">
        {"Offers signed and sealed,\nwherever the deal happens."}
      </AppText>
    </View>
  );
}
