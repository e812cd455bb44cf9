import { expect, type Locator, type Page } from "@playwright/test";
import type { Contact } from "@/api/generated/types.gen";
import { DEFAULT_TITLE } from "./agentClient";
import { saveScreenshot } from "./screenshots";
import { PHONE, SMALL_PHONE } from "./viewports";

type PickedFiles = Parameters<Locator["setInputFiles"]>[0];

/** Operates the agent's app in the browser preview, and counts the taps that it takes. */
export class AppPage {
  tapCount = 0;

  constructor(readonly page: Page) {}

  getButton(name: string | RegExp): Locator {
    return this.page.getByRole("button", { name, exact: true });
  }

  /** Ignores the screens lower in the stack, which stay in the DOM. */
  getText(text: string | RegExp): Locator {
    return this.page.getByText(text).filter({ visible: true }).first();
  }

  async tapControl(control: Locator): Promise<void> {
    this.tapCount += 1;
    await control.tap();
  }

  tapButton(name: string | RegExp): Promise<void> {
    return this.tapControl(this.getButton(name));
  }

  /** Choosing in the system's picker counts as one more tap. */
  async pickFiles(buttonName: string, files: PickedFiles): Promise<void> {
    const chooser = this.page.waitForEvent("filechooser");
    await this.tapButton(buttonName);
    await (await chooser).setFiles(files);
    this.tapCount += 1;
  }

  async openDocument(
    tab = "In progress",
    title = DEFAULT_TITLE,
  ): Promise<void> {
    await this.tapControl(this.page.getByRole("tab", { name: tab }));
    await this.tapControl(this.page.getByRole("button", { name: title }));
  }

  async openParties(title = DEFAULT_TITLE): Promise<void> {
    await this.openDocument("Drafts", title);
    await this.tapButton("Continue draft");
    await this.tapButton("Add parties");
  }

  /** The empty state has a second New button. */
  openNewDocument(): Promise<void> {
    return this.tapControl(this.getButton("New").first());
  }

  /** From Documents to the camera, with `photoCount` pages taken. */
  async takePhotos(photoCount: number): Promise<void> {
    await this.openNewDocument();
    await this.tapButton("Take photos");
    for (let pageNumber = 1; pageNumber <= photoCount; pageNumber += 1) {
      await this.tapButton("Take photo");
      await expect(this.getButton(`Page ${pageNumber}`)).toBeVisible();
    }
  }

  /** Waits until `text` is visible and has stopped moving, as it does in an opening sheet. */
  async saveScreenshot(name: string, text: string | RegExp): Promise<void> {
    await this.getText(text).scrollIntoViewIfNeeded();
    await saveScreenshot(this.page, name);
  }

  /** Also saves the state on a small phone, as `<name>-small`. */
  async saveBothSizes(name: string, text: string | RegExp): Promise<void> {
    await this.saveScreenshot(name, text);
    await this.page.setViewportSize(SMALL_PHONE);
    await this.saveScreenshot(`${name}-small`, text);
    await this.page.setViewportSize(PHONE);
  }

  /** From Field review to Parties, with the sellers' fields disabled. */
  async continueWithBuyers(): Promise<void> {
    for (const name of ["Seller 1", "Seller 2"]) {
      await this.tapControl(
        this.page.getByRole("checkbox", { name, exact: true }),
      );
    }
    await this.tapButton("Add parties");
  }

  /** Uses only the keyboard, starting from the input that Parties focuses. */
  async typeParties(contacts: Contact[]): Promise<void> {
    for (const { name, email } of contacts) {
      await this.typeAndSubmit(/full name$/, name);
      await this.typeAndSubmit(/email$/, email);
    }
  }

  async unlockPhone(): Promise<void> {
    const button = this.getButton("Agent: hold to unlock");
    await button.hover();
    await this.page.mouse.down();
    await expect(button).toBeHidden();
    await this.page.mouse.up();
  }

  private async typeAndSubmit(
    expectedLabel: RegExp,
    text: string,
  ): Promise<void> {
    await expect(this.page.locator("input:focus")).toHaveAccessibleName(
      expectedLabel,
    );
    await this.page.keyboard.type(text);
    await this.page.keyboard.press("Enter");
  }
}
