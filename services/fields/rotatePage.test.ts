import { buildDraft, buildMarkup } from "@/tests/draftBuilders";
import { rotatePage } from "./rotatePage";

const PAGE = { page: 1, width: 600, height: 800 };
const RECT = { x: 0.125, y: 0.75, w: 0.5, h: 0.0625 };

test("a field follows its page to the right", () => {
  const { fields } = rotatePage(buildDraft(RECT), PAGE, 90);
  expect(fields).toMatchObject([{ x: 0.1875, y: 0.125, w: 0.0625, h: 0.5 }]);
});

test("a turn to the left reverses a turn to the right", () => {
  const draft = { ...buildDraft(RECT), markups: [buildMarkup(RECT)] };
  expect(rotatePage(rotatePage(draft, PAGE, 90), PAGE, 270)).toEqual(draft);
});

test("turns add up", () => {
  const draft = rotatePage(rotatePage(buildDraft(), PAGE, 270), PAGE, 270);
  expect(draft.rotations).toEqual([{ page: 1, degrees: 180 }]);
});

test("fields on other pages stay where they are", () => {
  const draft = buildDraft({ ...RECT, page: 2 });
  expect(rotatePage(draft, PAGE, 90).fields).toEqual(draft.fields);
});

test("a text markup keeps its size in points", () => {
  const text = buildMarkup({ type: "text", w: 100 / 600, h: 20 / 800 });
  const { markups } = rotatePage(
    { ...buildDraft(), markups: [text] },
    PAGE,
    90,
  );
  expect(markups).toMatchObject([
    { w: expect.closeTo(100 / 800), h: expect.closeTo(20 / 600) },
  ]);
});
