import type { ReactElement } from "react";
import { View } from "react-native";
import AppText from "@/components/common/AppText";
import ProgressBar from "@/components/common/ProgressBar";

export type UploadProgressProps = {
  label: string;
  /** From 0 to 1. At 1 the server is still processing the file. */
  fraction: number;
};

export default function UploadProgress({
  label,
  fraction,
}: UploadProgressProps): ReactElement {
  return (
    <View className="gap-2.5">
      <View className="flex-row items-center justify-between gap-3">
        <AppText variant="label" numberOfLines={1} className="shrink">
          {fraction < 1 ? label : "Checking the pages…"}
        </AppText>
        <AppText variant="secondary">{Math.floor(fraction * 100)}%</AppText>
      </View>
      <ProgressBar progress={fraction} label="Upload progress" />
    </View>
  );
}
