import type { FieldList } from "@/api/generated/types.gen";
import { MARIA } from "./support/people";
import { getSamplePath } from "./support/samples";
import {
  createField,
  createSoloDocument,
  expect,
  test,
} from "./support/signerFixtures";
import { signInBrowser, viewByApi } from "./support/signing";

test("acceptance 7: Finish stays disabled until the last required field is filled", async ({
  openInvitation,
  signer,
  agent,
}) => {
  const { documentId } = await openInvitation(
    createSoloDocument(createField("initials", 0.3)),
  );
  await signer.giveConsent();
  await signer.getButton("Initial here").tap();
  await signer.adoptInk();

  await expect(signer.getButton("Finish")).toHaveAccessibleDescription(
    "1 signature left",
  );
  await expect(signer.getButton("Finish")).toBeDisabled();

  await signer.getButton("Sign here").tap();
  await signer.adoptInk();
  await signer.finish();

  expect((await agent.getDocument(documentId)).parties).toMatchObject([
    { status: "signed" },
  ]);
});

test("a buyer finishes a 12-page offer in five taps more than their fields", async ({
  openInvitation,
  page,
}) => {
  const { link } = await openInvitation({
    files: [getSamplePath("purchase-offer-12.pdf")],
  });
  const inkFields = (await viewByApi(link)).fields.filter(
    ({ type }) => type !== "date",
  );
  const taps = await page.evaluateHandle(() => {
    const counter = { count: 0 };
    addEventListener("touchstart", ({ target }) => {
      if (!(target instanceof HTMLCanvasElement)) counter.count++;
    });
    return counter;
  });

  await signInBrowser(page);

  expect(inkFields.length).toBeGreaterThanOrEqual(12);
  expect(await taps.jsonValue()).toEqual({ count: inkFields.length + 5 });
});

test("one tap reaches a first field on page 27 of 30, without loading the pages between", async ({
  openInvitation,
  signer,
  page,
}) => {
  const requestedUrls: string[] = [];
  page.on("request", (request) => requestedUrls.push(request.url()));
  await openInvitation({
    files: [getSamplePath("purchase-offer-30.pdf")],
    parties: [MARIA],
    fields: [createField("signature", 0.8, { page: 27 })],
  });

  await signer.giveConsent();

  await expect(signer.getField("Sign here, page 27")).toBeInViewport({
    ratio: 0.99,
  });
  await expect(signer.getPageImage(27)).toBeInViewport();
  expect(requestedUrls.filter((url) => /\/pages\/1\d\b/.test(url))).toEqual([]);
});

test("text, checkboxes and a changed choice are submitted, and skipped fields are not", async ({
  openInvitation,
  signer,
  agent,
}) => {
  const { documentId } = await openInvitation(
    createSoloDocument(
      createField("text", 0.1, { id: "text" }),
      createField("checkbox", 0.2, { id: "checkbox" }),
      createField("initials", 0.3, { id: "optional", required: false }),
      createField("checkbox", 0.4, {
        id: "received",
        choiceGroup: "disclosure",
      }),
      createField("checkbox", 0.45, {
        id: "waived",
        choiceGroup: "disclosure",
      }),
    ),
  );
  await signer.giveConsent();

  await signer.guide.getByRole("textbox").fill("  Unit 4B ");
  await signer.getButton("Next").tap();
  await signer.getButton("Check box").tap();
  await signer.getButton("Skip").tap();
  await expect(signer.getButton("Next")).toBeDisabled();
  await signer.guide.getByRole("radio", { name: "Option 1" }).tap();
  await signer.guide.getByRole("radio", { name: "Option 2" }).tap();
  await signer.fillRequiredFields();
  await signer.finish();

  const { fields } = await agent.request<FieldList>(
    "GET",
    `/documents/${documentId}/fields`,
  );
  expect(
    Object.fromEntries(fields.map(({ id, value }) => [id, value])),
  ).toMatchObject({
    text: "Unit 4B",
    checkbox: expect.any(String),
    optional: null,
    received: null,
    waived: expect.any(String),
  });
});

test("emptying a required text field disables Finish again", async ({
  openInvitation,
  signer,
}) => {
  await openInvitation(createSoloDocument(createField("text", 0.7)));
  await signer.giveConsent();
  await signer.fillRequiredFields();

  await signer.getField("Filled in").tap();
  await signer.guide.getByRole("textbox").fill("   ");

  await expect(signer.getButton("Finish")).toBeDisabled();
  await expect(signer.guide).toContainText("1 text field left");
});

test("text too long for its box can be shortened without signing again", async ({
  openInvitation,
  signer,
}) => {
  const text = "Closing date ".repeat(38).trim();
  const textBox = signer.guide.getByRole("textbox");
  await openInvitation(createSoloDocument(createField("text", 0.7)));
  await signer.giveConsent();
  await textBox.fill(text);
  await signer.fillRequiredFields();

  await signer.getButton("Finish").tap();

  await expect(signer.guide.getByRole("alert")).toContainText("Shorten it");
  await signer.getField("Filled in").tap();
  await expect(textBox).toHaveValue(text);
  await textBox.fill("Closing date");
  await signer.finish();
});

test("nothing can be signed before the consent box is checked", async ({
  openInvitation,
  signer,
  page,
}) => {
  await openInvitation(createSoloDocument(createField("initials", 0.2)));

  await signer.getButton("Review and sign").tap();
  await signer.getField("Initial").tap();

  await expect(page.getByRole("alert")).toHaveText(
    "Check the box to sign electronically.",
  );
  await expect(signer.consentBox).not.toBeChecked();
  await expect(signer.guide.or(signer.sheet)).toBeHidden();
});

test("the main button returns to a field that is out of view instead of filling it", async ({
  openInvitation,
  signer,
}) => {
  await openInvitation(
    createSoloDocument(createField("checkbox", 0.5, { page: 3 })),
  );
  await signer.giveConsent();
  await signer.getButton("Sign here").tap();
  await signer.adoptInk();
  await expect(signer.getField("Checkbox")).toBeInViewport();
  await signer.getButton("Options").tap();
  await signer.getButton("Read from the start").tap();
  await expect(signer.getField("Checkbox")).not.toBeInViewport();

  await signer.getButton("Check box").tap();

  await expect(signer.getField("Checkbox")).toBeInViewport();
  await expect(signer.guide).toContainText("1 checkbox left");
});

test("declining needs a reason, which reaches the agent", async ({
  openInvitation,
  signer,
  agent,
}) => {
  const { documentId } = await openInvitation();
  await signer.getButton("I can’t sign this").tap();
  await signer.getButton("Decline to sign").tap();
  await expect(signer.sheet.getByRole("alert")).toContainText(
    "Add a few words",
  );

  await signer.sheet
    .getByLabel("Your reason")
    .fill("The closing date is wrong");
  await signer.getButton("Decline to sign").tap();

  await expect(signer.getHeading("You declined to sign")).toBeVisible();
  expect((await agent.getDocument(documentId)).parties[0]).toMatchObject({
    status: "declined",
    declineReason: "The closing date is wrong",
  });
});
