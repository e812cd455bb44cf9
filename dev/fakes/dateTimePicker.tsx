import { format } from "date-fns/format";
import type { ReactElement } from "react";
import { colors } from "@/constants/theme";
import type { DateTimePickerProps } from "@/services/device/dateTimePicker";

export function BrowserDateTimePicker({
  mode,
  label,
  value,
  onChange,
}: DateTimePickerProps): ReactElement {
  const parts = {
    date: format(value, "yyyy-MM-dd"),
    time: format(value, "HH:mm"),
  };

  function handleChange(text: string): void {
    const changed = { ...parts, [mode]: text };
    const changedValue = new Date(`${changed.date}T${changed.time}`);
    if (!Number.isNaN(changedValue.getTime())) onChange(changedValue);
  }

  return (
    <input
      type={mode}
      aria-label={label}
      value={parts[mode]}
      onChange={(event) => handleChange(event.target.value)}
      style={{
        height: 48,
        padding: "0 12px",
        border: 0,
        borderRadius: 12,
        background: colors.screen,
        color: colors.text,
        font: "16px Inter-Medium",
      }}
    />
  );
}
