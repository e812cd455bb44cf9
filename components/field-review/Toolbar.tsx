import { useNavigation } from "@react-navigation/native";
import PenLine from "lucide-react-native/icons/pen-line";
import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";
import { View } from "react-native";
import Button from "@/components/common/Button";
import { useAddBox } from "@/hooks/field-review/useAddBox";
import type { Editor } from "@/hooks/field-review/useEditor";
import { useSavedAction } from "@/hooks/field-review/useSavedAction";
import type { RootNavigation } from "@/navigation/routes";

import ToolButton from "./ToolButton";

const TOOL_CLASS = "grow rounded-2xl bg-accentTint";

export type ToolbarProps = {
  editor: Editor;
  /** Fields are about to be added, so continuing would omit them. */
  isBusy: boolean;
};

export default function Toolbar({
  editor,
  isBusy,
}: ToolbarProps): ReactElement {
  const navigation = useNavigation<RootNavigation>();

  const { addField } = useAddBox(editor);
  const addParties = useSavedAction(editor, () =>
    navigation.navigate("Parties", { documentId: editor.documentId }),
  );

  return (
    <View className="flex-row gap-2">
      <ToolButton
        icon={Plus}
        label="Add field"
        color="accent"
        className={TOOL_CLASS}
        onPress={addField}
      />
      <ToolButton
        icon={PenLine}
        label="Mark up"
        color="accent"
        className={TOOL_CLASS}
        onPress={() => editor.setOpenSheet("markup")}
      />
      <Button
        label="Add parties"
        className="w-[46%] shrink"
        isLoading={addParties.isWaiting || isBusy}
        onPress={addParties.runAction}
      />
    </View>
  );
}
