import { useNavigation } from "@react-navigation/native";
import { Keyboard } from "react-native";
import type { Agent, Document, FieldList } from "@/api/generated/types.gen";
import { type Sheet, useSheet } from "@/hooks/useSheet";
import type { RootNavigation } from "@/navigation/routes";
import type { FieldChangeLog } from "@/services/fields/changeLogFormat";
import type { PartyChangeLog } from "@/services/parties/changeLogFormat";
import type { PartyDraft } from "@/services/parties/partyForm";
import { type Fix, isInputProblem } from "@/services/parties/sendRules";
import { type PartyEditor, usePartyEditor } from "./usePartyEditor";
import { type Sending, useSend } from "./useSend";
import { useSignBy } from "./useSignBy";

export type PartiesData = {
  agent: Agent;
  document: Document;
  fieldList: FieldList;
  fieldLog: FieldChangeLog;
  partyLog: PartyChangeLog;
};

/** Who receives the role that the agent chooses. */
export type RoleRecipient = "newParty" | "agent" | PartyDraft;

export type PartiesScreenState = {
  editor: PartyEditor;
  sending: Sending;
  signBy: Date | null;
  setSignBy: (signBy: Date | null) => void;
  roleSheet: Sheet<RoleRecipient>;
  signBySheet: Sheet;
  profileSheet: Sheet;
  goToFix: (fix: Fix) => void;
  handleSend: () => void;
};

export function usePartiesScreen({
  agent,
  document,
  fieldList,
  fieldLog,
  partyLog,
}: PartiesData): PartiesScreenState {
  const navigation = useNavigation<RootNavigation>();
  const editor = usePartyEditor(document, fieldList, partyLog);
  const [signBy, setSignBy] = useSignBy(document.id);
  const sending = useSend(document, editor, signBy, fieldLog);
  const roleSheet = useSheet<RoleRecipient>();
  const signBySheet = useSheet();
  const profileSheet = useSheet();

  function goToFix(fix: Fix): void {
    const documentId = document.id;
    switch (fix.type) {
      case "name":
      case "email":
        editor.focus.focusInput(fix.signer, fix.type);
        break;
      case "signature":
        navigation.popTo("FieldReview", {
          documentId,
          addSignatureFor: fix.signer,
        });
        break;
      case "field":
        navigation.popTo("FieldReview", {
          documentId,
          focusFieldId: fix.fieldId,
        });
        break;
      case "parties":
        roleSheet.open("newParty");
        break;
      case "signBy":
        signBySheet.open();
    }
  }

  function handleSend(): void {
    const problems = sending.checkRules();
    const inputProblem = problems.find(isInputProblem);
    if (inputProblem) goToFix(inputProblem.fix);
    else Keyboard.dismiss();
    if (problems.length > 0) return;

    if (agent.name) void sending.sendDocument();
    else profileSheet.open();
  }

  return {
    editor,
    sending,
    signBy,
    setSignBy,
    roleSheet,
    signBySheet,
    profileSheet,
    goToFix,
    handleSend,
  };
}
