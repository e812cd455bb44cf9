// One blank can serve several people: "Initials of Buyer(s)". Its parts are
// fields with one `sharedGroup`, side by side, and the blank is their union.
import type { Rect } from "@/api/generated/types.gen";
import { generateId } from "@/services/generateId";
import type { DraftField } from "./draft";
import { constrainToPage, getBoundingRect } from "./geometry";
import { type FieldGroup, groupFields } from "./groupFields";
import { getEnabledSectionNames } from "./participation";
import {
  isSameSigner,
  listEnabledSigners,
  pickAssignment,
  type Signer,
} from "./signers";

/** The gap between two parts, as a fraction of a part's width. */
const GAP_RATIO = 0.05;
const TOLERANCE = 1e-6;

function getPartRect(blank: Rect, index: number, count: number): Rect {
  const w = blank.w / (count + (count - 1) * GAP_RATIO);
  return constrainToPage({
    ...blank,
    x: blank.x + index * w * (1 + GAP_RATIO),
    w,
  });
}

/** Ignores rounding error, so that dividing twice changes nothing. */
function positionPart(part: DraftField, rect: Rect): DraftField {
  const isInPosition = (["x", "y", "w", "h"] as const).every(
    (key) => Math.abs(part[key] - rect[key]) < TOLERANCE,
  );
  return isInPosition ? part : { ...part, ...rect };
}

function divideBlank(parts: FieldGroup, signers: Signer[]): DraftField[] {
  const [template] = parts;
  const blank = getBoundingRect(parts);
  const owners = signers.filter(
    ({ role, roleLabel }) =>
      role === template.role &&
      (role !== "other" || roleLabel === template.roleLabel),
  );
  const addedParts = owners
    .filter((owner) => !parts.some((part) => isSameSigner(part, owner)))
    .map((owner) => ({
      ...template,
      ...pickAssignment(owner),
      id: generateId(),
      enabled: true,
    }));
  const allParts = [...parts, ...addedParts].sort(
    (a, b) => (a.roleIndex ?? 1) - (b.roleIndex ?? 1),
  );
  const enabledParts = allParts.filter((part) => part.enabled);
  // A disabled part spans the blank, which keeps its signer's chip and the union.
  return allParts.map((part) =>
    positionPart(
      part,
      part.enabled
        ? getPartRect(blank, enabledParts.indexOf(part), enabledParts.length)
        : blank,
    ),
  );
}

/** Gives every enabled signer of a shared blank's role an equal part of it. */
export function divideSharedBlanks(fields: DraftField[]): DraftField[] {
  const signers = listEnabledSigners(fields);
  const sectionNames = getEnabledSectionNames(fields);
  const groups = groupFields(fields, (field) => field.sharedGroup);
  return fields.flatMap((field) => {
    const parts =
      field.sharedGroup === null ? undefined : groups.get(field.sharedGroup);
    if (!parts) return field;
    if (parts[0] !== field) return [];
    return divideBlank(parts, sectionNames.has(field.section) ? signers : []);
  });
}

/**
 * Turns the blanks that contain `ids` into ordinary fields, so that the next
 * division does not revert an edit to one part.
 */
export function dissolveSharedBlanks(
  fields: DraftField[],
  ids: Set<string>,
): DraftField[] {
  const groups = new Set(
    fields
      .filter((field) => ids.has(field.id))
      .map((field) => field.sharedGroup),
  );
  return fields.flatMap((field) => {
    if (field.sharedGroup === null || !groups.has(field.sharedGroup))
      return field;
    return field.enabled ? { ...field, sharedGroup: null } : [];
  });
}

/** Lists all parts of the blank if `id` is its only enabled one, else nothing. */
export function listUndividedParts(
  fields: DraftField[],
  id: string,
): DraftField[] {
  const sharedGroup = fields.find((field) => field.id === id)?.sharedGroup;
  const parts = fields.filter(
    (field) => sharedGroup && field.sharedGroup === sharedGroup,
  );
  return parts.some((part) => part.enabled && part.id !== id) ? [] : parts;
}
