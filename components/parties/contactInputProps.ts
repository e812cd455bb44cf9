import type { TextFieldProps } from "@/components/common/TextField";
import { MAX_NAME_LENGTH, MAX_TEXT_LENGTH } from "@/constants/limits";

// Autofill is off because it would offer the agent's own details for a client.
export const NAME_INPUT_PROPS: TextFieldProps = {
  label: "Full name",
  autoCapitalize: "words",
  autoComplete: "off",
  autoCorrect: false,
  maxLength: MAX_NAME_LENGTH,
  enterKeyHint: "next",
  submitBehavior: "submit",
};

export const EMAIL_INPUT_PROPS: TextFieldProps = {
  label: "Email",
  inputMode: "email",
  autoCapitalize: "none",
  autoComplete: "off",
  autoCorrect: false,
  maxLength: MAX_TEXT_LENGTH,
};
