import type { ReactElement } from "react";
import MenuSheet from "@/components/common/MenuSheet";
import { useAddBox } from "@/hooks/field-review/useAddBox";
import type { Editor } from "@/hooks/field-review/useEditor";
import { listAddableSigners } from "@/services/fields/signers";
import { formatRole } from "@/services/roles";

export type AddSignerSheetProps = {
  editor: Editor;
  isVisible: boolean;
  onClose: () => void;
};

export default function AddSignerSheet({
  editor,
  ...sheetProps
}: AddSignerSheetProps): ReactElement {
  const { addSigner } = useAddBox(editor);
  const items = listAddableSigners(editor.signers).map((signer) => ({
    label:
      signer.role === "other"
        ? (signer.roleLabel ?? "Someone else")
        : formatRole(signer),
    onSelect: () => addSigner(signer),
  }));
  return <MenuSheet {...sheetProps} title="Who else signs?" items={items} />;
}
