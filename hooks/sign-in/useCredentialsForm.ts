import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { type Control, useForm } from "react-hook-form";
import { hasErrorCode } from "@/api/errors";
import { usePasswordSignIn, useRequestCode } from "@/hooks/queries/useAuth";
import { useDevice } from "@/hooks/useDevice";
import { type SignInValues, signInSchema } from "@/services/account/forms";

export type CredentialsForm = {
  control: Control<SignInValues>;
  isUsingPassword: boolean;
  isRequestingCode: boolean;
  isCheckingPassword: boolean;
  /** A failure that belongs to no field, such as an unreachable server. */
  failure: { error: Error; retry: () => void } | null;
  setIsUsingPassword: (isUsingPassword: boolean) => void;
  focusPassword: () => void;
  requestCode: () => void;
  submitPassword: () => void;
};

export function useCredentialsForm(
  onCodeSent: (email: string) => void,
): CredentialsForm {
  const { haptics } = useDevice();
  const [isUsingPassword, setIsUsingPassword] = useState(false);
  const [failure, setFailure] = useState<CredentialsForm["failure"]>(null);
  const codeRequest = useRequestCode();
  const passwordSignIn = usePasswordSignIn();
  const { control, handleSubmit, setError, setFocus } = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: { email: "", password: "" },
  });

  function showError(error: Error, retry: () => void): void {
    haptics.playError();
    if (hasErrorCode(error, "invalid_email"))
      setError("email", { message: error.body.message });
    else if (hasErrorCode(error, "wrong_password"))
      setError("password", { message: error.body.message });
    else setFailure({ error, retry });
  }

  const requestCode = handleSubmit(({ email }) => {
    if (codeRequest.isPending) return;
    setFailure(null);
    codeRequest.mutate(email, {
      onSuccess: () => onCodeSent(email),
      onError: (error) => showError(error, requestCode),
    });
  });

  const submitPassword = handleSubmit((credentials) => {
    if (passwordSignIn.isPending) return;
    setFailure(null);
    if (!credentials.password) {
      setError(
        "password",
        { message: "Enter your password." },
        { shouldFocus: true },
      );
      return;
    }
    passwordSignIn.mutate(credentials, {
      onError: (error) => showError(error, submitPassword),
    });
  });

  return {
    control,
    isUsingPassword,
    isRequestingCode: codeRequest.isPending,
    isCheckingPassword: passwordSignIn.isPending,
    failure,
    setIsUsingPassword,
    focusPassword: () => setFocus("password"),
    requestCode,
    submitPassword,
  };
}
