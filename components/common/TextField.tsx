import { type ReactElement, type ReactNode, type Ref, useState } from "react";
import { StyleSheet, TextInput, type TextInputProps, View } from "react-native";
import { colors, fontFamilies } from "@/constants/theme";
import AppText, { MAX_FONT_SCALE } from "./AppText";
import FieldError from "./FieldError";

export type TextFieldProps = TextInputProps & {
  label: string;
  /** The label is still read by screen readers. */
  isLabelHidden?: boolean;
  error?: string;
  /** Shown under the input while there is no error. */
  hint?: string;
  /** An `IconButton` inside the input's right edge. */
  accessory?: ReactNode;
  ref?: Ref<TextInput>;
};

export default function TextField({
  label,
  isLabelHidden = false,
  error,
  hint,
  accessory,
  className = "",
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const validBorder = isFocused ? "border-accent" : "border-border";

  return (
    <View className={`gap-1.5 ${className}`}>
      {!isLabelHidden && (
        <AppText aria-hidden variant="secondary">
          {label}
        </AppText>
      )}
      <View
        className={`flex-row items-center rounded-xl border bg-card ${error ? "border-error" : validBorder}`}
      >
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.muted}
          cursorColor={colors.accent}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline]}
        />
        {accessory}
      </View>
      {error ? <FieldError message={error} /> : null}
      {hint && !error ? <AppText variant="secondary">{hint}</AppText> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    paddingHorizontal: 16,
    paddingVertical: 12,
    fontFamily: fontFamilies.regular,
    fontSize: 16,
    color: colors.text,
    // The container's border indicates focus.
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  multiline: { minHeight: 96, maxHeight: 160, textAlignVertical: "top" },
});
