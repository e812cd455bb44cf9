import CloudAlert from "lucide-react-native/icons/cloud-alert";
import CloudUpload from "lucide-react-native/icons/cloud-upload";
import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ReactElement } from "react";
import { View } from "react-native";
import { getErrorMessage, isTransientError } from "@/api/errors";
import EmptyState from "@/components/common/EmptyState";
import UploadProgress from "@/components/new-document/UploadProgress";
import type { CaptureUpload } from "@/hooks/capture/useCaptureUploads";
import { useIsOnline } from "@/hooks/useIsOnline";

export type UploadStatusProps = { upload: CaptureUpload | undefined };

export default function UploadStatus({
  upload,
}: UploadStatusProps): ReactElement {
  const isOnline = useIsOnline();

  if (!isOnline) {
    return (
      <EmptyState
        icon={WifiOff}
        tone="warning"
        title="Saved on this phone"
        message="You’re offline. The PDF is in Drafts, and Curbsign uploads it when you’re back online."
      />
    );
  }

  if (upload?.status === "failed") {
    return isTransientError(upload.error) ? (
      <EmptyState
        icon={CloudAlert}
        tone="warning"
        title="The upload didn’t finish"
        message="The PDF is safe in Drafts on this phone, and Curbsign will keep trying."
      />
    ) : (
      <EmptyState
        icon={CloudAlert}
        tone="error"
        title="Couldn’t upload these pages"
        message={getErrorMessage(upload.error)}
      />
    );
  }

  const fraction = upload?.status === "uploaded" ? 1 : (upload?.fraction ?? 0);
  return (
    <EmptyState
      icon={CloudUpload}
      title="Your PDF is ready"
      message="Next, Curbsign finds where everyone signs."
    >
      <View className="w-60">
        <UploadProgress label="Uploading…" fraction={fraction} />
      </View>
    </EmptyState>
  );
}
