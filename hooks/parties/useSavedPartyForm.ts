import { useEffect, useEffectEvent, useRef, useState } from "react";
import type { Document, Field } from "@/api/generated/types.gen";
import { useAutosave } from "@/hooks/autosave/useAutosave";
import { useSaveParties } from "@/hooks/queries/useParties";
import type { SaveState } from "@/services/autosave/saveQueue";
import type { PartyChangeLog } from "@/services/parties/changeLogFormat";
import {
  createPartiesUpdate,
  createPartyForm,
  matchPartiesToFields,
  type PartyForm,
} from "@/services/parties/partyForm";

export type SavedPartyForm = {
  form: PartyForm;
  saveState: SaveState;
  updateForm: (update: (form: PartyForm) => PartyForm) => void;
  /** Resolves to whether the server has the current form. */
  saveForm: () => Promise<boolean>;
  discardEdits: () => void;
};

/** The parties as typed. Every change is saved, one request at a time. */
export function useSavedPartyForm(
  document: Document,
  fields: Field[],
  changeLog: PartyChangeLog,
): SavedPartyForm {
  const saveParties = useSaveParties(document.id);
  const [savedForm] = useState(() => createPartyForm(document, fields));
  const [form, setForm] = useState(() =>
    matchPartiesToFields(changeLog.applyChanges(savedForm), fields),
  );
  const latestForm = useRef(form);
  const autosave = useAutosave(changeLog, (value) =>
    saveParties(createPartiesUpdate(value)),
  );

  const resumeEdits = useEffectEvent(() =>
    autosave.resumeEdits(savedForm, latestForm.current),
  );
  useEffect(() => resumeEdits(), []);

  return {
    form,
    saveState: autosave.saveState,
    updateForm: (update) => {
      latestForm.current = update(latestForm.current);
      setForm(latestForm.current);
      autosave.saveEdit(latestForm.current);
    },
    saveForm: () => {
      autosave.saveEdit(latestForm.current);
      return autosave.flushEdits();
    },
    discardEdits: autosave.discardEdits,
  };
}
