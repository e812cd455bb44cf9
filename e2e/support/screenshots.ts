import path from "node:path";
import type { Page } from "@playwright/test";
import { ROOT_DIRECTORY } from "./binaries";

export function getScreenshotPath(name: string): string {
  return path.join(ROOT_DIRECTORY, "screenshots", `${name}.png`);
}

export async function saveScreenshot(
  page: Page,
  name: string,
  { fullPage = false } = {},
): Promise<void> {
  await page.screenshot({
    path: getScreenshotPath(name),
    animations: "disabled",
    fullPage,
  });
}
