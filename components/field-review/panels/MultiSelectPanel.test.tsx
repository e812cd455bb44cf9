import { screen } from "@testing-library/react-native";
import { BUYER_1, SELLER_1 } from "@/tests/draftBuilders";
import {
  openFieldReview,
  pressOption,
  runBoxAction,
} from "@/tests/fieldReview";
import { pressButton } from "@/tests/renderApp";

async function selectCheckboxAndInitials() {
  const { api } = await openFieldReview({
    fields: [
      { type: "checkbox" },
      { type: "initials" },
      { type: "date" },
      { type: "signature", page: 2 },
    ],
  });
  await runBoxAction(/^Checkbox for/);
  await pressButton("Select more");
  await runBoxAction(/^Initials for/);
  return api;
}

test("the selected fields are reassigned together", async () => {
  const api = await selectCheckboxAndInitials();
  await pressOption("radio", "Seller 1");
  await api.expectSaved({ fields: [SELLER_1, SELLER_1, BUYER_1, BUYER_1] });
});

test("all boxes of a page are deleted together", async () => {
  const api = await selectCheckboxAndInitials();
  await pressButton("All on page 1");
  await pressButton("Delete");
  await api.expectSaved({ fields: [{ page: 2 }] });
});

test("a choice can be made and ungrouped", async () => {
  const api = await selectCheckboxAndInitials();
  const grouped = { choiceGroup: expect.any(String) };
  const ungrouped = { choiceGroup: null };
  await pressButton("Choose exactly one");
  await api.expectSaved({ fields: [grouped, grouped, ungrouped, ungrouped] });
  await runBoxAction(/^Checkbox for/);
  await pressButton("Ungroup");
  await api.expectSaved({
    fields: [ungrouped, ungrouped, ungrouped, ungrouped],
  });
});

test("a choice that includes a date is refused with the reason", async () => {
  await selectCheckboxAndInitials();
  await runBoxAction(/^Date for/);
  await pressButton("Choose exactly one");
  expect(
    screen.getByText(/two or more checkboxes or initials/),
  ).toBeOnTheScreen();
});
