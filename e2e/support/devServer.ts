import { type ChildProcess, spawn } from "node:child_process";
import { once } from "node:events";
import path from "node:path";
import { createInterface } from "node:readline";
import { expect } from "@playwright/test";
import { getBinaryPath, ROOT_DIRECTORY } from "./binaries";
import { sendRequest } from "./http";

const SIGNING_LINK_PATTERN = /http\S+\/sign\/[\w-]+/;
const CODE_PATTERN = /^\d{6}$/m;
const POLL_INTERVAL_MS = 50;

export type Email = {
  id: string;
  to: string;
  fromName: string | null;
  replyTo: string | null;
  subject: string;
  text: string;
  html: string;
  attachments: { fileName: string; url: string }[];
};

type Push = { title: string; body: string; documentId: string };

/** A `curbsign-dev` process with an empty in-memory database. */
export class DevServer {
  private constructor(
    readonly url: string,
    private readonly child: ChildProcess,
  ) {}

  static async start({
    servesPreview,
  }: {
    servesPreview: boolean;
  }): Promise<DevServer> {
    const previewDirectory = path.join(ROOT_DIRECTORY, "dist-web");
    const child = spawn(
      getBinaryPath("curbsign-dev"),
      [
        "--in-memory",
        "--no-demo-data",
        "--bind-address=127.0.0.1:0",
        ...(servesPreview ? [`--preview-directory=${previewDirectory}`] : []),
      ],
      { stdio: ["ignore", "pipe", "inherit"] },
    );
    for await (const line of createInterface(child.stdout)) {
      const url = /^Listening on (\S+)/.exec(line)?.[1];
      if (url) return new DevServer(new URL(url).origin, child);
    }
    throw new Error("curbsign-dev exited before it printed its address");
  }

  async stop(): Promise<void> {
    if (this.child.kill()) await once(this.child, "exit");
  }

  async advanceClock(advanceSeconds: number): Promise<void> {
    await sendRequest("POST", `${this.url}/dev/clock`, { advanceSeconds });
  }

  listPushes(): Promise<Push[]> {
    return sendRequest("GET", `${this.url}/dev/pushes`);
  }

  /** Returns the emails sent to `address`, oldest first. */
  listEmails(address: string): Promise<Email[]> {
    return sendRequest(
      "GET",
      `${this.url}/dev/emails?to=${encodeURIComponent(address)}`,
    );
  }

  waitForEmail(address: string, subject: RegExp): Promise<Email> {
    return this.waitForNewest(address, subject, (email) =>
      subject.test(email.subject) ? email : undefined,
    );
  }

  waitForCode(address: string): Promise<string> {
    return this.waitForText(address, CODE_PATTERN);
  }

  waitForSigningLink(address: string): Promise<string> {
    return this.waitForText(address, SIGNING_LINK_PATTERN);
  }

  private waitForText(address: string, pattern: RegExp): Promise<string> {
    return this.waitForNewest(
      address,
      pattern,
      ({ text }) => pattern.exec(text)?.[0],
    );
  }

  /** Returns what `extract` finds in the newest email in which it finds anything. */
  private async waitForNewest<Result>(
    address: string,
    pattern: RegExp,
    extract: (email: Email) => Result | undefined,
  ): Promise<Result> {
    const find = async (): Promise<Result | undefined> =>
      (await this.listEmails(address)).map(extract).findLast(Boolean);
    await expect
      .poll(find, {
        message: `an email to ${address} matching ${pattern}`,
        intervals: [POLL_INTERVAL_MS],
      })
      .toBeDefined();
    return (await find()) as Result;
  }
}
