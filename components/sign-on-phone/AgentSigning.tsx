import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useEffect } from "react";
import type { Document, Party } from "@/api/generated/types.gen";
import Screen from "@/components/common/Screen";
import ScreenHeader from "@/components/common/ScreenHeader";
import { useSigningSession } from "@/hooks/sign-on-phone/useSigningSession";
import SignerPage from "./SignerPage";

export type AgentSigningProps = { document: Document; party: Party };

/** "Sign now": the agent keeps the phone, so the screen is not locked. */
export default function AgentSigning({
  document,
  party,
}: AgentSigningProps): ReactElement {
  const navigation = useNavigation();
  const session = useSigningSession(document.id, party.id);
  const { mutate: startSession } = session;

  useEffect(() => startSession(), [startSession]);
  useEffect(() => {
    if (!party.canSign) navigation.goBack();
  }, [party.canSign, navigation]);

  return (
    <Screen isScrollable={false} header={<ScreenHeader title="Sign now" />}>
      <SignerPage session={session} />
    </Screen>
  );
}
