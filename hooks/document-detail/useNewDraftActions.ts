import { useNavigation } from "@react-navigation/native";
import { getErrorMessage } from "@/api/errors";
import {
  type DocumentMutation,
  useContinueDocument,
  useCopyDocument,
} from "@/hooks/queries/useDocumentActions";
import { useToast } from "@/hooks/useToast";
import { openAboveTabs } from "@/navigation/openAboveTabs";
import type { RootNavigation } from "@/navigation/routes";

export type NewDraftActions = {
  isCreating: boolean;
  copyToDraft: () => void;
  continueWithOtherSigners: () => void;
};

/** The two ways to start a draft from an existing document. Both open Field review. */
export function useNewDraftActions(documentId: string): NewDraftActions {
  const navigation = useNavigation<RootNavigation>();
  const showToast = useToast();
  const copy = useCopyDocument(documentId);
  const continuation = useContinueDocument(documentId);

  function createDraft(mutation: DocumentMutation): void {
    mutation.mutate(undefined, {
      onSuccess: (draft) => openAboveTabs(navigation, "FieldReview", draft.id),
      onError: (error) =>
        showToast({ tone: "error", message: getErrorMessage(error) }),
    });
  }

  return {
    isCreating: copy.isPending || continuation.isPending,
    copyToDraft: () => createDraft(copy),
    continueWithOtherSigners: () => createDraft(continuation),
  };
}
