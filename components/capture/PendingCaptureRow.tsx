import { useNavigation } from "@react-navigation/native";
import Camera from "lucide-react-native/icons/camera";
import type { ReactElement } from "react";
import { Pressable, View } from "react-native";
import { isTransientError } from "@/api/errors";
import AppText from "@/components/common/AppText";
import Card from "@/components/common/Card";
import IconTile from "@/components/common/IconTile";
import StatusChip, {
  type StatusChipProps,
} from "@/components/common/StatusChip";
import { useCaptureContext } from "@/hooks/capture/useCaptureContext";
import type { CaptureUpload } from "@/hooks/capture/useCaptureUploads";
import type { RootNavigation } from "@/navigation/routes";
import type { Capture } from "@/services/capture/capture";
import { formatCount } from "@/services/formatCount";

export type PendingCaptureRowProps = { capture: Capture };

function getStatus(
  capture: Capture,
  upload: CaptureUpload | undefined,
): StatusChipProps {
  if (!capture.hasPdf) return { label: "Not finished", tone: "muted" };
  if (upload && upload.status !== "failed")
    return { label: "Uploading", tone: "info" };
  if (upload && !isTransientError(upload.error))
    return { label: "Couldn’t upload", tone: "error" };
  return { label: "Waiting to upload", tone: "warning" };
}

export default function PendingCaptureRow({
  capture,
}: PendingCaptureRowProps): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const { uploads } = useCaptureContext();
  const pagesText = formatCount(capture.pageIds.length, "photographed page");

  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate("Capture", { captureId: capture.id })}
      className="active:opacity-70"
    >
      <Card className="gap-3">
        <View className="flex-row items-center gap-3">
          <IconTile icon={Camera} />
          <View className="flex-1">
            <AppText variant="strong" numberOfLines={2}>
              {capture.title}
            </AppText>
            <AppText variant="secondary">
              {capture.documentId ? `${pagesText} to add` : pagesText}
            </AppText>
          </View>
        </View>
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <StatusChip {...getStatus(capture, uploads[capture.id])} />
          <AppText variant="secondary">On this phone</AppText>
        </View>
      </Card>
    </Pressable>
  );
}
