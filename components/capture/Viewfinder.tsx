import { type PropsWithChildren, type ReactElement, useState } from "react";
import { View } from "react-native";

const ASPECT_RATIO = 3 / 4;

/** The largest 3:4 frame that fits the remaining space. */
export default function Viewfinder({
  children,
}: PropsWithChildren): ReactElement {
  const [width, setWidth] = useState(0);
  return (
    <View
      className="flex-1 items-center justify-center overflow-hidden"
      onLayout={({ nativeEvent: { layout } }) =>
        setWidth(Math.min(layout.width, layout.height * ASPECT_RATIO))
      }
    >
      <View
        className="overflow-hidden"
        style={{ width, height: width / ASPECT_RATIO }}
      >
        {children}
      </View>
    </View>
  );
}
