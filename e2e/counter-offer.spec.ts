import { execFileSync } from "node:child_process";
import { readFileSync, writeFileSync } from "node:fs";
import type {
  Contact,
  DocumentList,
  Download,
} from "@/api/generated/types.gen";
import type { AgentClient } from "./support/agentClient";
import type { DevServer } from "./support/devServer";
import {
  FieldReviewPage,
  OFFER_PRICE_POSITION,
} from "./support/fieldReviewPage";
import { expect, test } from "./support/fixtures";
import { readPdfText } from "./support/pdfText";
import { DANIEL, MARIA, PRIYA, SAM } from "./support/people";
import { signInBrowser } from "./support/signing";

const NEW_PRICE = "$525,000";

type Deal = { app: FieldReviewPage; agent: AgentClient; server: DevServer };

/** From Parties: sends, has `signers` sign, and returns the sealed PDF. */
async function completeRound({ app, agent, server }: Deal, signers: Contact[]) {
  await app.tapButton("Send to 2 people");
  await expect(app.getText(/^Waiting for/)).toBeVisible();
  const getSentDocument = async () =>
    (await agent.request<DocumentList>("GET", "/documents?tab=inProgress"))
      .documents[0];
  // Until then, a signer's newest link is that of an earlier round.
  await expect
    .poll(getSentDocument)
    .toMatchObject({ parties: signers.map(() => ({ mailState: "sent" })) });
  const documentId = (await getSentDocument())?.id;

  const signerPage = await app.page.context().newPage();
  for (const { email } of signers) {
    await signerPage.goto(await server.waitForSigningLink(email));
    await signInBrowser(signerPage);
  }
  await signerPage.close();

  await expect(app.getButton("Download sealed PDF")).toBeEnabled();
  const { url } = await agent.request<Download>(
    "GET",
    `/documents/${documentId}/download`,
  );
  return Buffer.from(await (await fetch(url)).arrayBuffer());
}

async function continueWithOtherSigners(app: FieldReviewPage) {
  await app.tapButton("More actions");
  await app.tapButton(/^Continue with other signers/);
  await expect(app.getText("Already digitally signed")).toBeVisible();
}

async function prepareOffer(app: FieldReviewPage) {
  await app.openDraft();
  await app.continueWithBuyers();
  await app.typeParties([MARIA, SAM]);
}

async function prepareCounterOffer(app: FieldReviewPage) {
  await continueWithOtherSigners(app);
  await expect(app.page.getByRole("checkbox", { checked: true })).toHaveText([
    "Seller 1",
    "Seller 2",
  ]);
  await app.strikeOfferPrice();
  await app.writeNewText(NEW_PRICE);
  await app.tapButton("Add initials for everyone");
  await app.tapButton("Add parties");
  await app.typeParties([PRIYA, DANIEL]);
}

async function prepareAcceptance(app: FieldReviewPage) {
  await continueWithOtherSigners(app);
  for (const [index, buyer] of ["Buyer 1", "Buyer 2"].entries()) {
    await app.tapButton("Add field");
    await app.tapOption("radio", "Initials");
    await app.tapOption("radio", buyer);
    await app.positionNewBox(1, {
      x: 0.39 + index * 0.07,
      y: OFFER_PRICE_POSITION.y,
    });
    await app.tapButton("Close");
  }
  await app.tapButton("Add parties");
  await app.typeParties([MARIA, SAM]);

  for (const { name } of [MARIA, SAM]) {
    await app.tapButton("Send to 2 people");
    await expect(app.getText(`${name} has no signature field.`)).toBeVisible();
    await app.tapControl(app.getButton("Add one").last());
    await app.tapButton("Close");
    await app.tapButton("Add parties");
  }
}

function expectValidSeal(pdfPath: string) {
  const report = execFileSync("pdfsig", ["-nocert", pdfPath], {
    stdio: "pipe",
  }).toString();
  expect(report).toContain("Signature is Valid");
  expect(report).toContain("Total document signed");
}

test("an offer, a counter-offer and its acceptance each seal the round before", async ({
  page,
  agent,
  server,
  openApp,
}, testInfo) => {
  test.slow();
  const app = new FieldReviewPage(page);
  const deal = { app, agent, server };
  await agent.createDraft();
  await openApp();

  await prepareOffer(app);
  const offer = await completeRound(deal, [MARIA, SAM]);
  await prepareCounterOffer(app);
  const counterOffer = await completeRound(deal, [PRIYA, DANIEL]);
  await prepareAcceptance(app);
  const acceptance = await completeRound(deal, [MARIA, SAM]);

  let pdfPath = testInfo.outputPath("acceptance.pdf");
  writeFileSync(pdfPath, acceptance);
  expectValidSeal(pdfPath);
  expect(readPdfText(acceptance)).toContain(NEW_PRICE);
  for (const [name, expected] of Object.entries({ counterOffer, offer })) {
    const extractedPath = testInfo.outputPath(`${name}.pdf`);
    execFileSync("pdfdetach", ["-save", "1", "-o", extractedPath, pdfPath]);
    expect(readFileSync(extractedPath).equals(expected)).toBe(true);
    expectValidSeal(extractedPath);
    pdfPath = extractedPath;
  }
});
