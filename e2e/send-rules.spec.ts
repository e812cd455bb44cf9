import { expect, test } from "./support/fixtures";
import { MARIA } from "./support/people";

const BOX = { x: 0.1, y: 0.5, w: 0.3, h: 0.04 };
const BUYER = { role: "buyer", roleIndex: 1 } as const;

test("acceptance 5: a field without a party blocks Send, with a message that leads to it", async ({
  app,
  page,
  agent,
  openApp,
}) => {
  const { id } = await agent.createDraft({
    parties: [MARIA],
    fields: [
      { ...BOX, ...BUYER, type: "signature", page: 1 },
      { ...BOX, type: "initials", page: 3 },
    ],
  });
  await openApp();
  await app.openParties();

  await app.tapButton("Send to 1 person");
  await expect(
    app.getText("The initials on page 3 have no signer."),
  ).toBeVisible();
  expect(await agent.getDocument(id)).toMatchObject({ status: "ready" });

  await app.tapButton("Fix it");
  await page.getByRole("radio", { name: "Buyer 1" }).tap();
  await app.tapButton("Done");
  await app.tapButton("Add parties");
  await app.tapButton("Send to 1 person");
  await expect(app.getText(`Waiting for ${MARIA.name}`)).toBeVisible();
});

test("a party with only initials gets a signature field in one tap", async ({
  app,
  agent,
  openApp,
}) => {
  const { id } = await agent.createDraft({
    parties: [MARIA],
    fields: [{ ...BOX, ...BUYER, type: "initials", page: 1 }],
  });
  await openApp();
  await app.openParties();

  await app.tapButton("Send to 1 person");
  await expect(
    app.getText(`${MARIA.name} has no signature field.`),
  ).toBeVisible();
  await app.tapButton("Add one");

  await expect
    .poll(() => agent.request("GET", `/documents/${id}/fields`))
    .toMatchObject({
      fields: expect.arrayContaining([
        expect.objectContaining({ ...BUYER, type: "signature" }),
      ]),
    });
});
