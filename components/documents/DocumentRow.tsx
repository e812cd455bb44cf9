import { useNavigation } from "@react-navigation/native";
import Clock from "lucide-react-native/icons/clock";
import FileCheck from "lucide-react-native/icons/file-check";
import FileClock from "lucide-react-native/icons/file-clock";
import FilePenLine from "lucide-react-native/icons/file-pen-line";
import FileText from "lucide-react-native/icons/file-text";
import FileX from "lucide-react-native/icons/file-x";
import { memo, type ReactElement } from "react";
import { Pressable, View } from "react-native";
import type {
  DocumentStatus,
  DocumentSummary,
} from "@/api/generated/types.gen";
import AppText from "@/components/common/AppText";
import Card from "@/components/common/Card";
import DocumentStatusChip from "@/components/common/DocumentStatusChip";
import IconTile, { type IconTileProps } from "@/components/common/IconTile";
import { colors } from "@/constants/theme";
import type { RootNavigation } from "@/navigation/routes";
import {
  type DeadlineLabel,
  getDeadlineLabel,
} from "@/services/documents/deadline";
import { summarizeStatus } from "@/services/documents/status";
import { formatRelativeTime } from "@/services/documents/time";
import SigningProgress from "./SigningProgress";

const DRAFT_TILE: IconTileProps = { icon: FileText, tone: "muted" };
const STATUS_TILES: Record<DocumentStatus, IconTileProps> = {
  draft: DRAFT_TILE,
  detecting: DRAFT_TILE,
  ready: DRAFT_TILE,
  sent: { icon: FilePenLine, tone: "accent" },
  completed: { icon: FileCheck, tone: "success" },
  voided: { icon: FileX, tone: "muted" },
  expired: { icon: FileClock, tone: "muted" },
};
const ALTERED_TILE: IconTileProps = { icon: FileX, tone: "error" };

export type DocumentRowProps = { document: DocumentSummary; now: Date };

export default memo(function DocumentRow({
  document,
  now,
}: DocumentRowProps): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const deadline = getDeadlineLabel(document, now);
  const tile =
    document.verificationStatus === "altered"
      ? ALTERED_TILE
      : STATUS_TILES[document.status];

  return (
    <Pressable
      role="button"
      onPress={() =>
        navigation.navigate("DocumentDetail", { documentId: document.id })
      }
      className="mb-3 active:opacity-70"
    >
      <Card className="gap-3">
        <View className="flex-row gap-3">
          <IconTile {...tile} />
          <View className="flex-1 justify-center">
            <AppText variant="strong" numberOfLines={2}>
              {document.title}
            </AppText>
            <AppText variant="secondary" numberOfLines={2}>
              {summarizeStatus(document).description}
            </AppText>
            {deadline && <Deadline {...deadline} />}
          </View>
        </View>
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
          <DocumentStatusChip document={document} />
          <SigningProgress parties={document.parties} />
          <AppText variant="secondary" className="ml-auto">
            {formatRelativeTime(document.lastEventAt, now)}
          </AppText>
        </View>
      </Card>
    </Pressable>
  );
});

function Deadline({ text, tone }: DeadlineLabel): ReactElement {
  return (
    <View className="mt-0.5 flex-row items-center gap-1">
      <Clock size={13} color={colors[tone]} />
      <AppText
        variant="secondary"
        weight="medium"
        color={tone}
        className="shrink"
      >
        {text}
      </AppText>
    </View>
  );
}
