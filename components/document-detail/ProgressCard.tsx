import AlarmClock from "lucide-react-native/icons/alarm-clock";
import type { ReactElement } from "react";
import { View } from "react-native";
import type { Document } from "@/api/generated/types.gen";
import AppText from "@/components/common/AppText";
import Card from "@/components/common/Card";
import DocumentStatusChip from "@/components/common/DocumentStatusChip";
import ProgressBar from "@/components/common/ProgressBar";
import { colors } from "@/constants/theme";
import { getDeadlineLabel } from "@/services/documents/deadline";
import {
  countSignedParties,
  summarizeStatus,
} from "@/services/documents/status";
import { formatDate } from "@/services/documents/time";

export type ProgressCardProps = { document: Document; now: Date };

/** The summary of a document that is out for signing. */
export default function ProgressCard({
  document,
  now,
}: ProgressCardProps): ReactElement {
  const { parties, expiresAt } = document;
  const signedCount = countSignedParties(parties);
  const deadline = getDeadlineLabel(document, now);

  return (
    <Card className="gap-3">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <DocumentStatusChip document={document} />
        {expiresAt && (
          <AppText variant="secondary">
            Expires {formatDate(expiresAt, now)}
          </AppText>
        )}
      </View>
      <View className="gap-0.5">
        <AppText role="heading" variant="heading">
          {summarizeStatus(document).description}
        </AppText>
        <AppText variant="secondary">
          {signedCount} of {parties.length} signed
        </AppText>
      </View>
      <ProgressBar
        progress={signedCount / parties.length}
        label="Signing progress"
        tone="success"
      />
      {deadline && (
        <View className="flex-row items-center gap-1.5">
          <AlarmClock size={16} color={colors[deadline.tone]} />
          <AppText
            variant="label"
            weight="medium"
            color={deadline.tone}
            className="flex-1"
          >
            {deadline.text}
          </AppText>
        </View>
      )}
    </Card>
  );
}
