import { useNavigation } from "@react-navigation/native";
import { useRef, useState } from "react";
import { ApiError } from "@/api/errors";
import type { Document } from "@/api/generated/types.gen";
import { useSendDocument } from "@/hooks/queries/useDocumentActions";
import { useDevice } from "@/hooks/useDevice";
import { useToast } from "@/hooks/useToast";
import type { RootNavigation } from "@/navigation/routes";
import type { FieldChangeLog } from "@/services/fields/changeLogFormat";
import { getFirstName, joinNames } from "@/services/names";
import {
  convertServerProblem,
  listSendProblems,
  type Problem,
} from "@/services/parties/sendRules";
import type { PartyEditor } from "./usePartyEditor";

export type Sending = {
  /** Empty until the first attempt, then kept current as the agent edits. */
  problems: Problem[];
  /** A failure that names no problem. */
  error: unknown;
  isSending: boolean;
  checkRules: () => Problem[];
  sendDocument: () => Promise<void>;
};

function describeDelivery({ parties }: Document): string {
  const invitedNames = parties
    .filter((party) => party.canSign)
    .map((party) => (party.isAgent ? "you" : getFirstName(party.name)));
  return `On its way to ${joinNames(invitedNames)}`;
}

export function useSend(
  document: Document,
  editor: PartyEditor,
  signBy: Date | null,
  fieldLog: FieldChangeLog,
): Sending {
  const navigation = useNavigation<RootNavigation>();
  const { haptics } = useDevice();
  const showToast = useToast();
  const send = useSendDocument(document.id);
  const [checkedForm, setCheckedForm] = useState<PartyEditor["form"] | null>(
    null,
  );
  const [isSending, setIsSending] = useState(false);
  // State updates are asynchronous, so only a ref can reject the second of two quick taps.
  const isLocked = useRef(false);

  const listProblems = (): Problem[] =>
    listSendProblems(
      { parties: editor.form.parties, fields: editor.fields, signBy },
      new Date(),
    );

  // The server's answer describes the form as it was sent, so an edit dismisses it.
  const sendError = checkedForm === editor.form ? send.error : null;
  const serverProblems =
    sendError instanceof ApiError ? (sendError.body.problems ?? []) : [];

  /** Field review saves its own edits, and shows why it cannot. */
  function checkFieldsSaved(): boolean {
    if (!fieldLog.hasChanges()) return true;
    navigation.popTo("FieldReview", { documentId: document.id });
    showToast({
      tone: "error",
      message: "Not sent yet. Your field changes need to save first.",
    });
    return false;
  }

  async function sendDocument(): Promise<void> {
    if (isLocked.current) return;
    isLocked.current = true;
    setIsSending(true);
    const request = {
      signBy: signBy?.toISOString(),
      timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    };
    const isSaved = (await editor.saveForm()) && checkFieldsSaved();
    const sentDocument = isSaved
      ? await send.mutateAsync(request).catch(() => null)
      : null;
    if (sentDocument) {
      haptics.playSuccess();
      showToast({ message: describeDelivery(sentDocument) });
      return;
    }
    haptics.playError();
    isLocked.current = false;
    setIsSending(false);
  }

  return {
    problems: [
      ...(checkedForm ? listProblems() : []),
      ...serverProblems.map((problem) =>
        convertServerProblem(problem, document.parties),
      ),
    ],
    error: serverProblems.length > 0 ? null : sendError,
    isSending,
    checkRules: () => {
      setCheckedForm(editor.form);
      const problems = listProblems();
      if (problems.length > 0) haptics.playError();
      return problems;
    },
    sendDocument,
  };
}
