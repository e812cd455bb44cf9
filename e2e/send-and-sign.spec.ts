import { createHash } from "node:crypto";
import { readFile, writeFile } from "node:fs/promises";
import type { DocumentList, FieldList } from "@/api/generated/types.gen";
import type { AgentClient } from "./support/agentClient";
import { AppPage } from "./support/appPage";
import { expect, test } from "./support/fixtures";
import { readPdfText } from "./support/pdfText";
import { AGENT_PROFILE, MARIA, SAM } from "./support/people";
import { getSamplePath } from "./support/samples";
import { signInBrowser } from "./support/signing";
import { waitForSealedPdf } from "./support/verification";

const MAX_TAP_COUNT = 10;
const PACKET_FILE_NAMES = [
  "purchase-offer.pdf",
  "disclosure.pdf",
  "amendment.pdf",
];

async function prepareForBuyers(app: AppPage, fileNames: string[]) {
  await app.pickFiles("Choose PDF", fileNames.map(getSamplePath));
  await app.tapButton("Continue");
  await app.continueWithBuyers();
  await app.typeParties([MARIA, SAM]);
}

async function listChosenOptions(agent: AgentClient) {
  const { documents } = await agent.request<DocumentList>("GET", "/documents");
  const { fields } = await agent.request<FieldList>(
    "GET",
    `/documents/${documents[0]?.id}/fields`,
  );
  return fields.filter(({ choiceGroup, value }) => choiceGroup && value);
}

test.beforeEach(async ({ page, openApp }) => {
  await openApp();
  await new AppPage(page).openNewDocument();
});

test("an offer is uploaded, sent, signed by both buyers and downloaded sealed", async ({
  app,
  page,
  context,
  server,
}) => {
  await prepareForBuyers(app, ["purchase-offer.pdf"]);
  await app.tapButton("Send to 2 people");
  await expect(app.getText("Waiting for Maria and Sam")).toBeVisible();

  const buyerPage = await context.newPage();
  for (const { email } of [MARIA, SAM]) {
    await buyerPage.goto(await server.waitForSigningLink(email));
    await signInBrowser(buyerPage);
  }
  await buyerPage.close();

  await app.tapButton("Download sealed PDF");
  const download = page.waitForEvent("download");
  await app.tapButton("Save or share PDF");
  const pdf = await readFile(await (await download).path());
  const hash = createHash("sha256").update(pdf).digest("hex");

  expect((await download).suggestedFilename()).toMatch(
    /^Purchase offer.*\.pdf$/,
  );
  expect(pdf.equals(await waitForSealedPdf(server))).toBe(true);
  expect(readPdfText(pdf)).toMatch(new RegExp(`${MARIA.email}.*${SAM.email}`));
  await expect(app.getText(hash.replace(/.{8}(?!$)/g, "$& "))).toBeVisible();
});

test.describe("on a first Send, which also asks for the agent's name", () => {
  test.use({ agentProfile: {} });

  test("a 12-page, two-buyer offer takes at most 10 taps besides typing", async ({
    app,
    page,
    server,
  }) => {
    await prepareForBuyers(app, ["purchase-offer-12.pdf"]);
    await app.tapButton("Send to 2 people");
    await expect(page.getByLabel("Full name", { exact: true })).toBeFocused();
    await page.keyboard.type(AGENT_PROFILE.name);
    await app.tapButton("Save and send");

    await server.waitForSigningLink(MARIA.email);
    await server.waitForSigningLink(SAM.email);
    expect(app.tapCount).toBeLessThanOrEqual(MAX_TAP_COUNT);
  });
});

test("a packet with a deadline and a choice is signed in person and after a reminder", async ({
  page,
  context,
  server,
  agent,
}, testInfo) => {
  const app = new AppPage(page);

  await test.step("send three files with a deadline", async () => {
    await prepareForBuyers(app, PACKET_FILE_NAMES);
    await app.tapButton(/^Sign by/);
    await page.getByRole("radio", { name: "Tomorrow, 5 PM" }).tap();
    await app.tapButton("Set deadline");
    await app.tapButton("Send to 2 people");
    await expect(app.getText(/Sign by tomorrow, 5:00.PM E[SD]T/)).toBeVisible();
  });

  await test.step("Maria signs on the agent's phone", async () => {
    await app.tapButton(`Sign on this phone: ${MARIA.name}`);
    await app.tapButton("Start signing");
    await signInBrowser(page.getByTitle("Signing page").contentFrame());
    await server.waitForEmail(MARIA.email, /^Signed in person/);
    await app.unlockPhone();
    await expect(app.getText("1 of 2 signed")).toBeVisible();
  });

  await test.step("Sam signs from his first link after a reminder", async () => {
    const firstLink = await server.waitForSigningLink(SAM.email);
    await app.tapButton(`Remind: ${SAM.name}`);
    await server.waitForEmail(SAM.email, /^Reminder/);
    const samPage = await context.newPage();
    await samPage.goto(firstLink);
    await signInBrowser(samPage);
    await samPage.close();
  });

  await expect(app.getText("Signed and sealed")).toBeVisible();
  const pdf = await waitForSealedPdf(server);
  await writeFile(testInfo.outputPath("sealed.pdf"), pdf);
  const text = readPdfText(pdf);
  for (const fileName of PACKET_FILE_NAMES) expect(text).toContain(fileName);
  expect(text).toMatch(/in person/i);
  expect(await listChosenOptions(agent)).toMatchObject([
    { roleIndex: 1 },
    { roleIndex: 2 },
  ]);
});
