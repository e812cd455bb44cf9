import type { FieldList } from "@/api/generated/types.gen";
import { FieldReviewPage } from "../support/fieldReviewPage";
import { test as base } from "../support/fixtures";
import { LONG_TITLE } from "../support/longText";
import { MARIA, SAM } from "../support/people";
import { getSamplePath } from "../support/samples";
import { createSealedPdf } from "../support/verification";

const test = base.extend<{ app: FieldReviewPage }>({
  app: ({ page }, use) => use(new FieldReviewPage(page)),
});

test("Field review", async ({ app, agent, openApp }) => {
  await agent.createDraft();
  await openApp();
  await app.openDraft();
  await app.goToPage(3);
  await app.saveBothSizes("field-review", "Page 3 of 3");

  await app.tapBox(app.getButton("Signature for Buyer 1, page 3"));
  await app.saveBothSizes("field-review-field", "Delete field");
  await app.tapButton("Select more");
  await app.tapBox(app.page.getByLabel("Date for Buyer 1, page 3"));
  await app.saveScreenshot("field-review-multi-select", "2 selected");
  await app.tapButton("Close");

  await app.tapButton("More");
  await app.saveScreenshot("field-review-menu", "Select several");
  await app.tapButton(/^Add signer.+/);
  await app.saveScreenshot("field-review-add-signer", "Who else signs?");
  await app.tapButton("Agent");
  await app.saveBothSizes("field-review-new-field", "Delete field");
});

test("Field review while pages are rotated", async ({
  app,
  agent,
  openApp,
}) => {
  await agent.createDraft();
  await openApp();
  await app.openDraft();
  await app.openRotatePanel();
  await app.tapButton("Turn right");
  await app.saveBothSizes("field-review-rotate", "Turn every page");
});

test("Field review with uncertain fields and a long title", async ({
  app,
  agent,
  openApp,
}) => {
  const { id } = await agent.createDraft({
    title: LONG_TITLE,
    files: [getSamplePath("purchase-offer-12.pdf")],
  });
  const route = `/documents/${id}/fields`;
  const [first, second, ...others] = (
    await agent.request<FieldList>("GET", route)
  ).fields;
  await agent.request("PUT", route, {
    fields: [
      { ...first, confidence: 0.4 },
      { ...second, role: null },
      ...others,
    ],
  });
  await openApp();
  await app.openDraft(LONG_TITLE);
  await app.saveBothSizes("field-review-to-check", "2 to check");
  await app.tapButton("2 to check");
  await app.saveScreenshot("field-review-uncertain", "Is this field right?");
  await app.tapButton("Looks right");
  await app.saveBothSizes(
    "field-review-unassigned",
    "Choose who fills this in",
  );
});

test("Field review with a choice", async ({ app, agent, openApp }) => {
  await agent.createDraft({
    files: [getSamplePath("disclosure.pdf")],
  });
  await openApp();
  await app.openDraft();
  await app.tapBox(
    app.getButton(/^Initials for Buyer 1.*one of a choice/).first(),
  );
  await app.saveScreenshot("field-review-choice", "Ungroup");
});

test("Field review of a counter-offer, and the signed pages", async ({
  app,
  agent,
  server,
  openApp,
}) => {
  await createSealedPdf(agent, server);
  await openApp();
  await app.openDocument("Completed");
  await app.tapButton(/^View pages/);
  await app.goToPage(3);
  await app.saveBothSizes("document-pages", "Page 3 of 3");
  await app.tapButton("Back");

  await app.tapButton("More actions");
  await app.tapButton(/^Continue with other signers/);
  await app.saveScreenshot(
    "field-review-already-signed",
    "Already digitally signed",
  );
  await app.tapButton("OK");
  await app.tapButton("Mark up");
  await app.saveScreenshot("field-review-markup-menu", "Mark up the page");
  await app.tapButton("Close");
  await app.strikeOfferPrice();
  await app.saveScreenshot("field-review-strike", "Write the new text");
  await app.writeNewText("$525,000");
  await app.saveBothSizes("field-review-text", "Add initials for everyone");
  await app.tapButton("Add initials for everyone");
  await app.saveScreenshot("field-review-counter-offer", "Initials added");
});

test("Field review while loading and detecting", async ({
  app,
  page,
  agent,
  openApp,
}) => {
  await agent.createDraft({ files: [getSamplePath("no-fields.pdf")] });
  await openApp();
  await page.route("**/pages", (route) => route.abort());
  await app.openDraft();
  await app.saveScreenshot("field-review-error", "Couldn’t load the pages");
  await page.route("**/pages", () => {});
  await app.tapButton("Try again");
  await page.getByLabel("Loading the pages").waitFor();
  await app.saveScreenshot("field-review-loading", "Review fields");

  await page.unrouteAll();
  await app.tapButton("Back");
  await app.tapButton("Continue draft");
  await app.saveBothSizes("field-review-empty", "Couldn't find fields");

  await page.route("**/detect", () => {});
  await page.route(/documents\/[\w-]+$/, async (route) => {
    const document = await (await route.fetch()).json();
    await route.fulfill({ json: { ...document, status: "detecting" } });
  });
  await app.tapButton("Back");
  await app.tapButton("Continue draft");
  await app.saveScreenshot("field-review-detecting", "Finding who signs where");
});

test("Field review without a connection", async ({
  app,
  page,
  context,
  agent,
  openApp,
}) => {
  await agent.createDraft();
  await openApp();
  await page.route("**/files/**", (route) => route.abort());
  await app.openDraft();
  await app.saveScreenshot("field-review-page-error", "Page 1 didn’t load");
  await page.unrouteAll();
  await app.tapControl(app.getButton("Try again").first());

  await app.getButton("Add parties").waitFor();
  await page.route("**/fields", (route) => route.abort());
  await app.tapOption("checkbox", "Seller 1");
  await app.saveScreenshot("field-review-save-error", "Changes not saved");
  await context.setOffline(true);
  await app.saveScreenshot(
    "field-review-offline",
    "changes save when you reconnect",
  );
  await app.tapButton("Back");
  await app.saveScreenshot("field-review-unsaved", "Leave without saving?");
});

test("Field review of a draft that another phone has sent", async ({
  app,
  agent,
  page,
  openApp,
}) => {
  const { id } = await agent.createDraft({ parties: [MARIA, SAM] });
  await openApp();
  await app.openDraft();
  await app.getButton("Add parties").waitFor();
  await agent.request("POST", `/documents/${id}/send`, {
    timeZone: "America/Toronto",
  });
  // Reconnecting refetches the document.
  await page.context().setOffline(true);
  await app.getText("changes save when you reconnect").waitFor();
  await page.context().setOffline(false);
  await app.saveScreenshot("field-review-already-sent", "Already sent");
});
