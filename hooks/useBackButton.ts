import { useIsFocused } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";
import { BackHandler, Platform } from "react-native";

/** Replaces the action of Android's back button while the screen is focused and `isEnabled`. */
export function useBackButton(isEnabled: boolean, onPress: () => void): void {
  const isActive = useIsFocused() && isEnabled && Platform.OS === "android";
  const handlePress = useEffectEvent(() => {
    onPress();
    return true;
  });

  useEffect(() => {
    if (!isActive) return;
    const subscription = BackHandler.addEventListener(
      "hardwareBackPress",
      handlePress,
    );
    return () => subscription.remove();
  }, [isActive]);
}
