import Eye from "lucide-react-native/icons/eye";
import EyeOff from "lucide-react-native/icons/eye-off";
import { type ReactElement, useState } from "react";
import type { FieldValues } from "react-hook-form";
import FormTextField, { type FormTextFieldProps } from "./FormTextField";
import IconButton from "./IconButton";

export default function PasswordField<Values extends FieldValues>(
  props: FormTextFieldProps<Values>,
): ReactElement {
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <FormTextField
      {...props}
      secureTextEntry={!isRevealed}
      autoCapitalize="none"
      autoCorrect={false}
      accessory={
        <IconButton
          variant="plain"
          icon={isRevealed ? EyeOff : Eye}
          label={`${isRevealed ? "Hide" : "Show"} ${props.label.toLowerCase()}`}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
    />
  );
}
