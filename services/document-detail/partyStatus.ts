import type {
  DocumentStatus,
  MailState,
  Party,
} from "@/api/generated/types.gen";
import type { Tone } from "@/constants/theme";
import { formatDateTime } from "@/services/documents/time";

type PartyStatusSummary = {
  label: string;
  tone: Tone;
  detail: string | null;
};

export const MAIL_STATE_TEXT: Record<MailState, string> = {
  queued: "Sending email…",
  sent: "Email sent",
  failed: "Email didn’t go through",
};

export function summarizePartyStatus(
  party: Party,
  documentStatus: DocumentStatus,
  now: Date,
): PartyStatusSummary {
  const lastActionAt = party.signedAt ?? party.declinedAt ?? party.viewedAt;
  const time = lastActionAt && formatDateTime(lastActionAt, now);

  if (party.status === "signed") {
    return {
      label: "Signed",
      tone: "success",
      detail: party.signedInPerson ? `${time} · In person` : time,
    };
  }
  if (party.status === "declined")
    return { label: "Declined", tone: "error", detail: time };
  if (documentStatus !== "sent")
    return {
      label: "Not signed",
      tone: "muted",
      detail: time && `Viewed ${time}`,
    };
  if (party.isLinkExpired)
    return {
      label: "Link expired",
      tone: "error",
      detail: time && `Viewed ${time}`,
    };
  if (party.status === "viewed") {
    return {
      label: "Viewed",
      tone: "warning",
      detail: party.mailState === "queued" ? MAIL_STATE_TEXT.queued : time,
    };
  }
  return {
    label: "Pending",
    tone: "muted",
    detail: party.mailState
      ? MAIL_STATE_TEXT[party.mailState]
      : "Emailed when it’s their turn",
  };
}

export type PartyAction =
  "remind" | "resend" | "fixEmail" | "editDetails" | "signInPerson";

/** What the agent can do for a party of a sent document, most useful first. */
export function listPartyActions(party: Party): PartyAction[] {
  if (party.status === "signed") return [];
  if (party.mailState === null) return ["editDetails"];
  if (!party.canSign || party.isAgent) return ["resend"];
  if (party.mailState === "failed") return ["fixEmail", "signInPerson"];
  return party.isLinkExpired
    ? ["resend", "signInPerson"]
    : ["remind", "resend", "signInPerson"];
}
