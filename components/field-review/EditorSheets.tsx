import Check from "lucide-react-native/icons/check";
import FilePlus from "lucide-react-native/icons/file-plus";
import ListChecks from "lucide-react-native/icons/list-checks";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import Strikethrough from "lucide-react-native/icons/strikethrough";
import Type from "lucide-react-native/icons/type";
import UserPlus from "lucide-react-native/icons/user-plus";
import type { ReactElement } from "react";
import MenuSheet, { type MenuItem } from "@/components/common/MenuSheet";
import AddPagesSheet from "@/components/new-document/AddPagesSheet";
import { useAddBox } from "@/hooks/field-review/useAddBox";
import type { Editor } from "@/hooks/field-review/useEditor";
import { useSavedAction } from "@/hooks/field-review/useSavedAction";
import { MARKUP_TYPE_LABELS } from "@/services/fields/labels";
import { listAddableSigners } from "@/services/fields/signers";
import { formatRole } from "@/services/roles";

const MARKUP_TOOLS = [
  {
    type: "strike",
    icon: Strikethrough,
    description: "Cross out a price or a clause",
  },
  {
    type: "text",
    icon: Type,
    description: "Write a change or fill in a blank",
  },
  { type: "check", icon: Check, description: "Tick a box on the form" },
] as const;

export type EditorSheetsProps = { editor: Editor };

/** These stay mounted while the bars change, since an upload must outlive a reload. */
export default function EditorSheets({
  editor,
}: EditorSheetsProps): ReactElement {
  const { openSheet, setOpenSheet } = editor;
  const { addSigner, addMarkup } = useAddBox(editor);
  const addPages = useSavedAction(editor, () => setOpenSheet("pages"));
  const closeSheet = (): void => setOpenSheet(null);

  const moreItems: MenuItem[] = [
    {
      icon: FilePlus,
      label: "Add pages",
      description: "Another PDF or more photos",
      onSelect: addPages.runAction,
    },
    {
      icon: RotateCw,
      label: "Rotate pages",
      description: "Turn a sideways or upside-down page",
      onSelect: () => setOpenSheet("rotation"),
    },
    {
      icon: UserPlus,
      label: "Add signer",
      description: "Someone the form has no line for",
      onSelect: () => setOpenSheet("signer"),
    },
    {
      icon: ListChecks,
      label: "Select several",
      description: "Delete, reassign or group as a choice",
      onSelect: () => editor.selection.selectMultiple([]),
    },
  ];
  const signerItems = listAddableSigners(editor.signers).map((signer) => ({
    icon: UserPlus,
    label: formatRole(signer),
    onSelect: () => addSigner(signer),
  }));
  const markupItems = MARKUP_TOOLS.map(({ type, ...tool }) => ({
    ...tool,
    label: MARKUP_TYPE_LABELS[type],
    onSelect: () => addMarkup(type),
  }));

  return (
    <>
      <MenuSheet
        title="More"
        items={moreItems}
        isVisible={openSheet === "more"}
        onClose={closeSheet}
      />
      <MenuSheet
        title="Who else signs?"
        items={signerItems}
        isVisible={openSheet === "signer"}
        onClose={closeSheet}
      />
      <MenuSheet
        title="Mark up the page"
        items={markupItems}
        isVisible={openSheet === "markup"}
        onClose={closeSheet}
      />
      <AddPagesSheet
        documentId={editor.documentId}
        isVisible={openSheet === "pages"}
        onClose={closeSheet}
      />
    </>
  );
}
