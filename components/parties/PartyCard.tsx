import Ellipsis from "lucide-react-native/icons/ellipsis";
import type { ReactElement } from "react";
import { Pressable, View } from "react-native";
import AppText from "@/components/common/AppText";
import Banner from "@/components/common/Banner";
import Card from "@/components/common/Card";
import IconButton from "@/components/common/IconButton";
import StatusChip from "@/components/common/StatusChip";
import type { PartyEditor } from "@/hooks/parties/usePartyEditor";
import { getSignerKey, isSameSigner } from "@/services/fields/signers";
import { suggestEmailCorrection } from "@/services/parties/domainHint";
import {
  findIncompleteInput,
  type PartyDraft,
} from "@/services/parties/partyForm";
import {
  describeFields,
  getRoleLabel,
  listEnabledFields,
} from "@/services/parties/roleChoices";
import type { Problem } from "@/services/parties/sendRules";
import { getRoleColor } from "@/services/roles";
import PartyInputs from "./PartyInputs";
import PartySummary from "./PartySummary";

export type PartyCardProps = {
  party: PartyDraft;
  editor: PartyEditor;
  problems: Problem[];
  onOpenMenu: () => void;
  onAddSignature: () => void;
};

/** Collapses to a summary once the party is complete and needs no attention. */
export default function PartyCard({
  party,
  editor,
  problems,
  onOpenMenu,
  onAddSignature,
}: PartyCardProps): ReactElement {
  const roleLabel = getRoleLabel(editor.fields, party);
  const roleChip = <StatusChip label={roleLabel} color={getRoleColor(party)} />;
  const ownFields = listEnabledFields(editor.fields, party);
  const hasSignature = ownFields.some(({ type }) => type === "signature");
  const isExpanded =
    editor.focus.editedKeys.includes(getSignerKey(party)) ||
    findIncompleteInput(party) !== null ||
    suggestEmailCorrection(party.email) !== null ||
    problems.some(
      ({ fix }) => "signer" in fix && isSameSigner(fix.signer, party),
    ) ||
    !hasSignature;

  if (!isExpanded) {
    return (
      <Pressable
        role="button"
        aria-label={`Edit ${roleLabel}: ${party.name}, ${party.email}`}
        onPress={() => editor.focus.markEdited(party)}
        className="active:opacity-70"
      >
        <Card>
          <PartySummary party={party} details={[party.email]} chip={roleChip} />
        </Card>
      </Pressable>
    );
  }

  return (
    <Card className="gap-3">
      <View className="-mb-2 -mr-3 -mt-2 flex-row items-center">
        <View className="flex-1 flex-row flex-wrap items-center gap-x-2.5 gap-y-1 py-2">
          {roleChip}
          <AppText variant="secondary" className="shrink">
            {describeFields(ownFields)}
          </AppText>
        </View>
        <IconButton
          icon={Ellipsis}
          label={`Options for ${roleLabel}`}
          variant="plain"
          isDisabled={editor.isChangingRoles}
          onPress={onOpenMenu}
        />
      </View>
      <PartyInputs
        party={party}
        roleLabel={roleLabel}
        editor={editor}
        problems={problems}
      />
      {!hasSignature && problems.length === 0 && (
        <Banner
          message="No signature field yet."
          action={{ label: "Add one", onPress: onAddSignature }}
        />
      )}
    </Card>
  );
}
