import BadgeCheck from "lucide-react-native/icons/badge-check";
import Ban from "lucide-react-native/icons/ban";
import FilePenLine from "lucide-react-native/icons/file-pen-line";
import Hourglass from "lucide-react-native/icons/hourglass";
import ShieldAlert from "lucide-react-native/icons/shield-alert";
import type { ReactElement } from "react";
import type { Document } from "@/api/generated/types.gen";
import { describeCompletionEmails } from "@/services/document-detail/completion";
import { summarizeStatus } from "@/services/documents/status";
import OutcomeCard, { type OutcomeCardProps } from "./OutcomeCard";
import ProgressCard from "./ProgressCard";

export type StatusCardProps = { document: Document; now: Date };

function describeCompletion(document: Document): OutcomeCardProps {
  if (document.verificationStatus === "altered") {
    return {
      icon: ShieldAlert,
      tone: "error",
      title: "Altered",
      message:
        "The stored PDF no longer matches its seal. Use the copy from your completion email, and check it with Verify a copy.",
    };
  }
  return {
    icon: BadgeCheck,
    tone: "success",
    title: document.sealHash ? "Signed and sealed" : "Everyone has signed",
    message: describeCompletionEmails(document),
  };
}

function describeOutcome(document: Document): OutcomeCardProps {
  switch (document.status) {
    case "completed":
      return describeCompletion(document);
    case "voided":
      return {
        icon: Ban,
        tone: "muted",
        title: "Voided",
        message: document.voidReason
          ? `“${document.voidReason}”`
          : "The signing links no longer work.",
      };
    case "expired":
      return {
        icon: Hourglass,
        tone: "warning",
        title: "Expired",
        message:
          "The links ran out before everyone signed. Copy it to a new draft to send it again.",
      };
    default:
      return {
        icon: FilePenLine,
        tone: "muted",
        title: summarizeStatus(document).description,
        message:
          "Check the fields, add the parties and send. Until then, only you can see it.",
      };
  }
}

export default function StatusCard({
  document,
  now,
}: StatusCardProps): ReactElement {
  if (document.status === "sent")
    return <ProgressCard document={document} now={now} />;
  return <OutcomeCard {...describeOutcome(document)} />;
}
