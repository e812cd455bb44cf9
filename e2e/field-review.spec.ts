import type { Locator } from "@playwright/test";
import type { FieldList } from "@/api/generated/types.gen";
import type { AgentClient } from "./support/agentClient";
import { FieldReviewPage } from "./support/fieldReviewPage";
import { expect, test } from "./support/fixtures";
import { MARIA } from "./support/people";
import { getSamplePath } from "./support/samples";
import { dragFinger, getStableBox, pinch } from "./support/touch";

const RECT = { x: 0.35, y: 0.4, w: 0.2, h: 0.04 };
const FIELD = { type: "signature", page: 1, role: "buyer", ...RECT } as const;

async function listFields(agent: AgentClient, documentId: string) {
  return (
    await agent.request<FieldList>("GET", `/documents/${documentId}/fields`)
  ).fields;
}

function matchRect({ x, y, w, h }: typeof RECT) {
  return {
    x: expect.closeTo(x),
    y: expect.closeTo(y),
    w: expect.closeTo(w),
    h: expect.closeTo(h),
  };
}

/** Returns where `box` is drawn, in fractions of the image of page 1. */
async function measureOnPage(app: FieldReviewPage, box: Locator) {
  const image = await getStableBox(app.getPageImage(1));
  const { x, y, width, height } = await getStableBox(box);
  return {
    x: (x - image.x) / image.width,
    y: (y - image.y) / image.height,
    w: width / image.width,
    h: height / image.height,
  };
}

test("acceptance 4: a signature box added on page 2 for the seller is saved as manual", async ({
  page,
  agent,
  openApp,
}) => {
  const app = new FieldReviewPage(page);
  const { id } = await agent.createDraft();
  await openApp();
  await app.openDraft();

  await app.goToPage(2);
  await expect(app.getText("Page 2 of 3")).toBeVisible();
  await app.tapButton("Add field");
  await app.tapOption("radio", "Seller 1");

  await expect
    .poll(async () =>
      (await listFields(agent, id)).filter(
        ({ source }) => source !== "detected",
      ),
    )
    .toMatchObject([
      { source: "manual", type: "signature", page: 2, role: "seller" },
    ]);
});

test("a box stays aligned with its page through a pinch, a drag and a resize", async ({
  page,
  agent,
  openApp,
}) => {
  const app = new FieldReviewPage(page);
  const box = app.getButton("Signature for Buyer 1, page 1");
  const { id } = await agent.createDraft({ fields: [FIELD] });
  await openApp();
  await app.openDraft();

  const initial = await getStableBox(box);
  await pinch(page, { x: 195, y: initial.y - 60 }, 80, 240);
  expect((await getStableBox(box)).width).toBeGreaterThan(initial.width * 1.2);
  expect(await measureOnPage(app, box)).toEqual(matchRect(RECT));

  await app.tapBox(box);
  await getStableBox(app.getButton("Delete field"));
  const { x, y, width, height } = await getStableBox(box);
  const center = { x: x + width / 2, y: y + height / 2 };
  await dragFinger(page, [center, { ...center, y: center.y + height }]);
  const corner = { x: x + width, y: y + 2 * height };
  await dragFinger(page, [
    corner,
    { x: corner.x + width / 4, y: corner.y + height },
  ]);

  const expected = matchRect({ ...RECT, y: 0.44, w: 0.25, h: 0.08 });
  await expect.poll(() => listFields(agent, id)).toMatchObject([expected]);
  expect(await measureOnPage(app, box)).toEqual(expected);
});

test("added pages get their fields, and earlier edits are kept", async ({
  page,
  agent,
  openApp,
}) => {
  const app = new FieldReviewPage(page);
  await agent.createDraft();
  await openApp();
  await app.openDraft();

  await app.tapOption("checkbox", "Buyer 2");
  await app.tapButton("More");
  await app.tapButton(/^Add pages/);
  await app.pickFiles(
    "Choose PDF",
    ["representation-agreement.pdf", "amendment.pdf"].map(getSamplePath),
  );
  await app.tapButton("Add 2 PDFs");

  await expect(app.getButton(/^Go to page/).last()).toHaveAccessibleName(
    /page [5-9], \d+ fields/,
  );
  await expect(
    page.getByRole("checkbox", { name: "Buyer 2", exact: true }),
  ).not.toBeChecked();
});

test("edits that could not be saved survive a restart and are sent", async ({
  page,
  agent,
  openApp,
}) => {
  const app = new FieldReviewPage(page);
  const { id } = await agent.createDraft({
    fields: [FIELD, { ...FIELD, role: "seller", y: 0.6 }],
  });
  async function restartApp() {
    await page.reload();
    await page.unrouteAll();
    await app.openDraft();
  }
  await openApp();
  await app.openDraft();
  await app.getButton("Add parties").waitFor();
  await page.route("**/fields", (route) => route.abort());
  await app.tapOption("checkbox", "Seller 1");
  await app.getText("Changes not saved").waitFor();
  await restartApp();

  await app.tapButton("Add parties");
  await page.route("**/parties", (route) => route.abort());
  await page.getByLabel("Buyer 1 email").fill(`${MARIA.name} <${MARIA.email}>`);
  await app.getText("Not saved yet").waitFor();
  await restartApp();

  await app.tapButton("Add parties");
  await app.tapButton("Send to 1 person");
  await expect(app.getText(`Waiting for ${MARIA.name}`)).toBeVisible();
  expect(await listFields(agent, id)).toMatchObject([{ role: "buyer" }]);
});
