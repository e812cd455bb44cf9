import type { Request } from "@playwright/test";
import {
  createField,
  createSoloDocument,
  expect,
  test,
} from "./support/signerFixtures";
import { dragFinger, getStableBox, pinch } from "./support/touch";

/** Two checkboxes 16 pt apart, so that their hit areas overlap at any readable zoom. */
const CROWDED_DOCUMENT = createSoloDocument(
  createField("checkbox", 0.3, { choiceGroup: "inspection" }),
  createField("checkbox", 0.32, { choiceGroup: "inspection" }),
);

test("every field has a hit area of at least 48 px", async ({
  openInvitation,
  signer,
}) => {
  await openInvitation(CROWDED_DOCUMENT);

  const boxes = await Promise.all(
    (await signer.document.getByRole("button").all()).map(getStableBox),
  );

  expect(
    boxes.map(({ width, height }) => Math.round(Math.min(width, height))),
  ).toEqual([48, 48, 48]);
});

test("a tap on a field never triggers the neighbour whose hit area covers it", async ({
  openInvitation,
  signer,
  page,
}) => {
  await openInvitation(CROWDED_DOCUMENT);
  await signer.giveConsent();
  const first = await getStableBox(signer.getField("option 1"));
  const second = await getStableBox(signer.getField("option 2"));
  const y = first.y + first.height / 2 + 4;
  expect(y).toBeGreaterThan(second.y);

  await page.touchscreen.tap(first.x + first.width / 2, y);

  await expect(
    signer.guide.getByRole("radio", { name: "Option 1" }),
  ).toBeChecked();
});

test("a tap among crowded fields on a small page zooms in and fills nothing", async ({
  openInvitation,
  signer,
  page,
}) => {
  await openInvitation(CROWDED_DOCUMENT);
  await signer.giveConsent();
  await signer.getButton("Zoom out").tap();
  await expect(signer.getButton("Zoom in")).toBeVisible();
  const box = await getStableBox(signer.getField("option 1"));

  await page.touchscreen.tap(box.x + box.width / 2, box.y + box.height / 2);

  await expect(signer.getButton("Zoom out")).toBeVisible();
  await expect(signer.guide.getByRole("radio", { checked: true })).toHaveCount(
    0,
  );
});

test("a pinch zooms the document, loads a sharper image and does not scale the panel", async ({
  openInvitation,
  signer,
  page,
}) => {
  await openInvitation(createSoloDocument());
  const { width } = await getStableBox(signer.getPageImage(1));

  await pinch(page, { x: 195, y: 250 }, 80, 200);

  await expect(signer.getPageImage(1)).toHaveJSProperty("naturalWidth", 1800);
  expect((await getStableBox(signer.getPageImage(1))).width).toBeCloseTo(
    width * 2.5,
    0,
  );
  expect(await page.evaluate(() => visualViewport?.scale)).toBe(1);
});

test("the whole document can be read before giving consent", async ({
  openInvitation,
  signer,
  page,
}) => {
  await openInvitation(createSoloDocument());

  await expect(async () => {
    await dragFinger(page, [
      { x: 300, y: 420 },
      { x: 300, y: 80 },
    ]);
    await expect(signer.getPageImage(3)).toBeInViewport({
      ratio: 0.99,
      timeout: 500,
    });
  }).toPass();

  await expect(page.getByRole("banner")).toContainText("Page 3 of 3");
});

test("a page that failed to load can be retried", async ({
  openInvitation,
  signer,
  page,
}) => {
  let isFailing = true;
  await page.route(/\/pages\/1\b/, (route) =>
    isFailing ? route.abort() : route.continue(),
  );
  await openInvitation(createSoloDocument());
  await expect(
    page.getByText("The text of this page didn’t load"),
  ).toBeAttached();
  await expect(page.getByText("Page 1 didn’t load.")).toBeInViewport();

  isFailing = false;
  await signer.getButton("Try again").tap();

  await expect(signer.getPageImage(1)).toBeVisible();
});

test("a double tap zooms in", async ({ openInvitation, signer, page }) => {
  await openInvitation(createSoloDocument());

  await page.mouse.dblclick(195, 250);

  await expect(signer.getButton("Zoom out")).toBeVisible();
});

test("only a script under 40 KB and the view report load beside page 1", async ({
  invite,
  page,
}) => {
  const { link } = await invite(createSoloDocument());
  const requests: Request[] = [];
  page.on("request", (request) => requests.push(request));
  // The handler never answers, so page 1 stays in flight.
  await page.route(/\/pages\/1\b/, () => {});

  await Promise.all([
    page.waitForResponse("**/view"),
    page.goto(link, { waitUntil: "commit" }),
  ]);

  expect(requests.map((request) => request.resourceType()).sort()).toEqual([
    "document",
    "fetch",
    "image",
    "script",
  ]);
  const sizes = await requests
    .find((request) => request.resourceType() === "script")
    ?.sizes();
  expect(sizes?.responseBodySize).toBeLessThan(40_000);
});
