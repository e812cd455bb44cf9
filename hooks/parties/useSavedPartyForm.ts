import { useEffect, useRef, useState } from "react";
import { isTransientError } from "@/api/errors";
import type { Document, Field } from "@/api/generated/types.gen";
import { useSaveParties } from "@/hooks/queries/useParties";
import { useIsOnline } from "@/hooks/useIsOnline";
import { SaveQueue, type SaveState } from "@/services/fields/saveQueue";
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
  const isOnline = useIsOnline();
  const [form, setForm] = useState(() => createPartyForm(document, fields));
  const latestForm = useRef(form);
  const [saveState, setSaveState] = useState<SaveState>({ status: "saved" });
  const [queue] = useState(
    () =>
      new SaveQueue<PartyForm>({
        save: (value) => saveParties(createPartiesUpdate(value)),
        isRetryable: isTransientError,
        onStateChange: setSaveState,
      }),
  );

  useEffect(() => {
    if (isOnline) void queue.flush();
  }, [isOnline, queue]);
  useEffect(() => () => queue.clear(), [queue]);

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
