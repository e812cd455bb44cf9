import type { Party } from "@/api/generated/types.gen";
import { buildParty } from "@/tests/builders";
import { listPartyActions, summarizePartyStatus } from "./partyStatus";

const NOW = new Date("2027-01-10T20:00:00Z");

test.each<[string, Partial<Party>, string[]]>([
  ["can sign", {}, ["remind", "resend", "signInPerson"]],
  ["has signed", { status: "signed", canSign: false }, []],
  ["has declined", { status: "declined", canSign: false }, ["resend"]],
  ["is not invited yet", { mailState: null, canSign: false }, ["editDetails"]],
  ["was not reached", { mailState: "failed" }, ["fixEmail", "signInPerson"]],
  ["has an expired link", { isLinkExpired: true }, ["resend", "signInPerson"]],
])("the actions for a party who %s", (_situation, overrides, expected) => {
  expect(listPartyActions(buildParty(overrides))).toEqual(expected);
});

test.each([
  ["queued", "Sending email…"],
  ["sent", "Email sent"],
  ["failed", "Email didn’t go through"],
  [null, "Emailed when it’s their turn"],
] as const)("the mail state %s reads %j", (mailState, expected) => {
  expect(
    summarizePartyStatus(buildParty({ mailState }), "sent", NOW).detail,
  ).toBe(expected);
});

test("nobody is pending on a voided document", () => {
  expect(summarizePartyStatus(buildParty(), "voided", NOW).label).toBe(
    "Not signed",
  );
});
