import type { ReactElement } from "react";
import { View } from "react-native";
import Button from "@/components/common/Button";
import RowGroup from "@/components/common/RowGroup";
import RowLabel from "@/components/common/RowLabel";
import ToggleRow from "@/components/common/ToggleRow";
import type { Editor } from "@/hooks/field-review/useEditor";
import { expandToChoices } from "@/services/fields/choices";
import type { DraftField } from "@/services/fields/draft";
import { dissolveChoices, updateFields } from "@/services/fields/edits";

export type RequirementRowProps = { editor: Editor; field: DraftField };

/** The required flag, or the choice that overrides it. */
export default function RequirementRow({
  editor,
  field,
}: RequirementRowProps): ReactElement {
  const ids = [field.id];
  if (field.choiceGroup === null) {
    return (
      <RowGroup>
        <ToggleRow
          label="Required"
          isOn={field.required}
          onChange={(required) =>
            editor.applyEdit((draft) => updateFields(draft, ids, { required }))
          }
        />
      </RowGroup>
    );
  }
  return (
    <RowGroup>
      <View className="-mr-4 flex-row items-center">
        <RowLabel
          label={`Signer picks 1 of ${expandToChoices(editor.draft.fields, ids).size}`}
        />
        <Button
          label="Ungroup"
          variant="text"
          onPress={() =>
            editor.applyEdit((draft) => dissolveChoices(draft, ids))
          }
        />
      </View>
    </RowGroup>
  );
}
