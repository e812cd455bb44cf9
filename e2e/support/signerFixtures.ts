import type { FieldInput, FieldType } from "@/api/generated/types.gen";
import type { SendOptions } from "./agentClient";
import { test as base } from "./fixtures";
import { MARIA } from "./people";
import { SignerPage } from "./signerPage";

export { expect } from "./fixtures";

export const DAY_SECONDS = 24 * 60 * 60;

const FIELD_SIZES: Record<FieldType, { w: number; h: number }> = {
  signature: { w: 0.3, h: 0.035 },
  initials: { w: 0.07, h: 0.025 },
  date: { w: 0.16, h: 0.02 },
  text: { w: 0.3, h: 0.02 },
  checkbox: { w: 0.02, h: 0.0155 },
};

type Invitation = { documentId: string; link: string };

type SignerFixtures = {
  signer: SignerPage;
  /** Sends a document and returns Maria's link. */
  invite(options?: SendOptions): Promise<Invitation>;
  /** Like `invite`, and opens the link in `page`. */
  openInvitation(options?: SendOptions): Promise<Invitation>;
};

export const test = base.extend<SignerFixtures>({
  signer: ({ page }, use) => use(new SignerPage(page)),

  invite: ({ server, agent }, use) =>
    use(async (options) => {
      const { id } = await agent.sendDocument(options);
      return {
        documentId: id,
        link: await server.waitForSigningLink(MARIA.email),
      };
    }),

  openInvitation: ({ page, invite, signer }, use) =>
    use(async (options) => {
      const invitation = await invite(options);
      await page.goto(invitation.link);
      await signer.consentBox.waitFor();
      return invitation;
    }),
});

/** Returns a field of Maria's on page 1. */
export function createField(
  type: FieldType,
  y: number,
  overrides: Partial<FieldInput> = {},
): FieldInput {
  return {
    type,
    page: 1,
    x: 0.1,
    y,
    ...FIELD_SIZES[type],
    role: MARIA.role,
    roleIndex: MARIA.roleIndex,
    ...overrides,
  };
}

/** Returns the options for a document that only Maria signs: `fields`, then a signature. */
export function createSoloDocument(...fields: FieldInput[]): SendOptions {
  return {
    parties: [MARIA],
    fields: [...fields, createField("signature", 0.85)],
  };
}

export function createDeadline(dayCount: number): string {
  return new Date(Date.now() + dayCount * DAY_SECONDS * 1000).toISOString();
}
