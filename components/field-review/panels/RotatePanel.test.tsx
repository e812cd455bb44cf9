import { screen } from "@testing-library/react-native";
import { getPageRect, openFieldReview, pressOption } from "@/tests/fieldReview";
import { pressButton } from "@/tests/renderApp";

async function openRotatePanel() {
  const { api } = await openFieldReview({ document: { pageCount: 2 } });
  await pressButton("More");
  await pressButton(/^Rotate pages/);
  return api;
}

test("the chosen page is saved with its rotation", async () => {
  const api = await openRotatePanel();
  await pressButton("Next page");
  await pressButton("Turn left");
  await api.expectSaved({ rotations: [{ page: 2, degrees: 270 }] });
});

test("every page can be turned at once", async () => {
  const api = await openRotatePanel();
  await pressOption("switch", "Turn every page");
  await pressButton("Turn right");
  await api.expectSaved({
    rotations: [
      { page: 1, degrees: 90 },
      { page: 2, degrees: 90 },
    ],
  });
});

test("the page and its loaded image turn without a new image", async () => {
  await openRotatePanel();
  await pressButton("Turn right");
  const { w, h } = getPageRect(1);
  expect(w / h).toBeCloseTo(792 / 612);
  const { transform } = screen.getByLabelText("Page 1").props.style;
  expect(transform).toContainEqual({ rotate: "90deg" });
});

test("Undo turns the page back", async () => {
  const api = await openRotatePanel();
  await pressButton("Turn right");
  await api.expectSaved({ rotations: [{ page: 1 }] });
  await pressButton("Undo");
  await api.expectSaved({ rotations: [] });
});
