import { type ReactElement, type ReactNode, type Ref, useState } from "react";
import { type ScrollViewProps, View } from "react-native";
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView,
} from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

const PADDING = 16;
const DEFAULT_KEYBOARD_MARGIN = 64;

export type ScreenProps = {
  children: ReactNode;
  /** Fixed above the content. */
  header?: ReactNode;
  /** The action area: fixed at the bottom, and above the keyboard when it is open. */
  footer?: ReactNode;
  /** When false, `children` fill the screen without padding (lists, the page viewer). */
  isScrollable?: boolean;
  /** The tab bar already covers the bottom safe area. */
  hasTabBar?: boolean;
  /** How much of what follows the focused input stays above the keyboard. */
  keyboardMargin?: number;
  /** Drawn behind everything, safe areas included. */
  background?: ReactNode;
  refreshControl?: ScrollViewProps["refreshControl"];
  scrollViewRef?: Ref<KeyboardAwareScrollViewRef>;
};

export default function Screen({
  children,
  header,
  footer,
  isScrollable = true,
  hasTabBar = false,
  keyboardMargin = DEFAULT_KEYBOARD_MARGIN,
  background,
  refreshControl,
  scrollViewRef,
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const bottomInset = hasTabBar ? 0 : insets.bottom;

  return (
    <View className="flex-1 bg-screen" style={{ paddingTop: insets.top }}>
      {background}
      {header}
      {isScrollable ? (
        <KeyboardAwareScrollView
          ref={scrollViewRef}
          bottomOffset={(footer ? footerHeight : 0) + keyboardMargin}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          contentContainerStyle={{
            flexGrow: 1,
            gap: 12,
            paddingTop: 4,
            paddingHorizontal: PADDING,
            paddingBottom: PADDING + (footer ? 0 : bottomInset),
          }}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View
          className="flex-1"
          style={{ marginBottom: footer ? 0 : bottomInset }}
        >
          {children}
        </View>
      )}
      {footer && (
        <KeyboardStickyView
          offset={{ opened: bottomInset }}
          style={{ paddingBottom: bottomInset }}
        >
          <View
            className="gap-2 bg-screen px-4 pb-3 pt-2"
            onLayout={(event) =>
              setFooterHeight(event.nativeEvent.layout.height)
            }
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}
