import { type ReactElement, useState } from "react";
import Screen from "@/components/common/Screen";
import ScreenHeader from "@/components/common/ScreenHeader";
import Skeleton from "@/components/common/Skeleton";
import AgentSigning from "@/components/sign-on-phone/AgentSigning";
import InPersonSigning from "@/components/sign-on-phone/InPersonSigning";
import { usePolledDocument } from "@/hooks/document-detail/usePolledDocument";
import type { RootScreenProps } from "@/navigation/routes";

export default function SignOnPhoneScreen({
  route,
}: RootScreenProps<"SignOnPhone">): ReactElement {
  const { documentId, partyId } = route.params;
  const { data: document } = usePolledDocument(documentId);

  // The last known party is kept, so that replacing it from another device cannot unlock the screen.
  const polledParty = document?.parties.find(({ id }) => id === partyId);
  const [party, setParty] = useState(polledParty);
  if (polledParty && polledParty !== party) setParty(polledParty);

  if (!document || !party) {
    return (
      <Screen header={<ScreenHeader title="Sign on this phone" />}>
        <Skeleton className="flex-1 rounded-2xl" />
      </Screen>
    );
  }
  return party.isAgent ? (
    <AgentSigning document={document} party={party} />
  ) : (
    <InPersonSigning document={document} party={party} />
  );
}
