import { expect, test } from "./support/fixtures";
import { MARIA } from "./support/people";
import { signByApi } from "./support/signing";
import { changeOneByte, waitForSealedPdf } from "./support/verification";

const COPY = { name: "copy.pdf", mimeType: "application/pdf" };

test("acceptance 10: a sealed PDF with one changed byte shows as altered", async ({
  app,
  server,
  agent,
  openApp,
}) => {
  await agent.sendDocument({ parties: [MARIA] });
  await signByApi(await server.waitForSigningLink(MARIA.email));
  const pdf = await waitForSealedPdf(server);
  await openApp();
  await app.openDocument("Completed");

  await app.pickFiles("Verify a copy", { ...COPY, buffer: pdf });
  await expect(app.getText("Intact: “copy.pdf”")).toBeVisible();

  await app.pickFiles("Verify a copy", { ...COPY, buffer: changeOneByte(pdf) });
  await expect(app.getText("Altered: “copy.pdf”")).toBeVisible();
});
