import { test } from "../support/fixtures";
import { AGENT_EMAIL } from "../support/people";
import {
  enterWrongCode,
  requestCode,
  signInWithCode,
} from "../support/signInScreen";

const CODE_LIFETIME_SECONDS = 600;

test.use({ contextOptions: { reducedMotion: "reduce" } });

test("sign-in with a code", async ({ app, page, context, server, openApp }) => {
  await openApp({ isSignedIn: false });
  await page.getByLabel("Work email").fill(AGENT_EMAIL);
  await app.saveBothSizes("sign-in", "Work email");

  await context.setOffline(true);
  await page.getByRole("button", { name: "Email me a code" }).tap();
  await app.saveScreenshot("sign-in-unreachable", "Can’t reach Curbsign");
  await context.setOffline(false);

  const code = await requestCode(page, server, AGENT_EMAIL);
  await page.getByLabel("6-digit code").fill(code.slice(0, 4));
  await app.saveBothSizes("sign-in-code", "Check your email");

  await enterWrongCode(page, code);
  await app.saveScreenshot("sign-in-code-wrong", "4 tries left");

  await server.advanceClock(CODE_LIFETIME_SECONDS + 1);
  await page.getByLabel("6-digit code").fill(code);
  await app.saveScreenshot("sign-in-code-expired", "Email me a new code");
});

test("sign-in with a password", async ({ app, page, server, openApp }) => {
  await openApp({ isSignedIn: false });
  await page.getByLabel("Work email").fill(AGENT_EMAIL);
  await page.getByRole("button", { name: "Use password" }).tap();
  await page.getByLabel("Password", { exact: true }).fill("open house 48");
  await app.saveBothSizes("sign-in-password", "No password");

  await page.getByRole("button", { name: "Sign in" }).tap();
  await app.saveScreenshot("sign-in-password-wrong", "That email and password");

  await signInWithCode(page, server, AGENT_EMAIL);
  await app.saveScreenshot("sign-in-password-offer", "Save a password?");
});

test("an expired session", async ({ app, agent, openApp }) => {
  await agent.request("POST", "/auth/sign-out");
  await openApp();
  await app.saveScreenshot("sign-in-session-expired", "You’ve been signed out");
});
