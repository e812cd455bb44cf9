import { test } from "../support/fixtures";
import { LONG_NAMED_BUYER, LONG_TITLE } from "../support/longText";
import { MARIA, SAM } from "../support/people";

test.use({ contextOptions: { reducedMotion: "reduce" } });

test("Parties", async ({ app, page, context, agent, openApp }) => {
  await agent.sendDocument({ title: "Buyer representation" });
  await agent.createDraft();
  await openApp();
  await app.openDocument("Drafts");
  await app.tapButton("Continue draft");
  await app.continueWithBuyers();
  await app.saveBothSizes("parties-blank", "Buyer 1");

  await page.keyboard.type("San");
  await app.saveScreenshot("parties-suggestions", MARIA.email);
  await app.tapButton(/^Use Maria/);
  await app.typeParties([{ name: SAM.name, email: "sam@gmial.com" }]);
  await app.saveBothSizes("parties-domain-hint", "Did you mean");

  await page.getByLabel("Buyer 2 email").fill(MARIA.email);
  await app.tapButton("Send to 2 people");
  await app.saveScreenshot(
    "parties-duplicate-email",
    "already uses this address",
  );
  await page.getByLabel("Buyer 2 email").fill(SAM.email);
  await page.keyboard.press("Enter");

  await app.tapButton("Add party");
  await app.saveScreenshot("parties-add", "Add a party");
  await app.tapButton("Close");

  await app.tapButton(/^Sign by/);
  await app.saveBothSizes("parties-sign-by", "Set deadline");
  await app.tapButton("Set deadline");

  await app.tapButton(/^Send a copy to/);
  await page.getByLabel("Email", { exact: true }).fill("deals@harbour.example");
  await app.tapButton("Add address");
  await app.saveScreenshot("parties-copies", "They get the sealed PDF");
  await app.tapButton("Done");

  await page.getByRole("switch", { name: "Sign in order" }).tap();
  await app.saveBothSizes("parties-ready", "1 signs first");

  await page.route("**/send", (route) => route.abort());
  await app.tapButton("Send to 2 people");
  await app.saveScreenshot("parties-error", "Can’t reach Curbsign");

  await context.setOffline(true);
  await app.saveScreenshot("parties-offline", "You’re offline");
});

test("Parties with a problem", async ({ app, agent, openApp }) => {
  await agent.createDraft({
    fields: [{ type: "initials", page: 3, x: 0.1, y: 0.5, w: 0.1, h: 0.04 }],
  });
  await openApp();
  await app.openParties();
  await app.saveScreenshot("parties-empty", "Nobody signs yet");

  await app.tapButton("I sign too");
  await app.tapButton("Agent");
  await app.saveScreenshot("parties-no-signature", "No signature field yet");

  await app.tapButton("Send to 1 person");
  await app.saveBothSizes("parties-blocked", "have no signer");
});

test("Parties while its stored edits cannot be read", async ({
  app,
  page,
  agent,
  openApp,
}) => {
  await agent.createDraft();
  await openApp();
  await app.openDocument("Drafts");
  await app.tapButton("Continue draft");
  await app.getButton("Add parties").waitFor();
  // The file stand-in opens IndexedDB for each read. This request never succeeds.
  const openRequest = await page.evaluateHandle(() => {
    const request = { error: new Error("open failed"), onerror: () => {} };
    Object.assign(indexedDB, { open: () => request });
    return request;
  });

  await app.tapButton("Add parties");
  await page.getByLabel("Loading the parties").waitFor();
  await app.saveScreenshot("parties-loading", "Parties");

  await openRequest.evaluate((request) =>
    setInterval(() => request.onerror(), 50),
  );
  await app.saveScreenshot("parties-load-error", "Couldn’t load the parties");
});

test.describe("without an agent name", () => {
  test.use({ agentProfile: {} });

  test("Parties with long text, at the first Send", async ({
    app,
    agent,
    openApp,
  }) => {
    await agent.createDraft({
      title: LONG_TITLE,
      parties: [LONG_NAMED_BUYER, SAM],
    });
    await openApp();
    await app.openParties(LONG_TITLE);
    await app.saveBothSizes("parties-long-text", LONG_NAMED_BUYER.email);

    await app.tapButton("Send to 2 people");
    await app.saveScreenshot("parties-agent-name", "Who’s it from?");
  });
});
