import type { Document } from "@/api/generated/types.gen";
import { formatCount } from "@/services/formatCount";
import { getFirstName, joinNames } from "@/services/names";

const MAX_LISTED_NAME_COUNT = 4;
const HASH_GROUP_PATTERN = /.{1,8}/g;

/** Says who has the sealed PDF, counting only the emails that the mail server accepted. */
export function describeCompletionEmails({
  parties,
  sealHash,
}: Pick<Document, "parties" | "sealHash">): string {
  if (!sealHash) return "Sealing the PDF. This takes a few seconds.";
  if (parties.some(({ mailState }) => mailState === "queued"))
    return "Emailing the sealed PDF to everyone…";

  const names = parties
    .filter(({ isAgent, mailState }) => !isAgent && mailState === "sent")
    .map(({ name }) => getFirstName(name));
  const recipients =
    names.length > MAX_LISTED_NAME_COUNT
      ? [formatCount(names.length, "signer")]
      : names;
  return `Emailed to ${joinNames([...recipients, "you"])}`;
}

/** Groups of eight characters are easier to compare by eye. */
export function formatHash(hash: string): string {
  return hash.match(HASH_GROUP_PATTERN)?.join(" ") ?? hash;
}
