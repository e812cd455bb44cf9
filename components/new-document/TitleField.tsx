import type { ReactElement } from "react";
import type { Control } from "react-hook-form";
import type { TextInputProps } from "react-native";
import FormTextField from "@/components/common/FormTextField";
import type { TitleForm } from "@/services/uploads/title";

export type TitleFieldProps = TextInputProps & { control: Control<TitleForm> };

export default function TitleField(props: TitleFieldProps): ReactElement {
  return (
    <FormTextField
      name="title"
      label="Title"
      placeholder="Such as Offer, 48 Alder Lane"
      hint="Signers see this in their email."
      autoCapitalize="words"
      autoComplete="off"
      returnKeyType="done"
      {...props}
    />
  );
}
