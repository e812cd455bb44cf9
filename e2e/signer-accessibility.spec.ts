import type { Locator } from "@playwright/test";
import { expectNoAxeViolations } from "./support/accessibility";
import {
  createDeadline,
  createField,
  createSoloDocument,
  expect,
  test,
} from "./support/signerFixtures";
import { DESKTOP, LANDSCAPE_PHONE, SMALL_PHONE } from "./support/viewports";

const MAX_TAB_COUNT = 20;
const EVERY_FIELD_TYPE = createSoloDocument(
  createField("text", 0.1),
  createField("checkbox", 0.2),
  createField("initials", 0.3, { required: false }),
  createField("checkbox", 0.4, { choiceGroup: "disclosure" }),
  createField("checkbox", 0.5, { choiceGroup: "disclosure" }),
  createField("date", 0.6),
);

/** Presses Tab until `control` has the focus, then presses `key`. */
async function pressAfterTabbing(control: Locator, key: string): Promise<void> {
  const { keyboard } = control.page();
  for (let count = 0; count < MAX_TAB_COUNT; count++) {
    if (await control.evaluate((element) => element === document.activeElement))
      break;
    await keyboard.press("Tab");
  }
  await expect(control).toBeFocused();
  await keyboard.press(key);
}

test("no step of the guide has an axe violation", async ({
  openInvitation,
  signer,
  page,
}) => {
  await openInvitation({ ...EVERY_FIELD_TYPE, signBy: createDeadline(1) });
  const actions = [
    () => signer.getButton("Review and sign").tap(),
    () => signer.giveConsent(),
    () => signer.guide.getByRole("textbox").fill("Unit 4B"),
    () => signer.getButton("Next").tap(),
    () => signer.getButton("Check box").tap(),
    () => signer.getButton("Skip").tap(),
    () => signer.guide.getByRole("radio").first().tap(),
    () => signer.getButton("Next").tap(),
    () => signer.getButton("Sign here").tap(),
    () => signer.sheet.getByRole("radio", { name: "Type" }).tap(),
    () =>
      signer
        .adoptInk()
        .then(() => signer.getHeading("Ready to finish").waitFor()),
  ];

  for (const performAction of actions) {
    await performAction();
    await expectNoAxeViolations(page);
  }
});

test("no sheet and no declined state has an axe violation", async ({
  openInvitation,
  signer,
  page,
}) => {
  await openInvitation(createSoloDocument());
  for (const name of ["Options", "What this means", "I can’t sign this"]) {
    await page.keyboard.press("Escape");
    await signer.getButton(name).tap();
    await expectNoAxeViolations(page);
  }

  await signer.sheet.getByLabel("Your reason").fill("Wrong price");
  await signer.getButton("Decline to sign").tap();

  await expect(signer.getHeading("You declined to sign")).toBeFocused();
  await expectNoAxeViolations(page);
});

test("a screen reader gets the text of the page", async ({
  openInvitation,
  page,
}) => {
  await openInvitation(createSoloDocument());

  await expect
    .poll(() => page.getByRole("group", { name: "Page 1 of 3" }).ariaSnapshot())
    .toContain("$512,000");
});

for (const [name, viewport, fontSize] of [
  ["at 320 px", SMALL_PHONE, "100%"],
  ["at 320 px with 200% text", SMALL_PHONE, "200%"],
  ["in landscape", LANDSCAPE_PHONE, "100%"],
] as const) {
  test(`a document with a 120-character title can be signed ${name}`, async ({
    openInvitation,
    signer,
    page,
  }) => {
    await page.setViewportSize(viewport);
    await openInvitation({ ...EVERY_FIELD_TYPE, title: "W".repeat(120) });
    await page.evaluate(
      (size) => document.documentElement.style.setProperty("font-size", size),
      fontSize,
    );
    const countOverflowing = () =>
      page
        .locator("html, .panel, .button")
        .evaluateAll(
          (elements) =>
            elements.filter(
              (element) => element.scrollWidth > element.clientWidth,
            ).length,
        );

    expect(await countOverflowing()).toBe(0);
    await signer.giveConsent();
    await signer.fillRequiredFields();
    expect(await countOverflowing()).toBe(0);
    await signer.finish();
    expect(await countOverflowing()).toBe(0);
  });
}

test.describe("on a desktop", () => {
  test.use({
    viewport: DESKTOP,
    hasTouch: false,
    isMobile: false,
    deviceScaleFactor: 1,
  });

  test("a document can be signed with the keyboard alone", async ({
    openInvitation,
    signer,
    page,
  }) => {
    await openInvitation(EVERY_FIELD_TYPE);

    await pressAfterTabbing(signer.consentBox, "Space");
    await pressAfterTabbing(signer.getButton("Review and sign"), "Enter");
    await page.keyboard.type("Unit 4B\n");
    await expect(signer.getButton("Check box")).toBeFocused();
    await page.keyboard.press("Enter");
    await pressAfterTabbing(signer.getButton("Skip"), "Enter");
    await pressAfterTabbing(
      signer.guide.getByRole("radio").first(),
      "ArrowDown",
    );
    for (const name of ["Next", "Sign here", "Adopt and sign"]) {
      await pressAfterTabbing(signer.getButton(name), "Enter");
    }
    await expect(signer.getButton("Review")).toBeFocused();
    await pressAfterTabbing(signer.getButton("Finish"), "Enter");

    await expect(signer.getHeading("Signed and sealed")).toBeFocused();
  });
});
