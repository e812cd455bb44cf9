import { requestJson } from "@/api/client";
import type { ContactList } from "@/api/generated/types.gen";
import { zContactList } from "@/api/generated/zod.gen";

export function searchContacts(
  search: string,
  signal: AbortSignal,
): Promise<ContactList> {
  return requestJson(zContactList, "/contacts", {
    searchParams: { search },
    signal,
  });
}
