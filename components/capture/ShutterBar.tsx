import type { ReactElement } from "react";
import { ActivityIndicator, Pressable, View } from "react-native";
import AppText from "@/components/common/AppText";
import { colors } from "@/constants/theme";
import type { CaptureEditor } from "@/hooks/capture/useCaptureEditor";

export type ShutterBarProps = {
  editor: CaptureEditor;
  isCameraReady: boolean;
  hasPages: boolean;
};

export default function ShutterBar({
  editor,
  isCameraReady,
  hasPages,
}: ShutterBarProps): ReactElement {
  const isBusy = editor.runningOperation !== null;
  const canTakePhoto = isCameraReady && !editor.isFull;
  return (
    <View className="h-24 flex-row items-center gap-3 px-4">
      <View className="flex-1" />
      <Pressable
        role="button"
        aria-label="Take photo"
        disabled={!canTakePhoto || isBusy}
        onPress={() => editor.takePhoto()}
        className={`h-20 w-20 rounded-full border-[3px] border-card p-1 active:opacity-60 ${canTakePhoto ? "" : "opacity-30"}`}
      >
        <View className="flex-1 items-center justify-center rounded-full bg-card">
          {editor.runningOperation === "photo" && (
            <ActivityIndicator aria-hidden color={colors.text} />
          )}
        </View>
      </Pressable>
      <View className="flex-1 items-end">
        {hasPages && (
          <Pressable
            role="button"
            disabled={isBusy}
            onPress={() => editor.buildPdf()}
            className="h-14 w-full max-w-[104px] items-center justify-center rounded-2xl bg-accent active:opacity-70"
          >
            <AppText weight="bold" color="card" maxFontSizeMultiplier={1.4}>
              Done
            </AppText>
          </Pressable>
        )}
      </View>
    </View>
  );
}
