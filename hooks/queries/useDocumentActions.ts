import {
  type UseMutationResult,
  useMutation,
  useQueryClient,
} from "@tanstack/react-query";
import {
  continueDocument,
  copyDocument,
  deleteDraft,
  type PartyCorrection,
  remindParty,
  renameDocument,
  resendLink,
  sendDocument,
  voidDocument,
} from "@/api/endpoints/documentActions";
import type { Document, SendRequest } from "@/api/generated/types.gen";
import { queryKeys } from "@/constants/queryKeys";
import { useDeleteChangeLogs } from "@/hooks/autosave/useDeleteChangeLogs";
import { cacheDocument, replaceListRow } from "./useDocuments";

export type DocumentMutation<Variables = void> = UseMutationResult<
  Document,
  Error,
  Variables
>;

function useDocumentMutation<Variables = void>(
  documentId: string,
  action: (documentId: string, variables: Variables) => Promise<Document>,
): DocumentMutation<Variables> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (variables) => action(documentId, variables),
    onSuccess: (document) => cacheDocument(queryClient, document),
    // After a refusal or a lost response, the cached document may be out of date.
    onError: () => {
      void queryClient.invalidateQueries({
        queryKey: queryKeys.document(documentId),
      });
    },
  });
}

export function useRenameDocument(
  documentId: string,
): DocumentMutation<string> {
  return useDocumentMutation(documentId, renameDocument);
}

export function useSendDocument(
  documentId: string,
): DocumentMutation<SendRequest> {
  return useDocumentMutation(documentId, sendDocument);
}

export function useVoidDocument(documentId: string): DocumentMutation<string> {
  return useDocumentMutation(documentId, voidDocument);
}

export function useResendLink(
  documentId: string,
): DocumentMutation<PartyCorrection> {
  return useDocumentMutation(documentId, resendLink);
}

export function useRemindParty(documentId: string): DocumentMutation<string> {
  return useDocumentMutation(documentId, remindParty);
}

export function useCopyDocument(documentId: string): DocumentMutation {
  return useDocumentMutation(documentId, copyDocument);
}

export function useContinueDocument(documentId: string): DocumentMutation {
  return useDocumentMutation(documentId, continueDocument);
}

/** The variable is the id of the draft. */
export function useDeleteDraft(): UseMutationResult<void, Error, string> {
  const queryClient = useQueryClient();
  const deleteChangeLogs = useDeleteChangeLogs();
  return useMutation({
    mutationFn: deleteDraft,
    onSuccess: (_result, documentId) => {
      void Promise.allSettled([deleteChangeLogs(documentId)]);
      replaceListRow(queryClient, documentId, null);
      queryClient.removeQueries({ queryKey: queryKeys.document(documentId) });
      void queryClient.invalidateQueries({ queryKey: queryKeys.documentLists });
    },
  });
}
