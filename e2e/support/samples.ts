import { execFileSync } from "node:child_process";
import { mkdirSync } from "node:fs";
import path from "node:path";
import { ROOT_DIRECTORY } from "./binaries";

export const SAMPLE_DIRECTORY = path.join(
  ROOT_DIRECTORY,
  "node_modules/.cache/curbsign-samples",
);

/** Returns the path of a file that `curbsign-samples` writes, such as "amendment.pdf". */
export function getSamplePath(fileName: string): string {
  return path.join(SAMPLE_DIRECTORY, fileName);
}

/** Writes a copy of a sample whose pages are turned right, and returns its path. */
export function createSidewaysSample(
  fileName: string,
  outputDirectory: string,
): string {
  const outputPath = path.join(outputDirectory, fileName);
  mkdirSync(outputDirectory, { recursive: true });
  execFileSync("qpdf", ["--rotate=+90", getSamplePath(fileName), outputPath]);
  return outputPath;
}
