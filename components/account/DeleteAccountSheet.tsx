import { type ReactElement, useState } from "react";
import ConfirmSheet from "@/components/common/ConfirmSheet";
import RowGroup from "@/components/common/RowGroup";
import TextField from "@/components/common/TextField";
import { useDeleteAccount } from "@/hooks/queries/useAccount";
import ExportRow from "./ExportRow";

const CONFIRMATION_WORD = "DELETE";

export type DeleteAccountSheetProps = {
  isVisible: boolean;
  onClose: () => void;
};

export default function DeleteAccountSheet(
  sheetProps: DeleteAccountSheetProps,
): ReactElement {
  const deletion = useDeleteAccount();
  const [confirmation, setConfirmation] = useState("");

  function handleClosed(): void {
    setConfirmation("");
    deletion.reset();
  }

  return (
    <ConfirmSheet
      {...sheetProps}
      title="Delete your account?"
      message="Anything out for signing is voided. Every document, sealed PDF and audit trail is erased. This can’t be undone."
      confirmLabel="Delete account"
      isDestructive
      isConfirmDisabled={confirmation.trim() !== CONFIRMATION_WORD}
      isLoading={deletion.isPending}
      error={deletion.error}
      onConfirm={deletion.mutate}
      onClosed={handleClosed}
    >
      <RowGroup>
        <ExportRow description="Keep your records first" />
      </RowGroup>
      <TextField
        label={`Type ${CONFIRMATION_WORD} to confirm`}
        value={confirmation}
        onChangeText={setConfirmation}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
      />
    </ConfirmSheet>
  );
}
