import { frameFields } from "./framing";

const LETTER = { width: 612, height: 792 };
const VIEWPORT = { width: 390, height: 550 };

test("a small field is shown at a readable size", () => {
  const { pageWidth } = frameFields(
    [{ x: 0.5, y: 0.9, w: 0.05, h: 0.02 }],
    LETTER,
    VIEWPORT,
  );

  expect((10 * pageWidth) / LETTER.width).toBeCloseTo(13);
});

test.each([
  ["at the left edge", 0, 0.05],
  ["at the right edge", 0.95, 0.05],
  ["as wide as the text", 0.08, 0.84],
  ["that is wide and off centre", 0, 0.85],
])("a field %s lies wholly inside the view", (_, x, w) => {
  const { center, pageWidth } = frameFields(
    [{ x, y: 0.5, w, h: 0.02 }],
    LETTER,
    VIEWPORT,
  );

  const halfView = VIEWPORT.width / pageWidth / 2;
  expect(center.x - halfView).toBeLessThan(x);
  expect(center.x + halfView).toBeGreaterThan(x + w);
});

test("options far apart on a page fit the view together", () => {
  const options = [0.1, 0.7].map((y) => ({ x: 0.1, y, w: 0.02, h: 0.02 }));

  const { pageWidth } = frameFields(options, LETTER, VIEWPORT);

  expect((0.62 * pageWidth * LETTER.height) / LETTER.width).toBeLessThan(
    VIEWPORT.height,
  );
});

test("an option starts the view, so that its statement shows", () => {
  const { center, pageWidth } = frameFields(
    [{ x: 0.25, y: 0.5, w: 0.02, h: 0.02 }],
    LETTER,
    VIEWPORT,
    true,
  );

  const halfView = VIEWPORT.width / pageWidth / 2;
  expect(center.x - halfView).toBeCloseTo(0.23);
  expect(center.x + halfView).toBeGreaterThan(0.85);
});
