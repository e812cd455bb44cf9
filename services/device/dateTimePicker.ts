export type DateTimePickerProps = {
  /** The part of `value` that the picker edits; the other part is preserved. */
  mode: "date" | "time";
  label: string;
  value: Date;
  onChange: (value: Date) => void;
};
