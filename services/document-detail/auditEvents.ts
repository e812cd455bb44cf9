import type { AuditEvent } from "@/api/generated/types.gen";

type EventDescription = { title: string; detail?: string };

function describeResend({ partyName, metadata }: AuditEvent): EventDescription {
  const { correctionOnly, previousEmail, previousName, email } = metadata;
  const changes = [
    previousName && `Name changed from ${previousName}.`,
    previousEmail && `Email changed from ${previousEmail} to ${email}.`,
  ];
  return {
    title: correctionOnly
      ? `You corrected ${partyName}’s details`
      : `You resent the link to ${partyName}`,
    detail: changes.filter(Boolean).join(" ") || undefined,
  };
}

export function describeAuditEvent(event: AuditEvent): EventDescription {
  const { type, partyName, metadata, ip } = event;
  const actor = partyName && metadata.channel !== "agent" ? partyName : "You";
  const reason = metadata.reason && `“${metadata.reason}”`;
  const channel =
    metadata.channel === "in_person" ? "In person, on your phone" : undefined;

  switch (type) {
    case "created":
      return { title: "You created it" };
    case "sent":
      return { title: "You sent it" };
    case "viewed":
      return { title: `${actor} viewed`, detail: channel };
    case "signed":
      return { title: `${actor} signed`, detail: channel };
    case "declined":
      return { title: `${actor} declined`, detail: reason };
    case "downloaded":
      return { title: `${actor} downloaded it` };
    case "link_resent":
      return describeResend(event);
    case "reminder_sent":
      // Events that the server originates have no IP address.
      return {
        title: ip
          ? `You reminded ${partyName}`
          : `Automatic reminder to ${partyName}`,
      };
    case "completed":
      return { title: "Completed" };
    case "voided":
      return { title: "You voided it", detail: reason };
    case "expired":
      return { title: "Expired" };
  }
}
