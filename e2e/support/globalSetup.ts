import { execFileSync } from "node:child_process";
import { getBinaryPath } from "./binaries";
import { SAMPLE_DIRECTORY } from "./samples";

export default function generateSamples(): void {
  execFileSync(getBinaryPath("curbsign-samples"), [SAMPLE_DIRECTORY]);
}
