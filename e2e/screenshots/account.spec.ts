import type { Page } from "@playwright/test";
import { expect, test } from "../support/fixtures";

test.use({ contextOptions: { reducedMotion: "reduce" } });

async function openAccountTab(page: Page) {
  await page.getByRole("tab", { name: "Account" }).tap();
}

test("Account and its sheets", async ({
  app,
  page,
  context,
  agent,
  openApp,
}) => {
  await agent.request("PATCH", "/account", { pushEnabled: true });
  await openApp();
  await openAccountTab(page);
  await app.saveBothSizes("account", "Dana Reyes");

  await context.setOffline(true);
  await app.saveScreenshot("account-offline", "reconnect to make changes");
  await context.setOffline(false);

  await app.tapButton("Edit your details");
  await app.saveScreenshot("account-details", "Phone (optional)");
  await app.tapButton("Close");

  await app.tapButton("Sign out");
  await app.saveScreenshot("account-sign-out", "Sign out?");
  await app.tapButton("Cancel");

  await app.tapButton("Delete account");
  await page.getByLabel("Type DELETE to confirm").fill("DELETE");
  await app.saveBothSizes("account-delete", "Delete your account?");
  await app.tapButton("Cancel");

  await app.tapButton("Set a password");
  await page.getByLabel("New password", { exact: true }).fill("open house 48");
  await app.tapButton("Save password");
  await expect(page.getByRole("dialog")).toBeHidden();
  await app.saveScreenshot("account-password-saved", "Change password");

  await app.tapButton("Change password");
  await app.tapButton("Save password");
  await app.saveScreenshot("account-password-error", "Use at least");
});

test("Account with long text and a denied permission", async ({
  app,
  page,
  agent,
  openApp,
}) => {
  await agent.request("PATCH", "/account", {
    name: "Alexandria Montgomery-Featherstonehaugh de la Cruz",
    brokerage:
      "Harborline Premier Waterfront and Country Estates International Realty, Brokerage",
  });
  await page.addInitScript(() =>
    localStorage.setItem("pushPermission", "denied"),
  );
  await openApp();
  await openAccountTab(page);
  await app.saveScreenshot(
    "account-notifications-denied",
    "in your phone’s settings",
  );
});

test("a new account on a server without a push relay", async ({
  app,
  page,
  agent,
  openApp,
}) => {
  const account = await agent.request<object>("GET", "/account");
  const json = {
    ...account,
    name: null,
    brokerage: null,
    phone: null,
    isPushAvailable: false,
  };
  await page.route("**/account", (route) => route.fulfill({ json }));
  await openApp();
  await openAccountTab(page);
  await app.saveScreenshot("account-new", "Add your name");
});

test("Account while loading and after a failure", async ({
  app,
  page,
  openApp,
}) => {
  await page.route("**/account", () => {});
  await openApp();
  await openAccountTab(page);
  await app.saveScreenshot("account-loading", "Export everything");

  await page.route("**/account", (route) => route.abort());
  await page.reload();
  await openAccountTab(page);
  await app.saveScreenshot("account-error", "Couldn’t load your account");
});
