import Pencil from "lucide-react-native/icons/pencil";
import type { ReactElement } from "react";
import { View } from "react-native";
import type { Agent } from "@/api/generated/types.gen";
import AppText from "@/components/common/AppText";
import Avatar from "@/components/common/Avatar";
import Card from "@/components/common/Card";
import IconButton from "@/components/common/IconButton";
import { useIsNarrowScreen } from "@/hooks/useIsNarrowScreen";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useSheet } from "@/hooks/useSheet";
import ProfileSheet from "./ProfileSheet";

export type ProfileCardProps = { agent: Agent };

export default function ProfileCard({ agent }: ProfileCardProps): ReactElement {
  const isOnline = useIsOnline();
  const isNarrow = useIsNarrowScreen();
  const sheet = useSheet();

  return (
    <Card className="flex-row items-center gap-3">
      {!isNarrow && <Avatar name={agent.name ?? ""} isLarge />}
      <View className="flex-1">
        <AppText variant="header" numberOfLines={2}>
          {agent.name ?? "Add your name"}
        </AppText>
        {agent.brokerage ? (
          <AppText variant="secondary" color="text" numberOfLines={2}>
            {agent.brokerage}
          </AppText>
        ) : null}
        <AppText variant="secondary">{agent.email}</AppText>
        {agent.phone ? (
          <AppText variant="secondary">{agent.phone}</AppText>
        ) : null}
      </View>
      <IconButton
        variant="tinted"
        icon={Pencil}
        label="Edit your details"
        isDisabled={!isOnline}
        onPress={sheet.open}
      />
      <ProfileSheet agent={agent} {...sheet.props} />
    </Card>
  );
}
