import type { ReactElement } from "react";
import { View } from "react-native";
import Button from "@/components/common/Button";
import Card from "@/components/common/Card";
import ErrorBanner from "@/components/common/ErrorBanner";
import type { Packet } from "@/hooks/new-document/usePacket";
import type { PacketUpload } from "@/hooks/new-document/usePacketUpload";
import { useIsOnline } from "@/hooks/useIsOnline";
import UploadProgress from "./UploadProgress";

export type PacketActionsProps = {
  packet: Packet;
  upload: Pick<PacketUpload, "progress" | "failure" | "cancelUpload">;
  submitLabel: string;
  onSubmit: () => void;
};

export default function PacketActions({
  packet,
  upload: { progress, failure, cancelUpload },
  submitLabel,
  onSubmit,
}: PacketActionsProps): ReactElement {
  const isOnline = useIsOnline();

  if (progress) {
    const { fileNumber, fileCount, fraction } = progress;
    const label =
      fileCount > 1 ? `Uploading ${fileNumber} of ${fileCount}…` : "Uploading…";
    return (
      <Card className="flex-row items-center gap-4">
        <View className="flex-1">
          <UploadProgress label={label} fraction={fraction} />
        </View>
        <Button
          label="Cancel"
          accessibilityLabel="Cancel upload"
          variant="secondary"
          isCompact
          onPress={cancelUpload}
        />
      </Card>
    );
  }

  const isRetry = failure !== null && failure.refusedFile === null;
  return (
    <>
      {isRetry && <ErrorBanner error={failure.error} />}
      <Button
        label={isRetry ? "Try again" : submitLabel}
        isDisabled={!isOnline || !packet.isUploadable}
        onPress={onSubmit}
      />
    </>
  );
}
