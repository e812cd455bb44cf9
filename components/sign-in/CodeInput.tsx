import { type ReactElement, useEffect, useRef } from "react";
import { StyleSheet, TextInput, View } from "react-native";
import AppText from "@/components/common/AppText";
import { CODE_LENGTH } from "@/services/account/signInCode";

const DIGIT_INDEXES = Array.from({ length: CODE_LENGTH }, (_, index) => index);

export type CodeInputProps = {
  code: string;
  hasError: boolean;
  isDisabled: boolean;
  onChange: (text: string) => void;
};

/** One invisible input covers the boxes, so paste and autofill work as in any field. */
export default function CodeInput({
  code,
  hasError,
  isDisabled,
  onChange,
}: CodeInputProps): ReactElement {
  const inputRef = useRef<TextInput>(null);

  useEffect(() => {
    if (!isDisabled) inputRef.current?.focus();
  }, [isDisabled]);

  function getBoxClass(index: number): string {
    if (isDisabled) return "border-border bg-mutedTint";
    if (hasError && code === "") return "border-error bg-card";
    return index === code.length
      ? "border-accent bg-card"
      : "border-border bg-card";
  }

  return (
    <View>
      <View aria-hidden className="flex-row gap-2">
        {DIGIT_INDEXES.map((index) => (
          <View
            key={index}
            className={`h-[60px] flex-1 items-center justify-center rounded-xl border-2 ${getBoxClass(index)}`}
          >
            <AppText variant="title" maxFontSizeMultiplier={1.4}>
              {code[index]}
            </AppText>
          </View>
        ))}
      </View>
      <TextInput
        ref={inputRef}
        aria-label={`${CODE_LENGTH}-digit code`}
        value={code}
        onChangeText={onChange}
        readOnly={isDisabled}
        inputMode="numeric"
        autoComplete="one-time-code"
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // iOS delivers no touches to a view whose opacity is 0.01 or less. The opacity
  // also hides the caret: `caretHidden` would disable the Paste menu on Android.
  input: {
    opacity: 0.02,
    color: "transparent",
    outlineStyle: "solid",
    outlineWidth: 0,
  },
});
