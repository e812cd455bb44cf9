import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import type { ReactElement } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, shadows } from "@/constants/theme";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import type { ToastOptions } from "@/hooks/useToast";
import AppText from "./AppText";

/** Clears both the tab bar and a screen's action area. */
const BOTTOM_OFFSET = 84;

export type ToastProps = ToastOptions & { onDismiss: () => void };

export default function Toast({
  message,
  tone = "success",
  action,
  onDismiss,
}: ToastProps): ReactElement {
  const insets = useSafeAreaInsets();
  const Icon = tone === "error" ? CircleAlert : CircleCheck;
  useAnnouncement(message);

  return (
    <KeyboardStickyView
      // Only the action takes touches, so a toast never blocks the control under it.
      pointerEvents="box-none"
      offset={{ opened: insets.bottom }}
      style={[styles.container, { bottom: insets.bottom + BOTTOM_OFFSET }]}
    >
      <View style={styles.message}>
        <Icon size={20} color={colors.card} />
        <AppText
          role="alert"
          variant="label"
          weight="medium"
          color="card"
          className="flex-1"
        >
          {message}
        </AppText>
      </View>
      {action && (
        <Pressable
          role="button"
          onPress={() => {
            onDismiss();
            action.onPress();
          }}
          className="min-h-12 justify-center px-4 active:opacity-60"
        >
          <AppText
            variant="label"
            weight="bold"
            color="card"
            className="underline"
          >
            {action.label}
          </AppText>
        </Pressable>
      )}
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  container: {
    ...shadows.overlay,
    position: "absolute",
    left: 16,
    right: 16,
    flexDirection: "row",
    alignItems: "center",
    borderRadius: 16,
    backgroundColor: colors.text,
  },
  message: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    padding: 14,
    pointerEvents: "none",
  },
});
