import type { FieldType } from "@/api/generated/types.gen";
import type { DraftField } from "@/services/fields/draft";
import {
  getSignerKey,
  isSameSigner,
  listAddableSigners,
  listSigners,
  type Signer,
} from "@/services/fields/signers";
import { formatCount } from "@/services/formatCount";
import { formatRole, type SignerRole } from "@/services/roles";
import { type PartyDraft, pickSignerRole } from "./partyForm";

export const FIELD_NOUNS: Record<
  FieldType,
  [singular: string, plural: string]
> = {
  signature: ["signature", "signatures"],
  initials: ["initial", "initials"],
  date: ["date", "dates"],
  text: ["text field", "text fields"],
  checkbox: ["checkbox", "checkboxes"],
};

/** "1 signature, 9 initials" */
export function describeFields(fields: DraftField[]): string {
  return Object.entries(FIELD_NOUNS)
    .flatMap(([type, nouns]) => {
      const count = fields.filter((field) => field.type === type).length;
      return count > 0 ? [formatCount(count, ...nouns)] : [];
    })
    .join(", ");
}

export function listEnabledFields(
  fields: DraftField[],
  signer: SignerRole,
): DraftField[] {
  return fields.filter((field) => field.enabled && isSameSigner(field, signer));
}

/** The label of the role's chip in Field review, which numbers equal labels. */
export function getRoleLabel(fields: DraftField[], role: SignerRole): string {
  return (
    listSigners(fields).find((signer) => isSameSigner(signer, role))?.label ??
    formatRole(role)
  );
}

export function formatPartyName(
  fields: DraftField[],
  party: PartyDraft,
): string {
  return party.name.trim() || getRoleLabel(fields, party);
}

function createSignerWithoutFields(role: SignerRole): Signer {
  return {
    ...pickSignerRole(role),
    key: getSignerKey(role),
    label: formatRole(role),
    isEnabled: false,
  };
}

type RoleChoices = { existingRoles: Signer[]; newRoles: Signer[] };

export function listRoleChoices(
  fields: DraftField[],
  parties: SignerRole[],
): RoleChoices {
  const signers = listSigners(fields);
  const partiesWithoutFields = parties.filter(
    (party) => !signers.some((signer) => isSameSigner(signer, party)),
  );
  const existingRoles = [
    ...signers,
    ...partiesWithoutFields.map(createSignerWithoutFields),
  ];
  return {
    existingRoles,
    newRoles: listAddableSigners(existingRoles).map(createSignerWithoutFields),
  };
}
