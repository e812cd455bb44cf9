/** Bundles the public pages into `signer/dist`, which the server embeds. */
import fs from "node:fs";
import path from "node:path";
import { buildSync, type OutputFile } from "esbuild";
import { colors } from "../constants/theme";

const ASSET_DIRECTORY = path.join(__dirname, "dist/assets");
const MANIFEST_PATH = path.join(__dirname, "dist/manifest.json");
const PUBLIC_PATH = "/assets";

function bundle(): OutputFile[] {
  return buildSync({
    absWorkingDir: __dirname,
    entryPoints: {
      sign: "src/sign.ts",
      verify: "src/verify.ts",
      styles: "styles/index.css",
    },
    entryNames: "[name]-[hash]",
    outdir: ASSET_DIRECTORY,
    publicPath: PUBLIC_PATH,
    loader: { ".svg": "dataurl", ".ttf": "file", ".woff2": "file" },
    // Safari 15.4 is the first with the <dialog> element.
    target: ["safari15.4", "ios15.4", "chrome100", "firefox100"],
    format: "esm",
    bundle: true,
    minify: true,
    write: false,
  }).outputFiles;
}

function findEntry(files: OutputFile[], name: string): OutputFile {
  const entry = files.find((file) =>
    path.basename(file.path).startsWith(`${name}-`),
  );
  if (!entry) throw new Error(`No output file for entry point "${name}"`);
  return entry;
}

/** Declares each colour token as a CSS variable: `accentTint` as `--accent-tint`. */
function createColorVariables(): string {
  const declarations = Object.entries(colors).map(
    ([name, value]) =>
      `--${name.replace(/[A-Z]/g, "-$&").toLowerCase()}:${value}`,
  );
  return `:root{${declarations.join(";")}}`;
}

/** The result is read by `server/src/web/assets.rs`. */
function createManifest(files: OutputFile[]): string {
  const getUrl = (name: string): string =>
    `${PUBLIC_PATH}/${path.basename(findEntry(files, name).path)}`;
  const icon = fs.readFileSync(
    path.join(__dirname, "../assets/brand/mark.svg"),
    "base64",
  );
  return JSON.stringify({
    stylesheet: createColorVariables() + findEntry(files, "styles").text,
    iconUrl: `data:image/svg+xml;base64,${icon}`,
    signScriptUrl: getUrl("sign"),
    verifyScriptUrl: getUrl("verify"),
  });
}

function writeOutput(files: OutputFile[], manifest: string): void {
  fs.rmSync(ASSET_DIRECTORY, { recursive: true, force: true });
  fs.mkdirSync(ASSET_DIRECTORY, { recursive: true });
  for (const file of files) {
    const isInlined = file.path.endsWith(".css");
    if (!isInlined) fs.writeFileSync(file.path, file.contents);
  }
  fs.writeFileSync(MANIFEST_PATH, manifest);
}

const files = bundle();
const manifest = createManifest(files);
// Rewriting unchanged files would make Cargo recompile the server.
const isUpToDate =
  fs.existsSync(MANIFEST_PATH) &&
  fs.readFileSync(MANIFEST_PATH, "utf8") === manifest;
if (!isUpToDate) writeOutput(files, manifest);
