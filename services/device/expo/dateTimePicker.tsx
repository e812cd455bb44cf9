import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from "@react-native-community/datetimepicker";
import { format } from "date-fns/format";
import type { ReactElement } from "react";
import { Platform, Pressable, Text } from "react-native";
import { colors } from "@/constants/theme";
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
      className="min-h-12 justify-center rounded-xl bg-screen px-4 active:opacity-70"
      onPress={() => DateTimePickerAndroid.open(pickerProps)}
    >
      <Text className="font-medium text-base text-text">{valueText}</Text>
    </Pressable>
  );
}
