import { screen, waitFor } from "@testing-library/react-native";
import { State } from "react-native-gesture-handler";
import { READING_ZOOM } from "@/services/page-viewer/camera";
import {
  DOCUMENT_PATH,
  dragBetween,
  getPageRect,
  getScreenPoint,
  openFieldReview,
  runBoxAction,
  touchAt,
  waitForZoom,
} from "@/tests/fieldReview";
import { pressButton } from "@/tests/renderApp";

const rect = { x: 0.4, y: 0.4, w: 0.2, h: 0.04 };
const center = { x: 0.5, y: 0.42 };

function matchRect(changes) {
  return Object.fromEntries(
    Object.entries({ ...rect, ...changes }).map(([key, value]) => [
      key,
      expect.closeTo(value, 4),
    ]),
  );
}

function dragOnPage(from, to, endState?: State) {
  return dragBetween(getScreenPoint(1, from), getScreenPoint(1, to), endState);
}

async function openWithSelectedBox() {
  const app = await openFieldReview({ fields: [rect] });
  await touchAt("page-tap", getScreenPoint(1, center));
  await waitForZoom(READING_ZOOM);
  return app;
}

test("the selected box follows a drag at the current zoom", async () => {
  const { api, device } = await openWithSelectedBox();
  await dragOnPage(center, { x: 0.55, y: 0.52 });
  await api.expectSaved({ fields: [matchRect({ x: 0.45, y: 0.5 })] });
  expect(device.haptics.playLight).toHaveBeenCalledTimes(1);
});

test("a corner handle resizes the selected box", async () => {
  const { api } = await openWithSelectedBox();
  await dragOnPage({ x: 0.4, y: 0.4 }, { x: 0.35, y: 0.38 });
  await api.expectSaved({
    fields: [matchRect({ x: 0.35, y: 0.38, w: 0.25, h: 0.06 })],
  });
});

test("a cancelled drag changes nothing", async () => {
  await openWithSelectedBox();
  await dragOnPage(center, { x: 0.55, y: 0.52 }, State.CANCELLED);
  expect(screen.getByRole("button", { name: "Undo" })).toBeDisabled();
});

test("a tap beside the selected box closes its panel and zooms back out", async () => {
  await openWithSelectedBox();
  await touchAt("page-tap", getScreenPoint(1, { x: 0.5, y: 0.3 }));
  await waitForZoom(1);
  expect(screen.getByRole("button", { name: "Add parties" })).toBeOnTheScreen();
});

test("a drag that starts on an unselected box scrolls the pages", async () => {
  const { api } = await openFieldReview({ fields: [rect] });
  await dragOnPage(center, { x: 0.5, y: 0.1 });
  await waitFor(() => expect(getPageRect(1).y).toBeLessThan(-100));
  expect(api.getRequests(`PUT ${DOCUMENT_PATH}/fields`)).toEqual([]);
});

test("a long press picks up an unselected box", async () => {
  const { api } = await openFieldReview({ fields: [rect] });
  await touchAt("page-long-press", getScreenPoint(1, center));
  await screen.findByTestId("selection-outline");
  await dragOnPage(center, { x: 0.5, y: 0.12 });
  await api.expectSaved({ fields: [matchRect({ y: 0.1 })] });
});

test("a new box moves to the next tap, even on another page", async () => {
  const { api } = await openFieldReview();
  await pressButton("Add field");
  await screen.findByText("Tap where it goes, or drag it");
  await touchAt("page-tap", getScreenPoint(2, { x: 0, y: 0.5 }));
  await api.expectSaved({ fields: [{ page: 2, x: 0 }] });
});

test.each([
  ["moveUp", { y: 0.39 }],
  ["moveRight", { x: 0.41 }],
  ["widen", { w: 0.21 }],
  ["shorten", { h: 0.03 }],
])(
  "the screen-reader action %s changes the box",
  async (actionName, changes) => {
    const { api } = await openFieldReview({ fields: [rect] });
    await runBoxAction("Signature for Buyer 1, page 1", actionName);
    await api.expectSaved({ fields: [matchRect(changes)] });
  },
);
