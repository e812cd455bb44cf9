import type { FieldType, Markup } from "@/api/generated/types.gen";
import { generateId } from "@/services/generateId";
import {
  dissolveSingleOptionChoices,
  expandToChoices,
  isChoiceType,
} from "./choices";
import {
  type Box,
  type Draft,
  type DraftField,
  isField,
  isUncertain,
} from "./draft";
import { centerRect, getCenter, type PageRect, pickRect } from "./geometry";
import type { PageSize } from "./markupText";
import { getDefaultFieldSize } from "./newBoxes";
import { setSignerEnabled } from "./participation";
import {
  dissolveSharedBlanks,
  divideSharedBlanks,
  listUndividedParts,
} from "./sharedBlanks";
import { type Assignment, isSameSigner, pickAssignment } from "./signers";

/** Restores the invariants of shared blanks and choices. Runs after every edit. */
export function normalizeDraft(draft: Draft): Draft {
  return {
    ...draft,
    fields: dissolveSingleOptionChoices(divideSharedBlanks(draft.fields)),
  };
}

/** Editing a field also confirms it, so it is no longer dashed. */
export function updateFields(
  draft: Draft,
  ids: Iterable<string>,
  changes: Partial<DraftField>,
): Draft {
  const targetIds = new Set(ids);
  return {
    ...draft,
    fields: draft.fields.map((field) =>
      targetIds.has(field.id)
        ? {
            ...field,
            ...changes,
            confidence: isUncertain(field) ? 1 : field.confidence,
          }
        : field,
    ),
  };
}

export function confirmField(draft: Draft, id: string): Draft {
  return updateFields(draft, [id], {});
}

export function updateMarkup(
  draft: Draft,
  id: string,
  update: (markup: Markup) => Markup,
): Draft {
  return {
    ...draft,
    markups: draft.markups.map((markup) =>
      markup.id === id ? update(markup) : markup,
    ),
  };
}

export function addBoxes(draft: Draft, boxes: Box[]): Draft {
  return {
    ...draft,
    fields: [...draft.fields, ...boxes.filter(isField)],
    markups: [
      ...draft.markups,
      ...boxes.filter((box): box is Markup => !isField(box)),
    ],
  };
}

export function deleteBoxes(draft: Draft, ids: string[]): Draft {
  const targetIds = new Set(ids);
  return {
    ...draft,
    fields: dissolveSharedBlanks(draft.fields, targetIds).filter(
      (field) => !targetIds.has(field.id),
    ),
    markups: draft.markups.filter((markup) => !targetIds.has(markup.id)),
  };
}

/** A shared blank stays shared only while the box is the whole of it. */
export function setBoxRect(draft: Draft, box: Box, rect: PageRect): Draft {
  const position = { ...pickRect(rect), page: rect.page };
  if (!isField(box))
    return updateMarkup(draft, box.id, (markup) => ({
      ...markup,
      ...position,
    }));

  const partIds = listUndividedParts(draft.fields, box.id).map(
    (part) => part.id,
  );
  if (partIds.length > 0) return updateFields(draft, partIds, position);

  const fields = dissolveSharedBlanks(draft.fields, new Set([box.id]));
  return updateFields({ ...draft, fields }, [box.id], position);
}

/** Assigns the fields, with the other options of their choices, and enables `signer`. */
export function assignFields(
  draft: Draft,
  ids: string[],
  signer: Assignment,
): Draft {
  const targetIds = expandToChoices(draft.fields, ids);
  const reassignedIds = draft.fields
    .filter(
      (field) =>
        targetIds.has(field.id) &&
        field.role !== null &&
        !isSameSigner(field, signer),
    )
    .map((field) => field.id);
  const fields = dissolveSharedBlanks(draft.fields, new Set(reassignedIds));
  const assigned = updateFields(
    { ...draft, fields },
    targetIds,
    pickAssignment(signer),
  );
  return setSignerEnabled(assigned, signer, true);
}

/** The box takes the new type's size unless the form or the agent has sized it. */
export function changeFieldType(
  draft: Draft,
  field: DraftField,
  type: FieldType,
  page: PageSize,
): Draft {
  if (type === field.type) return draft;

  const defaultSize = getDefaultFieldSize(field.type, page);
  const hasDefaultSize = field.w === defaultSize.w && field.h === defaultSize.h;
  const involvesCheckbox = type === "checkbox" || field.type === "checkbox";
  return updateFields(draft, [field.id], {
    type,
    choiceGroup: isChoiceType(type) ? field.choiceGroup : null,
    required: involvesCheckbox ? type !== "checkbox" : field.required,
    ...((hasDefaultSize || involvesCheckbox) &&
      centerRect(getDefaultFieldSize(type, page), getCenter(field))),
  });
}

export function createChoice(draft: Draft, ids: string[]): Draft {
  return updateFields(draft, ids, {
    choiceGroup: generateId(),
    required: false,
  });
}

export function dissolveChoices(draft: Draft, ids: string[]): Draft {
  return updateFields(draft, expandToChoices(draft.fields, ids), {
    choiceGroup: null,
    required: false,
  });
}
