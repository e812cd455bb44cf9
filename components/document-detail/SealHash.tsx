import type { ReactElement } from "react";
import { Platform, View } from "react-native";
import AppText from "@/components/common/AppText";
import { formatHash } from "@/services/document-detail/completion";

const MONOSPACE_FAMILY = Platform.select({
  ios: "Menlo",
  default: "monospace",
});

export type SealHashProps = { hash: string };

export default function SealHash({ hash }: SealHashProps): ReactElement {
  return (
    <View className="gap-1.5">
      <AppText variant="secondary">SHA-256</AppText>
      <View className="rounded-xl bg-screen p-3">
        <AppText
          selectable
          variant="secondary"
          color="text"
          style={{ fontFamily: MONOSPACE_FAMILY }}
        >
          {formatHash(hash)}
        </AppText>
      </View>
    </View>
  );
}
