import Copy from "lucide-react-native/icons/copy";
import ListChecks from "lucide-react-native/icons/list-checks";
import Trash from "lucide-react-native/icons/trash";
import type { ReactElement } from "react";
import ToolButton from "@/components/field-review/ToolButton";
import type { Editor } from "@/hooks/field-review/useEditor";
import { useToast } from "@/hooks/useToast";
import {
  type DraftField,
  findNextFieldToReview,
  needsReview,
} from "@/services/fields/draft";
import {
  addBoxes,
  changeFieldType,
  confirmField,
  deleteBoxes,
} from "@/services/fields/edits";
import { FIELD_TYPE_LABELS } from "@/services/fields/labels";
import { createPageCopies } from "@/services/fields/repeatField";
import { formatCount } from "@/services/formatCount";
import FieldTypePicker from "./FieldTypePicker";
import Panel from "./Panel";
import RequirementRow from "./RequirementRow";
import ReviewPrompt from "./ReviewPrompt";
import SignerPicker from "./SignerPicker";

export type FieldPanelProps = { editor: Editor; field: DraftField };

export default function FieldPanel({
  editor,
  field,
}: FieldPanelProps): ReactElement {
  const { draft, selection, viewer, applyEdit } = editor;
  const showToast = useToast();
  const isReviewing = selection.intent === "reviewing";

  function reviewNextField(): void {
    const next = findNextFieldToReview(draft, field);
    if (next) selection.selectBox(next);
    else selection.clearSelection();
  }

  function handleConfirm(): void {
    applyEdit((current) => confirmField(current, field.id));
    reviewNextField();
  }

  function handleDelete(): void {
    applyEdit((current) => deleteBoxes(current, [field.id]));
    if (isReviewing) reviewNextField();
  }

  function handleRepeat(): void {
    const copies = createPageCopies(field, draft.fields, viewer.pages);
    if (copies.length === 0)
      showToast({ message: "It’s already on every page" });
    else if (applyEdit((current) => addBoxes(current, copies))) {
      showToast({
        message: `Added to ${formatCount(copies.length, "more page")}`,
      });
    }
  }

  const signerPicker = (
    <SignerPicker key={field.id} editor={editor} fields={[field]} />
  );
  const actions = (
    <>
      {viewer.pages.length > 1 && (
        <ToolButton
          icon={Copy}
          label="Repeat on every page"
          onPress={handleRepeat}
        />
      )}
      <ToolButton
        icon={ListChecks}
        label="Select more"
        onPress={() => selection.selectMultiple([field])}
      />
      <ToolButton
        icon={Trash}
        label="Delete field"
        color="error"
        onPress={handleDelete}
      />
    </>
  );

  return (
    <Panel
      title={
        field.type === "date" ? "Date signed" : FIELD_TYPE_LABELS[field.type]
      }
      onClose={selection.clearSelection}
      actions={actions}
    >
      {isReviewing && (
        <ReviewPrompt
          field={field}
          remainingCount={
            draft.fields.filter(
              (other) => other.id !== field.id && needsReview(other),
            ).length
          }
          onConfirm={handleConfirm}
          onNext={reviewNextField}
        />
      )}
      {/* On a small phone only the first row shows without scrolling. */}
      {isReviewing && signerPicker}
      <FieldTypePicker
        value={field.type}
        onChange={(type) =>
          applyEdit((current) =>
            changeFieldType(current, field, type, editor.getPage(field.page)),
          )
        }
      />
      {!isReviewing && signerPicker}
      <RequirementRow editor={editor} field={field} />
    </Panel>
  );
}
