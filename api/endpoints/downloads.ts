import { requestJson } from "@/api/client";
import type { Download, Verification } from "@/api/generated/types.gen";
import { zDownload, zVerification } from "@/api/generated/zod.gen";

export function getDownload(documentId: string): Promise<Download> {
  return requestJson(zDownload, `/documents/${documentId}/download`);
}

export function verifyDocument(documentId: string): Promise<Verification> {
  return requestJson(zVerification, `/documents/${documentId}/verify`, {
    method: "post",
  });
}
