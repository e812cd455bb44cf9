import Pencil from "lucide-react-native/icons/pencil";
import type { ReactElement } from "react";
import ProfileSheet from "@/components/account/ProfileSheet";
import Banner from "@/components/common/Banner";
import IconButton from "@/components/common/IconButton";
import Screen from "@/components/common/Screen";
import ScreenHeader from "@/components/common/ScreenHeader";
import UnsavedChangesGuard from "@/components/common/UnsavedChangesGuard";
import RenameSheet from "@/components/new-document/RenameSheet";
import {
  type PartiesData,
  usePartiesScreen,
} from "@/hooks/parties/usePartiesScreen";
import { useSheet } from "@/hooks/useSheet";
import { isDraft } from "@/services/documents/status";
import PartyList from "./PartyList";
import PendingPagesBanner from "./PendingPagesBanner";
import RoleSheet from "./RoleSheet";
import SendActions from "./SendActions";
import SendOptions from "./SendOptions";

export default function PartiesForm(data: PartiesData): ReactElement {
  const { agent, document } = data;
  const state = usePartiesScreen(data);
  const renameSheet = useSheet();
  const { editor } = state;

  const header = (
    <ScreenHeader
      title="Parties"
      subtitle={document.title}
      actions={
        <IconButton
          icon={Pencil}
          label="Rename document"
          onPress={renameSheet.open}
        />
      }
    />
  );

  return (
    <Screen header={header} footer={<SendActions state={state} />}>
      <PendingPagesBanner documentId={document.id} />
      {editor.form.parties.length === 0 && (
        <Banner message="Nobody signs yet. Add a party, then give them a signature field." />
      )}
      <PartyList state={state} agentEmail={agent.email} />
      <SendOptions state={state} />
      <RoleSheet sheet={state.roleSheet} editor={editor} agent={agent} />
      <RenameSheet {...renameSheet.props} document={document} />
      <ProfileSheet
        {...state.profileSheet.props}
        agent={agent}
        title="Who’s it from?"
        submitLabel="Save and send"
        onSaved={state.sending.sendDocument}
      />
      <UnsavedChangesGuard
        hasUnsavedChanges={
          isDraft(document.status) && editor.saveState.status !== "saved"
        }
        saveChanges={editor.saveForm}
        discardChanges={editor.discardEdits}
      />
    </Screen>
  );
}
