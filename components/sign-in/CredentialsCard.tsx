import Mail from "lucide-react-native/icons/mail";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { View } from "react-native";
import Button from "@/components/common/Button";
import ErrorBanner from "@/components/common/ErrorBanner";
import FormTextField from "@/components/common/FormTextField";
import PasswordField from "@/components/common/PasswordField";
import { shadows } from "@/constants/theme";
import type { CredentialsForm } from "@/hooks/sign-in/useCredentialsForm";

export type CredentialsCardProps = { form: CredentialsForm };

export default function CredentialsCard({
  form,
}: CredentialsCardProps): ReactElement {
  const { control, isUsingPassword } = form;
  const hasEmail = useWatch({ control, name: "email" }) !== "";
  return (
    <View className="gap-4 rounded-3xl bg-card p-5 pb-3" style={shadows.card}>
      <FormTextField
        control={control}
        name="email"
        label="Work email"
        placeholder="you@brokerage.com"
        inputMode="email"
        autoComplete="email"
        textContentType="username"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint={isUsingPassword ? "next" : "send"}
        submitBehavior="submit"
        onSubmitEditing={
          isUsingPassword ? form.focusPassword : form.requestCode
        }
      />
      {isUsingPassword && (
        <PasswordField
          control={control}
          name="password"
          label="Password"
          autoFocus={hasEmail}
          autoComplete="current-password"
          enterKeyHint="go"
          onSubmitEditing={form.submitPassword}
        />
      )}
      <ErrorBanner error={form.requestError} />
      {isUsingPassword ? (
        <PasswordActions form={form} />
      ) : (
        <CodeActions form={form} />
      )}
    </View>
  );
}

function CodeActions({ form }: CredentialsCardProps): ReactElement {
  return (
    <View className="gap-1">
      <Button
        label="Email me a code"
        icon={Mail}
        isLoading={form.isRequestingCode}
        onPress={form.requestCode}
      />
      <Button
        label="Use password"
        variant="text"
        onPress={() => form.setIsUsingPassword(true)}
      />
    </View>
  );
}

function PasswordActions({ form }: CredentialsCardProps): ReactElement {
  return (
    <View className="gap-1">
      <Button
        label="Sign in"
        isLoading={form.isCheckingPassword}
        onPress={form.submitPassword}
      />
      <Button
        label="Email me a code"
        variant="text"
        isLoading={form.isRequestingCode}
        onPress={form.requestCode}
      />
    </View>
  );
}
