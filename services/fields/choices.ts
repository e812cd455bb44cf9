// A choice is several checkboxes or initials of one signer, who fills exactly one.
import type { FieldType } from "@/api/generated/types.gen";
import type { DraftField } from "./draft";
import { groupFields } from "./groupFields";
import { getSignerKey } from "./signers";

function getChoiceKey(field: DraftField): string | null {
  return field.choiceGroup === null
    ? null
    : `${getSignerKey(field)} ${field.choiceGroup}`;
}

export function isChoiceType(type: FieldType): boolean {
  return type === "checkbox" || type === "initials";
}

/** Whether every signer among `fields` would have at least two options. */
export function canFormChoice(fields: DraftField[]): boolean {
  const groups = [...groupFields(fields, getSignerKey).values()];
  return (
    groups.length > 0 &&
    groups.every((options) => options.length > 1) &&
    fields.every((field) => isChoiceType(field.type))
  );
}

/** Returns `ids` together with the other options of their choices. */
export function expandToChoices(
  fields: DraftField[],
  ids: string[],
): Set<string> {
  const expandedIds = new Set(ids);
  for (const options of groupFields(fields, getChoiceKey).values()) {
    if (!options.some((option) => expandedIds.has(option.id))) continue;
    for (const option of options) expandedIds.add(option.id);
  }
  return expandedIds;
}

/** Makes the last option of a choice optional, so that nobody is forced to pick it. */
export function dissolveSingleOptionChoices(
  fields: DraftField[],
): DraftField[] {
  const choices = groupFields(fields, getChoiceKey);
  return fields.map((field) => {
    const key = getChoiceKey(field);
    return key !== null && choices.get(key)?.length === 1
      ? { ...field, choiceGroup: null, required: false }
      : field;
  });
}
