import { execFileSync } from "node:child_process";
import type { Download, FieldList } from "@/api/generated/types.gen";
import { FieldReviewPage } from "./support/fieldReviewPage";
import { expect, test } from "./support/fixtures";
import { MARIA } from "./support/people";
import { createSidewaysSample } from "./support/samples";
import { signInBrowser } from "./support/signing";

test("a sideways upload is signed and sealed upright", async ({
  page,
  agent,
  server,
}, testInfo) => {
  const { id } = await agent.sendDocument({
    files: [createSidewaysSample("amendment.pdf", testInfo.outputDir)],
    parties: [MARIA],
  });

  await page.goto(await server.waitForSigningLink(MARIA.email));
  await signInBrowser(page);

  const { url } = await agent.request<Download>(
    "GET",
    `/documents/${id}/download`,
  );
  const input = Buffer.from(await (await fetch(url)).arrayBuffer());
  const info = execFileSync("pdfinfo", ["-"], { input }).toString();
  expect(info).toMatch(/Page rot:\s+0\n/);
});

test("a page that the agent turns stays turned after a restart", async ({
  page,
  agent,
  openApp,
}) => {
  const app = new FieldReviewPage(page);
  const { id } = await agent.createDraft();
  await openApp();
  await app.openDraft();

  await app.openRotatePanel();
  await app.tapButton("Turn right");
  await expect
    .poll(() => agent.request<FieldList>("GET", `/documents/${id}/fields`))
    .toMatchObject({ rotations: [{ page: 1, degrees: 90 }] });
  await page.reload();
  await app.openDraft();

  await app.waitForPages();
  const box = await app.getPageImage(1).boundingBox();
  expect((box?.width ?? 0) / (box?.height ?? 1)).toBeCloseTo(792 / 612);
});
