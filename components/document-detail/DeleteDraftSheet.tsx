import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import ConfirmSheet from "@/components/common/ConfirmSheet";
import { useDeleteDraft } from "@/hooks/queries/useDocumentActions";
import { useAfterClose } from "@/hooks/useAfterClose";
import type { Sheet } from "@/hooks/useSheet";
import { useToast } from "@/hooks/useToast";
import type { RootNavigation } from "@/navigation/routes";

export type DeleteDraftSheetProps = Sheet["props"] & { documentId: string };

export default function DeleteDraftSheet({
  documentId,
  ...sheetProps
}: DeleteDraftSheetProps): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const showToast = useToast();
  const deletion = useDeleteDraft();
  const { closeThenRun, handleClosed } = useAfterClose(sheetProps.onClose);

  function handleDeleted(): void {
    navigation.popToTop();
    showToast({ message: "Draft deleted" });
  }

  return (
    <ConfirmSheet
      isVisible={sheetProps.isVisible || deletion.isPending}
      isDestructive
      title="Delete this draft?"
      message="Its pages, fields and parties are deleted. This can’t be undone."
      confirmLabel="Delete draft"
      cancelLabel="Keep it"
      isLoading={deletion.isPending || deletion.isSuccess}
      error={deletion.error}
      onConfirm={() =>
        deletion.mutate(documentId, {
          onSuccess: () => closeThenRun(handleDeleted),
        })
      }
      onClose={sheetProps.onClose}
      onClosed={handleClosed}
    />
  );
}
