import { usePreventRemove } from "@react-navigation/native";
import FileStack from "lucide-react-native/icons/file-stack";
import type { ReactElement } from "react";
import { ActivityIndicator } from "react-native";
import EmptyState from "@/components/common/EmptyState";
import Screen from "@/components/common/Screen";
import { colors } from "@/constants/theme";
import { formatCount } from "@/services/formatCount";

export type BuildingPdfProps = { pageCount: number };

export default function BuildingPdf({
  pageCount,
}: BuildingPdfProps): ReactElement {
  // Reopening the capture now could add a page that the PDF would not contain.
  usePreventRemove(true, () => undefined);
  return (
    <Screen>
      <EmptyState
        icon={FileStack}
        title="Making your PDF"
        message={`${formatCount(pageCount, "page")}. The photos are deleted from this phone once it’s made.`}
      >
        <ActivityIndicator aria-label="Making your PDF" color={colors.accent} />
      </EmptyState>
    </Screen>
  );
}
