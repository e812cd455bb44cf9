import { expectNoAxeViolations } from "./support/accessibility";
import { MARIA } from "./support/people";
import { createSoloDocument, expect, test } from "./support/signerFixtures";
import { signByApi } from "./support/signing";
import {
  changeOneByte,
  chooseCopy,
  waitForSealedPdf,
} from "./support/verification";

test("the verify page reveals only whether a copy is intact, altered or unknown", async ({
  invite,
  server,
  page,
}) => {
  await signByApi((await invite(createSoloDocument())).link);
  const sealedPdf = await waitForSealedPdf(server);
  await page.goto(`${server.url}/verify`);
  await expectNoAxeViolations(page);

  for (const [copy, expectedHeading] of [
    [sealedPdf, "This copy is intact"],
    [changeOneByte(sealedPdf), "This copy was altered"],
    [Buffer.from("%PDF-1.7 unrelated"), "This file is unknown"],
  ] as const) {
    await chooseCopy(page, copy);

    await expect(page.getByRole("heading")).toHaveText(expectedHeading);
    await expect(page.getByRole("main")).not.toContainText(MARIA.name);
    await expectNoAxeViolations(page);
  }
});

test("a failed upload gives no verdict", async ({ server, page, context }) => {
  await page.goto(`${server.url}/verify`);
  await context.setOffline(true);

  await chooseCopy(page, Buffer.from("%PDF-1.7"));

  await expect(page.getByRole("heading")).toHaveText(
    "Couldn’t check this file",
  );
});
