import { requestEmpty, requestJson } from "@/api/client";
import type { DetectionResult } from "@/api/generated/types.gen";
import { zDetectionResult } from "@/api/generated/zod.gen";

/** The server times out after 60 s; the remainder allows for its response. */
const DETECTION_TIMEOUT_MS = 62_000;

export function waitForDetection(
  documentId: string,
  signal: AbortSignal,
): Promise<DetectionResult[]> {
  return requestJson(
    zDetectionResult.array(),
    `/documents/${documentId}/detect`,
    {
      method: "post",
      timeout: DETECTION_TIMEOUT_MS,
      signal,
    },
  );
}

export function skipDetection(documentId: string): Promise<void> {
  return requestEmpty(`/documents/${documentId}/detect`, { method: "delete" });
}
