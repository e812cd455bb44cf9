import { type UseMutationResult, useMutation } from "@tanstack/react-query";
import {
  requestCode,
  signOut,
  verifyCode,
  verifyPassword,
} from "@/api/endpoints/auth";
import type {
  PasswordSignInRequest,
  VerifyCodeRequest,
} from "@/api/generated/types.gen";
import { useRemoveAccountFromPhone } from "@/hooks/account/useRemoveAccountFromPhone";
import { useSession } from "@/hooks/useSession";

export function useRequestCode(): UseMutationResult<void, Error, string> {
  return useMutation({ mutationFn: requestCode });
}

export function useCodeSignIn(options: {
  shouldOfferPassword: boolean;
}): UseMutationResult<void, Error, VerifyCodeRequest> {
  const { startSession } = useSession();
  return useMutation({
    mutationFn: async (credentials) => {
      const { token } = await verifyCode(credentials);
      await startSession(token, options);
    },
  });
}

export function usePasswordSignIn(): UseMutationResult<
  void,
  Error,
  PasswordSignInRequest
> {
  const { startSession } = useSession();
  return useMutation({
    mutationFn: async (credentials) => {
      const { token } = await verifyPassword(credentials);
      await startSession(token);
    },
  });
}

/** Clears the phone even if the server is unreachable; the unused session then expires. */
export function useSignOut(): UseMutationResult<void, Error, void> {
  const removeAccountFromPhone = useRemoveAccountFromPhone();
  return useMutation({
    mutationFn: signOut,
    onSettled: () => removeAccountFromPhone("signedOut"),
  });
}
