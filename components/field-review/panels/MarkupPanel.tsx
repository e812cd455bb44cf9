import CaseUpper from "lucide-react-native/icons/case-upper";
import ListChecks from "lucide-react-native/icons/list-checks";
import Trash from "lucide-react-native/icons/trash";
import Type from "lucide-react-native/icons/type";
import type { ReactElement } from "react";
import { View } from "react-native";
import type { Markup } from "@/api/generated/types.gen";
import Button from "@/components/common/Button";
import ToolButton from "@/components/field-review/ToolButton";
import type { AddNearby } from "@/hooks/field-review/useAddNearby";
import type { Editor } from "@/hooks/field-review/useEditor";
import { useToast } from "@/hooks/useToast";
import { isBlankMarkup } from "@/services/fields/draft";
import { deleteBoxes } from "@/services/fields/edits";
import { MARKUP_TYPE_LABELS } from "@/services/fields/labels";

import { UNASSIGNED } from "@/services/fields/signers";
import MarkupTextInput from "./MarkupTextInput";
import Panel from "./Panel";

export type MarkupPanelProps = {
  editor: Editor;
  markup: Markup;
  nearby: AddNearby;
};

export default function MarkupPanel({
  editor,
  markup,
  nearby,
}: MarkupPanelProps): ReactElement {
  const { selection, applyEdit } = editor;
  const showToast = useToast();
  const signers = editor.signers.filter((signer) => signer.isEnabled);

  function handleAddInitials(): void {
    nearby.addFields({
      type: "initials",
      anchor: markup,
      // With no signer yet, the agent chooses one in the new field's panel.
      signers: signers.length > 0 ? signers : [UNASSIGNED],
      onAdded: ([field]) => {
        if (field?.role === null) return selection.selectBox(field);
        selection.clearSelection();
        showToast({
          message: `Initials added for ${signers.map(({ label }) => label).join(", ")}`,
        });
      },
    });
  }

  const actions = (
    <>
      <ToolButton
        icon={ListChecks}
        label="Select more"
        onPress={() => selection.selectMultiple([markup])}
      />
      <ToolButton
        icon={Trash}
        label="Delete"
        color="error"
        onPress={() => applyEdit((draft) => deleteBoxes(draft, [markup.id]))}
      />
    </>
  );

  return (
    <Panel
      title={MARKUP_TYPE_LABELS[markup.type]}
      onClose={selection.clearSelection}
      actions={actions}
    >
      <View className="gap-2 pb-1">
        {markup.type === "text" && (
          <MarkupTextInput key={markup.id} editor={editor} markup={markup} />
        )}
        {markup.type === "strike" && (
          <Button
            label="Write the new text"
            icon={Type}
            variant="secondary"
            isCompact
            isLoading={nearby.isPending}
            onPress={() => nearby.addText(markup)}
          />
        )}
        <Button
          label="Add initials for everyone"
          icon={CaseUpper}
          variant="secondary"
          isCompact
          isDisabled={isBlankMarkup(markup)}
          isLoading={nearby.isPending}
          onPress={handleAddInitials}
        />
      </View>
    </Panel>
  );
}
