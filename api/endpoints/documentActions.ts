import { requestEmpty, requestJson } from "@/api/client";
import type {
  Document,
  SendRequest,
  SigningSession,
} from "@/api/generated/types.gen";
import { zDocument, zSigningSession } from "@/api/generated/zod.gen";

export type PartyCorrection = { partyId: string; name: string; email: string };

function postAction(
  documentId: string,
  action: string,
  json: object = {},
): Promise<Document> {
  return requestJson(zDocument, `/documents/${documentId}/${action}`, {
    method: "post",
    json,
  });
}

export function renameDocument(
  documentId: string,
  title: string,
): Promise<Document> {
  return requestJson(zDocument, `/documents/${documentId}`, {
    method: "patch",
    json: { title },
  });
}

export function deleteDraft(documentId: string): Promise<void> {
  return requestEmpty(`/documents/${documentId}`, { method: "delete" });
}

export function sendDocument(
  documentId: string,
  request: SendRequest,
): Promise<Document> {
  return postAction(documentId, "send", request);
}

export function voidDocument(
  documentId: string,
  reason: string,
): Promise<Document> {
  return postAction(documentId, "void", reason ? { reason } : {});
}

export function resendLink(
  documentId: string,
  correction: PartyCorrection,
): Promise<Document> {
  return postAction(documentId, "resend", correction);
}

export function remindParty(
  documentId: string,
  partyId: string,
): Promise<Document> {
  return postAction(documentId, "remind", { partyId });
}

/** Resolves to a new draft with the same pages, fields and parties. */
export function copyDocument(documentId: string): Promise<Document> {
  return postAction(documentId, "copy");
}

/** Resolves to a new draft made from the sealed PDF. */
export function continueDocument(documentId: string): Promise<Document> {
  return postAction(documentId, "continue");
}

export function startSigningSession(
  documentId: string,
  partyId: string,
): Promise<SigningSession> {
  const path = `/documents/${documentId}/signing-session`;
  return requestJson(zSigningSession, path, {
    method: "post",
    json: { partyId },
  });
}

export function endSigningSessions(documentId: string): Promise<void> {
  return requestEmpty(`/documents/${documentId}/signing-session`, {
    method: "delete",
  });
}
