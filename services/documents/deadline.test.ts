import { getDeadlineLabel } from "./deadline";

const NOW = new Date("2027-01-10T12:00:00-05:00");

test.each([
  ["2027-01-11T12:00:00-05:00", "Sign by tomorrow", "muted"],
  ["2027-01-10T14:00:00-05:00", "Sign by today", "warning"],
  ["2027-01-10T11:00:00-05:00", "Was due today", "error"],
])("labels the deadline %s %j in the %s tone", (signBy, text, tone) => {
  expect(getDeadlineLabel({ status: "sent", signBy }, NOW)).toEqual({
    text: expect.stringContaining(text),
    tone,
  });
});

test("a completed document has no deadline", () => {
  expect(
    getDeadlineLabel({ status: "completed", signBy: NOW.toISOString() }, NOW),
  ).toBeNull();
});
