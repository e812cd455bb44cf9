import ArrowLeft from "lucide-react-native/icons/arrow-left";
import X from "lucide-react-native/icons/x";
import Zap from "lucide-react-native/icons/zap";
import type { ReactElement } from "react";
import { View } from "react-native";
import AppText from "@/components/common/AppText";
import IconButton from "@/components/common/IconButton";
import { MAX_CAPTURE_PAGE_COUNT } from "@/constants/limits";
import type { PageSelection } from "@/hooks/capture/useCaptureEditor";
import { useAnnouncement } from "@/hooks/useAnnouncement";

export type CameraHeaderProps = {
  pageCount: number;
  selection: PageSelection | null;
  isTorchOn: boolean;
  onToggleTorch: () => void;
  onBack: () => void;
};

function getTitle(pageCount: number, selection: PageSelection | null): string {
  if (selection?.mode === "review")
    return `Page ${selection.index + 1} of ${pageCount}`;
  if (selection) return `Retake page ${selection.index + 1}`;
  return pageCount < MAX_CAPTURE_PAGE_COUNT
    ? `Page ${pageCount + 1} of up to ${MAX_CAPTURE_PAGE_COUNT}`
    : `${MAX_CAPTURE_PAGE_COUNT} pages is the limit`;
}

export default function CameraHeader({
  pageCount,
  selection,
  isTorchOn,
  onToggleTorch,
  onBack,
}: CameraHeaderProps): ReactElement {
  const title = getTitle(pageCount, selection);
  useAnnouncement(title);
  return (
    <View className="flex-row items-center gap-2 px-4 py-2">
      <IconButton
        icon={selection ? ArrowLeft : X}
        label={selection ? "Back to camera" : "Close camera"}
        variant="onDark"
        onPress={onBack}
      />
      <AppText
        role="heading"
        variant="strong"
        color="card"
        maxFontSizeMultiplier={1.4}
        className="flex-1 text-center"
      >
        {title}
      </AppText>
      <View className="w-12">
        {selection?.mode !== "review" && (
          <IconButton
            icon={Zap}
            label={isTorchOn ? "Turn light off" : "Turn light on"}
            variant={isTorchOn ? "tinted" : "onDark"}
            onPress={onToggleTorch}
          />
        )}
      </View>
    </View>
  );
}
