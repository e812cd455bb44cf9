import { useState } from "react";
import { Keyboard } from "react-native";
import { getSignerKey, isSameSigner } from "@/services/fields/signers";
import {
  findIncompleteInput,
  type PartyDraft,
  type PartyInputName,
} from "@/services/parties/partyForm";
import type { SignerRole } from "@/services/roles";

/** Each request is a new object, so that repeating one focuses the input again. */
type FocusRequest = { partyKey: string; input: PartyInputName };

export type PartyFocus = {
  request: FocusRequest | null;
  /**
   * The parties edited since the keyboard opened, the current one last. Their cards
   * stay expanded, because collapsing one would move the focused input.
   */
  editedKeys: string[];
  markEdited: (signer: SignerRole) => void;
  focusInput: (signer: SignerRole, input: PartyInputName) => void;
  /** Focuses the next incomplete party after `signer`, or ends editing. */
  focusNextParty: (signer: SignerRole) => void;
};

function createFirstRequest(parties: PartyDraft[]): FocusRequest | null {
  for (const party of parties) {
    const input = findIncompleteInput(party);
    if (input) return { partyKey: getSignerKey(party), input };
  }
  return null;
}

export function usePartyFocus(parties: PartyDraft[]): PartyFocus {
  const [request, setRequest] = useState(() => createFirstRequest(parties));
  const [editedKeys, setEditedKeys] = useState<string[]>([]);

  function markEdited(signer: SignerRole): void {
    const editedKey = getSignerKey(signer);
    setEditedKeys((keys) => [
      ...keys.filter((key) => key !== editedKey),
      editedKey,
    ]);
  }

  return {
    request,
    editedKeys,
    markEdited,
    focusInput: (signer, input) => {
      markEdited(signer);
      setRequest({ partyKey: getSignerKey(signer), input });
    },
    focusNextParty: (signer) => {
      const index = parties.findIndex((party) => isSameSigner(party, signer));
      const nextRequest = createFirstRequest(parties.slice(index + 1));
      setRequest(nextRequest);
      if (nextRequest) return;
      Keyboard.dismiss();
      setEditedKeys([]);
    },
  };
}
