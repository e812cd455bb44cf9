import { createTitleFromFileName, titleFormSchema } from "./title";

test.each([
  ["Offer_48_Alder (1).PDF", "Offer 48 Alder"],
  ["purchase-offer-12.pdf", "Purchase offer 12"],
  ["Counter-offer, 7 Birch Court.pdf", "Counter-offer, 7 Birch Court"],
  ["waiver-2027-01-10.pdf", "Waiver 2027-01-10"],
  ["Offer%20final.pdf", "Offer final"],
  [".pdf", ""],
])("%j gives the title %j", (fileName, expected) => {
  expect(createTitleFromFileName(fileName)).toBe(expected);
});

test("a long file name is truncated to 120 whole characters", () => {
  expect(createTitleFromFileName(`${"🏠".repeat(130)}.pdf`)).toBe(
    "🏠".repeat(120),
  );
});

test.each([
  [" ", false],
  ["a", true],
  ["🏠".repeat(120), true],
  ["a".repeat(121), false],
])(
  "title case %# is checked against the 1 to 120 character range",
  (title, expected) => {
    expect(titleFormSchema.safeParse({ title }).success).toBe(expected);
  },
);
