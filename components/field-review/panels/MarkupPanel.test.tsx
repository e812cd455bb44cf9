import { screen } from "@testing-library/react-native";
import { BUYER_1, BUYER_2, buildMarkup, SELLER_1 } from "@/tests/draftBuilders";
import {
  DOCUMENT_PATH,
  openFieldReview,
  runBoxAction,
} from "@/tests/fieldReview";
import { pressButton, typeText } from "@/tests/renderApp";

const strike = buildMarkup();
const boxes = [0.6, 0.7].map((x) => ({ x, y: 0.2, w: 0.06, h: 0.025 }));
const fields = [BUYER_1, BUYER_2, { ...SELLER_1, enabled: false }];

async function openStrikePanel() {
  const { api } = await openFieldReview({ fields, markups: [strike] });
  api.on(`POST ${DOCUMENT_PATH}/free-space`, { boxes });
  await runBoxAction("Strike-through, page 1");
  return api;
}

test("a markup is added from the toolbar", async () => {
  const { api } = await openFieldReview();
  await pressButton("Mark up");
  await pressButton(/^Check mark/);
  await api.expectSaved({ fields: [], markups: [{ type: "check", page: 1 }] });
});

test("new text is saved in free space as it is typed", async () => {
  const api = await openStrikePanel();
  await pressButton("Write the new text");
  await typeText("Text on the page", "$525,000 ");
  await api.expectSaved({
    markups: [strike, { text: "$525,000", x: boxes[0].x }],
  });
  expect(screen.getByLabelText("Text on the page").props.value).toBe(
    "$525,000 ",
  );
});

test("one undo removes a run of typing, and an empty text is not saved", async () => {
  const api = await openStrikePanel();
  await pressButton("Write the new text");
  await typeText("Text on the page", "$");
  await typeText("Text on the page", "$5");
  await api.expectSaved({ markups: [strike, { text: "$5" }] });
  await pressButton("Undo");
  await api.expectSaved({ markups: [strike] });
  expect(screen.getByLabelText("Text on the page")).toHaveDisplayValue("");
});

test("one tap adds initials in free space for each enabled signer", async () => {
  const api = await openStrikePanel();

  await pressButton("Add initials for everyone");
  await api.expectSaved({
    fields: [
      ...fields,
      { type: "initials", ...BUYER_1, ...boxes[0] },
      { type: "initials", ...BUYER_2, ...boxes[1] },
    ],
  });
});
