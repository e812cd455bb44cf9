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
  requestError: Error | null;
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
  const [requestError, setRequestError] = useState<Error | null>(null);
  const codeRequest = useRequestCode();
  const passwordSignIn = usePasswordSignIn();
  const { control, handleSubmit, setError, setFocus } = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: { email: "", password: "" },
  });

  function showError(error: Error): void {
    haptics.playError();
    if (hasErrorCode(error, "invalid_email"))
      setError("email", { message: error.body.message });
    else if (hasErrorCode(error, "wrong_password"))
      setError("password", { message: error.body.message });
    else setRequestError(error);
  }

  const requestCode = handleSubmit(({ email }) => {
    if (codeRequest.isPending) return;
    setRequestError(null);
    codeRequest.mutate(email, {
      onSuccess: () => onCodeSent(email),
      onError: showError,
    });
  });

  const submitPassword = handleSubmit((credentials) => {
    if (passwordSignIn.isPending) return;
    setRequestError(null);
    if (!credentials.password) {
      setError(
        "password",
        { message: "Enter your password." },
        { shouldFocus: true },
      );
      return;
    }
    passwordSignIn.mutate(credentials, { onError: showError });
  });

  return {
    control,
    isUsingPassword,
    isRequestingCode: codeRequest.isPending,
    isCheckingPassword: passwordSignIn.isPending,
    requestError,
    setIsUsingPassword,
    focusPassword: () => setFocus("password"),
    requestCode,
    submitPassword,
  };
}
