import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from "@react-native-community/datetimepicker";
import { format } from "date-fns/format";
import type { ReactElement } from "react";
import { Platform, Pressable, StyleSheet, Text } from "react-native";
import { colors, fontFamilies } from "@/constants/theme";
import type { DateTimePickerProps } from "../dateTimePicker";

const VALUE_FORMATS = { date: "EEE, MMM d", time: "h:mm a" };

/** iOS draws its own button and popover; Android provides only a dialog. */
export function ExpoDateTimePicker({
  mode,
  label,
  value,
  onChange,
}: DateTimePickerProps): ReactElement {
  const pickerProps = {
    mode,
    value,
    onValueChange: (_event: unknown, date: Date): void => onChange(date),
  };

  if (Platform.OS === "ios") {
    return (
      <NativeDateTimePicker
        {...pickerProps}
        accessibilityLabel={label}
        display="compact"
        themeVariant="light"
        accentColor={colors.accent}
      />
    );
  }

  const valueText = format(value, VALUE_FORMATS[mode]);
  return (
    <Pressable
      role="button"
      aria-label={`${label}: ${valueText}`}
      android_ripple={{ color: colors.border }}
      style={styles.button}
      onPress={() => DateTimePickerAndroid.open(pickerProps)}
    >
      <Text style={styles.value}>{valueText}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 48,
    justifyContent: "center",
    paddingHorizontal: 16,
    borderRadius: 12,
    backgroundColor: colors.screen,
  },
  value: { fontFamily: fontFamilies.medium, fontSize: 16, color: colors.text },
});
