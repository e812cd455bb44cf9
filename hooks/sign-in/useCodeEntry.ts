import { useState } from "react";
import { hasErrorCode } from "@/api/errors";
import { useCodeSignIn, useRequestCode } from "@/hooks/queries/useAuth";
import { useDevice } from "@/hooks/useDevice";
import { useToast } from "@/hooks/useToast";
import { CODE_LENGTH, parseCodeInput } from "@/services/account/signInCode";
import { useCountdown } from "./useCountdown";

const RESEND_DELAY_SECONDS = 30;
const INVALIDATED_CODE_ERRORS = ["code_expired", "too_many_attempts"];
const CODE_ERRORS = ["wrong_code", ...INVALIDATED_CODE_ERRORS];

export type CodeEntry = {
  code: string;
  /** Why the server refused the code, with the tries left. */
  codeError: string | undefined;
  /** Any other failure. The typed code is kept for `retry`. */
  requestError: Error | null;
  needsNewCode: boolean;
  isVerifying: boolean;
  isResending: boolean;
  resendDelaySeconds: number;
  changeCode: (text: string) => void;
  resendCode: () => void;
  retry: () => void;
};

export function useCodeEntry(
  email: string,
  shouldOfferPassword: boolean,
): CodeEntry {
  const { haptics } = useDevice();
  const showToast = useToast();
  const [code, setCode] = useState("");
  const countdown = useCountdown(RESEND_DELAY_SECONDS);
  const signIn = useCodeSignIn({ shouldOfferPassword });
  const resend = useRequestCode();
  const codeError = hasErrorCode(signIn.error, ...CODE_ERRORS)
    ? signIn.error.body.message
    : undefined;

  function submitCode(completeCode: string): void {
    resend.reset();
    signIn.mutate(
      { email, code: completeCode },
      { onError: handleSignInError },
    );
  }

  function handleSignInError(error: Error): void {
    haptics.playError();
    if (hasErrorCode(error, ...CODE_ERRORS)) setCode("");
  }

  function changeCode(text: string): void {
    const nextCode = parseCodeInput(text, code);
    if (signIn.isPending || nextCode === code) return;
    setCode(nextCode);
    if (nextCode.length === CODE_LENGTH) submitCode(nextCode);
    else if (!codeError) signIn.reset();
  }

  function resendCode(): void {
    resend.mutate(email, {
      onSuccess: () => {
        setCode("");
        signIn.reset();
        countdown.restart();
        showToast({ message: "New code sent" });
      },
    });
  }

  return {
    code,
    codeError,
    requestError: resend.error ?? (codeError ? null : signIn.error),
    needsNewCode: hasErrorCode(signIn.error, ...INVALIDATED_CODE_ERRORS),
    isVerifying: signIn.isPending,
    isResending: resend.isPending,
    resendDelaySeconds: countdown.remainingSeconds,
    changeCode,
    resendCode,
    retry: resend.error ? resendCode : () => submitCode(code),
  };
}
