import Ellipsis from "lucide-react-native/icons/ellipsis";
import FilePlus from "lucide-react-native/icons/file-plus";
import ListChecks from "lucide-react-native/icons/list-checks";
import UserPlus from "lucide-react-native/icons/user-plus";
import { type ReactElement, useState } from "react";
import IconButton from "@/components/common/IconButton";
import MenuSheet from "@/components/common/MenuSheet";
import AddPagesSheet from "@/components/new-document/AddPagesSheet";
import type { Editor } from "@/hooks/field-review/useEditor";
import { useSavedAction } from "@/hooks/field-review/useSavedAction";
import AddSignerSheet from "./AddSignerSheet";

export type MoreMenuProps = { editor: Editor };

export default function MoreMenu({ editor }: MoreMenuProps): ReactElement {
  const [openSheet, setOpenSheet] = useState<
    "menu" | "pages" | "signer" | null
  >(null);
  const addPages = useSavedAction(editor, () => setOpenSheet("pages"));
  const closeSheet = (): void => setOpenSheet(null);

  const items = [
    {
      icon: FilePlus,
      label: "Add pages",
      description: "Another PDF or more photos",
      onSelect: addPages.runAction,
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

  return (
    <>
      <IconButton
        icon={Ellipsis}
        label="More"
        variant="plain"
        isDisabled={addPages.isWaiting}
        onPress={() => setOpenSheet("menu")}
      />
      <MenuSheet
        title="More"
        items={items}
        isVisible={openSheet === "menu"}
        onClose={closeSheet}
      />
      <AddSignerSheet
        editor={editor}
        isVisible={openSheet === "signer"}
        onClose={closeSheet}
      />
      <AddPagesSheet
        documentId={editor.documentId}
        isVisible={openSheet === "pages"}
        onClose={closeSheet}
        onAdded={closeSheet}
      />
    </>
  );
}
