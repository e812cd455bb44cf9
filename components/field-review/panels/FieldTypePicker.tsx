import type { ReactElement } from "react";
import type { FieldType } from "@/api/generated/types.gen";
import { zFieldType } from "@/api/generated/zod.gen";
import ChipRow from "@/components/field-review/ChipRow";
import { FIELD_TYPE_ICONS } from "@/components/field-review/icons";
import ToolButton from "@/components/field-review/ToolButton";
import { FIELD_TYPE_LABELS } from "@/services/fields/labels";

export type FieldTypePickerProps = {
  value: FieldType;
  onChange: (type: FieldType) => void;
};

export default function FieldTypePicker({
  value,
  onChange,
}: FieldTypePickerProps): ReactElement {
  return (
    <ChipRow label="Type">
      {zFieldType.options.map((type) => (
        <ToolButton
          key={type}
          icon={FIELD_TYPE_ICONS[type]}
          label={FIELD_TYPE_LABELS[type]}
          isChecked={type === value}
          color={type === value ? "accent" : "text"}
          onPress={() => onChange(type)}
          className={`my-1 grow rounded-xl border ${type === value ? "border-accent bg-accentTint" : "border-border bg-card"}`}
        />
      ))}
    </ChipRow>
  );
}
