import Pointer from "lucide-react-native/icons/pointer";
import ScanSearch from "lucide-react-native/icons/scan-search";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import Banner from "@/components/common/Banner";
import Skeleton from "@/components/common/Skeleton";
import type { Editor } from "@/hooks/field-review/useEditor";
import ChipRow from "./ChipRow";
import SaveNotice from "./SaveNotice";
import WhoSigns from "./WhoSigns";

const CHIP_SKELETON_CLASS = "my-1 h-10 w-24 rounded-full";

export type TopBarProps = {
  editor: Editor;
  hasDigitalSignature: boolean;
  isDetectionSkipped: boolean;
};

export default function TopBar({
  editor,
  hasDigitalSignature,
  isDetectionSkipped,
}: TopBarProps): ReactElement {
  const [isNoticeDismissed, setIsNoticeDismissed] = useState(false);
  const { box, intent, multipleBoxes } = editor.selection;

  if (!editor.isLoaded) {
    return (
      <View className="px-4 pb-1">
        <ChipRow label="Who signs?">
          <Skeleton className={CHIP_SKELETON_CLASS} />
          <Skeleton className={CHIP_SKELETON_CLASS} />
        </ChipRow>
      </View>
    );
  }

  if (box || multipleBoxes) {
    return (
      <View className="gap-1 px-4">
        <SaveNotice editor={editor} />
        {intent === "positioning" && (
          <Banner
            icon={Pointer}
            message="Tap where it goes, or drag it"
            className="mb-2"
          />
        )}
      </View>
    );
  }

  return (
    <View className="gap-1 px-4 pb-1">
      <WhoSigns editor={editor} />
      <SaveNotice editor={editor} />
      {editor.draft.fields.length === 0 &&
        (isDetectionSkipped || editor.canUndo ? (
          <Banner message="No fields yet — add one where someone signs" />
        ) : (
          <Banner
            tone="warning"
            icon={ScanSearch}
            message="Couldn't find fields — add them manually"
          />
        ))}
      {hasDigitalSignature && !isNoticeDismissed && (
        <Banner
          icon={ShieldCheck}
          message="Already digitally signed. The signatures stay, and the original is kept in the sealed PDF."
          action={{ label: "OK", onPress: () => setIsNoticeDismissed(true) }}
        />
      )}
    </View>
  );
}
