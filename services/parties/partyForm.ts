import type { Contact } from "@/api/generated/types.gen";
import { parseMailbox } from "@/services/emailAddress";
import type { DraftField } from "@/services/fields/draft";
import { isSameSigner, listEnabledSigners } from "@/services/fields/signers";
import type { SignerRole } from "@/services/roles";

/** `name` and `email` are exactly as typed. */
export type PartyDraft = SignerRole & Contact & { order: number };
export type PartyInputName = keyof Contact;

export type PartyForm = {
  parties: PartyDraft[];
  copyRecipients: string[];
  /** While false, each party's `order` is ignored. */
  isOrdered: boolean;
};

const ROLE_SEQUENCE: SignerRole["role"][] = ["buyer", "seller", "other"];
const BLANK_CONTACT: Contact = { name: "", email: "" };

export function pickSignerRole({
  role,
  roleIndex,
  roleLabel,
}: SignerRole): SignerRole {
  return { role, roleIndex, roleLabel };
}

export function isBlankParty({ name, email }: Contact): boolean {
  return name.trim() === "" && email.trim() === "";
}

export function findIncompleteInput({
  name,
  email,
}: Contact): PartyInputName | null {
  if (name.trim() === "") return "name";
  return parseMailbox(email) ? null : "email";
}

export function findParty(
  form: PartyForm,
  signer: SignerRole,
): PartyDraft | undefined {
  return form.parties.find((party) => isSameSigner(party, signer));
}

/** Updates the party with the role of `signer`, adding it if there is none. */
export function upsertParty(
  form: PartyForm,
  signer: SignerRole,
  changes: Partial<Contact & { order: number }> = {},
): PartyForm {
  const party = findParty(form, signer) ?? {
    ...pickSignerRole(signer),
    ...BLANK_CONTACT,
    order: form.parties.length + 1,
  };
  const parties = [
    ...removeParty(form, signer).parties,
    { ...party, ...changes },
  ].sort(
    (a, b) =>
      ROLE_SEQUENCE.indexOf(a.role) - ROLE_SEQUENCE.indexOf(b.role) ||
      a.roleIndex - b.roleIndex,
  );
  return { ...form, parties };
}

export function removeParty(form: PartyForm, signer: SignerRole): PartyForm {
  return {
    ...form,
    parties: form.parties.filter((party) => !isSameSigner(party, signer)),
  };
}

/** Gives every role that has fields a party, and drops the blank parties that have none. */
export function matchPartiesToFields(
  form: PartyForm,
  fields: DraftField[],
): PartyForm {
  const signers = listEnabledSigners(fields);
  const parties = form.parties.filter(
    (party) =>
      !isBlankParty(party) ||
      signers.some((signer) => isSameSigner(signer, party)),
  );
  return signers.reduce((result, signer) => upsertParty(result, signer), {
    ...form,
    parties,
  });
}

export function createPartyForm(
  document: { parties: PartyDraft[]; copyRecipients: { email: string }[] },
  fields: DraftField[],
): PartyForm {
  const parties = document.parties.map((party) => ({
    ...pickSignerRole(party),
    name: party.name,
    email: party.email,
    order: party.order,
  }));
  const copyRecipients = document.copyRecipients.map(({ email }) => email);
  const isOrdered = new Set(parties.map(({ order }) => order)).size > 1;
  return matchPartiesToFields({ parties, copyRecipients, isOrdered }, fields);
}

/** Moves a person to another role, swapping with whoever has it. Fields stay with their role. */
export function changePartyRole(
  form: PartyForm,
  party: PartyDraft,
  target: SignerRole,
  fields: DraftField[],
): PartyForm {
  const { name, email } = findParty(form, target) ?? BLANK_CONTACT;
  const vacatedForm = upsertParty(form, party, { name, email });
  const movedForm = upsertParty(vacatedForm, target, {
    name: party.name,
    email: party.email,
  });
  return matchPartiesToFields(movedForm, fields);
}

export function setOrdered(form: PartyForm, isOrdered: boolean): PartyForm {
  const parties = form.parties.map((party, index) => ({
    ...party,
    order: index + 1,
  }));
  return { ...form, parties, isOrdered };
}

/** Text pasted as `Name <address>` fills both inputs, whichever one receives it. */
export function applyTypedText(
  contact: Contact,
  input: PartyInputName,
  text: string,
): Partial<Contact> {
  const mailbox = text.includes("<") ? parseMailbox(text) : null;
  if (!mailbox) return { [input]: text };
  const keptName = input === "email" ? contact.name.trim() : "";
  return { name: keptName || mailbox.name, email: mailbox.email };
}

export function createPartiesUpdate({
  parties,
  copyRecipients,
  isOrdered,
}: PartyForm): Omit<PartyForm, "isOrdered"> {
  return {
    parties: parties.map((party) => ({
      ...party,
      email: parseMailbox(party.email)?.email ?? party.email,
      order: isOrdered ? party.order : 1,
    })),
    copyRecipients,
  };
}
