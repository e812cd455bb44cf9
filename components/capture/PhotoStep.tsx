import { type ReactElement, useState } from "react";
import { useCameraPermission } from "@/hooks/capture/useCameraPermission";
import { useCaptureEditor } from "@/hooks/capture/useCaptureEditor";
import type { Capture } from "@/services/capture/capture";
import type { CaptureStore } from "@/services/capture/captureStore";
import BuildingPdf from "./BuildingPdf";
import CameraUnavailable from "./CameraUnavailable";
import CameraView from "./CameraView";

export type PhotoStepProps = {
  store: CaptureStore;
  capture: Capture;
  onClose: () => void;
};

export default function PhotoStep({
  store,
  capture,
  onClose,
}: PhotoStepProps): ReactElement {
  const permission = useCameraPermission();
  const editor = useCaptureEditor(store, capture);
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const pageCount = capture.pageIds.length;

  if (editor.runningOperation === "pdf")
    return <BuildingPdf pageCount={pageCount} />;
  if (permission === "denied" || hasCameraFailed) {
    return (
      <CameraUnavailable
        isPermissionDenied={permission === "denied"}
        pageCount={pageCount}
        onRetry={() => setHasCameraFailed(false)}
        onDone={editor.buildPdf}
      />
    );
  }
  return (
    <CameraView
      capture={capture}
      editor={editor}
      hasPermission={permission === "granted"}
      onCameraError={() => setHasCameraFailed(true)}
      onClose={onClose}
    />
  );
}
