import { test } from "../support/fixtures";
import { getSamplePath } from "../support/samples";

const PACKET_PATHS = ["purchase-offer-12.pdf", "disclosure.pdf"].map(
  getSamplePath,
);
const INVALID_PDF = {
  name: "Financing addendum for 48 Alder Lane, revised after the second showing.pdf",
  mimeType: "application/pdf",
  buffer: Buffer.from("This is not a PDF."),
};

test.use({ contextOptions: { reducedMotion: "reduce" } });

test("New document", async ({ app, page, context, openApp }) => {
  await openApp();
  await app.openNewDocument();
  await app.saveBothSizes("new-document-empty", "Choose PDF");

  await context.setOffline(true);
  await app.saveScreenshot("new-document-offline", "You’re offline");
  await context.setOffline(false);

  await app.pickFiles("Choose PDF", PACKET_PATHS);
  await app.saveBothSizes("new-document-packet", "2 PDFs");

  await app.tapButton("Back");
  await app.saveScreenshot("new-document-discard", "Discard this document?");
  await app.tapButton("Keep editing");

  await page.route("**/documents", (route) => route.abort(), { times: 1 });
  await app.tapButton("Continue");
  await app.saveScreenshot("new-document-error", "Can’t reach Curbsign");

  await app.pickFiles("Add another PDF", INVALID_PDF);
  await page.route("**/files", () => {}, { times: 1 });
  await app.tapButton("Try again");
  await app.saveScreenshot("new-document-uploading", "Uploading 2 of 3");

  await app.tapButton("Cancel upload");
  await app.tapButton("Continue");
  await app.saveScreenshot("new-document-refused", /isn.t a PDF/);
});

test("Add pages", async ({ app, agent, openApp }) => {
  await agent.createDraft();
  await openApp();
  await app.openDocument("Drafts");
  await app.tapButton("Continue draft");
  await app.tapButton("More");
  await app.tapButton(/^Add pages/);
  await app.saveScreenshot("add-pages", "New pages go at the end");

  await app.pickFiles("Choose PDF", getSamplePath("amendment.pdf"));
  await app.saveScreenshot("add-pages-chosen", "amendment.pdf");
  await app.tapButton("Add 1 PDF");
  await app.saveScreenshot("add-pages-added", /^Page \d of 4/);
});
