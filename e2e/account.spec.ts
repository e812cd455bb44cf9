import { readFileSync } from "node:fs";
import { expect, test } from "./support/fixtures";
import { AGENT_PROFILE, MARIA } from "./support/people";
import {
  enterWrongCode,
  requestCode,
  signInWithCode,
} from "./support/signInScreen";
import { signByApi } from "./support/signing";
import { dragFinger, getStableBox } from "./support/touch";

const NEW_EMAIL = "lee@summit.example";

test("acceptance 1: a new address signs in with a code and sees the empty state", async ({
  page,
  server,
  openApp,
}) => {
  await openApp({ isSignedIn: false });

  await signInWithCode(page, server, NEW_EMAIL);

  await expect(page.getByText("No documents yet")).toBeVisible();
  await expect(
    page.getByRole("button", { name: "New document" }),
  ).toBeVisible();
});

test("acceptance 2: five wrong codes require a new code", async ({
  page,
  server,
  openApp,
}) => {
  await openApp({ isSignedIn: false });
  await page.getByLabel("Work email").fill(NEW_EMAIL);
  const firstCode = await requestCode(page, server, NEW_EMAIL);

  for (const remainingText of ["4 tries", "3 tries", "2 tries", "1 try"]) {
    await enterWrongCode(page, firstCode);
    await expect(page.getByRole("alert")).toContainText(
      `${remainingText} left`,
    );
  }
  await enterWrongCode(page, firstCode);

  await expect(page.getByRole("alert")).toContainText("Request a new code");
  await expect(page.getByLabel("6-digit code")).not.toBeEditable();

  const newCode = await requestCode(
    page,
    server,
    NEW_EMAIL,
    "Email me a new code",
  );
  await page.getByLabel("6-digit code").fill(newCode);
  await expect(page.getByText("No documents yet")).toBeVisible();
});

test("a password saved after the first code works at the next sign-in", async ({
  page,
  server,
  openApp,
}) => {
  await openApp({ isSignedIn: false });
  await page.getByRole("button", { name: "Use password" }).tap();
  await signInWithCode(page, server, NEW_EMAIL);
  await page.getByLabel("New password", { exact: true }).fill("open house 48");
  await page.getByRole("button", { name: "Save password" }).tap();
  await page.getByRole("tab", { name: "Account" }).tap();
  await page.getByRole("button", { name: "Sign out" }).tap();
  await page
    .getByRole("dialog")
    .getByRole("button", { name: "Sign out" })
    .tap();

  await page.getByLabel("Work email").fill(NEW_EMAIL);
  await page.getByRole("button", { name: "Use password" }).tap();
  await page.getByLabel("Password", { exact: true }).fill("open house 48");
  await page.getByRole("button", { name: "Sign in" }).tap();

  await expect(page.getByText("No documents yet")).toBeVisible();
});

test("a sheet closes by its backdrop or a drag, and keeps the typed details", async ({
  page,
  openApp,
}) => {
  const editButton = page.getByRole("button", { name: "Edit your details" });
  const sheet = page.getByRole("dialog");
  await openApp();
  await page.getByRole("tab", { name: "Account" }).tap();
  await editButton.tap();
  await sheet.getByLabel("Full name").fill("Dana Reyes-Tran");

  await page.touchscreen.tap(200, 60);
  await expect(sheet).toBeHidden();

  await editButton.tap();
  await expect(sheet.getByLabel("Full name")).toHaveValue("Dana Reyes-Tran");
  await expect(sheet.getByRole("button", { name: "Save" })).toBeInViewport();
  const { x, y } = await getStableBox(sheet.getByRole("heading"));
  await dragFinger(page, [
    { x, y },
    { x, y: y + 60 },
    { x, y: y + 240 },
  ]);
  await expect(sheet).toBeHidden();
});

test("with notifications on, a signature sends a push that opens the document", async ({
  page,
  server,
  agent,
  openApp,
}) => {
  const { title } = await agent.sendDocument();
  await openApp();
  await page.getByRole("tab", { name: "Account" }).tap();
  await page
    .getByRole("switch", { name: "Notifications", checked: false })
    .tap();
  await expect
    .poll(() => agent.request("GET", "/account"))
    .toMatchObject({ pushEnabled: true });

  await signByApi(await server.waitForSigningLink(MARIA.email));
  await expect.poll(() => server.listPushes()).toHaveLength(1);
  const [push] = await server.listPushes();
  await page.evaluate(
    (detail) => dispatchEvent(new CustomEvent("notificationTap", { detail })),
    push?.documentId,
  );

  await expect(page.getByRole("heading", { name: title })).toBeVisible();
});

test("Export everything saves a ZIP that holds the agent's document", async ({
  page,
  agent,
  openApp,
}) => {
  await agent.createDraft({ title: "Amendment" });
  await openApp();
  await page.getByRole("tab", { name: "Account" }).tap();

  const download = page.waitForEvent("download");
  await page.getByRole("button", { name: "Export everything" }).tap();

  expect(readFileSync(await (await download).path(), "latin1")).toMatch(
    /^PK.*Amendment/s,
  );
});

test("acceptance 12: after deletion the same address starts a fresh, empty account", async ({
  page,
  server,
  agent,
  openApp,
}) => {
  const { title } = await agent.sendDocument();
  await agent.createDraft({ title: "Amendment, 48 Alder Lane" });
  await openApp();
  await expect(page.getByText(title)).toBeVisible();

  await page.getByRole("tab", { name: "Account" }).tap();
  await page.getByRole("button", { name: "Delete account" }).tap();
  await page.getByLabel("Type DELETE to confirm").fill("DELETE");
  await page
    .getByRole("dialog")
    .getByRole("button", { name: "Delete account" })
    .tap();
  await expect(page.getByText("Your account has been deleted.")).toBeVisible();
  await signInWithCode(page, server, agent.email);

  await expect(page.getByText("No documents yet")).toBeVisible();
  await page.getByRole("tab", { name: "Account" }).tap();
  await expect(page.getByText(agent.email)).toBeVisible();
  await expect(page.getByText(AGENT_PROFILE.name)).toBeHidden();
});
