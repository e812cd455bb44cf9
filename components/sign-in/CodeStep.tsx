import ArrowLeft from "lucide-react-native/icons/arrow-left";
import Mail from "lucide-react-native/icons/mail";
import type { ReactElement } from "react";
import { ActivityIndicator, View } from "react-native";
import AppText from "@/components/common/AppText";
import Button from "@/components/common/Button";
import ErrorBanner from "@/components/common/ErrorBanner";
import FieldError from "@/components/common/FieldError";
import IconButton from "@/components/common/IconButton";
import Screen from "@/components/common/Screen";
import { colors } from "@/constants/theme";
import { type CodeEntry, useCodeEntry } from "@/hooks/sign-in/useCodeEntry";
import { useBackButton } from "@/hooks/useBackButton";
import { CODE_LENGTH } from "@/services/account/signInCode";
import CodeInput from "./CodeInput";
import SignInBackground from "./SignInBackground";

/** Keeps the error and the resend button above the keyboard. */
const KEYBOARD_MARGIN = 120;

export type CodeStepProps = {
  email: string;
  shouldOfferPassword: boolean;
  onBack: () => void;
};

export default function CodeStep({
  email,
  shouldOfferPassword,
  onBack,
}: CodeStepProps): ReactElement {
  const entry = useCodeEntry(email, shouldOfferPassword);
  useBackButton(true, onBack);

  return (
    <Screen
      background={<SignInBackground />}
      header={
        <IconButton
          icon={ArrowLeft}
          label="Back"
          onPress={onBack}
          className="mx-4 my-2"
        />
      }
      keyboardMargin={KEYBOARD_MARGIN}
    >
      <View className="mb-3 mt-4 gap-2">
        <AppText role="heading" variant="title">
          Check your email
        </AppText>
        <AppText color="muted">
          Enter the {CODE_LENGTH}-digit code we sent to{" "}
          <AppText variant="strong">{email}</AppText>
          {".\nIt works for 10 minutes."}
        </AppText>
      </View>
      <CodeInput
        code={entry.code}
        hasError={entry.codeError !== undefined}
        isDisabled={entry.needsNewCode}
        onChange={entry.changeCode}
      />
      {entry.codeError ? <FieldError message={entry.codeError} /> : null}
      <ErrorBanner error={entry.requestError} onRetry={entry.retry} />
      <NextAction entry={entry} />
    </Screen>
  );
}

function NextAction({ entry }: { entry: CodeEntry }): ReactElement {
  const canResend = entry.needsNewCode || entry.resendDelaySeconds === 0;
  if (canResend && !entry.isVerifying) {
    return (
      <Button
        label="Email me a new code"
        icon={Mail}
        variant={entry.needsNewCode ? "primary" : "text"}
        isLoading={entry.isResending}
        onPress={entry.resendCode}
      />
    );
  }
  return (
    <View className="min-h-12 flex-row items-center justify-center gap-2">
      {entry.isVerifying && (
        <ActivityIndicator aria-hidden color={colors.accent} />
      )}
      <AppText
        variant="label"
        weight="regular"
        color="muted"
        className="shrink text-center"
      >
        {entry.isVerifying
          ? "Checking your code…"
          : `No email? Check spam, or resend in ${entry.resendDelaySeconds} s.`}
      </AppText>
    </View>
  );
}
