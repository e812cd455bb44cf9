import type { Capture } from "@/services/capture/capture";
import { useCaptureContext } from "./useCaptureContext";

/** The signed-in agent's captures that have not reached the server, most recent first. */
export function usePendingCaptures(): Capture[] {
  return useCaptureContext().captures;
}
