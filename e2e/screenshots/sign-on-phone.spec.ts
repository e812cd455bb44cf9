import { test } from "../support/fixtures";
import { MARIA } from "../support/people";
import { SignerPage } from "../support/signerPage";
import { signInBrowser } from "../support/signing";

test.use({ contextOptions: { reducedMotion: "reduce" } });

test("Sign on this phone", async ({ app, page, agent, openApp }) => {
  const frame = page.getByTitle("Signing page").contentFrame();
  await agent.sendDocument();
  await openApp();
  await app.openDocument();
  await app.tapButton(`Sign on this phone: ${MARIA.name}`);
  await app.saveBothSizes("sign-on-phone-intro", "Hand your phone to Maria");

  await app.tapButton("Start signing");
  await new SignerPage(frame).consentBox.tap({ trial: true });
  await app.saveBothSizes("sign-on-phone-signing", "Signing as");

  await app.tapButton("Exit");
  await app.saveScreenshot("sign-on-phone-unlock", "Hand the phone back");
  await app.tapButton("Keep signing");

  await signInBrowser(frame);
  await app.saveScreenshot("sign-on-phone-signed", "Agent: hold to unlock");
});
