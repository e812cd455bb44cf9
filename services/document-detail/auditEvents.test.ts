import { buildAuditEvent } from "@/tests/builders";
import { describeAuditEvent } from "./auditEvents";

test("an in-person signature says where it was made", () => {
  const event = buildAuditEvent({
    type: "signed",
    partyName: "Sam",
    metadata: { channel: "in_person" },
  });
  expect(describeAuditEvent(event)).toEqual({
    title: "Sam signed",
    detail: "In person, on your phone",
  });
});

test("a corrected address shows both addresses", () => {
  const metadata = { previousEmail: "sam@gmial.com", email: "sam@gmail.com" };
  const event = buildAuditEvent({
    type: "link_resent",
    partyName: "Sam",
    metadata,
  });
  expect(describeAuditEvent(event).detail).toBe(
    "Email changed from sam@gmial.com to sam@gmail.com.",
  );
});

test("a reminder from the server is not attributed to the agent", () => {
  const event = buildAuditEvent({
    type: "reminder_sent",
    partyName: "Sam",
    ip: "",
  });
  expect(describeAuditEvent(event).title).toBe("Automatic reminder to Sam");
});
