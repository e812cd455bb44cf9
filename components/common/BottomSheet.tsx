import { NavigationContext } from "@react-navigation/native";
import {
  type ReactElement,
  type ReactNode,
  useContext,
  useEffect,
} from "react";
import { Modal, Pressable, StyleSheet, View } from "react-native";
import {
  GestureDetector,
  GestureHandlerRootView,
} from "react-native-gesture-handler";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import Animated from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { shadows } from "@/constants/theme";
import { useSheetTransition } from "@/hooks/useSheetTransition";
import BottomSheetBody from "./BottomSheetBody";
import BottomSheetHeader from "./BottomSheetHeader";

const TOP_MARGIN = 16;

export type BottomSheetProps = {
  isVisible: boolean;
  title: string;
  /** Called by the close button, the backdrop, a downward drag and Android's back button. */
  onClose: () => void;
  /**
   * Called once the modal is dismissed. Present the next sheet, picker or share
   * sheet from here: iOS ignores a presentation during a dismissal.
   */
  onClosed?: () => void;
  /** Mounted only while the sheet is on screen. They scroll when they overflow. */
  children: ReactNode;
  /** Fixed under the content. */
  footer?: ReactNode;
};

export default function BottomSheet({
  isVisible,
  title,
  onClose,
  onClosed,
  children,
  footer,
}: BottomSheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  const transition = useSheetTransition({ isVisible, onClose, onClosed });
  useCloseOnBlur(isVisible, onClose);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      visible={transition.isPresented}
      onRequestClose={onClose}
      onDismiss={transition.handleModalDismiss}
    >
      {/* On Android a modal is a separate window, outside the app's gesture root. */}
      <GestureHandlerRootView style={styles.root}>
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-insets.bottom}
          style={[styles.container, { paddingTop: insets.top + TOP_MARGIN }]}
        >
          <Animated.View
            style={[StyleSheet.absoluteFill, transition.backdropStyle]}
          >
            <Pressable
              aria-hidden
              tabIndex={-1}
              onPress={() => onClose()}
              className="flex-1 bg-text/40"
            />
          </Animated.View>
          <Animated.View
            onAccessibilityEscape={onClose}
            onLayout={({ nativeEvent: { layout } }) =>
              transition.setSheetHeight(layout.height)
            }
            style={[styles.sheet, transition.sheetStyle]}
          >
            <View
              className="shrink rounded-t-3xl bg-screen"
              style={[shadows.overlay, { paddingBottom: insets.bottom }]}
            >
              <GestureDetector gesture={transition.dragGesture}>
                <View collapsable={false}>
                  <BottomSheetHeader title={title} onClose={onClose} />
                </View>
              </GestureDetector>
              <BottomSheetBody>{children}</BottomSheetBody>
              {footer && <View className="gap-1 px-4 pb-3">{footer}</View>}
            </View>
          </Animated.View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

/** A notification tap or a share can push another screen, which would open under the modal. */
function useCloseOnBlur(isVisible: boolean, onClose: () => void): void {
  const navigation = useContext(NavigationContext);
  useEffect(() => {
    if (isVisible) return navigation?.addListener("blur", () => onClose());
  }, [navigation, isVisible, onClose]);
}

const styles = StyleSheet.create({
  root: { flex: 1, overflow: "hidden" },
  container: { flex: 1, justifyContent: "flex-end" },
  sheet: { flexShrink: 1 },
});
