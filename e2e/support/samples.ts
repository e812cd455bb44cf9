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
