import { expect, type Locator } from "@playwright/test";
import { DEFAULT_TITLE } from "./agentClient";
import { AppPage } from "./appPage";
import { getStableBox, type Point } from "./touch";

/** The price on page 1 of the sample offer, in fractions of the page. */
export const OFFER_PRICE_POSITION = { x: 0.565, y: 0.194 };

/** Operates Field review and the read-only viewer, which share their pages. */
export class FieldReviewPage extends AppPage {
  getPageImage(pageNumber: number): Locator {
    return this.page.getByRole("img", {
      name: `Page ${pageNumber}`,
      exact: true,
    });
  }

  async openDraft(title = DEFAULT_TITLE): Promise<void> {
    await this.openDocument("Drafts", title);
    await this.tapButton("Continue draft");
  }

  tapOption(role: "checkbox" | "radio", name: string): Promise<void> {
    return this.tapControl(this.page.getByRole(role, { name, exact: true }));
  }

  goToPage(pageNumber: number): Promise<void> {
    return this.tapButton(new RegExp(`^Go to page ${pageNumber}\\b`));
  }

  /** `position` is in fractions of the page. */
  tapPage(pageNumber: number, position: Point): Promise<void> {
    return this.tapWithin(this.getPageImage(pageNumber), position);
  }

  tapBox(box: Locator): Promise<void> {
    return this.tapWithin(box, { x: 0.5, y: 0.5 });
  }

  /** Taps where the new box goes, and waits until it has moved there. */
  async positionNewBox(pageNumber: number, position: Point): Promise<void> {
    const hint = this.getText("Tap where it goes");
    await expect(hint).toBeVisible();
    await this.tapPage(pageNumber, position);
    await expect(hint).toBeHidden();
  }

  async openRotatePanel(): Promise<void> {
    await this.tapButton("More");
    await this.tapButton(/^Rotate pages.+/);
  }

  async strikeOfferPrice(): Promise<void> {
    await this.tapButton("Mark up");
    await this.tapButton(/^Strike-through/);
    await this.positionNewBox(1, OFFER_PRICE_POSITION);
  }

  async writeNewText(text: string): Promise<void> {
    await this.tapButton("Write the new text");
    await expect(this.page.getByLabel("Text on the page")).toBeFocused();
    await this.page.keyboard.type(text);
  }

  /** Waits until the mounted pages have loaded and stopped moving. */
  async waitForPages(): Promise<void> {
    const images = this.page.getByRole("img", { name: /^Page \d+$/ });
    await expect(images.and(this.page.locator("[aria-busy=true]"))).toHaveCount(
      0,
    );
    if ((await images.count()) > 0) await getStableBox(images.first());
  }

  override async saveScreenshot(
    name: string,
    text: string | RegExp,
  ): Promise<void> {
    await expect(this.getText(text)).toBeVisible();
    await this.waitForPages();
    // A page is no longer busy once its small image shows; the large one follows.
    await this.page.waitForFunction(() =>
      [...document.querySelectorAll("iframe")]
        .flatMap((frame) => [...(frame.contentDocument?.images ?? [])])
        .every((image) => image.complete),
    );
    await super.saveScreenshot(name, text);
  }

  /** `Locator.tap` would scroll the viewer's clipped content, which a finger cannot. */
  private async tapWithin(element: Locator, position: Point): Promise<void> {
    await this.waitForPages();
    const { x, y, width, height } = await getStableBox(element);
    this.tapCount += 1;
    await this.page.touchscreen.tap(
      x + position.x * width,
      y + position.y * height,
    );
  }
}
