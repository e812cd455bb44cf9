import { buildField, buildParty } from "@/tests/builders";
import {
  convertServerProblem,
  listSendProblems,
  type SendDraft,
} from "./sendRules";

const NOW = new Date("2027-01-10T20:00:00Z");
const FIRST_BUYER = { role: "buyer", roleIndex: 1, roleLabel: null } as const;
const SECOND_BUYER = { ...FIRST_BUYER, roleIndex: 2 };
const MARIA = { ...FIRST_BUYER, name: "Maria", email: "a@x.test", order: 1 };
const SAM = { ...SECOND_BUYER, name: "Sam", email: "sam@x.test", order: 1 };
const SIGNATURES = [buildField(), buildField(SECOND_BUYER)];

function checkDraft(overrides: Partial<SendDraft>) {
  return listSendProblems(
    { parties: [MARIA, SAM], fields: SIGNATURES, signBy: null, ...overrides },
    NOW,
  );
}

test("a complete draft has no problems", () => {
  expect(checkDraft({})).toEqual([]);
});

test("a draft needs a party", () => {
  expect(checkDraft({ parties: [], fields: [] })).toMatchObject([
    { fix: { type: "parties" } },
  ]);
});

test("an unassigned field is named by type and page", () => {
  const field = buildField({
    id: "unassigned",
    type: "initials",
    page: 3,
    role: null,
    roleIndex: null,
  });
  expect(checkDraft({ fields: [...SIGNATURES, field] })).toEqual([
    {
      message: "The initials on page 3 have no signer.",
      fix: { type: "field", fieldId: "unassigned" },
    },
  ]);
});

test("a role that has fields needs a party", () => {
  expect(checkDraft({ parties: [MARIA] })).toMatchObject([
    { message: "The signature on page 1 has no signer." },
  ]);
});

test("a disabled field is ignored", () => {
  expect(
    checkDraft({
      fields: [...SIGNATURES, buildField({ role: "seller", enabled: false })],
    }),
  ).toEqual([]);
});

test("a blank party is named by its role", () => {
  expect(
    checkDraft({ parties: [MARIA, { ...SAM, name: " ", email: "sam@" }] }),
  ).toEqual([
    {
      message: "Enter a name for Buyer 2.",
      fix: { type: "name", signer: SECOND_BUYER },
    },
    {
      message: expect.stringContaining("email for Buyer 2"),
      fix: { type: "email", signer: SECOND_BUYER },
    },
  ]);
});

test("addresses that differ only in case are duplicates, with a plus address suggested", () => {
  expect(
    checkDraft({ parties: [MARIA, { ...SAM, email: "A@x.test" }] }),
  ).toEqual([
    {
      message: expect.stringMatching(/^Maria already.*a\+2@x\.test/),
      fix: { type: "email", signer: SECOND_BUYER },
    },
  ]);
});

test("a plus tag makes a different address", () => {
  expect(
    checkDraft({ parties: [MARIA, { ...SAM, email: "a+b@x.test" }] }),
  ).toEqual([]);
});

test("a party with only initials needs a signature field", () => {
  expect(
    checkDraft({
      fields: [buildField(), buildField({ ...SECOND_BUYER, type: "initials" })],
    }),
  ).toEqual([
    {
      message: "Sam has no signature field.",
      fix: { type: "signature", signer: SECOND_BUYER },
    },
  ]);
});

test("a deadline in the past is refused", () => {
  expect(
    checkDraft({ signBy: new Date("2027-01-10T19:00:00Z") }),
  ).toMatchObject([{ fix: { type: "signBy" } }]);
});

test("a server problem about a party leads to that party's input", () => {
  const problem = {
    code: "invalid_email",
    message: "",
    fieldId: null,
    partyId: "party-1",
  } as const;
  expect(convertServerProblem(problem, [buildParty()]).fix).toEqual({
    type: "email",
    signer: FIRST_BUYER,
  });
});
