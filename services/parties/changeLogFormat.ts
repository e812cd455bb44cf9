import * as z from "zod";
import { zContact, zRole } from "@/api/generated/zod.gen";
import type { ChangeLog, ChangeLogFormat } from "@/services/autosave/changeLog";
import { getSignerKey } from "@/services/fields/signers";
import {
  createPartiesUpdate,
  createPartyForm,
  isBlankParty,
  type PartyDraft,
  type PartyForm,
} from "./partyForm";

/** A party or a copy recipient. */
type Recipient = PartyDraft | { email: string };

export type PartyChangeLog = ChangeLog<PartyForm, Recipient>;

function isParty(recipient: Recipient): recipient is PartyDraft {
  return "role" in recipient;
}

export const PARTY_LOG_FORMAT: ChangeLogFormat<PartyForm, Recipient> = {
  name: "parties",
  itemSchema: z.union([
    zContact.extend({
      role: zRole,
      roleIndex: z.int(),
      roleLabel: z.string().nullable(),
      order: z.int(),
    }),
    zContact.pick({ email: true }).strict(),
  ]),
  getKey: (recipient) =>
    isParty(recipient)
      ? `party:${getSignerKey(recipient)}`
      : `copy:${recipient.email}`,
  listItems: (form) => {
    const { parties, copyRecipients } = createPartiesUpdate(form);
    return [
      ...parties.filter((party) => !isBlankParty(party)),
      ...copyRecipients.map((email) => ({ email })),
    ];
  },
  createValue: (recipients) =>
    createPartyForm(
      {
        parties: recipients.filter(isParty),
        copyRecipients: recipients.filter((recipient) => !isParty(recipient)),
      },
      [],
    ),
};
