import { BUYER_1, BUYER_2, buildDraft, SELLER_1 } from "@/tests/draftBuilders";
import {
  listSections,
  setSectionEnabled,
  setSignerEnabled,
} from "./participation";

const acknowledgement = { section: "Acknowledgement", enabled: false };
const draft = buildDraft(
  { id: "offer-1", ...BUYER_1 },
  { id: "offer-2", ...BUYER_2 },
  { id: "acknowledge-1", ...BUYER_1, ...acknowledgement },
  { id: "acknowledge-2", ...BUYER_2, ...acknowledgement },
  { id: "accept", ...SELLER_1, section: "Acceptance", enabled: false, y: 0.6 },
  { id: "reject", ...SELLER_1, section: "Rejection", enabled: false, y: 0.8 },
);
const withoutBuyer2 = setSignerEnabled(draft, BUYER_2, false);

function listEnabledIds({ fields }) {
  return fields.filter((field) => field.enabled).map((field) => field.id);
}

test("disabling a signer disables only that signer's fields", () => {
  expect(listEnabledIds(withoutBuyer2)).toEqual(["offer-1"]);
});

test("enabling a signer leaves later sections disabled", () => {
  expect(setSignerEnabled(withoutBuyer2, BUYER_2, true)).toEqual(draft);
});

test("enabling a section leaves disabled signers out of it", () => {
  const result = setSectionEnabled(withoutBuyer2, "Acknowledgement", true);
  expect(listEnabledIds(result)).toEqual(["offer-1", "acknowledge-1"]);
});

test("enabling a signer includes the enabled sections", () => {
  const result = setSignerEnabled(
    setSectionEnabled(withoutBuyer2, "Acknowledgement", true),
    BUYER_2,
    true,
  );
  expect(listEnabledIds(result)).toContain("acknowledge-2");
});

test("a signer who appears only in later sections is not made to accept and reject", () => {
  expect(listEnabledIds(setSignerEnabled(draft, SELLER_1, true))).toEqual([
    "offer-1",
    "offer-2",
    "accept",
  ]);
});

test("a section whose signers are all disabled can still be enabled", () => {
  expect(
    listSections(setSectionEnabled(draft, "Rejection", true).fields),
  ).toEqual([
    { name: "Acknowledgement", isEnabled: false },
    { name: "Acceptance", isEnabled: false },
    { name: "Rejection", isEnabled: true },
  ]);
});
