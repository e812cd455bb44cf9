import { expect, type Page } from "@playwright/test";
import type { DevServer } from "./devServer";

/** Taps the button called `buttonName` and returns the code that it sends to `email`. */
export async function requestCode(
  page: Page,
  server: DevServer,
  email: string,
  buttonName = "Email me a code",
): Promise<string> {
  const countEmails = async (): Promise<number> =>
    (await server.listEmails(email)).length;
  const previousCount = await countEmails();
  await page.getByRole("button", { name: buttonName }).tap();
  await expect.poll(countEmails).toBeGreaterThan(previousCount);
  return server.waitForCode(email);
}

export async function signInWithCode(
  page: Page,
  server: DevServer,
  email: string,
): Promise<void> {
  await page.getByLabel("Work email").fill(email);
  const code = await requestCode(page, server, email);
  await page.getByLabel("6-digit code").fill(code);
}

/** Enters a code other than `correctCode` and waits for the refusal, which clears the input. */
export async function enterWrongCode(
  page: Page,
  correctCode: string,
): Promise<void> {
  const input = page.getByLabel("6-digit code");
  await input.fill(correctCode === "000000" ? "111111" : "000000");
  await expect(input).toHaveValue("");
}
