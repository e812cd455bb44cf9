import { buildField, buildParty } from "@/tests/builders";
import {
  applyTypedText,
  changePartyRole,
  createPartiesUpdate,
  createPartyForm,
  type PartyForm,
  setOrdered,
} from "./partyForm";

const SELLER = { role: "seller", roleIndex: 1, roleLabel: null } as const;
const BUYER_AND_SELLER_FIELDS = [buildField(), buildField(SELLER)];
const MARIA = buildParty({ name: "Maria" });
const PRIYA = buildParty({
  ...SELLER,
  name: "Priya",
  email: "priya@mail.example",
});

function createForm(
  parties = [MARIA, PRIYA],
  fields = BUYER_AND_SELLER_FIELDS,
) {
  return createPartyForm({ parties, copyRecipients: [] }, fields);
}

function listCards(form: PartyForm) {
  return form.parties.map(
    ({ role, roleIndex, name }) => `${role} ${roleIndex}: ${name}`,
  );
}

test("each role with an enabled field gets one card", () => {
  const fields = [
    buildField({ roleIndex: 2 }),
    buildField(),
    buildField({ type: "date" }),
    buildField({ ...SELLER, enabled: false }),
  ];
  expect(listCards(createForm([], fields))).toEqual(["buyer 1: ", "buyer 2: "]);
});

test("a typed party survives its fields being disabled", () => {
  expect(listCards(createForm([MARIA, PRIYA], [buildField()]))).toEqual([
    "buyer 1: Maria",
    "seller 1: Priya",
  ]);
});

test("a blank party without fields is dropped", () => {
  const blankSeller = buildParty({ ...SELLER, name: "", email: "" });
  expect(listCards(createForm([MARIA, blankSeller], [buildField()]))).toEqual([
    "buyer 1: Maria",
  ]);
});

test("changing to an occupied role swaps the two people", () => {
  const form = createForm();
  const changedForm = changePartyRole(
    form,
    form.parties[0],
    SELLER,
    BUYER_AND_SELLER_FIELDS,
  );
  expect(listCards(changedForm)).toEqual(["buyer 1: Priya", "seller 1: Maria"]);
});

test("a vacated role that has fields keeps a blank card", () => {
  const form = createForm([MARIA], [buildField()]);
  const changedForm = changePartyRole(form, form.parties[0], SELLER, [
    buildField(),
  ]);
  expect(listCards(changedForm)).toEqual(["buyer 1: ", "seller 1: Maria"]);
});

test("parties sign in parallel by default", () => {
  expect(
    createPartiesUpdate(createForm([])).parties.map(({ order }) => order),
  ).toEqual([1, 1]);
});

test("signing in order numbers the parties", () => {
  const { parties } = createPartiesUpdate(setOrdered(createForm(), true));
  expect(parties.map(({ order }) => order)).toEqual([1, 2]);
});

test("a saved order reopens with signing in order on", () => {
  expect(createForm([MARIA, { ...PRIYA, order: 2 }]).isOrdered).toBe(true);
});

test.each(["name", "email"] as const)(
  "a mailbox pasted into the %s input fills both",
  (input) => {
    expect(
      applyTypedText(
        { name: "", email: "" },
        input,
        " Maria <Maria@Example.com> ",
      ),
    ).toEqual({
      name: "Maria",
      email: "maria@example.com",
    });
  },
);

test("a pasted mailbox does not replace a typed name", () => {
  const changes = applyTypedText(
    { name: "Maria J. Santos", email: "" },
    "email",
    "Mia <maria@example.com>",
  );
  expect(changes.name).toBe("Maria J. Santos");
});
