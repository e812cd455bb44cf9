import { screen } from "@testing-library/react-native";
import { MAX_BOX_COUNT } from "@/services/fields/draft";
import { UNASSIGNED } from "@/services/fields/signers";
import { BUYER_1, SELLER_1 } from "@/tests/draftBuilders";
import {
  openFieldReview,
  pressOption,
  runBoxAction,
} from "@/tests/fieldReview";
import { pressButton } from "@/tests/renderApp";

async function openPanel() {
  const { api } = await openFieldReview({ fields: [BUYER_1] });
  await runBoxAction("Signature for Buyer 1, page 1");
  return api;
}

test.each([
  ["radio", "Date", { type: "date" }],
  ["radio", "Seller 1", SELLER_1],
  ["radio", "No signer", UNASSIGNED],
  ["switch", "Required", { required: false }],
] as const)("the %s %s is saved", async (role, name, expected) => {
  const api = await openPanel();
  await pressOption(role, name);
  await api.expectSaved({ fields: [expected] });
});

test("undo restores a deleted field", async () => {
  const api = await openPanel();
  await pressButton("Delete field");
  await api.expectSaved({ fields: [] });
  await pressButton("Undo");
  await api.expectSaved({ fields: [{ id: "field-1", source: "detected" }] });
});

test("a field can be repeated on every page", async () => {
  const api = await openPanel();
  await pressButton("Repeat on every page");
  await api.expectSaved({ fields: [{ page: 1 }, { page: 2 }, { page: 3 }] });
});

test("an edit that would pass the field limit is refused whole", async () => {
  const disabledFields = Array(MAX_BOX_COUNT - 2).fill({
    ...SELLER_1,
    enabled: false,
  });
  await openFieldReview({ fields: [BUYER_1, ...disabledFields] });
  await runBoxAction("Signature for Buyer 1, page 1");
  await pressButton("Repeat on every page");
  expect(screen.getByText(/up to 2000 fields/)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Undo" })).toBeDisabled();
});

test("the counter steps through the uncertain and the unassigned fields", async () => {
  await openFieldReview({
    fields: [BUYER_1, { page: 2, confidence: 0.3 }, { page: 3, ...UNASSIGNED }],
  });
  await pressButton("2 to check");
  await pressButton("Looks right");
  await pressOption("radio", "Buyer 1");
  await pressButton("Done");
  await screen.findByRole("button", { name: "Add parties" });
  expect(screen.queryByText(/to check/)).toBeNull();
});
