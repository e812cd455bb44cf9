/**
 * Generates server/openapi.json from the handlers, and api/generated from that file.
 * With `--check`, writes nothing in the repository and fails if either is stale.
 */
import { execFileSync } from "node:child_process";
import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import { createClient } from "@hey-api/openapi-ts";

const OPENAPI_PATH = "server/openapi.json";
const TYPES_DIRECTORY = "api/generated";

function exportOpenApiDocument(): string {
  const cargoArguments = ["run", "--quiet", "--locked", "--bin", "curbsign"];
  return execFileSync("cargo", [...cargoArguments, "openapi"], {
    cwd: "server",
    encoding: "utf8",
    stdio: ["ignore", "pipe", "inherit"],
  });
}

async function writeGeneratedFiles(rootDirectory: string): Promise<void> {
  const openApiPath = path.resolve(rootDirectory, OPENAPI_PATH);
  fs.mkdirSync(path.dirname(openApiPath), { recursive: true });
  fs.writeFileSync(openApiPath, exportOpenApiDocument());
  await createClient({
    input: openApiPath,
    output: path.resolve(rootDirectory, TYPES_DIRECTORY),
    logs: { file: false, level: "silent" },
    plugins: [
      "@hey-api/typescript",
      {
        name: "zod",
        dates: { offset: true },
        requests: false,
        responses: false,
      },
    ],
  });
}

function listStaleFiles(expectedRoot: string): string[] {
  const typePaths = fs
    .readdirSync(path.join(expectedRoot, TYPES_DIRECTORY))
    .map((name) => path.join(TYPES_DIRECTORY, name));
  return [OPENAPI_PATH, ...typePaths].filter((filePath) => {
    const expected = fs.readFileSync(path.join(expectedRoot, filePath));
    return (
      !fs.existsSync(filePath) || !expected.equals(fs.readFileSync(filePath))
    );
  });
}

async function checkGeneratedFiles(): Promise<void> {
  const expectedRoot = fs.mkdtempSync(path.join(os.tmpdir(), "curbsign-api-"));
  try {
    await writeGeneratedFiles(expectedRoot);
    for (const filePath of listStaleFiles(expectedRoot)) {
      console.error(`${filePath} is stale; run \`npm run generate\`.`);
      process.exitCode = 1;
    }
  } finally {
    fs.rmSync(expectedRoot, { recursive: true });
  }
}

await (process.argv.includes("--check")
  ? checkGeneratedFiles()
  : writeGeneratedFiles("."));
