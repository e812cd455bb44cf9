import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";
import Chip from "@/components/common/Chip";
import ChipRow from "@/components/field-review/ChipRow";
import { colors } from "@/constants/theme";
import type { Editor } from "@/hooks/field-review/useEditor";
import type { DraftField } from "@/services/fields/draft";
import { assignFields } from "@/services/fields/edits";
import {
  type Assignment,
  isSameSigner,
  listAssignableSigners,
  UNASSIGNED,
} from "@/services/fields/signers";
import { getRoleColor } from "@/services/roles";

export type SignerPickerProps = { editor: Editor; fields: DraftField[] };

export default function SignerPicker({
  editor,
  fields,
}: SignerPickerProps): ReactElement {
  const isAssignedTo = (signer: Assignment): boolean =>
    fields.every((field) => isSameSigner(field, signer));

  function handleSelect(signer: Assignment): void {
    const ids = fields.map(({ id }) => id);
    editor.applyEdit((draft) => assignFields(draft, ids, signer));
  }

  return (
    <ChipRow
      label={fields.length === 1 ? "Who fills it in" : "Who fills them in"}
    >
      {listAssignableSigners(editor.signers).map((signer) => (
        <Chip
          key={signer.key}
          role="radio"
          label={signer.label}
          color={getRoleColor(signer)}
          icon={signer.isEnabled ? undefined : Plus}
          isSelected={isAssignedTo(signer)}
          onPress={() => handleSelect(signer)}
        />
      ))}
      <Chip
        role="radio"
        label="No signer"
        color={colors.muted}
        isSelected={isAssignedTo(UNASSIGNED)}
        onPress={() => handleSelect(UNASSIGNED)}
      />
    </ChipRow>
  );
}
