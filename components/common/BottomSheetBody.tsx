import {
  type PropsWithChildren,
  type ReactElement,
  useEffect,
  useRef,
} from "react";
import { ScrollView, TextInput, View } from "react-native";
import { KeyboardEvents } from "react-native-keyboard-controller";

/** Keeps the label above the focused input visible. */
const LABEL_HEIGHT = 28;

/** The keyboard shrinks this view, and iOS does not scroll the focused input back into it. */
export default function BottomSheetBody({
  children,
}: PropsWithChildren): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  useEffect(() => {
    const subscription = KeyboardEvents.addListener("keyboardDidShow", () => {
      if (!contentRef.current) return;
      TextInput.State.currentlyFocusedInput()?.measureLayout(
        contentRef.current,
        (_left, top) =>
          scrollViewRef.current?.scrollTo({ y: top - LABEL_HEIGHT }),
      );
    });
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      ref={scrollViewRef}
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
    >
      <View ref={contentRef} className="gap-3 px-4 pb-4 pt-1">
        {children}
      </View>
    </ScrollView>
  );
}
