import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { differenceInMinutes } from "date-fns/differenceInMinutes";
import { format } from "date-fns/format";
import { isSameYear } from "date-fns/isSameYear";

const MINUTES_PER_HOUR = 60;
/** Shortly after midnight, "2 h ago" is more useful than "Yesterday". */
const RECENT_HOUR_COUNT = 6;

type Timestamp = string | Date;

/** "9:14 PM" */
function formatTime(timestamp: Timestamp): string {
  return format(timestamp, "h:mm a");
}

/** "Jan 24", with the year unless it is the current one. */
export function formatDate(timestamp: Timestamp, now: Date): string {
  return format(
    timestamp,
    isSameYear(timestamp, now) ? "MMM d" : "MMM d, yyyy",
  );
}

/** "Jan 10, 9:16 PM" */
export function formatDateTime(timestamp: Timestamp, now: Date): string {
  return `${formatDate(timestamp, now)}, ${formatTime(timestamp)}`;
}

/** "Just now", "18 min ago", "1 h ago", "Yesterday", then the date. */
export function formatRelativeTime(timestamp: Timestamp, now: Date): string {
  const minuteCount = differenceInMinutes(now, timestamp);
  if (minuteCount < 1) return "Just now";
  if (minuteCount < MINUTES_PER_HOUR) return `${minuteCount} min ago`;

  const hourCount = Math.floor(minuteCount / MINUTES_PER_HOUR);
  const dayCount = differenceInCalendarDays(now, timestamp);
  if (dayCount === 0 || hourCount < RECENT_HOUR_COUNT)
    return `${hourCount} h ago`;
  return dayCount === 1 ? "Yesterday" : formatDate(timestamp, now);
}

/** "today, 9:00 PM EST" or "Jan 12, 5:00 PM EST", in the phone's time zone. */
export function formatDeadline(timestamp: Timestamp, now: Date): string {
  const dayOffset = differenceInCalendarDays(timestamp, now);
  const day =
    ["yesterday", "today", "tomorrow"][dayOffset + 1] ??
    formatDate(timestamp, now);
  const time = new Date(timestamp).toLocaleTimeString("en-US", {
    hour: "numeric",
    minute: "2-digit",
    timeZoneName: "short",
  });
  return `${day}, ${time}`;
}
