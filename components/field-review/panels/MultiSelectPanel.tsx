import CircleDot from "lucide-react-native/icons/circle-dot";
import SquareDashed from "lucide-react-native/icons/square-dashed";
import Trash from "lucide-react-native/icons/trash";
import type { ReactElement } from "react";
import AppText from "@/components/common/AppText";
import ToolButton from "@/components/field-review/ToolButton";
import type { Editor } from "@/hooks/field-review/useEditor";
import { useToast } from "@/hooks/useToast";
import { canFormChoice } from "@/services/fields/choices";
import { type Box, isBlankMarkup, isField } from "@/services/fields/draft";
import { createChoice, deleteBoxes } from "@/services/fields/edits";
import Panel from "./Panel";
import SignerPicker from "./SignerPicker";

export type MultiSelectPanelProps = { editor: Editor; boxes: Box[] };

export default function MultiSelectPanel({
  editor,
  boxes,
}: MultiSelectPanelProps): ReactElement {
  const { selection, applyEdit } = editor;
  const showToast = useToast();
  const page = editor.viewer.visiblePages.current;
  const ids = boxes.map(({ id }) => id);
  const fields = boxes.filter(isField);

  function handleSelectPage(): void {
    const pageBoxes = editor.boxes.filter(
      (box) => box.page === page && !isBlankMarkup(box),
    );
    selection.selectMultiple([...boxes, ...pageBoxes]);
  }

  function handleCreateChoice(): void {
    if (!canFormChoice(fields)) {
      showToast({
        tone: "error",
        message:
          "Select two or more checkboxes or initials of the same signer.",
      });
      return;
    }
    applyEdit((draft) => createChoice(draft, ids));
    selection.clearSelection();
    showToast({ message: "The signer will pick exactly one of these" });
  }

  function handleDelete(): void {
    applyEdit((draft) => deleteBoxes(draft, ids));
    selection.clearSelection();
  }

  const actions = (
    <>
      <ToolButton
        icon={SquareDashed}
        label={`All on page ${page}`}
        onPress={handleSelectPage}
      />
      <ToolButton
        icon={CircleDot}
        label="Choose exactly one"
        onPress={handleCreateChoice}
      />
      <ToolButton
        icon={Trash}
        label="Delete"
        color="error"
        onPress={handleDelete}
      />
    </>
  );

  return (
    <Panel
      title={`${boxes.length} selected`}
      onClose={selection.clearSelection}
      actions={actions}
    >
      <AppText variant="secondary">
        Tap boxes on the page to select them.
      </AppText>
      {fields.length > 0 && <SignerPicker editor={editor} fields={fields} />}
    </Panel>
  );
}
