import type { Page } from "@playwright/test";
import type { AgentClient } from "./agentClient";
import type { DevServer } from "./devServer";
import { MARIA, SAM } from "./people";
import { signByApi } from "./signing";

/** Returns the PDF attached to Maria's completion email. */
export async function waitForSealedPdf(server: DevServer): Promise<Buffer> {
  const [attachment] = (await server.waitForEmail(MARIA.email, /^Completed/))
    .attachments;
  if (!attachment) throw new Error("The completion email has no attachment");
  const response = await fetch(new URL(attachment.url, server.url));
  return Buffer.from(await response.arrayBuffer());
}

/** Sends the sample offer, signs it as both buyers and returns the sealed PDF. */
export async function createSealedPdf(
  agent: AgentClient,
  server: DevServer,
): Promise<Buffer> {
  await agent.sendDocument();
  for (const { email } of [MARIA, SAM])
    await signByApi(await server.waitForSigningLink(email));
  return waitForSealedPdf(server);
}

export function changeOneByte(bytes: Buffer): Buffer {
  const index = bytes.length >> 1;
  return Buffer.from(bytes.with(index, bytes.readUInt8(index) ^ 1));
}

/** Picks `buffer` as the file on the open `/verify` page. */
export async function chooseCopy(page: Page, buffer: Buffer): Promise<void> {
  const [chooser] = await Promise.all([
    page.waitForEvent("filechooser"),
    page.getByRole("button", { name: /^Choose/ }).click(),
  ]);
  await chooser.setFiles({
    name: "Offer, 48 Alder Lane.pdf",
    mimeType: "application/pdf",
    buffer,
  });
}
