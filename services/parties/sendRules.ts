import * as z from "zod";
import type { Party, SendProblem } from "@/api/generated/types.gen";
import { emailAddressSchema, parseMailbox } from "@/services/emailAddress";
import type { DraftField } from "@/services/fields/draft";
import { compareReadingOrder } from "@/services/fields/geometry";
import { getSignerKey } from "@/services/fields/signers";
import type { SignerRole } from "@/services/roles";
import {
  type PartyDraft,
  type PartyInputName,
  pickSignerRole,
} from "./partyForm";
import { FIELD_NOUNS, formatPartyName, listEnabledFields } from "./roleChoices";
import { createSignBySchema } from "./signBy";

/** Where the agent corrects a problem. */
export type Fix =
  | { type: PartyInputName | "signature"; signer: SignerRole }
  | { type: "field"; fieldId: string }
  | { type: "parties" | "signBy" };

export type Problem = { message: string; fix: Fix };

export type SendDraft = {
  parties: PartyDraft[];
  fields: DraftField[];
  signBy: Date | null;
};

const partyRules = z.object({
  name: z.string().trim().min(1),
  email: emailAddressSchema,
  earlierPartyWithEmail: z.undefined(),
  signatureCount: z.number().min(1),
});

function listPartyProblems(
  party: PartyDraft,
  { parties, fields }: SendDraft,
): Problem[] {
  const email = parseMailbox(party.email)?.email;
  const earlierPartyWithEmail = parties
    .slice(0, parties.indexOf(party))
    .find((other) => email && parseMailbox(other.email)?.email === email);
  const signatureCount = listEnabledFields(fields, party).filter(
    ({ type }) => type === "signature",
  ).length;
  const { error } = partyRules.safeParse({
    ...party,
    earlierPartyWithEmail,
    signatureCount,
  });
  if (!error) return [];

  const name = formatPartyName(fields, party);
  const signer = pickSignerRole(party);
  return error.issues.map(({ path: [rule] }): Problem => {
    switch (rule) {
      case "name":
        return {
          message: `Enter a name for ${name}.`,
          fix: { type: "name", signer },
        };
      case "email":
        return {
          message: `Enter an email for ${name}, like name@example.com.`,
          fix: { type: "email", signer },
        };
      case "earlierPartyWithEmail":
        return {
          message: `${formatPartyName(fields, earlierPartyWithEmail ?? party)} already uses this address. If they share a mailbox, try ${email?.replace("@", "+2@")}.`,
          fix: { type: "email", signer },
        };
      default:
        return {
          message: `${name} has no signature field.`,
          fix: { type: "signature", signer },
        };
    }
  });
}

function describeUnassignedField({ type, page }: DraftField): string {
  return type === "initials"
    ? `The initials on page ${page} have no signer.`
    : `The ${FIELD_NOUNS[type][0]} on page ${page} has no signer.`;
}

function listFieldProblems({ parties, fields }: SendDraft): Problem[] {
  const partyKeySchema = z.enum(parties.map(getSignerKey));
  return fields
    .filter(
      (field) =>
        field.enabled && !partyKeySchema.safeParse(getSignerKey(field)).success,
    )
    .sort(compareReadingOrder)
    .map((field) => ({
      message: describeUnassignedField(field),
      fix: { type: "field", fieldId: field.id },
    }));
}

function listDocumentProblems(draft: SendDraft, now: Date): Problem[] {
  const documentRules = z.object({
    parties: z.array(z.unknown()).min(1, "Add at least one person to sign."),
    signBy: createSignBySchema(now).nullable(),
  });
  const issues = documentRules.safeParse(draft).error?.issues ?? [];
  return issues.map(({ message, path: [rule] }) => ({
    message,
    fix: { type: rule === "signBy" ? "signBy" : "parties" },
  }));
}

/** Returns every reason why the draft cannot be sent. The server applies the same rules. */
export function listSendProblems(draft: SendDraft, now: Date): Problem[] {
  return [
    ...listFieldProblems(draft),
    ...draft.parties.flatMap((party) => listPartyProblems(party, draft)),
    ...listDocumentProblems(draft, now),
  ];
}

export function convertServerProblem(
  { code, message, fieldId, partyId }: SendProblem,
  parties: Party[],
): Problem {
  if (fieldId) return { message, fix: { type: "field", fieldId } };
  const party = parties.find(({ id }) => id === partyId);
  if (!party) return { message, fix: { type: "parties" } };

  const signer = pickSignerRole(party);
  if (code === "missing_signature")
    return { message, fix: { type: "signature", signer } };
  return {
    message,
    fix: { type: code === "missing_name" ? "name" : "email", signer },
  };
}

/** Whether the message belongs under a party's input. */
export function isInputProblem({ fix }: Problem): boolean {
  return fix.type === "name" || fix.type === "email";
}
