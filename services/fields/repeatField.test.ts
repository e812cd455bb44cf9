import { buildField, buildPageImage } from "@/tests/builders";
import { BUYER_1, BUYER_2, buildPageImages } from "@/tests/draftBuilders";
import { doRectsOverlap } from "./geometry";
import { createPageCopies } from "./repeatField";

const position = { type: "initials", x: 0.8, y: 0.9, w: 0.06, h: 0.025 };
const field = buildField({ ...position, page: 2 });
const pages = buildPageImages(3);
const obstacle = buildField({ ...position, ...BUYER_2, page: 1 });

test("a field is copied to every other page as a manual field", () => {
  const copy = {
    ...BUYER_1,
    type: "initials",
    source: "manual",
    y: expect.closeTo(0.9),
  };
  expect(createPageCopies(field, [field], pages)).toMatchObject([
    { ...copy, page: 1 },
    { ...copy, page: 3 },
  ]);
});

test("a copy avoids another signer's field", () => {
  const [copy] = createPageCopies(field, [field, obstacle], pages);
  expect(doRectsOverlap(copy, obstacle)).toBe(false);
});

test("repeating twice adds nothing, even where a copy was shifted", () => {
  const fields = [
    field,
    obstacle,
    ...createPageCopies(field, [field, obstacle], pages),
  ];
  expect(createPageCopies(field, fields, pages)).toEqual([]);
});

test("a copy keeps its printed size on a landscape page", () => {
  const landscape = { page: 1, width: 792, height: 612 };
  const [copy] = createPageCopies(
    field,
    [field],
    [landscape, buildPageImage({ page: 2 })],
  );
  expect(copy.w * 792).toBeCloseTo(field.w * 612);
  expect(copy.h * 612).toBeCloseTo(field.h * 792);
});
