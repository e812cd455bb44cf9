import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";
import { View } from "react-native";
import AppText from "@/components/common/AppText";
import IconButton from "@/components/common/IconButton";
import type { PartyEditor } from "@/hooks/parties/usePartyEditor";
import { type PartyDraft, upsertParty } from "@/services/parties/partyForm";
import { formatPartyName } from "@/services/parties/roleChoices";
import { getRoleColor } from "@/services/roles";

export type SigningOrderRowProps = { party: PartyDraft; editor: PartyEditor };

export default function SigningOrderRow({
  party,
  editor,
}: SigningOrderRowProps): ReactElement {
  const name = formatPartyName(editor.fields, party);
  const setOrder = (order: number): void =>
    editor.updateForm((form) => upsertParty(form, party, { order }));

  return (
    <View className="mb-2 flex-row items-center gap-2">
      <View
        className="h-2.5 w-2.5 rounded-full"
        style={{ backgroundColor: getRoleColor(party) }}
      />
      <AppText variant="label" numberOfLines={2} className="flex-1">
        {name}
      </AppText>
      <View className="flex-row items-center rounded-xl bg-screen">
        <IconButton
          icon={Minus}
          label={`${name} signs earlier`}
          variant="plain"
          isDisabled={party.order <= 1}
          onPress={() => setOrder(party.order - 1)}
        />
        <AppText variant="strong" className="min-w-5 text-center">
          {party.order}
        </AppText>
        <IconButton
          icon={Plus}
          label={`${name} signs later`}
          variant="plain"
          isDisabled={party.order >= editor.form.parties.length}
          onPress={() => setOrder(party.order + 1)}
        />
      </View>
    </View>
  );
}
