import { execFileSync } from "node:child_process";

/** Extracts the text with Poppler, as one line. */
export function readPdfText(pdf: Buffer): string {
  return execFileSync("pdftotext", ["-", "-"], { input: pdf })
    .toString()
    .replace(/\s+/g, " ");
}
