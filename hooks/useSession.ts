import { createContext } from "react";
import { useRequiredContext } from "./useRequiredContext";

export type SessionEndReason = "signedOut" | "expired" | "accountDeleted";

export type SessionState =
  | { status: "signedIn"; shouldOfferPassword: boolean }
  | { status: "signedOut"; endReason: SessionEndReason | null };

export type Session = {
  state: SessionState;
  startSession: (
    token: string,
    options?: { shouldOfferPassword: boolean },
  ) => Promise<void>;
  endSession: (reason: SessionEndReason) => Promise<void>;
};

export const SessionContext = createContext<Session | null>(null);

export function useSession(): Session {
  return useRequiredContext(SessionContext, "SessionContext");
}
