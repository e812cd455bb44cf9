import { useNavigation, usePreventRemove } from "@react-navigation/native";
import Lock from "lucide-react-native/icons/lock";
import { type ReactElement, useEffect, useState } from "react";
import { View } from "react-native";
import type { Party } from "@/api/generated/types.gen";
import AppText from "@/components/common/AppText";
import BottomSheet from "@/components/common/BottomSheet";
import Button from "@/components/common/Button";
import Screen from "@/components/common/Screen";
import { colors } from "@/constants/theme";
import type { SigningSessionMutation } from "@/hooks/sign-on-phone/useSigningSession";
import { useAfterClose } from "@/hooks/useAfterClose";
import { useSheet } from "@/hooks/useSheet";
import { getFirstName } from "@/services/names";
import HoldButton from "./HoldButton";
import SignerPage from "./SignerPage";

const UNLOCK_LABEL = "Agent: hold to unlock";

export type LockedSigningProps = {
  party: Party;
  session: SigningSessionMutation;
};

/** While a client holds the phone, every attempt to leave only opens the unlock sheet. */
export default function LockedSigning({
  party,
  session,
}: LockedSigningProps): ReactElement {
  const navigation = useNavigation();
  const [isLocked, setIsLocked] = useState(true);
  const unlockSheet = useSheet();
  const { closeThenRun, handleClosed } = useAfterClose(
    unlockSheet.props.onClose,
  );
  const unlockScreen = (): void => setIsLocked(false);

  usePreventRemove(isLocked, () => unlockSheet.open());
  useEffect(() => {
    if (!isLocked) navigation.goBack();
  }, [isLocked, navigation]);

  const header = (
    <View className="flex-row items-center gap-2 border-b border-border pl-4">
      <Lock size={16} color={colors.muted} />
      <AppText
        role="heading"
        variant="label"
        color="muted"
        numberOfLines={1}
        className="flex-1"
      >
        Signing as {party.name}
      </AppText>
      <Button label="Exit" variant="text" onPress={unlockSheet.open} />
    </View>
  );
  const sheetFooter = (
    <>
      <HoldButton
        label={UNLOCK_LABEL}
        onHold={() => closeThenRun(unlockScreen)}
      />
      {party.canSign && (
        <Button
          label="Keep signing"
          variant="text"
          onPress={unlockSheet.props.onClose}
        />
      )}
    </>
  );

  return (
    <Screen
      isScrollable={false}
      header={header}
      footer={
        !party.canSign && (
          <HoldButton label={UNLOCK_LABEL} onHold={unlockScreen} />
        )
      }
    >
      <SignerPage session={session} />
      <BottomSheet
        {...unlockSheet.props}
        title="Hand the phone back"
        footer={sheetFooter}
        onClosed={handleClosed}
      >
        <AppText color="muted">
          Unlocking ends {getFirstName(party.name)}’s turn on this phone.
          Nothing is signed unless they tapped Finish.
        </AppText>
      </BottomSheet>
    </Screen>
  );
}
