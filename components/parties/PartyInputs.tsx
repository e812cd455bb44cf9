import { type ReactElement, useEffect, useRef } from "react";
import type { TextInput } from "react-native";
import type { Contact } from "@/api/generated/types.gen";
import TextField, { type TextFieldProps } from "@/components/common/TextField";
import type { PartyEditor } from "@/hooks/parties/usePartyEditor";
import { getSignerKey, isSameSigner } from "@/services/fields/signers";
import {
  applyTypedText,
  findIncompleteInput,
  type PartyDraft,
  type PartyInputName,
  upsertParty,
} from "@/services/parties/partyForm";
import type { Problem } from "@/services/parties/sendRules";
import ContactSuggestions from "./ContactSuggestions";
import { EMAIL_INPUT_PROPS, NAME_INPUT_PROPS } from "./contactInputProps";
import DomainHint from "./DomainHint";

export type PartyInputsProps = {
  party: PartyDraft;
  roleLabel: string;
  editor: PartyEditor;
  problems: Problem[];
};

export default function PartyInputs({
  party,
  roleLabel,
  editor: { form, focus, updateForm },
  problems,
}: PartyInputsProps): ReactElement {
  const nameRef = useRef<TextInput>(null);
  const emailRef = useRef<TextInput>(null);
  const partyKey = getSignerKey(party);
  const focusRequest =
    focus.request?.partyKey === partyKey ? focus.request : null;
  const laterParties = form.parties.slice(form.parties.indexOf(party) + 1);

  useEffect(() => {
    if (focusRequest)
      (focusRequest.input === "name" ? nameRef : emailRef).current?.focus();
  }, [focusRequest]);

  function changeParty(changes: Partial<Contact>): void {
    focus.markEdited(party);
    updateForm((current) => upsertParty(current, party, changes));
  }

  function getInputProps(input: PartyInputName): Partial<TextFieldProps> {
    return {
      value: party[input],
      autoFocus: focusRequest?.input === input,
      error: problems.find(
        ({ fix }) => fix.type === input && isSameSigner(fix.signer, party),
      )?.message,
      onFocus: () => focus.markEdited(party),
      onChangeText: (text) => changeParty(applyTypedText(party, input, text)),
    };
  }

  return (
    <>
      <TextField
        {...NAME_INPUT_PROPS}
        {...getInputProps("name")}
        ref={nameRef}
        aria-label={`${roleLabel} full name`}
        onSubmitEditing={() => emailRef.current?.focus()}
      />
      {focus.editedKeys.at(-1) === partyKey && (
        <ContactSuggestions
          search={party.email || party.name}
          excludedEmails={form.parties.map(({ email }) => email)}
          onSelect={(contact) => {
            changeParty(contact);
            focus.focusNextParty(party);
          }}
        />
      )}
      <TextField
        {...EMAIL_INPUT_PROPS}
        {...getInputProps("email")}
        ref={emailRef}
        aria-label={`${roleLabel} email`}
        enterKeyHint={laterParties.some(findIncompleteInput) ? "next" : "done"}
        submitBehavior="submit"
        onSubmitEditing={() => focus.focusNextParty(party)}
      />
      <DomainHint
        email={party.email}
        onAccept={(email) => changeParty({ email })}
      />
    </>
  );
}
