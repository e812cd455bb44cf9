import type { Page } from "@playwright/test";
import type { Document } from "@/api/generated/types.gen";
import { test } from "../support/fixtures";
import { LONG_NAMED_BUYER, LONG_TITLE } from "../support/longText";
import {
  AGENT_EMAIL,
  AGENT_PROFILE,
  MARIA,
  PRIYA,
  SAM,
} from "../support/people";
import { getSamplePath } from "../support/samples";
import { declineByApi, signByApi, viewByApi } from "../support/signing";
import { changeOneByte, waitForSealedPdf } from "../support/verification";

const HOUR_MS = 3_600_000;
const FIFTEEN_DAYS_SECONDS = 15 * 24 * 3_600;

/** For the states that need a damaged data directory, or last only a moment. */
async function overrideDocument(
  page: Page,
  document: Document,
  overrides: Partial<Document>,
) {
  await page.route(`**/documents/${document.id}`, (route) =>
    route.fulfill({ json: { ...document, ...overrides } }),
  );
}

test.use({ contextOptions: { reducedMotion: "reduce" } });

test("Document detail, from sent to voided", async ({
  app,
  page,
  context,
  server,
  agent,
  openApp,
}) => {
  await agent.sendDocument({
    signBy: new Date(Date.now() + 3 * HOUR_MS).toISOString(),
  });
  await signByApi(await server.waitForSigningLink(MARIA.email));
  await viewByApi(await server.waitForSigningLink(SAM.email));
  await openApp();
  await app.openDocument();
  await app.saveBothSizes("detail-sent", "1 of 2 signed");
  await app.saveScreenshot("detail-audit-trail", "You created it");

  await context.setOffline(true);
  await app.saveScreenshot("detail-offline", "Offline — showing saved data");
  await context.setOffline(false);

  await app.tapButton(`Resend link: ${SAM.name}`);
  await app.saveScreenshot("detail-resend", "Send new link");
  await app.tapButton("Cancel");

  await app.tapButton("More actions");
  await app.tapButton(/^Void document/);
  await page
    .getByLabel("Reason (optional)")
    .fill("The sellers accepted another offer.");
  await app.saveScreenshot("detail-void", "Void this document?");
  await app.tapButton("Void document");
  await page.getByRole("dialog").waitFor({ state: "hidden" });
  await app.saveScreenshot("detail-voided", /^Voided$/);
});

test("Document detail, completed", async ({
  app,
  page,
  server,
  agent,
  openApp,
}) => {
  const { id } = await agent.sendDocument();
  for (const { email } of [MARIA, SAM])
    await signByApi(await server.waitForSigningLink(email));
  const buffer = changeOneByte(await waitForSealedPdf(server));
  await openApp();
  await app.openDocument("Completed");
  await app.saveBothSizes("detail-completed", "Emailed to Maria, Sam and you");

  await app.tapButton("More actions");
  await app.saveScreenshot("detail-menu", "Continue with other signers");
  await app.tapButton("Close");

  await app.tapButton("Download sealed PDF");
  await app.saveScreenshot("detail-download", "Save or share PDF");
  await app.tapButton("Close");

  await app.pickFiles("Verify a copy", {
    name: "Offer from the lender.pdf",
    mimeType: "application/pdf",
    buffer,
  });
  await app.saveScreenshot("detail-copy-altered", "Altered:");

  const document = await agent.getDocument(id);
  await overrideDocument(page, document, { sealHash: null });
  await app.saveScreenshot("detail-sealing", "Everyone has signed");
  await overrideDocument(page, document, {
    verificationStatus: "altered",
    isAuditChainIntact: false,
  });
  await app.saveScreenshot(
    "detail-altered",
    "The audit trail failed its check",
  );
});

test("Document detail, from needing attention to expired", async ({
  app,
  server,
  agent,
  openApp,
}) => {
  await agent.sendDocument({
    parties: [
      MARIA,
      { ...SAM, email: "sam@refused.test" },
      { ...PRIYA, order: 2 },
    ],
  });
  await declineByApi(
    await server.waitForSigningLink(MARIA.email),
    "The closing date should be March 15.",
  );
  await openApp();
  await app.openDocument();
  await app.saveScreenshot("detail-declined", "0 of 3 signed");
  await app.saveScreenshot("detail-mail-states", "Edit details");

  await server.advanceClock(FIFTEEN_DAYS_SECONDS);
  await app.saveScreenshot("detail-expired", "The links ran out");
});

test("Document detail with long text, at the agent's turn", async ({
  app,
  agent,
  openApp,
}) => {
  await agent.sendDocument({
    title: LONG_TITLE,
    parties: [
      LONG_NAMED_BUYER,
      { ...SAM, name: AGENT_PROFILE.name, email: AGENT_EMAIL },
    ],
  });
  await openApp();
  await app.openDocument("In progress", LONG_TITLE);
  await app.saveBothSizes("detail-long-text", "0 of 2 signed");
});

test("Document detail of a draft", async ({ app, page, agent, openApp }) => {
  const { id } = await agent.createDraft({
    parties: [MARIA, SAM],
    files: ["purchase-offer.pdf", "disclosure.pdf"].map(getSamplePath),
  });
  await openApp();
  await page.route(`**/documents/${id}`, () => {});
  await app.openDocument("Drafts");
  await app.saveScreenshot("detail-loading", /^Document$/);

  await app.tapButton("Back");
  await page.route(`**/documents/${id}`, (route) => route.abort());
  await app.openDocument("Drafts");
  await app.saveScreenshot("detail-error", "Couldn’t load this document");

  await page.unrouteAll();
  await app.tapButton("Try again");
  await app.saveScreenshot("detail-draft", "Continue draft");
  await app.tapButton("More actions");
  await app.tapButton("Delete draft");
  await app.saveScreenshot("detail-delete-draft", "Delete this draft?");
});
