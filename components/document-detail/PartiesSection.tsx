import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { getErrorMessage } from "@/api/errors";
import type { Document, Party } from "@/api/generated/types.gen";
import RowGroup from "@/components/common/RowGroup";
import RowLabel from "@/components/common/RowLabel";
import SectionLabel from "@/components/common/SectionLabel";
import { useRemindParty } from "@/hooks/queries/useDocumentActions";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useSheet } from "@/hooks/useSheet";
import { useToast } from "@/hooks/useToast";
import type { RootNavigation } from "@/navigation/routes";
import {
  MAIL_STATE_TEXT,
  type PartyAction,
} from "@/services/document-detail/partyStatus";
import { getFirstName } from "@/services/names";
import PartyRow from "./PartyRow";
import ResendSheet from "./ResendSheet";

export type PartiesSectionProps = { document: Document; now: Date };

export default function PartiesSection({
  document,
  now,
}: PartiesSectionProps): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const isOnline = useIsOnline();
  const showToast = useToast();
  const reminder = useRemindParty(document.id);
  const resendSheet = useSheet<Party>();
  const parties = [...document.parties].sort((a, b) => a.order - b.order);

  function handleAction(party: Party, action: PartyAction): void {
    if (action === "signInPerson") {
      navigation.navigate("SignOnPhone", {
        documentId: document.id,
        partyId: party.id,
      });
    } else if (action === "remind") {
      reminder.mutate(party.id, {
        onSuccess: () =>
          showToast({
            message: `Reminder on its way to ${getFirstName(party.name)}`,
          }),
        onError: (error) =>
          showToast({ tone: "error", message: getErrorMessage(error) }),
      });
    } else {
      resendSheet.open(party);
    }
  }

  return (
    <>
      <SectionLabel>Parties</SectionLabel>
      <RowGroup>
        {parties.map((party) => (
          <PartyRow
            key={party.id}
            party={party}
            documentStatus={document.status}
            now={now}
            isDisabled={!isOnline || reminder.isPending}
            onAction={(action) => handleAction(party, action)}
          />
        ))}
        {document.copyRecipients.map(({ email, mailState }) => (
          <RowLabel
            key={email}
            label={email}
            description={
              mailState
                ? `Copy · ${MAIL_STATE_TEXT[mailState]}`
                : "Gets a copy once it’s sealed"
            }
            isDestructive={mailState === "failed"}
          />
        ))}
      </RowGroup>
      {resendSheet.subject && (
        <ResendSheet
          {...resendSheet.props}
          documentId={document.id}
          party={resendSheet.subject}
        />
      )}
    </>
  );
}
