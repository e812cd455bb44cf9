import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import Banner from "@/components/common/Banner";
import { usePendingCaptures } from "@/hooks/capture/usePendingCaptures";
import type { RootNavigation } from "@/navigation/routes";

export type PendingPagesBannerProps = { documentId: string };

/** Warns before a draft is sent without pages that were photographed for it. */
export default function PendingPagesBanner({
  documentId,
}: PendingPagesBannerProps): ReactElement | null {
  const navigation = useNavigation<RootNavigation>();
  const capture = usePendingCaptures().find(
    (item) => item.documentId === documentId,
  );
  if (!capture) return null;
  return (
    <Banner
      tone="warning"
      message="Pages you photographed aren’t in this document yet."
      action={{
        label: "Open",
        onPress: () =>
          navigation.navigate("Capture", { captureId: capture.id }),
      }}
    />
  );
}
