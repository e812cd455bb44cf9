import Ban from "lucide-react-native/icons/ban";
import Copy from "lucide-react-native/icons/copy";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import Pencil from "lucide-react-native/icons/pencil";
import Trash from "lucide-react-native/icons/trash";
import Users from "lucide-react-native/icons/users";
import type { ReactElement } from "react";
import { ActivityIndicator, View } from "react-native";
import type { Document } from "@/api/generated/types.gen";
import IconButton from "@/components/common/IconButton";
import MenuSheet, { type MenuItem } from "@/components/common/MenuSheet";
import RenameSheet from "@/components/new-document/RenameSheet";
import { colors } from "@/constants/theme";
import type { NewDraftActions } from "@/hooks/document-detail/useNewDraftActions";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useSheet } from "@/hooks/useSheet";
import { isDraft } from "@/services/documents/status";
import DeleteDraftSheet from "./DeleteDraftSheet";

const OFFLINE_ITEM_PROPS = {
  isDisabled: true,
  description: "Needs a connection",
};

export type DocumentMenuProps = {
  document: Document;
  newDraft: NewDraftActions;
  onVoid: () => void;
};

export default function DocumentMenu({
  document,
  newDraft,
  onVoid,
}: DocumentMenuProps): ReactElement {
  const isOnline = useIsOnline();
  const menu = useSheet();
  const renameSheet = useSheet();
  const deleteSheet = useSheet();

  function listItems(): MenuItem[] {
    if (isDraft(document.status)) {
      return [
        { label: "Rename", icon: Pencil, onSelect: renameSheet.open },
        {
          label: "Delete draft",
          icon: Trash,
          isDestructive: true,
          onSelect: deleteSheet.open,
        },
      ];
    }
    const items: MenuItem[] = [
      {
        label: "Copy to new draft",
        description: "Same pages, fields and parties, unsigned",
        icon: Copy,
        onSelect: newDraft.copyToDraft,
      },
    ];
    if (document.sealHash) {
      items.unshift({
        label: "Continue with other signers",
        description: "Send the signed PDF on, or mark up a counter-offer",
        icon: Users,
        onSelect: newDraft.continueWithOtherSigners,
      });
    }
    if (document.status === "sent") {
      items.push({
        label: "Void document",
        description: "Cancel it for everyone",
        icon: Ban,
        isDestructive: true,
        onSelect: onVoid,
      });
    }
    return items;
  }

  return (
    <View className="h-12 w-12 justify-center">
      {newDraft.isCreating ? (
        <ActivityIndicator
          aria-label="Making the draft"
          color={colors.accent}
        />
      ) : (
        <IconButton icon={Ellipsis} label="More actions" onPress={menu.open} />
      )}
      <MenuSheet
        {...menu.props}
        title={document.title}
        items={listItems().map((item) =>
          isOnline ? item : { ...item, ...OFFLINE_ITEM_PROPS },
        )}
      />
      <RenameSheet {...renameSheet.props} document={document} />
      <DeleteDraftSheet {...deleteSheet.props} documentId={document.id} />
    </View>
  );
}
