import type { ZodType } from "zod";
import { sendWithTransport } from "@/api/client";
import type { Document, Verification } from "@/api/generated/types.gen";
import { zDocument, zVerification } from "@/api/generated/zod.gen";
import type { Files, UploadRequest } from "@/services/device/files";

/** A title creates a document; a `documentId` appends to that draft. */
export type UploadTarget = { title: string } | { documentId: string };

export type PdfUpload = Pick<UploadRequest, "uri" | "signal" | "onProgress"> & {
  target: UploadTarget;
  /** The idempotency key: repeating an upload with it adds nothing. */
  uploadId: string;
  fileName: string;
  /** The server refuses a PDF with any other number of pages. */
  expectedPageCount?: number;
};

async function postFile<Output>(
  files: Files,
  schema: ZodType<Output>,
  path: string,
  request: Omit<UploadRequest, "url" | "headers">,
): Promise<Output> {
  const body = await sendWithTransport(path, (target) =>
    files.uploadFile({ ...request, ...target }),
  );
  return schema.parse(JSON.parse(body));
}

export function uploadPdf(
  files: Files,
  { target, uploadId, fileName, expectedPageCount, ...request }: PdfUpload,
): Promise<Document> {
  const parameters: Record<string, string> = { uploadId, fileName };
  if (expectedPageCount) parameters.expectedPageCount = `${expectedPageCount}`;
  if ("title" in target) parameters.title = target.title;
  const path =
    "title" in target ? "/documents" : `/documents/${target.documentId}/files`;
  return postFile(files, zDocument, path, { ...request, parameters });
}

export function verifyCopy(
  files: Files,
  documentId: string,
  request: Pick<UploadRequest, "uri" | "signal" | "onProgress">,
): Promise<Verification> {
  const path = `/documents/${documentId}/verify-copy`;
  return postFile(files, zVerification, path, { ...request, parameters: {} });
}
