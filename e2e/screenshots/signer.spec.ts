import type { Page } from "@playwright/test";
import type { SigningSession } from "@/api/generated/types.gen";
import { createScribble } from "../support/inkImage";
import { MARIA, SAM } from "../support/people";
import { getSamplePath } from "../support/samples";
import { saveScreenshot } from "../support/screenshots";
import {
  createDeadline,
  createField,
  createSoloDocument,
  DAY_SECONDS,
  expect,
  test,
} from "../support/signerFixtures";
import { signByApi, signInBrowser } from "../support/signing";
import { getStableBox } from "../support/touch";
import {
  changeOneByte,
  chooseCopy,
  waitForSealedPdf,
} from "../support/verification";
import {
  DESKTOP,
  LANDSCAPE_PHONE,
  PHONE,
  SMALL_PHONE,
} from "../support/viewports";

const VIEWPORTS = {
  signer: PHONE,
  "signer-small": SMALL_PHONE,
  "signer-landscape": LANDSCAPE_PHONE,
  "signer-desktop": DESKTOP,
};

/** Waits until the document has stopped moving and each visible page has its final image. */
async function saveDocumentScreenshot(page: Page, name: string): Promise<void> {
  await getStableBox(page.locator(".pages"));
  const countLoadingPages = () =>
    page.locator(".page").evaluateAll(
      (elements) =>
        elements.filter((element) => {
          const { top, bottom, width } = element.getBoundingClientRect();
          const viewport = element
            .closest(".viewport")
            ?.getBoundingClientRect();
          const isVisible =
            viewport && bottom > viewport.top && top < viewport.bottom;
          return (
            isVisible &&
            (element.querySelector<HTMLImageElement>(".page-image")
              ?.naturalWidth ?? 0) <
              width * 1.25
          );
        }).length,
    );
  await expect.poll(countLoadingPages).toBe(0);
  await saveScreenshot(page, name);
}

for (const [prefix, viewport] of Object.entries(VIEWPORTS)) {
  test.describe(prefix, () => {
    test.use({ viewport });

    test("signing an offer", async ({
      openInvitation,
      signer,
      server,
      page,
    }) => {
      await openInvitation();
      await saveDocumentScreenshot(page, `${prefix}-1-welcome`);
      await signer.giveConsent();
      await saveDocumentScreenshot(page, `${prefix}-2-first-field`);
      await signer.getButton("Type instead").tap();
      await signer.adoptInk();
      await signer.getButton("Initial here").tap();
      await signer.getButton("Sign here").tap();
      await saveScreenshot(page, `${prefix}-3-type`);
      await signer.adoptInk();
      await signer.getButton("Initial here").waitFor();
      await saveDocumentScreenshot(page, `${prefix}-4-guide`);
      await signer.fillRequiredFields();
      await saveDocumentScreenshot(page, `${prefix}-5-ready`);
      await signer.getButton("Change signature").tap();
      await signer.sheet.getByRole("radio", { name: "Draw" }).tap();
      await signer.drawStroke(createScribble(40));
      await saveScreenshot(page, `${prefix}-6-draw`);
      await signer.adoptInk();
      await signer.finish();
      await saveScreenshot(page, `${prefix}-7-waiting`);
      await signByApi(await server.waitForSigningLink(SAM.email));
      await page.reload();
      await signer.getHeading("Signed and sealed").waitFor();
      await saveScreenshot(page, `${prefix}-8-completed`);
    });
  });
}

test("deadline, sheets and declining", async ({
  openInvitation,
  signer,
  page,
}) => {
  await openInvitation({ signBy: createDeadline(1) });
  await signer.getButton("Review and sign").tap();
  await saveDocumentScreenshot(page, "signer-consent-needed");
  await signer.getButton("What this means").tap();
  await saveScreenshot(page, "signer-disclosure");
  await signer.getButton("Close").tap();
  await signer.consentBox.tap();
  await signer.getButton("Zoom in").tap();
  await saveDocumentScreenshot(page, "signer-reading");
  await signer.getButton("Options").tap();
  await saveScreenshot(page, "signer-options");
  await signer.getButton("I can’t sign this").tap();
  await signer.sheet
    .getByLabel("Your reason")
    .fill("We agreed on a March closing.");
  await saveScreenshot(page, "signer-decline");
  await signer.getButton("Decline to sign").tap();
  await signer.getHeading("You declined to sign").waitFor();
  await saveScreenshot(page, "signer-declined");
});

test("a choice", async ({ openInvitation, signer, page }) => {
  await openInvitation({
    title: "Disclosure, 48 Alder Lane",
    files: [getSamplePath("disclosure.pdf")],
  });
  await signer.giveConsent();
  await signer.getField("option 2").tap();
  await signer.sheet.getByRole("radio", { name: "Type" }).tap();
  await signer.adoptInk();
  await saveDocumentScreenshot(page, "signer-choice");
});

test("other fields, and offline", async ({
  openInvitation,
  signer,
  context,
  page,
}) => {
  await openInvitation({
    parties: [MARIA],
    fields: [
      createField("text", 0.56, { page: 3, x: 0.09 }),
      createField("checkbox", 0.71, { page: 3, x: 0.06 }),
      createField("initials", 0.752, { page: 3, x: 0.09, required: false }),
      createField("signature", 0.807, { page: 3, x: 0.09 }),
    ],
  });
  await signer.giveConsent();
  await signer.guide.getByRole("textbox").fill("12 Birch Road, Fairhaven");
  await saveDocumentScreenshot(page, "signer-text");
  await signer.getButton("Next").tap();
  await saveDocumentScreenshot(page, "signer-checkbox");
  await signer.getButton("Check box").tap();
  await signer.getButton("Skip").waitFor();
  await saveDocumentScreenshot(page, "signer-optional");
  await signer.fillRequiredFields();
  await context.setOffline(true);
  await signer.getButton("Finish").tap();
  await page.getByText("nothing is lost").waitFor();
  await saveScreenshot(page, "signer-offline");
});

test("loading, and a page that failed", async ({ invite, page }) => {
  const { link } = await invite();
  await page.route("**/assets/*.js", (route) => route.abort(), { times: 1 });
  await page.goto(link);
  await saveScreenshot(page, "signer-loading");
  await page.route("**/pages/**", (route) => route.abort());
  await page.reload();
  await page.getByText("Page 1 didn’t load.").waitFor();
  await saveScreenshot(page, "signer-page-failed");
});

test("in person", async ({ agent, page }) => {
  const { id, parties } = await agent.sendDocument();
  const { url } = await agent.request<SigningSession>(
    "POST",
    `/documents/${id}/signing-session`,
    { partyId: parties[0]?.id },
  );
  await page.goto(url);
  await signInBrowser(page);
  await saveScreenshot(page, "signer-in-person-signed");
});

test("notices", async ({ invite, agent, server, page }) => {
  const saveNotice = async (link: string, name: string) => {
    await page.goto(link);
    await saveScreenshot(page, `signer-notice-${name}`);
  };
  const { documentId, link } = await invite();
  const secondLink = await server.waitForSigningLink(SAM.email);
  const { parties } = await agent.getDocument(documentId);
  await saveNotice(link.slice(0, -1), "unknown");
  await agent.request("POST", `/documents/${documentId}/resend`, {
    partyId: parties[0]?.id,
  });
  await saveNotice(link, "replaced");
  await agent.request("POST", `/documents/${documentId}/void`);
  await saveNotice(secondLink, "voided");
});

test("expiry notice", async ({ invite, server, page }) => {
  const { link } = await invite();
  await server.advanceClock(15 * DAY_SECONDS);
  await page.goto(link);
  await saveScreenshot(page, "signer-notice-expired");
});

test("verify page", async ({ invite, server, page }) => {
  await signByApi((await invite(createSoloDocument())).link);
  const sealedPdf = await waitForSealedPdf(server);
  await page.goto(`${server.url}/verify`);
  await saveScreenshot(page, "verify");
  const copies = {
    intact: sealedPdf,
    altered: changeOneByte(sealedPdf),
    unknown: Buffer.from("%PDF-1.7"),
  };
  for (const [status, copy] of Object.entries(copies)) {
    await chooseCopy(page, copy);
    await page.getByRole("heading", { name: status }).waitFor();
    await saveScreenshot(page, `verify-${status}`);
  }
});
