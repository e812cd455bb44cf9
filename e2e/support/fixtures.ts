import { test as base } from "@playwright/test";
import type { UpdateAccountRequest } from "@/api/generated/types.gen";
import { SESSION_TOKEN_KEY } from "@/services/device/secureStore";
import { AgentClient } from "./agentClient";
import { DevServer } from "./devServer";
import { AGENT_EMAIL, AGENT_PROFILE } from "./people";

export { expect } from "@playwright/test";

type Fixtures = {
  /** Each test has its own server, so it can advance the clock and reuse addresses. */
  server: DevServer;
  agentProfile: UpdateAccountRequest;
  agent: AgentClient;
  /** Opens the app's exported browser preview in `page`. */
  openApp(options?: { isSignedIn?: boolean }): Promise<void>;
};

export const test = base.extend<Fixtures>({
  // biome-ignore lint/correctness/noEmptyPattern: Playwright reads a fixture's dependencies from this pattern.
  server: async ({}, use) => {
    const server = await DevServer.start();
    await use(server);
    await server.stop();
  },

  agentProfile: [AGENT_PROFILE, { option: true }],

  agent: async ({ server, agentProfile }, use) => {
    const agent = await AgentClient.signIn(server, AGENT_EMAIL);
    await agent.request("PATCH", "/account", agentProfile);
    await use(agent);
  },

  openApp: async ({ page, server, agent }, use) => {
    await use(async ({ isSignedIn = true } = {}) => {
      if (isSignedIn) {
        // An init script would sign the agent in again on every reload.
        await page.goto(`${server.url}/robots.txt`);
        await page.evaluate(
          ([key, token]) => localStorage.setItem(key, token),
          [SESSION_TOKEN_KEY, agent.token] as const,
        );
      }
      await page.goto(`${server.url}/?api=${encodeURIComponent(server.url)}`);
    });
  },
});
