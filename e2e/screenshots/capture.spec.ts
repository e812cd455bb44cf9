import { test } from "../support/fixtures";

test.use({ contextOptions: { reducedMotion: "reduce" } });
test.beforeEach(({ openApp }) => openApp());

test("Capture", async ({ app, page, context }) => {
  await app.takePhotos(3);
  await app.saveBothSizes("capture", "Page 4 of up to 30");

  await app.tapButton("Page 3");
  await app.saveBothSizes("capture-page", "Page 3 of 3");
  await app.tapButton("Back to camera");

  await app.tapButton("Close camera");
  await app.saveScreenshot("capture-leave", "Keep 3 pages?");
  await app.tapButton("Close");

  await context.setOffline(true);
  await app.tapButton("Done");
  await app.saveScreenshot("capture-offline", "Saved on this phone");
  await app.tapButton("Got it");
  await page.getByRole("tab", { name: "Drafts" }).tap();
  await app.saveScreenshot("capture-in-drafts", "Waiting to upload");

  await app.tapButton(/3 photographed pages/);
  await page.route("**/documents", (route) => route.abort());
  await context.setOffline(false);
  await app.saveScreenshot("capture-error", "The upload didn’t finish");

  await page.route("**/documents", () => {});
  await app.tapButton("Try again");
  await app.saveScreenshot("capture-uploading", "Your PDF is ready");
});

test("Capture without pages", async ({ app, page }) => {
  await app.takePhotos(0);
  await app.saveScreenshot("capture-empty", "Page 1 of up to 30");

  await page.goto(`${page.url()}&camera=denied`);
  await app.takePhotos(0);
  await app.saveScreenshot("capture-denied", "Camera access is off");
});
