import { differenceInHours } from "date-fns/differenceInHours";
import type { DocumentSummary } from "@/api/generated/types.gen";
import type { Tone } from "@/constants/theme";
import { formatDeadline } from "./time";

const URGENT_HOUR_COUNT = 6;

export type DeadlineLabel = { text: string; tone: Tone };

/** Null unless the document is out for signing and has a "Sign by" time. */
export function getDeadlineLabel(
  { status, signBy }: Pick<DocumentSummary, "status" | "signBy">,
  now: Date,
): DeadlineLabel | null {
  if (status !== "sent" || !signBy) return null;
  const deadline = formatDeadline(signBy, now);
  if (new Date(signBy) <= now)
    return { text: `Was due ${deadline}`, tone: "error" };
  const isUrgent = differenceInHours(signBy, now) < URGENT_HOUR_COUNT;
  return { text: `Sign by ${deadline}`, tone: isUrgent ? "warning" : "muted" };
}
