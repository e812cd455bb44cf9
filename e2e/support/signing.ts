import type { FrameLocator, Page } from "@playwright/test";
import type { SignerSession } from "@/api/generated/types.gen";
import { sendRequest } from "./http";
import { createInkPng } from "./inkImage";
import { SignerPage } from "./signerPage";

const LOCALIZATION = { timeZone: "America/Toronto", locale: "en-US" };

export function viewByApi(link: string): Promise<SignerSession> {
  return sendRequest("POST", `${link}/view`, LOCALIZATION);
}

/** Fills the required fields and the first option of each choice, without a browser. */
export async function signByApi(link: string): Promise<SignerSession> {
  const session = await viewByApi(link);
  const fields = session.fields
    .filter((field, _, all) =>
      field.choiceGroup
        ? field ===
          all.find(({ choiceGroup }) => choiceGroup === field.choiceGroup)
        : field.required,
    )
    .map(({ id, type }) => ({
      id,
      text: type === "text" ? "None" : undefined,
    }));
  const ink = { method: "drawn", pngBase64: createInkPng().toString("base64") };
  return sendRequest("POST", `${link}/submit`, {
    consent: true,
    ...LOCALIZATION,
    signature: ink,
    initials: ink,
    fields,
  });
}

export async function declineByApi(
  link: string,
  reason: string,
): Promise<SignerSession> {
  await viewByApi(link);
  return sendRequest("POST", `${link}/decline`, { reason });
}

/** Signs an open signer page by touch, from the consent box to Finish. */
export async function signInBrowser(root: Page | FrameLocator): Promise<void> {
  const signer = new SignerPage(root);
  await signer.giveConsent();
  await signer.fillRequiredFields();
  await signer.finish();
}
