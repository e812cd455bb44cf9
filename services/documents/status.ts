import type {
  DocumentStatus,
  DocumentSummary,
  Party,
} from "@/api/generated/types.gen";
import type { Tone } from "@/constants/theme";
import { getFirstName, joinNames } from "@/services/names";

const MAX_LISTED_NAME_COUNT = 3;

export type StatusSource = Pick<
  DocumentSummary,
  "status" | "parties" | "verificationStatus"
>;

type StatusSummary = {
  /** The text of the status chip. */
  label: string;
  tone: Tone;
  /** What the document is waiting for, or how it ended. */
  description: string;
};

const SUMMARIES: Record<Exclude<DocumentStatus, "sent">, StatusSummary> = {
  draft: { label: "Draft", tone: "muted", description: "Not sent yet" },
  detecting: {
    label: "Draft",
    tone: "muted",
    description: "Finding where to sign…",
  },
  ready: { label: "Draft", tone: "muted", description: "Not sent yet" },
  completed: {
    label: "Completed",
    tone: "success",
    description: "Signed and sealed",
  },
  voided: { label: "Voided", tone: "muted", description: "You voided it" },
  expired: {
    label: "Expired",
    tone: "warning",
    description: "Not signed in time",
  },
};

export function isDraft(status: DocumentStatus): boolean {
  return status === "draft" || status === "detecting" || status === "ready";
}

export function countSignedParties(parties: Party[]): number {
  return parties.filter((party) => party.status === "signed").length;
}

export function summarizeStatus({
  status,
  parties,
  verificationStatus,
}: StatusSource): StatusSummary {
  if (verificationStatus === "altered") {
    return {
      label: "Altered",
      tone: "error",
      description: "Changed since sealing",
    };
  }
  if (status !== "sent") return SUMMARIES[status];
  const unsignedParties = parties.filter((party) => party.status !== "signed");
  return findProblem(unsignedParties) ?? summarizeWaiting(unsignedParties);
}

/** The most serious reason why the agent must act before signing can continue. */
function findProblem(unsignedParties: Party[]): StatusSummary | null {
  const declined = unsignedParties.find((party) => party.status === "declined");
  if (declined) {
    return {
      label: "Declined",
      tone: "error",
      description: `${declined.name} declined to sign`,
    };
  }
  const unreached = unsignedParties.find(
    (party) => party.mailState === "failed",
  );
  if (unreached) {
    return {
      label: "Check email",
      tone: "error",
      description: `Email to ${unreached.name} didn’t go through`,
    };
  }
  const expired = unsignedParties.find((party) => party.isLinkExpired);
  if (expired) {
    return {
      label: "Link expired",
      tone: "warning",
      description: `${expired.name} needs a new link`,
    };
  }
  return null;
}

function summarizeWaiting(unsignedParties: Party[]): StatusSummary {
  const currentParties = unsignedParties.filter((party) => party.canSign);
  if (currentParties.some((party) => party.isAgent)) {
    return {
      label: "Your turn",
      tone: "accent",
      description: "Waiting for you",
    };
  }
  return {
    label: "Sent",
    tone: "info",
    description: describeWaiting(currentParties),
  };
}

function describeWaiting(parties: Party[]): string {
  const [firstParty, ...otherParties] = parties;
  if (!firstParty) return "Waiting for signatures";
  if (otherParties.length === 0) {
    return firstParty.status === "viewed"
      ? `${firstParty.name} viewed it`
      : `Waiting for ${firstParty.name}`;
  }
  const names =
    parties.length > MAX_LISTED_NAME_COUNT
      ? [getFirstName(firstParty.name), `${otherParties.length} others`]
      : parties.map((party) => getFirstName(party.name));
  return `Waiting for ${joinNames(names)}`;
}
