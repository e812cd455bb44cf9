import PenLine from "lucide-react-native/icons/pen-line";
import UserMinus from "lucide-react-native/icons/user-minus";
import UserPlus from "lucide-react-native/icons/user-plus";
import Users from "lucide-react-native/icons/users";
import type { ReactElement } from "react";
import { View } from "react-native";
import Chip from "@/components/common/Chip";
import ConfirmSheet from "@/components/common/ConfirmSheet";
import MenuSheet, { type MenuItem } from "@/components/common/MenuSheet";
import { MAX_PARTY_COUNT } from "@/constants/limits";
import type { PartiesScreenState } from "@/hooks/parties/usePartiesScreen";
import { useConfirmation } from "@/hooks/useConfirmation";
import { useSheet } from "@/hooks/useSheet";
import { parseMailbox } from "@/services/emailAddress";
import { getSignerKey } from "@/services/fields/signers";
import {
  isBlankParty,
  type PartyDraft,
  pickSignerRole,
} from "@/services/parties/partyForm";
import { formatPartyName } from "@/services/parties/roleChoices";
import PartyCard from "./PartyCard";

export type PartyListProps = { state: PartiesScreenState; agentEmail: string };

export default function PartyList({
  state: { editor, sending, roleSheet, goToFix },
  agentEmail,
}: PartyListProps): ReactElement {
  const { parties } = editor.form;
  const menu = useSheet<PartyDraft>();
  const removal = useConfirmation();
  const menuPartyName = menu.subject
    ? formatPartyName(editor.fields, menu.subject)
    : "";
  const canAddParty =
    parties.length < MAX_PARTY_COUNT && !editor.isChangingRoles;
  const isAgentParty = parties.some(
    ({ email }) => parseMailbox(email)?.email === agentEmail,
  );

  function createMenuItems(party: PartyDraft): MenuItem[] {
    const removeParty = (): Promise<void> => editor.removeParty(party);
    return [
      {
        label: "Change role",
        description: "Move this person to other signature lines",
        icon: Users,
        onSelect: () => roleSheet.open(party),
      },
      {
        label: "Remove party",
        description: "Their lines stay blank",
        icon: UserMinus,
        isDestructive: true,
        onSelect: isBlankParty(party)
          ? removeParty
          : () => removal.requestConfirmation(removeParty),
      },
    ];
  }

  return (
    <>
      {parties.map((party) => (
        <PartyCard
          key={getSignerKey(party)}
          party={party}
          editor={editor}
          problems={sending.problems}
          onOpenMenu={() => menu.open(party)}
          onAddSignature={() =>
            goToFix({ type: "signature", signer: pickSignerRole(party) })
          }
        />
      ))}
      <View className="-my-1 flex-row flex-wrap gap-x-2">
        <Chip
          icon={UserPlus}
          label="Add party"
          isDisabled={!canAddParty}
          onPress={() => roleSheet.open("newParty")}
        />
        {!isAgentParty && (
          <Chip
            icon={PenLine}
            label="I sign too"
            isDisabled={!canAddParty}
            onPress={() => roleSheet.open("agent")}
          />
        )}
      </View>
      <MenuSheet
        {...menu.props}
        title={menuPartyName}
        items={menu.subject ? createMenuItems(menu.subject) : []}
      />
      <ConfirmSheet
        {...removal.sheetProps}
        isDestructive
        title={`Remove ${menuPartyName}?`}
        message="They won’t get the document, and their fields are turned off."
        confirmLabel="Remove"
      />
    </>
  );
}
