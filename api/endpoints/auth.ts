import { requestEmpty, requestJson } from "@/api/client";
import type {
  PasswordSignInRequest,
  SessionResponse,
  VerifyCodeRequest,
} from "@/api/generated/types.gen";
import { zSessionResponse } from "@/api/generated/zod.gen";

/** The device signs out even without an answer, so the agent is not kept waiting. */
const SIGN_OUT_TIMEOUT_MS = 5_000;

export function requestCode(email: string): Promise<void> {
  return requestEmpty("/auth/code/request", {
    method: "post",
    json: { email },
  });
}

export function verifyCode(
  credentials: VerifyCodeRequest,
): Promise<SessionResponse> {
  return requestJson(zSessionResponse, "/auth/code/verify", {
    method: "post",
    json: credentials,
  });
}

export function verifyPassword(
  credentials: PasswordSignInRequest,
): Promise<SessionResponse> {
  return requestJson(zSessionResponse, "/auth/password", {
    method: "post",
    json: credentials,
  });
}

export function signOut(): Promise<void> {
  return requestEmpty("/auth/sign-out", {
    method: "post",
    timeout: SIGN_OUT_TIMEOUT_MS,
  });
}
