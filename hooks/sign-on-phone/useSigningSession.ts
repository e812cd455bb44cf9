import { type UseMutationResult, useMutation } from "@tanstack/react-query";
import { useEffect } from "react";
import {
  endSigningSessions,
  startSigningSession,
} from "@/api/endpoints/documentActions";
import type { SigningSession } from "@/api/generated/types.gen";

export type SigningSessionMutation = UseMutationResult<
  SigningSession,
  Error,
  void
>;

/** `mutate` issues a 30-minute signing link. Unmounting revokes it. */
export function useSigningSession(
  documentId: string,
  partyId: string,
): SigningSessionMutation {
  // One scope runs the requests in sequence, so a revocation cannot end the next party's session.
  const scope = { id: `signingSession-${documentId}` };
  const { mutate: endSessions } = useMutation({
    scope,
    mutationFn: () => endSigningSessions(documentId),
  });
  useEffect(() => () => endSessions(), [endSessions]);

  return useMutation({
    scope,
    mutationFn: () => startSigningSession(documentId, partyId),
    gcTime: 0,
  });
}
