import CameraOff from "lucide-react-native/icons/camera-off";
import type { ReactElement } from "react";
import Button from "@/components/common/Button";
import EmptyState from "@/components/common/EmptyState";
import Screen from "@/components/common/Screen";
import ScreenHeader from "@/components/common/ScreenHeader";
import { useDevice } from "@/hooks/useDevice";
import { formatCount } from "@/services/formatCount";

const DENIED_TEXT = {
  title: "Camera access is off",
  message:
    "Curbsign needs the camera to photograph paper forms. It never opens your photo library. Turn on Camera in Settings, then come back.",
};
const FAILED_TEXT = {
  title: "The camera didn’t start",
  message: "Another app may be using it. Close that app and try again.",
};

export type CameraUnavailableProps = {
  isPermissionDenied: boolean;
  /** The pages that were photographed earlier, which can still be used. */
  pageCount: number;
  onRetry: () => void;
  onDone: () => void;
};

export default function CameraUnavailable({
  isPermissionDenied,
  pageCount,
  onRetry,
  onDone,
}: CameraUnavailableProps): ReactElement {
  const { settings } = useDevice();
  const footer = (
    <>
      {isPermissionDenied ? (
        <Button label="Open Settings" onPress={settings.openSettings} />
      ) : (
        <Button label="Try again" onPress={onRetry} />
      )}
      {pageCount > 0 && (
        <Button
          label={`Continue with ${formatCount(pageCount, "page")}`}
          variant="text"
          onPress={onDone}
        />
      )}
    </>
  );
  return (
    <Screen header={<ScreenHeader title="Take photos" />} footer={footer}>
      <EmptyState
        icon={CameraOff}
        tone="warning"
        {...(isPermissionDenied ? DENIED_TEXT : FAILED_TEXT)}
      />
    </Screen>
  );
}
