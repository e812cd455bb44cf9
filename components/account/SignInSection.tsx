import KeyRound from "lucide-react-native/icons/key-round";
import Mail from "lucide-react-native/icons/mail";
import type { ReactElement } from "react";
import { View } from "react-native";
import type { Agent } from "@/api/generated/types.gen";
import MenuRow from "@/components/common/MenuRow";
import RowGroup from "@/components/common/RowGroup";
import RowLabel from "@/components/common/RowLabel";
import SectionLabel from "@/components/common/SectionLabel";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useSheet } from "@/hooks/useSheet";
import PasswordSheet, { type PasswordSheetProps } from "./PasswordSheet";

export type SignInSectionProps = { agent: Agent };

export default function SignInSection({
  agent: { hasPassword, signInMethod },
}: SignInSectionProps): ReactElement {
  const isOnline = useIsOnline();
  const sheet = useSheet<PasswordSheetProps["purpose"]>();

  return (
    <>
      <SectionLabel>Sign-in</SectionLabel>
      <RowGroup>
        <View accessible className="flex-row">
          <RowLabel
            icon={Mail}
            label="Sign-in method"
            description={
              signInMethod === "password" ? "Password" : "Emailed code"
            }
          />
        </View>
        <MenuRow
          icon={KeyRound}
          label={hasPassword ? "Change password" : "Set a password"}
          isDisabled={!isOnline}
          onPress={() => sheet.open(hasPassword ? "change" : "set")}
        />
      </RowGroup>
      <PasswordSheet purpose={sheet.subject ?? "set"} {...sheet.props} />
    </>
  );
}
