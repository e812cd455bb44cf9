import { expect, test } from "../support/fixtures";
import { SAM } from "../support/people";
import { saveScreenshot } from "../support/screenshots";
import { DESKTOP } from "../support/viewports";

test.use({ servesPreview: false });

test("the landing page", async ({ app, page, server }) => {
  await page.goto(server.url);
  await app.saveBothSizes("landing", "Here to sign a document?");
});

test("the dev mailbox", async ({ app, page, server, agent }) => {
  await agent.sendDocument();
  await server.waitForSigningLink(SAM.email);
  await page.goto(`${server.url}/dev/mailbox`);
  await app.saveScreenshot("mailbox", /^Please sign/);

  await app.getText(/^Please sign/).tap();
  await page.setViewportSize(DESKTOP);
  await expect(
    page.frameLocator("iframe").getByRole("link").first(),
  ).toBeVisible();
  await saveScreenshot(page, "mailbox-desktop");
});
