import { addDays } from "date-fns/addDays";
import { addHours } from "date-fns/addHours";
import { roundToNearestMinutes } from "date-fns/roundToNearestMinutes";
import { setHours } from "date-fns/setHours";
import { startOfDay } from "date-fns/startOfDay";
import * as z from "zod";

const LINK_LIFETIME_DAYS = 14;
const EVENING_HOUR = 21;
const END_OF_BUSINESS_HOUR = 17;
const NOON_HOUR = 12;

type SignByChoice = { label: string; date: Date };

function getLocalHour(now: Date, dayOffset: number, hour: number): Date {
  return setHours(startOfDay(addDays(now, dayOffset)), hour);
}

export function getDefaultSignBy(now: Date): Date {
  return getLocalHour(now, 1, END_OF_BUSINESS_HOUR);
}

/** Ascending. "Tonight" is omitted once it is less than two hours away. */
export function listSignByChoices(now: Date): SignByChoice[] {
  const earliestDate = roundToNearestMinutes(addHours(now, 2), {
    nearestTo: 5,
    roundingMethod: "ceil",
  });
  const laterChoices = [
    { label: "Tonight, 9 PM", date: getLocalHour(now, 0, EVENING_HOUR) },
    { label: "Tomorrow, noon", date: getLocalHour(now, 1, NOON_HOUR) },
    { label: "Tomorrow, 5 PM", date: getDefaultSignBy(now) },
    { label: "In 3 days", date: getLocalHour(now, 3, END_OF_BUSINESS_HOUR) },
  ];
  return [
    { label: "In 2 hours", date: earliestDate },
    ...laterChoices.filter(({ date }) => date > earliestDate),
  ];
}

export function createSignBySchema(now: Date): z.ZodDate {
  return z
    .date()
    .min(now, "That “Sign by” time has passed. Choose a later one.")
    .max(
      addHours(now, LINK_LIFETIME_DAYS * 24),
      `Links last ${LINK_LIFETIME_DAYS} days, so choose a “Sign by” time before then.`,
    );
}
