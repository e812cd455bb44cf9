import { createHash } from "node:crypto";
import { readFile } from "node:fs/promises";
import type { FieldList, SigningSession } from "@/api/generated/types.gen";
import { expectNoAxeViolations } from "./support/accessibility";
import { MARIA, SAM } from "./support/people";
import {
  createDeadline,
  createField,
  createSoloDocument,
  DAY_SECONDS,
  expect,
  test,
} from "./support/signerFixtures";
import { signByApi, signInBrowser, viewByApi } from "./support/signing";

const HOSTILE_TEXT = `</script><img src=x onerror="alert(1)"> ../ =1+1`;

test("acceptance 6: opening the link twice logs one viewed event with an IP address", async ({
  invite,
  page,
  agent,
}) => {
  const { documentId, link } = await invite();

  for (let visit = 0; visit < 2; visit++) {
    await Promise.all([page.waitForResponse("**/view"), page.goto(link)]);
  }

  const { auditEvents } = await agent.getDocument(documentId);
  expect(auditEvents.filter(({ type }) => type === "viewed")).toMatchObject([
    { partyName: MARIA.name, ip: "127.0.0.1" },
  ]);
});

test("acceptance 9: a link older than 14 days shows the expiry notice and no fields", async ({
  invite,
  server,
  page,
  signer,
}) => {
  const { link } = await invite();
  await server.advanceClock(14 * DAY_SECONDS + 1);

  await page.goto(link);

  await expect(signer.getHeading("This link has expired")).toBeVisible();
  await expect(
    page.getByRole("link", { name: "(555) 010-0142" }),
  ).toHaveAttribute("href", "tel:5550100142");
  await expect(page.locator("img, button, script")).toHaveCount(0);
  await expectNoAxeViolations(page);
});

test("a document voided while the page is open shows the notice on Finish and deletes the stored ink", async ({
  openInvitation,
  signer,
  agent,
  page,
}) => {
  const { documentId } = await openInvitation(createSoloDocument());
  await signer.giveConsent();
  await signer.fillRequiredFields();
  await agent.request("POST", `/documents/${documentId}/void`);

  await signer.getButton("Finish").tap();

  await expect(signer.getHeading("This document was voided")).toBeVisible();
  expect(await page.evaluate(() => localStorage.length)).toBe(0);
});

test("a page left open past midnight shows and stamps the new date", async ({
  openInvitation,
  signer,
  server,
  agent,
  page,
}) => {
  await page.clock.install();
  const { documentId, link } = await openInvitation(
    createSoloDocument(createField("date", 0.8)),
  );
  const firstDate = (await viewByApi(link)).dateText;
  await signer.giveConsent();
  await signer.fillRequiredFields();
  await expect(page.locator(".field-date")).toHaveText(firstDate);

  await server.advanceClock(DAY_SECONDS);
  await page.clock.fastForward(DAY_SECONDS * 1000);

  await expect(page.locator(".field-date")).not.toHaveText(firstDate);
  const displayedDate = await page.locator(".field-date").innerText();
  await signer.finish();
  const { fields } = await agent.request<FieldList>(
    "GET",
    `/documents/${documentId}/fields`,
  );
  expect(fields.find(({ type }) => type === "date")?.value).toBe(displayedDate);
});

test("progress survives a reload", async ({ openInvitation, signer, page }) => {
  await openInvitation(
    createSoloDocument(createField("text", 0.1), createField("initials", 0.2)),
  );
  await signer.giveConsent();
  await signer.guide.getByRole("textbox").fill("Unit 4B");
  await signer.getButton("Next").tap();
  await signer.getButton("Initial here").tap();
  await signer.adoptInk();
  await expect(signer.guide).toContainText("3 of 3");

  await page.reload();

  await expect(signer.getField("Sign here")).toBeInViewport();
  await expect(signer.getField("Filled in, Unit 4B")).toBeAttached();
  await expect(signer.getField("Initialed").locator("img")).toBeAttached();
});

test("progress does not carry over to another party in the same browser", async ({
  openInvitation,
  signer,
  server,
  page,
}) => {
  await openInvitation();
  await signer.giveConsent();
  await signer.fillRequiredFields();

  await page.goto(await server.waitForSigningLink(SAM.email));

  await expect(signer.consentBox).not.toBeChecked();
  await expect(page.locator("img.ink")).toHaveCount(0);
});

test("a dropped connection loses nothing", async ({
  openInvitation,
  signer,
  context,
  page,
}) => {
  await openInvitation(createSoloDocument(createField("text", 0.2)));
  await signer.giveConsent();
  await context.setOffline(true);
  await signer.fillRequiredFields();

  await signer.getButton("Finish").tap();

  await expect(page.getByText("You’re offline")).toBeVisible();
  await expect(signer.guide.getByRole("alert")).toContainText(
    "nothing is lost",
  );
  await expectNoAxeViolations(page);
  await context.setOffline(false);
  await signer.finish();
});

test("repeating Finish after a lost response shows success and signs once", async ({
  openInvitation,
  signer,
  agent,
  page,
}) => {
  const { documentId } = await openInvitation(createSoloDocument());
  await signer.giveConsent();
  await signer.fillRequiredFields();
  await page.route(
    "**/submit",
    (route) => route.fetch().then(() => route.abort()),
    { times: 1 },
  );
  await signer.getButton("Finish").tap();
  await expect(signer.guide.getByRole("alert")).toContainText(
    "nothing is lost",
  );

  await signer.finish();

  const { auditEvents } = await agent.getDocument(documentId);
  expect(auditEvents.filter(({ type }) => type === "signed")).toHaveLength(1);
});

test("after signing, the page names the pending parties and then offers the sealed PDF", async ({
  openInvitation,
  signer,
  server,
  agent,
  page,
}) => {
  await page.clock.install();
  const { documentId } = await openInvitation();
  await signInBrowser(page);
  await expect(page.getByText(SAM.name)).toBeVisible();
  await expectNoAxeViolations(page);

  await signByApi(await server.waitForSigningLink(SAM.email));
  await page.clock.fastForward(10_000);

  await expect(signer.getHeading("Signed and sealed")).toBeVisible();
  await expectNoAxeViolations(page);
  const [download] = await Promise.all([
    page.waitForEvent("download"),
    page.getByRole("link", { name: "Download sealed PDF" }).tap(),
  ]);
  const hash = createHash("sha256")
    .update(await readFile(await download.path()))
    .digest("hex");
  expect(hash).toBe((await agent.getDocument(documentId)).sealHash);
  expect(await page.evaluate(() => localStorage.length)).toBe(0);
});

test("an in-person session stores nothing, offers no download and asks for the phone back", async ({
  agent,
  signer,
  page,
}) => {
  const { id, parties } = await agent.sendDocument(createSoloDocument());
  const { url } = await agent.request<SigningSession>(
    "POST",
    `/documents/${id}/signing-session`,
    { partyId: parties[0]?.id },
  );
  await page.goto(url);
  await expect(signer.consentBox).toBeVisible();
  await expect(page.getByRole("link")).toHaveCount(0);

  await signer.giveConsent();
  await signer.fillRequiredFields();
  expect(
    await page.evaluate(() => localStorage.length + sessionStorage.length),
  ).toBe(0);
  await signer.finish();

  await expect(
    page.getByText("hand the phone back to Dana Reyes"),
  ).toBeVisible();
  await expect(page.getByRole("link")).toHaveCount(0);
  await expectNoAxeViolations(page);
});

test("the deadline is shown with its time zone", async ({
  openInvitation,
  page,
}) => {
  await openInvitation({ signBy: createDeadline(1) });

  await expect(page.getByText(/^Sign by .* E[SD]T$/)).toBeVisible();
});

test("hostile text stays text, and the page makes no third-party request", async ({
  openInvitation,
  agent,
  signer,
  server,
  page,
}) => {
  const problems: string[] = [];
  page.on(
    "console",
    (message) => message.type() === "error" && problems.push(message.text()),
  );
  page.on("pageerror", ({ message }) => problems.push(message));
  page.on(
    "request",
    (request) =>
      request.url().startsWith(server.url) || problems.push(request.url()),
  );
  await agent.request("PATCH", "/account", {
    name: HOSTILE_TEXT,
    brokerage: HOSTILE_TEXT,
  });
  await openInvitation({
    ...createSoloDocument(createField("text", 0.2)),
    title: HOSTILE_TEXT,
    parties: [{ ...MARIA, name: HOSTILE_TEXT }],
  });
  await expect(page.getByText(`Signing as ${HOSTILE_TEXT}`)).toBeVisible();

  await signer.giveConsent();
  await signer.guide.getByRole("textbox").fill(HOSTILE_TEXT);
  await expect(signer.getField("Filled in")).toHaveText(HOSTILE_TEXT);
  await signer.fillRequiredFields();
  await signer.finish();

  await expect(page).toHaveTitle(`${HOSTILE_TEXT} · Curbsign`);
  await expect(page.locator("img")).toHaveCount(0);
  expect(problems).toEqual([]);
});
