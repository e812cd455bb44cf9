import type { ReactElement } from "react";
import { View } from "react-native";
import type { Party } from "@/api/generated/types.gen";
import RowGroup from "@/components/common/RowGroup";
import SectionLabel from "@/components/common/SectionLabel";
import StatusChip from "@/components/common/StatusChip";
import PartySummary from "@/components/parties/PartySummary";
import { formatRole, getRoleColor } from "@/services/roles";

export type DraftPartiesProps = { parties: Party[] };

/** The parties that the agent has named so far. */
export default function DraftParties({
  parties,
}: DraftPartiesProps): ReactElement | null {
  const namedParties = parties.filter((party) => party.name !== "");
  if (namedParties.length === 0) return null;
  return (
    <>
      <SectionLabel>Parties</SectionLabel>
      <RowGroup>
        {namedParties.map((party) => (
          <View key={party.id} className="py-4">
            <PartySummary
              party={party}
              details={[party.email || "No email yet"]}
              chip={
                <StatusChip
                  label={formatRole(party)}
                  color={getRoleColor(party)}
                />
              }
            />
          </View>
        ))}
      </RowGroup>
    </>
  );
}
