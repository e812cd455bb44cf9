import type { ReactElement } from "react";
import ConfirmSheet from "@/components/common/ConfirmSheet";
import PasswordField from "@/components/common/PasswordField";
import { usePasswordForm } from "@/hooks/account/usePasswordForm";
import { MIN_PASSWORD_LENGTH } from "@/services/account/forms";

const TEXT_BY_PURPOSE = {
  offer: {
    title: "Save a password?",
    message: "Next time, you won’t need to wait for a code.",
    cancelLabel: "Not now",
  },
  set: {
    title: "Set a password",
    message: "Sign in without waiting for a code. Codes keep working too.",
  },
  change: {
    title: "Change password",
    message: "This signs you out on your other devices.",
  },
};

export type PasswordSheetProps = {
  purpose: keyof typeof TEXT_BY_PURPOSE;
  isVisible: boolean;
  onClose: () => void;
};

export default function PasswordSheet({
  purpose,
  isVisible,
  onClose,
}: PasswordSheetProps): ReactElement {
  const form = usePasswordForm(onClose);
  return (
    <ConfirmSheet
      {...TEXT_BY_PURPOSE[purpose]}
      confirmLabel="Save password"
      isVisible={isVisible}
      isLoading={form.isSaving}
      error={form.error}
      onConfirm={form.submit}
      onClose={onClose}
      onClosed={form.reset}
    >
      {purpose === "change" && (
        <PasswordField
          control={form.control}
          name="currentPassword"
          label="Current password"
          hint="Forgot it? Sign in again with a code, then leave this empty."
          autoComplete="current-password"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={form.focusNewPassword}
        />
      )}
      <PasswordField
        control={form.control}
        name="password"
        label="New password"
        hint={`At least ${MIN_PASSWORD_LENGTH} characters.`}
        autoComplete="new-password"
        passwordRules={`minlength: ${MIN_PASSWORD_LENGTH};`}
        enterKeyHint="done"
        onSubmitEditing={form.submit}
      />
    </ConfirmSheet>
  );
}
