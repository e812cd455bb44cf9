import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";
import { View } from "react-native";
import type { Agent } from "@/api/generated/types.gen";
import BottomSheet from "@/components/common/BottomSheet";
import Chip from "@/components/common/Chip";
import MenuRow from "@/components/common/MenuRow";
import RowGroup from "@/components/common/RowGroup";
import SectionLabel from "@/components/common/SectionLabel";
import type { RoleRecipient } from "@/hooks/parties/usePartiesScreen";
import type { PartyEditor } from "@/hooks/parties/usePartyEditor";
import { useAfterClose } from "@/hooks/useAfterClose";
import type { Sheet } from "@/hooks/useSheet";
import { isSameSigner, type Signer } from "@/services/fields/signers";
import { findParty, isBlankParty } from "@/services/parties/partyForm";
import {
  describeFields,
  listRoleChoices,
} from "@/services/parties/roleChoices";

const TITLES = { newParty: "Add a party", agent: "Where do you sign?" };

export type RoleSheetProps = {
  sheet: Sheet<RoleRecipient>;
  editor: PartyEditor;
  agent: Agent;
};

export default function RoleSheet({
  sheet,
  editor,
  agent,
}: RoleSheetProps): ReactElement {
  const { form, fields } = editor;
  const recipient = sheet.subject ?? "newParty";
  const { closeThenRun, handleClosed } = useAfterClose(sheet.props.onClose);
  const { existingRoles, newRoles } = listRoleChoices(fields, form.parties);

  const availableRoles = existingRoles.filter((role) => {
    const party = findParty(form, role);
    if (recipient === "newParty") return !party;
    if (recipient === "agent") return !party || isBlankParty(party);
    return !isSameSigner(role, recipient);
  });

  function describeRole(role: Signer): string {
    const currentName = findParty(form, role)?.name.trim();
    if (currentName) return `Swap with ${currentName}`;
    return describeFields(fields.filter((field) => isSameSigner(field, role)));
  }

  function handleSelect(role: Signer): void {
    closeThenRun(() => {
      if (recipient === "newParty") return editor.addParty(role);
      if (recipient === "agent")
        return editor.addParty(role, {
          name: agent.name ?? "",
          email: agent.email,
        });
      return editor.changeRole(recipient, role);
    });
  }

  return (
    <BottomSheet
      {...sheet.props}
      title={typeof recipient === "string" ? TITLES[recipient] : "Change role"}
      onClosed={handleClosed}
    >
      {availableRoles.length > 0 && (
        <>
          <SectionLabel>On this form</SectionLabel>
          <RowGroup>
            {availableRoles.map((role) => (
              <MenuRow
                key={role.key}
                label={role.label}
                description={describeRole(role)}
                onPress={() => handleSelect(role)}
              />
            ))}
          </RowGroup>
        </>
      )}
      <SectionLabel>New role</SectionLabel>
      <View className="-mt-1 flex-row flex-wrap gap-x-2">
        {newRoles.map((role) => (
          <Chip
            key={role.label}
            icon={Plus}
            label={
              role.role === "other"
                ? (role.roleLabel ?? "Someone else")
                : role.label
            }
            onPress={() => handleSelect(role)}
          />
        ))}
      </View>
    </BottomSheet>
  );
}
