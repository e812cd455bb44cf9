import { test as base } from "@playwright/test";
import type { UpdateAccountRequest } from "@/api/generated/types.gen";
import { SESSION_TOKEN_KEY } from "@/services/device/secureStore";
import { AgentClient } from "./agentClient";
import { AppPage } from "./appPage";
import { DevServer } from "./devServer";
import { AGENT_EMAIL, AGENT_PROFILE } from "./people";

export { expect } from "@playwright/test";

type Fixtures = {
  /** Whether `/` is the exported preview instead of the landing page. */
  servesPreview: boolean;
  /** Each test has its own server, so it can advance the clock and reuse addresses. */
  server: DevServer;
  agentProfile: UpdateAccountRequest;
  agent: AgentClient;
  app: AppPage;
  /** Opens the app's exported browser preview in `page`. */
  openApp(options?: { isSignedIn?: boolean }): Promise<void>;
};

export const test = base.extend<Fixtures>({
  servesPreview: [true, { option: true }],

  server: async ({ servesPreview }, use) => {
    const server = await DevServer.start({ servesPreview });
    await use(server);
    await server.stop();
  },

  agentProfile: [AGENT_PROFILE, { option: true }],

  agent: async ({ server, agentProfile }, use) => {
    const agent = await AgentClient.signIn(server, AGENT_EMAIL);
    await agent.request("PATCH", "/account", agentProfile);
    await use(agent);
  },

  app: ({ page }, use) => use(new AppPage(page)),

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
