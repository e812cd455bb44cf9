import type { ReactElement } from "react";
import { View } from "react-native";
import type { Party } from "@/api/generated/types.gen";
import AppText from "@/components/common/AppText";
import { useIsNarrowScreen } from "@/hooks/useIsNarrowScreen";
import { countSignedParties } from "@/services/documents/status";

const SEGMENT_WIDTH = 18;
const MAX_BAR_WIDTH = 56;
const MAX_SEGMENT_COUNT = 8;

export type SigningProgressProps = { parties: Party[] };

export default function SigningProgress({
  parties,
}: SigningProgressProps): ReactElement {
  const hasRoomForBar =
    !useIsNarrowScreen() && parties.length <= MAX_SEGMENT_COUNT;
  if (parties.length === 0)
    return <AppText variant="secondary">No parties yet</AppText>;

  const signedCount = countSignedParties(parties);
  return (
    <View className="flex-row items-center gap-1.5">
      {hasRoomForBar && (
        <View
          className="flex-row gap-[3px]"
          style={{
            width: Math.min(parties.length * SEGMENT_WIDTH, MAX_BAR_WIDTH),
          }}
        >
          {parties.map((party, index) => (
            <View
              key={party.id}
              className={`h-[5px] flex-1 rounded-full ${index < signedCount ? "bg-success" : "bg-border"}`}
            />
          ))}
        </View>
      )}
      <AppText variant="secondary">{`${signedCount}/${parties.length} signed`}</AppText>
    </View>
  );
}
