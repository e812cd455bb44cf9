import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import AppText from "@/components/common/AppText";
import Avatar from "@/components/common/Avatar";
import { getRoleColor, type SignerRole } from "@/services/roles";

export type PartySummaryProps = {
  party: SignerRole & { name: string };
  details: string[];
  chip: ReactNode;
};

export default function PartySummary({
  party,
  details,
  chip,
}: PartySummaryProps): ReactElement {
  return (
    <View className="flex-row gap-3">
      <Avatar name={party.name} color={getRoleColor(party)} />
      <View className="flex-1 justify-center">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <AppText variant="strong" className="shrink">
            {party.name}
          </AppText>
          {chip}
        </View>
        {details.map((detail) => (
          <AppText key={detail} variant="secondary">
            {detail}
          </AppText>
        ))}
      </View>
    </View>
  );
}
