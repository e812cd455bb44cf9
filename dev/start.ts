/** `npm run dev`: builds and starts the dev server, then starts Expo. */
import { type ChildProcess, spawn, spawnSync } from "node:child_process";
import { createInterface } from "node:readline";
import type { Readable } from "node:stream";
import { parseArgs } from "node:util";
import { lanNetwork } from "lan-network";

const LOOPBACK_ADDRESS = "127.0.0.1";
const READY_LINE_PREFIX = "Listening on";

const { values: options } = parseArgs({
  options: {
    "in-memory": { type: "boolean", default: false },
    localhost: { type: "boolean", default: false },
    port: { type: "string", default: "8081" },
    "server-port": { type: "string", default: "8787" },
  },
});

const children = new Set<ChildProcess>();

function stopChildren(): void {
  for (const child of children) child.kill("SIGINT");
  children.clear();
}

/** Stops the other process when `child` exits. */
function superviseChild<Child extends ChildProcess>(child: Child): Child {
  children.add(child);
  child.on("error", (error) => {
    console.error(`Cannot run ${child.spawnfile}: ${error.message}`);
  });
  child.on("close", (exitCode) => {
    if (exitCode) process.exitCode = 1;
    stopChildren();
  });
  return child;
}

function buildSignerAssets(): void {
  const { status } = spawnSync("npm", ["run", "--silent", "build:signer"], {
    stdio: "inherit",
  });
  if (status !== 0) throw new Error("The signer page did not build.");
}

async function startServer(serverUrl: string): Promise<void> {
  const bindHost = options.localhost ? LOOPBACK_ADDRESS : "0.0.0.0";
  const cargoArguments = [
    "run",
    "--manifest-path=server/Cargo.toml",
    "--bin=curbsign-dev",
    "--",
    `--bind-address=${bindHost}:${options["server-port"]}`,
    `--public-url=${serverUrl}`,
    ...(options["in-memory"] ? ["--in-memory"] : []),
  ];
  const server = superviseChild(
    spawn("cargo", cargoArguments, { stdio: ["ignore", "pipe", "inherit"] }),
  );
  await waitUntilReady(server.stdout);
}

async function waitUntilReady(serverOutput: Readable): Promise<void> {
  for await (const line of createInterface(serverOutput)) {
    if (line.startsWith(READY_LINE_PREFIX)) return;
    console.log(line);
  }
  throw new Error("The dev server did not start.");
}

/** Expo takes over the terminal, where it prints the QR code and handles Ctrl-C. */
function startExpo(): void {
  const expoArguments = [
    "start",
    "dev",
    `--port=${options.port}`,
    options.localhost ? "--localhost" : "--lan",
  ];
  const env = {
    ...process.env,
    EXPO_PUBLIC_DEV_SERVER_PORT: options["server-port"],
  };
  superviseChild(spawn("expo", expoArguments, { stdio: "inherit", env }));
}

function printInstructions(host: string, serverUrl: string): void {
  console.log(`
  Phone       Scan the QR code below with Expo Go, or open exp://${host}:${options.port}
  Preview     http://localhost:${options.port}
  Mailbox     ${serverUrl}/dev/mailbox
  Test login  dana@harbour.example, password curbsign-demo

  Ctrl-C stops the server and Expo.
`);
}

async function main(): Promise<void> {
  buildSignerAssets();
  const host = options.localhost
    ? LOOPBACK_ADDRESS
    : (await lanNetwork()).address;
  const serverUrl = `http://${host}:${options["server-port"]}`;

  process.on("SIGINT", stopChildren).on("SIGTERM", stopChildren);
  console.log("Building the server. The first build takes several minutes.");
  await startServer(serverUrl);
  // Ctrl-C during start-up has already stopped the server.
  if (children.size === 0) return;
  printInstructions(host, serverUrl);
  startExpo();
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
