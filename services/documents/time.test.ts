import { formatDeadline, formatRelativeTime } from "./time";

const NOW = new Date("2027-01-10T21:00:00-05:00");

test.each([
  ["2027-01-10T21:02:00-05:00", "Just now"],
  ["2027-01-10T20:42:00-05:00", "18 min ago"],
  ["2027-01-10T08:00:00-05:00", "13 h ago"],
  ["2027-01-09T23:00:00-05:00", "Yesterday"],
  ["2027-01-03T12:00:00-05:00", "Jan 3"],
  ["2026-12-30T12:00:00-05:00", "Dec 30, 2026"],
])("formats the event time %s as %j", (timestamp, expected) => {
  expect(formatRelativeTime(timestamp, NOW)).toBe(expected);
});

test("counts hours across midnight while the event is recent", () => {
  expect(
    formatRelativeTime(
      "2027-01-09T23:00:00-05:00",
      new Date("2027-01-10T01:00:00-05:00"),
    ),
  ).toBe("2 h ago");
});

test.each([
  ["2027-01-11T04:00:00Z", /^today, 11:00\sPM EST$/],
  ["2027-01-11T17:00:00Z", /^tomorrow, 12:00\sPM EST$/],
  ["2027-01-09T17:00:00Z", /^yesterday, 12:00\sPM EST$/],
  ["2027-07-01T21:00:00Z", /^Jul 1, 5:00\sPM EDT$/],
])("formats the deadline %s in the phone's zone", (timestamp, expected) => {
  expect(formatDeadline(timestamp, NOW)).toMatch(expected);
});
