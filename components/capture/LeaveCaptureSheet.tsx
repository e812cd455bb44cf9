import FolderDown from "lucide-react-native/icons/folder-down";
import Trash from "lucide-react-native/icons/trash";
import type { ReactElement } from "react";
import MenuSheet from "@/components/common/MenuSheet";
import { useDiscardCapture } from "@/hooks/capture/useDiscardCapture";
import type { Capture } from "@/services/capture/capture";
import { formatCount } from "@/services/formatCount";

export type LeaveCaptureSheetProps = {
  capture: Capture;
  isVisible: boolean;
  onClose: () => void;
  onLeave: () => void;
};

export default function LeaveCaptureSheet({
  capture,
  onLeave,
  ...sheetProps
}: LeaveCaptureSheetProps): ReactElement {
  const discardCapture = useDiscardCapture(capture, onLeave);
  return (
    <MenuSheet
      {...sheetProps}
      title={`Keep ${formatCount(capture.pageIds.length, "page")}?`}
      items={[
        {
          label: "Keep in Drafts",
          description: "Pick up where you left off, on this phone",
          icon: FolderDown,
          onSelect: onLeave,
        },
        {
          label: "Discard photos",
          description: "This can’t be undone",
          icon: Trash,
          isDestructive: true,
          onSelect: discardCapture,
        },
      ]}
    />
  );
}
