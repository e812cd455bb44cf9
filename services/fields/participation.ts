// The "Who signs?" chips. A field is enabled when both its signer and its
// section are. Chips have no state of their own: it is derived from the fields.
import type { Draft, DraftField } from "./draft";
import { compareReadingOrder } from "./geometry";
import {
  type Assignment,
  getSignerKey,
  isSameSigner,
  listEnabledSigners,
} from "./signers";

/** A block of the form that applies only later, such as "Acknowledgement". */
export type Section = { name: string; isEnabled: boolean };

/** Always includes null, the part of the form that is in no section. */
export function getEnabledSectionNames(
  fields: DraftField[],
): Set<string | null> {
  return new Set(
    fields.filter((field) => field.enabled).map((field) => field.section),
  ).add(null);
}

export function listSections(fields: DraftField[]): Section[] {
  const enabledNames = getEnabledSectionNames(fields);
  return [...new Set(fields.map((field) => field.section))]
    .filter((name) => name !== null)
    .map((name) => ({ name, isEnabled: enabledNames.has(name) }));
}

function setFieldsEnabled(
  draft: Draft,
  targets: DraftField[],
  enabled: boolean,
): Draft {
  const ids = new Set(targets.map((field) => field.id));
  return {
    ...draft,
    fields: draft.fields.map((field) =>
      ids.has(field.id) ? { ...field, enabled } : field,
    ),
  };
}

/**
 * Enabling leaves disabled sections alone, unless the signer appears nowhere
 * else: then it enables that signer's fields in the first of them.
 */
export function setSignerEnabled(
  draft: Draft,
  signer: Assignment,
  isEnabled: boolean,
): Draft {
  const fields = draft.fields
    .filter((field) => isSameSigner(field, signer))
    .sort(compareReadingOrder);
  if (!isEnabled) return setFieldsEnabled(draft, fields, false);

  const sectionNames = getEnabledSectionNames(draft.fields);
  const applicable = fields.filter((field) => sectionNames.has(field.section));
  const firstSection = fields.filter(
    (field) => field.section === fields[0]?.section,
  );
  return setFieldsEnabled(
    draft,
    applicable.length > 0 ? applicable : firstSection,
    true,
  );
}

/**
 * Enabling leaves disabled signers alone, unless the section has nobody else:
 * then it enables the whole section.
 */
export function setSectionEnabled(
  draft: Draft,
  name: string,
  isEnabled: boolean,
): Draft {
  const fields = draft.fields.filter((field) => field.section === name);
  if (!isEnabled) return setFieldsEnabled(draft, fields, false);

  const signerKeys = new Set(
    listEnabledSigners(draft.fields).map(getSignerKey),
  );
  const applicable = fields.filter(
    (field) => field.role === null || signerKeys.has(getSignerKey(field)),
  );
  return setFieldsEnabled(
    draft,
    applicable.length > 0 ? applicable : fields,
    true,
  );
}
