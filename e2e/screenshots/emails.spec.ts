import type { SigningSession } from "@/api/generated/types.gen";
import { AGENT_EMAIL, MARIA, SAM } from "../support/people";
import { saveScreenshot } from "../support/screenshots";
import {
  test as base,
  createDeadline,
  DAY_SECONDS,
} from "../support/signerFixtures";
import { declineByApi, signByApi } from "../support/signing";
import { DESKTOP, SMALL_PHONE } from "../support/viewports";

const test = base.extend<{
  saveEmail(address: string, subject: RegExp, name: string): Promise<void>;
}>({
  saveEmail: ({ server, page }, use) =>
    use(async (address, subject, name) => {
      await page.setContent((await server.waitForEmail(address, subject)).html);
      await saveScreenshot(page, `email-${name}`, { fullPage: true });
    }),
});

test("emails of a completed document", async ({
  agent,
  server,
  saveEmail,
  page,
}) => {
  await saveEmail(AGENT_EMAIL, /code/, "code");
  const { id, parties } = await agent.sendDocument({
    signBy: createDeadline(1),
  });
  const maria = { partyId: parties[0]?.id };
  await saveEmail(MARIA.email, /^Please sign/, "invitation");
  await agent.request("POST", `/documents/${id}/remind`, maria);
  await saveEmail(MARIA.email, /^Reminder/, "reminder");
  await signByApi(
    (
      await agent.request<SigningSession>(
        "POST",
        `/documents/${id}/signing-session`,
        maria,
      )
    ).url,
  );
  await saveEmail(MARIA.email, /^Signed in person/, "signed-in-person");
  await signByApi(await server.waitForSigningLink(SAM.email));
  await saveEmail(MARIA.email, /^Completed/, "completed");
  for (const [name, viewport] of Object.entries({
    small: SMALL_PHONE,
    desktop: DESKTOP,
  })) {
    await page.setViewportSize(viewport);
    await saveEmail(MARIA.email, /^Please sign/, `invitation-${name}`);
  }
});

test("emails of a declined and voided document", async ({
  invite,
  agent,
  server,
  saveEmail,
}) => {
  const { documentId, link } = await invite();
  await server.waitForSigningLink(SAM.email);
  await declineByApi(
    link,
    "We agreed on a March closing, but this says February 12.",
  );
  await saveEmail(AGENT_EMAIL, /declined/, "declined");
  await agent.request("POST", `/documents/${documentId}/void`, {
    reason: "A corrected offer is on its way.",
  });
  await saveEmail(SAM.email, /^Voided/, "voided");
});

test("emails of a document that nobody signs", async ({
  invite,
  agent,
  server,
  saveEmail,
}) => {
  const { documentId } = await invite({ signBy: createDeadline(1) });
  const { parties } = await agent.getDocument(documentId);
  await server.advanceClock(2 * DAY_SECONDS);
  await saveEmail(AGENT_EMAIL, /^Deadline passed/, "deadline-passed");
  await agent.request("POST", `/documents/${documentId}/resend`, {
    partyId: parties[1]?.id,
  });
  await server.advanceClock(13 * DAY_SECONDS);
  await saveEmail(AGENT_EMAIL, /link expired/, "link-expired");
  await server.advanceClock(30 * DAY_SECONDS);
  await saveEmail(AGENT_EMAIL, /^Expired/, "expired");
});
