import { execFileSync } from "node:child_process";
import { mkdirSync, writeFileSync } from "node:fs";
import path from "node:path";
import { test } from "../support/fixtures";
import { getScreenshotPath } from "../support/screenshots";
import { createSealedPdf } from "../support/verification";

const RESOLUTION_DPI = 110;

function savePdfPage(pdf: Buffer, page: number, name: string): void {
  const png = execFileSync(
    "pdftoppm",
    ["-png", "-r", `${RESOLUTION_DPI}`, "-f", `${page}`, "-singlefile", "-"],
    { input: pdf },
  );
  const outputPath = getScreenshotPath(name);
  mkdirSync(path.dirname(outputPath), { recursive: true });
  writeFileSync(outputPath, png);
}

test("a sealed page and the certificate", async ({ agent, server }) => {
  const pdf = await createSealedPdf(agent, server);
  savePdfPage(pdf, 3, "sealed-page");
  savePdfPage(pdf, 4, "certificate");
});
