import type { ReactElement } from "react";
import { hasErrorCode, isTransientError } from "@/api/errors";
import Button from "@/components/common/Button";
import ConfirmSheet from "@/components/common/ConfirmSheet";
import Screen from "@/components/common/Screen";
import ScreenHeader from "@/components/common/ScreenHeader";
import { useCaptureContext } from "@/hooks/capture/useCaptureContext";
import { useDiscardCapture } from "@/hooks/capture/useDiscardCapture";
import { useConfirmation } from "@/hooks/useConfirmation";
import { useIsOnline } from "@/hooks/useIsOnline";
import type { Capture } from "@/services/capture/capture";
import { formatCount } from "@/services/formatCount";
import UploadStatus from "./UploadStatus";

export type UploadStepProps = {
  capture: Capture;
  onClose: () => void;
  /** Called after the pages are discarded in order to photograph them again. */
  onRestart: () => void;
};

export default function UploadStep({
  capture,
  onClose,
  onRestart,
}: UploadStepProps): ReactElement {
  const { uploads, startUpload } = useCaptureContext();
  const isOnline = useIsOnline();
  const discardCapture = useDiscardCapture(capture, onClose);
  const restartCapture = useDiscardCapture(capture, onRestart);
  const discarding = useConfirmation();
  const upload = uploads[capture.id];

  function getPrimaryAction(): { label: string; onPress: () => void } | null {
    if (!isOnline) return { label: "Got it", onPress: onClose };
    if (upload?.status !== "failed") return null;
    if (hasErrorCode(upload.error, "page_count_mismatch")) {
      return { label: "Take the photos again", onPress: restartCapture };
    }
    // The draft may have been sent, deleted or filled up since the photos were taken.
    if (capture.documentId && !isTransientError(upload.error)) {
      return {
        label: "Upload as a new document",
        onPress: () => startUpload({ ...capture, documentId: null }),
      };
    }
    return { label: "Try again", onPress: () => startUpload(capture) };
  }
  const primaryAction = getPrimaryAction();

  const footer = (
    <>
      {primaryAction && <Button {...primaryAction} />}
      <Button
        label="Discard pages"
        variant="destructiveText"
        onPress={() => discarding.requestConfirmation(discardCapture)}
      />
    </>
  );

  return (
    <Screen
      header={
        <ScreenHeader
          title={capture.title}
          subtitle={formatCount(capture.pageIds.length, "page")}
          onBack={onClose}
        />
      }
      footer={footer}
    >
      <UploadStatus upload={upload} />
      <ConfirmSheet
        {...discarding.sheetProps}
        isDestructive
        title="Discard these pages?"
        message="They’re only on this phone, so you’d have to photograph them again."
        confirmLabel="Discard"
      />
    </Screen>
  );
}
