import { formatRole, type SignerRole } from "@/services/roles";
import type { DraftField } from "./draft";

export type Signer = SignerRole & {
  key: string;
  /** Unique within the document: two witnesses are numbered. */
  label: string;
  isEnabled: boolean;
};

export type Assignment = Pick<DraftField, "role" | "roleIndex" | "roleLabel">;

export const UNASSIGNED: Assignment = {
  role: null,
  roleIndex: null,
  roleLabel: null,
};
const FIRST_BUYER: SignerRole = {
  role: "buyer",
  roleIndex: 1,
  roleLabel: null,
};
const ROLE_ORDER = { buyer: 0, seller: 1, other: 2 };
const OTHER_ROLE_LABELS = ["Agent", "Witness", "Spouse", "Other signer"];

export function pickAssignment({
  role,
  roleIndex,
  roleLabel,
}: Assignment): Assignment {
  return { role, roleIndex, roleLabel };
}

export function getSignerKey({ role, roleIndex }: Assignment): string {
  return role === null ? "unassigned" : `${role}-${roleIndex ?? 1}`;
}

export function isSameSigner(a: Assignment, b: Assignment): boolean {
  return getSignerKey(a) === getSignerKey(b);
}

export function getSignerRole({
  role,
  roleIndex,
  roleLabel,
}: Assignment): SignerRole | null {
  return role === null ? null : { role, roleIndex: roleIndex ?? 1, roleLabel };
}

function compareRoles(a: SignerRole, b: SignerRole): number {
  return ROLE_ORDER[a.role] - ROLE_ORDER[b.role] || a.roleIndex - b.roleIndex;
}

function formatUniqueLabel(role: SignerRole, roles: SignerRole[]): string {
  const label = formatRole(role);
  const duplicates = roles.filter((other) => formatRole(other) === label);
  return duplicates.length > 1
    ? `${label} ${duplicates.indexOf(role) + 1}`
    : label;
}

/** Lists everyone who has a field. A signer is enabled if any of those is. */
export function listSigners(fields: DraftField[]): Signer[] {
  const enabledKeys = new Set(
    fields.filter((field) => field.enabled).map(getSignerKey),
  );
  const rolesByKey = new Map(
    fields.map((field) => [getSignerKey(field), getSignerRole(field)]),
  );
  const roles = [...rolesByKey.values()]
    .filter((role) => role !== null)
    .sort(compareRoles);
  return roles.map((role) => ({
    ...role,
    key: getSignerKey(role),
    label: formatUniqueLabel(role, roles),
    isEnabled: enabledKeys.has(getSignerKey(role)),
  }));
}

export function listEnabledSigners(fields: DraftField[]): Signer[] {
  return listSigners(fields).filter((signer) => signer.isEnabled);
}

/** Lists who can be added: the first unused index of each role. */
export function listAddableSigners(signers: Signer[]): SignerRole[] {
  function createRole(
    role: SignerRole["role"],
    roleLabel: string | null,
  ): SignerRole {
    const added = { role, roleIndex: 1, roleLabel };
    while (signers.some((signer) => isSameSigner(signer, added)))
      added.roleIndex += 1;
    return added;
  }
  return [
    createRole("buyer", null),
    createRole("seller", null),
    ...OTHER_ROLE_LABELS.map((label) => createRole("other", label)),
  ];
}

/** Lists the signers and, since most deals have them, two buyers and two sellers. */
export function listAssignableSigners(signers: Signer[]): Signer[] {
  const suggestions = listAddableSigners(signers)
    .filter(({ role, roleIndex }) => role !== "other" && roleIndex <= 2)
    .map((role) => ({
      ...role,
      key: getSignerKey(role),
      label: formatRole(role),
      isEnabled: false,
    }));
  return [...signers, ...suggestions].sort(compareRoles);
}

/** Chooses the signer of a new field: `preferred` if enabled, else the first who is. */
export function chooseDefaultSigner(
  fields: DraftField[],
  preferred?: Assignment,
): Assignment {
  const signers = listEnabledSigners(fields);
  const match = signers.find(
    (signer) => preferred && isSameSigner(signer, preferred),
  );
  return pickAssignment(match ?? signers[0] ?? FIRST_BUYER);
}
