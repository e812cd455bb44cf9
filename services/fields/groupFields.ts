import type { DraftField } from "./draft";

export type FieldGroup = [DraftField, ...DraftField[]];

/** Groups fields in order, omitting null keys. */
export function groupFields<Key>(
  fields: DraftField[],
  getKey: (field: DraftField) => Key | null,
): Map<Key, FieldGroup> {
  const groups = new Map<Key, FieldGroup>();
  for (const field of fields) {
    const key = getKey(field);
    if (key === null) continue;
    const group = groups.get(key);
    if (group) group.push(field);
    else groups.set(key, [field]);
  }
  return groups;
}
