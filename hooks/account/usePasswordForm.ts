import { zodResolver } from "@hookform/resolvers/zod";
import { type Control, useForm } from "react-hook-form";
import { hasErrorCode } from "@/api/errors";
import { useSetPassword } from "@/hooks/queries/useAccount";
import { useToast } from "@/hooks/useToast";
import {
  type PasswordChangeValues,
  passwordChangeSchema,
} from "@/services/account/forms";

const CURRENT_PASSWORD_ERRORS = ["current_password_required", "wrong_password"];

type PasswordForm = {
  control: Control<PasswordChangeValues>;
  isSaving: boolean;
  /** A failure that belongs to no field. */
  error: Error | null;
  focusNewPassword: () => void;
  submit: () => void;
  reset: () => void;
};

export function usePasswordForm(onSaved: () => void): PasswordForm {
  const showToast = useToast();
  const mutation = useSetPassword();
  const form = useForm({
    resolver: zodResolver(passwordChangeSchema),
    defaultValues: { currentPassword: "", password: "" },
  });

  function handleSuccess(): void {
    showToast({ message: "Password saved" });
    onSaved();
  }

  function handleError(error: Error): void {
    if (hasErrorCode(error, ...CURRENT_PASSWORD_ERRORS)) {
      form.setError(
        "currentPassword",
        { message: error.body.message },
        { shouldFocus: true },
      );
    }
  }

  return {
    control: form.control,
    isSaving: mutation.isPending,
    error: hasErrorCode(mutation.error, ...CURRENT_PASSWORD_ERRORS)
      ? null
      : mutation.error,
    focusNewPassword: () => form.setFocus("password"),
    submit: form.handleSubmit(({ password, currentPassword }) =>
      mutation.mutate(
        { password, currentPassword: currentPassword || undefined },
        { onSuccess: handleSuccess, onError: handleError },
      ),
    ),
    reset: () => {
      form.reset();
      mutation.reset();
    },
  };
}
