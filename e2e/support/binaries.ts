import path from "node:path";

export const ROOT_DIRECTORY = path.resolve(__dirname, "../..");

/** Returns the path of a debug binary, which `npm run build:preview` builds. */
export function getBinaryPath(name: string): string {
  return path.resolve(
    ROOT_DIRECTORY,
    process.env.CARGO_TARGET_DIR ?? "server/target",
    "debug",
    name,
  );
}
