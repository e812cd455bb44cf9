import { useEffect, useRef } from "react";
import { type ModalProps, Platform, View } from "react-native";

/** Unlike the preset's mock, this one calls `onDismiss`, as iOS does. */
export default function ModalDouble({
  visible = true,
  onDismiss,
  children,
  ...props
}: ModalProps) {
  const wasVisible = useRef(visible);
  useEffect(() => {
    if (wasVisible.current && !visible && Platform.OS === "ios") onDismiss?.();
    wasVisible.current = visible;
  });
  return visible ? (
    <View {...props} testID="modal">
      {children}
    </View>
  ) : null;
}
