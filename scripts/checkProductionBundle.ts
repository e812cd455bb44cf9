// Checks the output of `expo export --source-maps`, whose directory is the only argument.
import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import path from "node:path";

const MAX_BYTECODE_BYTES = 5_500_000;
const HERMES_MAGIC_NUMBER = "c61fbc03c103191f";
const ENTRY_SOURCE = "/index.ts";
const FORBIDDEN_SOURCE = /^\/(dev|tests|e2e|node_modules\/react-native-web)\//;

function checkBundle(platform: string, bundlePath: string): void {
  const bytecode = readFileSync(bundlePath);
  const { sources }: { sources: string[] } = JSON.parse(
    readFileSync(`${bundlePath}.map`, "utf8"),
  );

  assert.equal(
    bytecode.toString("hex", 0, 8),
    HERMES_MAGIC_NUMBER,
    `${platform}: the bundle is not Hermes bytecode`,
  );
  // Proves the path format that FORBIDDEN_SOURCE relies on.
  assert.ok(
    sources.includes(ENTRY_SOURCE),
    `${platform}: the source map does not list ${ENTRY_SOURCE}`,
  );
  assert.deepEqual(
    sources.filter((source) => FORBIDDEN_SOURCE.test(source)),
    [],
    `${platform}: the bundle contains development modules`,
  );
  assert.ok(
    bytecode.length < MAX_BYTECODE_BYTES,
    `${platform}: ${bytecode.length} bytes exceeds the limit of ${MAX_BYTECODE_BYTES}`,
  );

  console.log(
    `${platform}: ${bytecode.length} bytes of Hermes bytecode, ${sources.length} modules, none from dev/`,
  );
}

const [exportDirectory] = process.argv.slice(2);
assert.ok(exportDirectory, "Usage: checkProductionBundle.ts EXPORT_DIRECTORY");
const { fileMetadata } = JSON.parse(
  readFileSync(path.join(exportDirectory, "metadata.json"), "utf8"),
);

for (const platform of ["ios", "android"]) {
  checkBundle(
    platform,
    path.join(exportDirectory, fileMetadata[platform].bundle),
  );
}
