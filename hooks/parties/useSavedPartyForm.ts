import { useRef, useState } from "react";
import type { Document, Field } from "@/api/generated/types.gen";
import { useSaveParties } from "@/hooks/queries/useParties";
import { useSaveQueue } from "@/hooks/useSaveQueue";
import type { SaveState } from "@/services/fields/saveQueue";
import {
  createPartiesUpdate,
  createPartyForm,
  type PartyForm,
} from "@/services/parties/partyForm";

export type SavedPartyForm = {
  form: PartyForm;
  saveState: SaveState;
  updateForm: (update: (form: PartyForm) => PartyForm) => void;
  /** Resolves to whether the server has the current form. */
  saveForm: () => Promise<boolean>;
};

/** The parties as typed. Every change is saved, one request at a time. */
export function useSavedPartyForm(
  document: Document,
  fields: Field[],
): SavedPartyForm {
  const saveParties = useSaveParties(document.id);
  const [form, setForm] = useState(() => createPartyForm(document, fields));
  const latestForm = useRef(form);
  const { queue, saveState } = useSaveQueue((value: PartyForm) =>
    saveParties(createPartiesUpdate(value)),
  );

  return {
    form,
    saveState,
    updateForm: (update) => {
      latestForm.current = update(latestForm.current);
      setForm(latestForm.current);
      queue.enqueue(latestForm.current);
    },
    saveForm: () => {
      queue.enqueue(latestForm.current);
      return queue.flush();
    },
  };
}
