import { expect, test } from "./support/fixtures";
import { getSamplePath } from "./support/samples";

/** One more than a page of the list. */
const DRAFT_COUNT = 31;

test("the oldest document is reached by scrolling past the first page, and by search", async ({
  page,
  agent,
  openApp,
}) => {
  for (let lotNumber = 1; lotNumber <= DRAFT_COUNT; lotNumber += 1) {
    const title =
      lotNumber === 1 ? "Waiver, 7 Birch Court" : `Offer, lot ${lotNumber}`;
    await agent.createDraft({
      title,
      files: [getSamplePath("no-fields.pdf")],
      fields: [],
    });
  }
  const newestRow = page.getByRole("button", { name: `lot ${DRAFT_COUNT}` });
  const oldestRow = page.getByRole("button", { name: "Birch Court" });
  await openApp();
  await page.getByRole("tab", { name: "Drafts" }).tap();

  await newestRow.hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2_000);
    await expect(oldestRow).toBeInViewport({ timeout: 500 });
  }).toPass();

  await page.getByRole("tab", { name: "In progress" }).tap();
  await page.getByRole("button", { name: "Search" }).tap();
  await page.getByLabel("Search documents").fill("bir");
  await oldestRow.tap();

  await expect(
    page.getByRole("button", { name: "Continue draft" }),
  ).toBeVisible();
});
