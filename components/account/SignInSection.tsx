import KeyRound from "lucide-react-native/icons/key-round";
import Mail from "lucide-react-native/icons/mail";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import type { Agent } from "@/api/generated/types.gen";
import MenuRow from "@/components/common/MenuRow";
import RowGroup from "@/components/common/RowGroup";
import RowLabel from "@/components/common/RowLabel";
import SectionLabel from "@/components/common/SectionLabel";
import { useIsOnline } from "@/hooks/useIsOnline";
import PasswordSheet, { type PasswordSheetProps } from "./PasswordSheet";

export type SignInSectionProps = { agent: Agent };

export default function SignInSection({
  agent: { hasPassword },
}: SignInSectionProps): ReactElement {
  const isOnline = useIsOnline();
  // `purpose` is fixed on opening, so the sheet does not change while it closes after a save.
  const [sheet, setSheet] = useState<
    Pick<PasswordSheetProps, "purpose" | "isVisible">
  >({ purpose: "set", isVisible: false });

  return (
    <>
      <SectionLabel>Sign-in</SectionLabel>
      <RowGroup>
        <View accessible className="flex-row">
          <RowLabel
            icon={Mail}
            label="Sign-in method"
            description={
              hasPassword ? "Password or emailed code" : "Emailed code"
            }
          />
        </View>
        <MenuRow
          icon={KeyRound}
          label={hasPassword ? "Change password" : "Set a password"}
          isDisabled={!isOnline}
          onPress={() =>
            setSheet({
              purpose: hasPassword ? "change" : "set",
              isVisible: true,
            })
          }
        />
      </RowGroup>
      <PasswordSheet
        {...sheet}
        onClose={() => setSheet({ ...sheet, isVisible: false })}
      />
    </>
  );
}
