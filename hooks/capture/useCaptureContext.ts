import { createContext } from "react";
import { useRequiredContext } from "@/hooks/useRequiredContext";
import type { Capture } from "@/services/capture/capture";
import type { CaptureStore } from "@/services/capture/captureStore";
import type { CaptureUploads } from "./useCaptureUploads";

type CaptureContextValue = CaptureUploads & {
  /** Null until the account is known and its captures have been read. */
  store: CaptureStore | null;
  captures: Capture[];
};

export const CaptureContext = createContext<CaptureContextValue | null>(null);

export function useCaptureContext(): CaptureContextValue {
  return useRequiredContext(CaptureContext, "CaptureContext");
}
