import { useToast } from "@/hooks/useToast";
import type { Capture } from "@/services/capture/capture";
import { useCaptureContext } from "./useCaptureContext";

export function useDiscardCapture(
  capture: Capture,
  onDiscarded: () => void,
): () => void {
  const { store, abortUpload } = useCaptureContext();
  const showToast = useToast();

  return () => {
    abortUpload(capture);
    store?.deleteCapture(capture).then(onDiscarded, () =>
      showToast({
        tone: "error",
        message: "Couldn’t discard the pages. Try again.",
      }),
    );
  };
}
