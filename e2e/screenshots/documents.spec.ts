import type { PartyInput } from "@/api/generated/types.gen";
import type { AgentClient } from "../support/agentClient";
import { expect, test } from "../support/fixtures";
import { LONG_TITLE } from "../support/longText";
import {
  AGENT_EMAIL,
  AGENT_PROFILE,
  DANIEL,
  MARIA,
  PRIYA,
  SAM,
} from "../support/people";
import { getSamplePath } from "../support/samples";
import { declineByApi, signByApi, viewByApi } from "../support/signing";

const HOUR_MS = 3_600_000;
const DAY_SECONDS = 86_400;

test.use({ contextOptions: { reducedMotion: "reduce" } });

function sendForm(
  agent: AgentClient,
  title: string,
  parties: PartyInput[],
  signBy?: Date,
) {
  return agent.sendDocument({
    title,
    parties,
    files: [getSamplePath("amendment.pdf")],
    signBy: signBy?.toISOString(),
  });
}

test("documents in progress, search and offline", async ({
  app,
  page,
  context,
  server,
  agent,
  openApp,
}) => {
  const agentParty = { ...SAM, name: AGENT_PROFILE.name, email: AGENT_EMAIL };
  const signBy = new Date((Math.ceil(Date.now() / HOUR_MS) + 3) * HOUR_MS);
  await sendForm(agent, "Buyer representation, Nair", [PRIYA, agentParty]);
  await signByApi(await server.waitForSigningLink(PRIYA.email));
  await sendForm(agent, "Amendment, 310 Lake Road", [DANIEL]);
  await viewByApi(await server.waitForSigningLink(DANIEL.email));
  await sendForm(agent, "Financing waiver, 7 Birch Court", [
    { ...MARIA, name: "Lee Tran", email: "lee@refused.test" },
  ]);
  await sendForm(agent, "Offer, 48 Alder Lane", [MARIA, SAM], signBy);
  await signByApi(await server.waitForSigningLink(MARIA.email));

  await openApp();
  await expect(page.getByText("Check email")).toBeVisible();
  await app.saveBothSizes("documents", "Waiting for Sam");

  await page.getByRole("button", { name: "Search" }).tap();
  await page.getByLabel("Search documents").fill("maple");
  await app.saveScreenshot("documents-search-empty", "No matches");
  await page.getByLabel("Search documents").fill("santos");
  await app.saveScreenshot("documents-search", "Waiting for Sam");
  await page.getByRole("button", { name: "Close search" }).tap();

  await context.setOffline(true);
  await app.saveScreenshot("documents-offline", "showing saved data");
});

test("documents that need the agent, and Completed", async ({
  app,
  page,
  server,
  agent,
  openApp,
}) => {
  await sendForm(agent, "Listing agreement, 22 Quarry Road", [SAM]);
  const amendment = await sendForm(
    agent,
    LONG_TITLE,
    [SAM, DANIEL],
    new Date(Date.now() + HOUR_MS),
  );
  await server.advanceClock(10 * DAY_SECONDS);
  await agent.request("POST", `/documents/${amendment.id}/resend`, {
    partyId: amendment.parties[0]?.id,
  });
  await server.advanceClock(5 * DAY_SECONDS);
  await page.clock.setSystemTime(Date.now() + 15 * DAY_SECONDS * 1000);

  const voided = await sendForm(agent, "Offer, 7 Birch Court", [SAM]);
  await agent.request("POST", `/documents/${voided.id}/void`, {});
  await sendForm(agent, "Offer, 48 Alder Lane", [MARIA]);
  await signByApi(await server.waitForSigningLink(MARIA.email));
  await sendForm(agent, "Counter-offer, 310 Lake Road", [PRIYA]);
  await declineByApi(
    await server.waitForSigningLink(PRIYA.email),
    "The closing date is wrong.",
  );

  await openApp();
  await app.saveScreenshot("documents-attention", "Link expired");
  await page.getByRole("tab", { name: "Completed" }).tap();
  await app.saveScreenshot("documents-completed", "Signed and sealed");
});

test("Drafts with an unfinished capture", async ({
  app,
  page,
  agent,
  openApp,
}) => {
  await agent.createDraft({ title: "Offer, 91 Juniper Way" });
  await openApp();
  await app.takePhotos(2);
  await app.tapButton(/^Close/);
  await app.tapButton(/^Keep in Drafts/);
  await page.getByRole("tab", { name: "Drafts" }).tap();
  await app.saveScreenshot("documents-drafts", "Not finished");

  await page.getByRole("tab", { name: "Account" }).tap();
  await app.tapButton("Sign out");
  await app.saveScreenshot("account-sign-out-capture", "will be deleted");
});

test("the empty, loading and error states", async ({ app, page, openApp }) => {
  await page.route("**/documents?*", () => {});
  await openApp();
  await app.saveScreenshot("documents-loading", "In progress");

  await page.route("**/documents?*", (route) => route.abort());
  await page.reload();
  await app.saveScreenshot("documents-error", "Couldn’t load documents");

  await page.unrouteAll();
  await page.reload();
  await app.saveBothSizes("documents-empty", "No documents yet");
});
