import { buildPageImage } from "@/tests/builders";
import { buildMarkup } from "@/tests/draftBuilders";
import { layOutText, normalizeText, replaceText } from "./markupText";
import { getDefaultMarkupSize } from "./newBoxes";
import { measureLine } from "./textMetrics";

const page = buildPageImage();
const markup = buildMarkup({
  type: "text",
  ...getDefaultMarkupSize("text", page),
});

function getFontSize({ text, w, h }) {
  return layOutText(text, { w: w * page.width, h: h * page.height }).fontSize;
}

test("a wide box limits the font size by its height", () => {
  expect(layOutText("a\nb", { w: 500, h: 24 }).fontSize).toBeCloseTo(10);
});

test("a narrow box limits the font size by its longest line and centres the block", () => {
  const { fontSize, lines } = layOutText("$525,000", {
    w: measureLine("$525,000") * 10,
    h: 100,
  });
  expect(fontSize).toBeCloseTo(10);
  expect(lines[0].baseline).toBeCloseTo(53.64);
});

test("typing resizes the box and keeps the font size", () => {
  const typed = ["i", "", "$525,000", "$525,000\nfirm"].reduce(
    (current, text) => replaceText(current, text, page),
    markup,
  );
  expect(getFontSize(typed)).toBeCloseTo(11);
  expect(typed.h).toBeCloseTo(markup.h * 2);
});

test("a line wider than the page shrinks to fit it", () => {
  const typed = replaceText(markup, "W".repeat(100), page);
  expect(typed.x + typed.w).toBeCloseTo(1);
  expect(getFontSize(typed)).toBeLessThan(11);
});

test("pasted text loses tabs, carriage returns and outer white space", () => {
  expect(normalizeText(" Price:\t$5 \r\nfirm\n")).toBe("Price: $5\nfirm");
});

test("an accented letter is as wide as its base letter", () => {
  expect(measureLine("Nguyễn Zoë")).toBe(measureLine("Nguyen Zoe"));
});
