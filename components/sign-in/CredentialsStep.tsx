import type { ReactElement } from "react";
import AppText from "@/components/common/AppText";
import Screen from "@/components/common/Screen";
import type { CredentialsForm } from "@/hooks/sign-in/useCredentialsForm";
import { useBackButton } from "@/hooks/useBackButton";
import BrandHeader from "./BrandHeader";
import CredentialsCard from "./CredentialsCard";
import SessionEndBanner from "./SessionEndBanner";
import SignInBackground from "./SignInBackground";

/** Keeps both buttons above the keyboard. */
const KEYBOARD_MARGIN = 156;

export type CredentialsStepProps = { form: CredentialsForm };

export default function CredentialsStep({
  form,
}: CredentialsStepProps): ReactElement {
  useBackButton(form.isUsingPassword, () => form.setIsUsingPassword(false));
  return (
    <Screen background={<SignInBackground />} keyboardMargin={KEYBOARD_MARGIN}>
      <BrandHeader />
      <SessionEndBanner />
      <CredentialsCard form={form} />
      <AppText variant="secondary" className="text-center">
        {form.isUsingPassword
          ? "No password, or forgot it? Use a code."
          : "New here? Your account is created when you sign in."}
      </AppText>
    </Screen>
  );
}
