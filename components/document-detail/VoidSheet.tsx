import { type ReactElement, useState } from "react";
import ConfirmSheet from "@/components/common/ConfirmSheet";
import TextField from "@/components/common/TextField";
import { MAX_TEXT_LENGTH } from "@/constants/limits";
import { useVoidDocument } from "@/hooks/queries/useDocumentActions";
import type { Sheet } from "@/hooks/useSheet";

export type VoidSheetProps = Sheet["props"] & { documentId: string };

export default function VoidSheet({
  documentId,
  ...sheetProps
}: VoidSheetProps): ReactElement {
  const voiding = useVoidDocument(documentId);
  const [reason, setReason] = useState("");

  return (
    <ConfirmSheet
      {...sheetProps}
      isDestructive
      title="Void this document?"
      message="Every link stops working, and everyone who was invited is told. This can’t be undone."
      confirmLabel="Void document"
      cancelLabel="Keep it"
      isLoading={voiding.isPending}
      error={voiding.error}
      onConfirm={() =>
        voiding.mutate(reason.trim(), { onSuccess: sheetProps.onClose })
      }
      onClosed={voiding.reset}
    >
      <TextField
        multiline
        label="Reason (optional)"
        hint="Signers see this, and it goes in the audit trail."
        maxLength={MAX_TEXT_LENGTH}
        value={reason}
        onChangeText={setReason}
      />
    </ConfirmSheet>
  );
}
