import { buildParty } from "@/tests/builders";
import { describeCompletionEmails } from "./completion";

const SEAL_HASH = "a".repeat(64);

test("a party whose email failed is not listed as a recipient", () => {
  const parties = [
    buildParty(),
    buildParty({ name: "Sam", mailState: "failed" }),
  ];
  expect(describeCompletionEmails({ parties, sealHash: SEAL_HASH })).toBe(
    "Emailed to Maria and you",
  );
});

test("a queued email is not reported as sent", () => {
  const parties = [buildParty({ mailState: "queued" })];
  expect(describeCompletionEmails({ parties, sealHash: SEAL_HASH })).toMatch(
    /^Emailing/,
  );
});
