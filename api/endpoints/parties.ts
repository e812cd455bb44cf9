import { requestJson } from "@/api/client";
import type { PartyInput, PartyList } from "@/api/generated/types.gen";
import { zPartyList } from "@/api/generated/zod.gen";

export type PartiesUpdate = { parties: PartyInput[]; copyRecipients: string[] };

export function saveParties(
  documentId: string,
  update: PartiesUpdate,
): Promise<PartyList> {
  return requestJson(zPartyList, `/documents/${documentId}/parties`, {
    method: "put",
    json: update,
  });
}
