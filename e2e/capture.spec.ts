import { expect, test } from "./support/fixtures";

test("acceptance 3: three photos become a 3-page PDF in Field review, without a library prompt", async ({
  app,
  page,
  openApp,
}) => {
  let pickerCount = 0;
  page.on("filechooser", () => {
    pickerCount += 1;
  });
  await openApp();

  await app.takePhotos(3);
  await app.tapButton("Done");

  await expect(app.getText(/^Page 1 of 3/)).toBeVisible({ timeout: 60_000 });
  await expect(page.getByRole("checkbox", { name: "Buyer 2" })).toBeChecked();
  expect(pickerCount).toBe(0);
});

test("a capture survives a restart and going offline, and uploads once", async ({
  app,
  page,
  context,
  agent,
  openApp,
}) => {
  await openApp();
  await app.takePhotos(2);

  await page.reload();
  await app.openDocument("Drafts", "2 photographed pages");
  await context.setOffline(true);
  await app.tapButton("Done");
  await expect(app.getText("Saved on this phone")).toBeVisible();
  await context.setOffline(false);

  await expect(app.getText("Review fields")).toBeVisible();
  expect(await agent.request("GET", "/documents")).toMatchObject({
    documents: [{ pageCount: 2 }],
  });
});
