import { getErrorMessage } from "@/api/errors";
import type {
  Contact,
  Document,
  Field,
  FieldList,
} from "@/api/generated/types.gen";
import { useSaveFields } from "@/hooks/queries/useFields";
import { useToast } from "@/hooks/useToast";
import { createDraft } from "@/services/fields/draft";
import { normalizeDraft } from "@/services/fields/edits";
import { setSignerEnabled } from "@/services/fields/participation";
import { isSameSigner, listSigners } from "@/services/fields/signers";
import type { PartyChangeLog } from "@/services/parties/changeLogFormat";
import {
  changePartyRole,
  type PartyDraft,
  removeParty,
  upsertParty,
} from "@/services/parties/partyForm";
import type { SignerRole } from "@/services/roles";
import { type PartyFocus, usePartyFocus } from "./usePartyFocus";
import { type SavedPartyForm, useSavedPartyForm } from "./useSavedPartyForm";

export type PartyEditor = SavedPartyForm & {
  fields: Field[];
  focus: PartyFocus;
  /** True while a role's fields are being enabled or disabled. */
  isChangingRoles: boolean;
  addParty: (signer: SignerRole, contact?: Contact) => Promise<void>;
  changeRole: (party: PartyDraft, signer: SignerRole) => Promise<void>;
  removeParty: (party: PartyDraft) => Promise<void>;
};

/** Keeps parties and fields consistent: a role's fields are enabled while it has a party. */
export function usePartyEditor(
  document: Document,
  fieldList: FieldList,
  changeLog: PartyChangeLog,
): PartyEditor {
  const { fields } = fieldList;
  const savedForm = useSavedPartyForm(document, fields, changeLog);
  const focus = usePartyFocus(savedForm.form.parties);
  const saveFields = useSaveFields(document.id);
  const showToast = useToast();

  /** Resolves to the resulting fields, or to null if they could not be saved. */
  async function setRoleEnabled(
    role: SignerRole,
    isEnabled: boolean,
  ): Promise<Field[] | null> {
    const signer = listSigners(fields).find((other) =>
      isSameSigner(other, role),
    );
    if (!signer || signer.isEnabled === isEnabled) return fields;
    try {
      const draft = normalizeDraft(
        setSignerEnabled(createDraft(fieldList), role, isEnabled),
      );
      return (await saveFields.mutateAsync(draft)).fields;
    } catch (error) {
      showToast({ tone: "error", message: getErrorMessage(error) });
      return null;
    }
  }

  return {
    ...savedForm,
    fields,
    focus,
    isChangingRoles: saveFields.isPending,
    async addParty(signer, contact) {
      if (!(await setRoleEnabled(signer, true))) return;
      savedForm.updateForm((form) => upsertParty(form, signer, contact));
      if (!contact?.name) focus.focusInput(signer, "name");
    },
    async changeRole(party, signer) {
      const savedFields = await setRoleEnabled(signer, true);
      if (!savedFields) return;
      savedForm.updateForm((form) =>
        changePartyRole(form, party, signer, savedFields),
      );
    },
    async removeParty(party) {
      if (!(await setRoleEnabled(party, false))) return;
      savedForm.updateForm((form) => removeParty(form, party));
    },
  };
}
