import {
  expect,
  type FrameLocator,
  type Locator,
  type Page,
} from "@playwright/test";
import { createScribble } from "./inkImage";
import { dragFinger, getStableBox, type Point } from "./touch";

/** Operates `/sign/{token}`, in a page or in the frame of the app's web view. */
export class SignerPage {
  readonly consentBox: Locator;
  readonly document: Locator;
  readonly guide: Locator;
  readonly sheet: Locator;
  readonly pad: Locator;

  constructor(private readonly root: Page | FrameLocator) {
    this.consentBox = root.getByRole("checkbox", { name: /I agree/ });
    this.document = root.getByRole("region", { name: "Document" });
    this.guide = root.getByRole("region", { name: "Signing guide" });
    this.sheet = root.getByRole("dialog");
    this.pad = this.sheet.getByRole("img", { name: /Drawing area/ });
  }

  getButton(name: string | RegExp): Locator {
    return this.root.getByRole("button", { name, exact: true });
  }

  getHeading(name: string | RegExp): Locator {
    return this.root.getByRole("heading", { name, exact: true });
  }

  /** Returns a field on the document, by a name such as "Sign here, page 3". */
  getField(name: string): Locator {
    return this.document.getByRole("button", { name });
  }

  getPageImage(pageNumber: number): Locator {
    return this.document
      .getByRole("group", { name: `Page ${pageNumber} of` })
      .locator(".page-image");
  }

  async giveConsent(): Promise<void> {
    await this.consentBox.tap();
    await this.getButton("Review and sign").tap();
  }

  /** Draws one stroke through `points`, which are fractions of the pad. */
  async drawStroke(points: Point[] = createScribble(8)): Promise<void> {
    const pad = await getStableBox(this.pad);
    await dragFinger(
      this.pad.page(),
      points.map(({ x, y }) => ({
        x: pad.x + x * pad.width,
        y: pad.y + y * pad.height,
      })),
    );
  }

  /** Completes the open adopt sheet, drawing first if it shows the pad. */
  async adoptInk(): Promise<void> {
    await expect(this.sheet).toBeVisible();
    if (await this.pad.isVisible()) await this.drawStroke();
    await this.getButton(/^(Adopt and|Use new)/).tap();
    await expect(this.sheet).toBeHidden();
  }

  /** Follows the guide to its end, taking the first option of each choice and skipping optional fields. */
  async fillRequiredFields(): Promise<void> {
    const mainButton = this.guide.getByRole("button", {
      name: /^(Sign here|Initial here|Check box|Type here|Next|Skip|Review)$/,
    });
    for (
      let label = await mainButton.innerText();
      label !== "Review";
      label = await mainButton.innerText()
    ) {
      await this.completeStep(mainButton, label);
    }
  }

  async finish(): Promise<void> {
    await this.getButton("Finish").tap();
    await expect(
      this.getHeading(/^(You’ve signed|Signed and sealed)$/),
    ).toBeVisible();
  }

  private async completeStep(
    mainButton: Locator,
    label: string,
  ): Promise<void> {
    const counter = this.guide.locator(".counter");
    const position = await counter.innerText();
    if (label === "Type here")
      await this.guide.getByRole("textbox").fill("None");
    if (await mainButton.isDisabled())
      await this.tapAndAdopt(this.guide.getByRole("radio").first());
    await this.tapAndAdopt(mainButton);
    await expect(counter).not.toHaveText(position);
  }

  private async tapAndAdopt(control: Locator): Promise<void> {
    await control.tap();
    if (await this.sheet.isVisible()) await this.adoptInk();
  }
}
