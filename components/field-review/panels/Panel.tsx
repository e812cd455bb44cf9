import type { ReactElement, ReactNode } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { useKeyboardState } from "react-native-keyboard-controller";
import Animated from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import BottomSheetHeader from "@/components/common/BottomSheetHeader";
import { shadows } from "@/constants/theme";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useBackButton } from "@/hooks/useBackButton";
import { useSheetTransition } from "@/hooks/useSheetTransition";

/** Of the window above the keyboard; the rest shows the selected box. */
const MAX_HEIGHT_RATIO = 0.55;

export type PanelProps = {
  title: string;
  onClose: () => void;
  children: ReactNode;
  /** `ToolButton`s, fixed under the content while the keyboard is closed. */
  actions: ReactNode;
};

/** A bottom sheet that is not modal: the pages above it still take touches. */
export default function Panel({
  title,
  onClose,
  children,
  actions,
}: PanelProps): ReactElement {
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) =>
    state.isVisible ? state.height : 0,
  );
  const transition = useSheetTransition({ isVisible: true, onClose });
  useBackButton(true, onClose);
  useAnnouncement(title);

  return (
    <Animated.View
      onAccessibilityEscape={onClose}
      onLayout={({ nativeEvent }) =>
        transition.setSheetHeight(nativeEvent.layout.height)
      }
      style={[
        { paddingBottom: Math.max(keyboardHeight - insets.bottom, 0) },
        transition.sheetStyle,
      ]}
    >
      <View
        className="rounded-t-3xl bg-screen"
        style={[
          shadows.overlay,
          { maxHeight: (window.height - keyboardHeight) * MAX_HEIGHT_RATIO },
        ]}
      >
        <GestureDetector gesture={transition.dragGesture}>
          <View collapsable={false}>
            <BottomSheetHeader title={title} onClose={onClose} />
          </View>
        </GestureDetector>
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerClassName="gap-1.5 px-4 pb-2"
        >
          {children}
        </ScrollView>
        {keyboardHeight === 0 && (
          <View className="flex-row border-t border-border px-2">
            {actions}
          </View>
        )}
      </View>
    </Animated.View>
  );
}
