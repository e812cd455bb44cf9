import type { Locator } from "@playwright/test";
import {
  createField,
  createSoloDocument,
  expect,
  test,
} from "./support/signerFixtures";
import { getStableBox, type Point } from "./support/touch";
import { LANDSCAPE_PHONE } from "./support/viewports";

const UPPER_LINE = [
  { x: 0.1, y: 0.25 },
  { x: 0.9, y: 0.25 },
];
const LOWER_LINE = [
  { x: 0.1, y: 0.7 },
  { x: 0.9, y: 0.7 },
];
/** On the upper line, between the lines, and on the lower line. */
const PROBES = [
  { x: 0.8, y: 0.25 },
  { x: 0.5, y: 0.5 },
  { x: 0.8, y: 0.7 },
];

/** Returns whether there is ink at each of `points`, which are fractions of the pad. */
function probeInk(pad: Locator, points: Point[]): Promise<boolean[]> {
  return pad.evaluate(
    (canvas: HTMLCanvasElement, probes) =>
      probes.map(({ x, y }) =>
        Boolean(
          canvas
            .getContext("2d")
            ?.getImageData(x * canvas.width, y * canvas.height, 1, 1).data[3],
        ),
      ),
    points,
  );
}

test.beforeEach(async ({ openInvitation, signer }) => {
  await openInvitation(createSoloDocument(createField("signature", 0.5)));
  await signer.giveConsent();
  await signer.getButton("Sign here").tap();
});

test("ink keeps its position when the phone is rotated between strokes", async ({
  signer,
  page,
}) => {
  await signer.drawStroke(UPPER_LINE);

  await page.setViewportSize(LANDSCAPE_PHONE);
  await signer.drawStroke(LOWER_LINE);

  await expect(signer.pad).toBeInViewport({ ratio: 0.99 });
  await expect
    .poll(() => probeInk(signer.pad, PROBES))
    .toEqual([true, false, true]);
});

test("a vertical stroke draws and scrolls nothing", async ({
  signer,
  page,
}) => {
  const readPositions = () =>
    Promise.all([signer.pad, page.locator(".pages")].map(getStableBox));
  const positions = await readPositions();

  await signer.drawStroke([
    { x: 0.5, y: 0.9 },
    { x: 0.5, y: 0.1 },
  ]);

  await expect
    .poll(() => probeInk(signer.pad, PROBES))
    .toEqual([false, true, false]);
  expect(await readPositions()).toEqual(positions);
});

test("Undo removes the last stroke", async ({ signer }) => {
  await signer.drawStroke(UPPER_LINE);
  await signer.drawStroke(LOWER_LINE);

  await signer.getButton("Undo").tap();

  await expect
    .poll(() => probeInk(signer.pad, PROBES))
    .toEqual([true, false, false]);
});

test("a cleared pad cannot be adopted", async ({ signer }) => {
  await signer.drawStroke(UPPER_LINE);

  await signer.getButton("Clear").tap();
  await signer.getButton("Adopt and sign").tap();

  await expect(signer.sheet.getByRole("alert")).toContainText(
    "Draw your signature first",
  );
});

test("dots are not a signature", async ({ signer }) => {
  for (const point of UPPER_LINE) await signer.drawStroke([point]);

  await signer.getButton("Adopt and sign").tap();

  await expect(signer.sheet.getByRole("alert")).toContainText("too small");
});

test("closing the sheet leaves the field empty", async ({ signer }) => {
  await signer.drawStroke();

  await signer.getButton("Close").tap();

  await expect(signer.guide).toContainText("2 signatures left");
});

test("a changed signature replaces the earlier one in every field", async ({
  signer,
}) => {
  await signer.adoptInk();
  await signer.fillRequiredFields();

  await signer.getButton("Change signature").tap();
  await signer.sheet.getByRole("radio", { name: "Type" }).tap();
  await signer.adoptInk();

  const source = await signer.guide
    .getByAltText("Your typed signature")
    .getAttribute("src");
  const fieldSources = await signer
    .getField("Signed")
    .locator("img")
    .evaluateAll((images) => images.map((image) => image.getAttribute("src")));
  expect(fieldSources).toEqual([source, source]);
});

test("a long typed name in several scripts is accepted", async ({ signer }) => {
  await signer.sheet.getByRole("radio", { name: "Type" }).tap();
  await signer.sheet
    .getByLabel("Your full name")
    .fill("王秀英 Nguyễn Thị Hương محمد Zoë O'Neil ".repeat(3));
  await signer.sheet.getByRole("radio", { name: "Style 2" }).tap();
  await signer.adoptInk();

  await signer.fillRequiredFields();
  await signer.getButton("Finish").tap();

  await expect(signer.getHeading("Signed and sealed")).toBeVisible();
});
