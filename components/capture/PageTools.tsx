import ArrowLeft from "lucide-react-native/icons/arrow-left";
import ArrowRight from "lucide-react-native/icons/arrow-right";
import Camera from "lucide-react-native/icons/camera";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import Trash from "lucide-react-native/icons/trash";
import type { ReactElement } from "react";
import { Pressable, View } from "react-native";
import AppText from "@/components/common/AppText";
import ConfirmSheet from "@/components/common/ConfirmSheet";
import { colors } from "@/constants/theme";
import type { CaptureEditor } from "@/hooks/capture/useCaptureEditor";
import { useConfirmation } from "@/hooks/useConfirmation";

export type PageToolsProps = {
  editor: CaptureEditor;
  index: number;
  pageCount: number;
};

export default function PageTools({
  editor,
  index,
  pageCount,
}: PageToolsProps): ReactElement {
  const deletion = useConfirmation();
  const tools = [
    {
      label: "Earlier",
      icon: ArrowLeft,
      isDisabled: index === 0,
      onPress: () => editor.movePage(index, index - 1),
    },
    {
      label: "Later",
      icon: ArrowRight,
      isDisabled: index === pageCount - 1,
      onPress: () => editor.movePage(index, index + 1),
    },
    {
      label: "Rotate",
      icon: RotateCw,
      onPress: () => editor.rotatePage(index),
    },
    {
      label: "Retake",
      icon: Camera,
      onPress: () => editor.setSelection({ index, mode: "retake" }),
    },
    {
      label: "Delete",
      icon: Trash,
      onPress: () =>
        deletion.requestConfirmation(() => editor.deletePage(index)),
    },
  ];

  return (
    <View className="h-24 flex-row items-center gap-1.5 px-4">
      {tools.map(({ label, icon: Icon, isDisabled = false, onPress }) => (
        <Pressable
          key={label}
          role="button"
          disabled={isDisabled || editor.runningOperation !== null}
          onPress={onPress}
          className={`h-[68px] flex-1 items-center justify-center gap-1.5 rounded-2xl bg-white/15 active:opacity-60 ${isDisabled ? "opacity-40" : ""}`}
        >
          <Icon size={22} color={colors.card} />
          <AppText variant="caption" color="card" maxFontSizeMultiplier={1.2}>
            {label}
          </AppText>
        </Pressable>
      ))}
      <ConfirmSheet
        {...deletion.sheetProps}
        isDestructive
        title={`Delete page ${index + 1}?`}
        message="The photo is removed from this phone."
        confirmLabel="Delete page"
      />
    </View>
  );
}
