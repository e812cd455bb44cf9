import type { PageView } from "./pageView";

/** Pages that only pass by during a fast scroll are not requested. */
const SETTLE_DELAY_MS = 80;
/** In device pixels. A phone that shows the whole page width stays below it. */
const MAX_STANDARD_IMAGE_WIDTH = 1250;

/**
 * Loads pages in the order that matters on a slow connection: the visible
 * images, the upcoming ones, sharper images, and then the page text.
 */
export class PageLoader {
  /** The page of the guide's next step. */
  upcomingPage: PageView | undefined;
  private timer: number | undefined;

  constructor(
    private readonly viewport: HTMLElement,
    private readonly pages: PageView[],
  ) {}

  scheduleLoad(): void {
    clearTimeout(this.timer);
    this.timer = window.setTimeout(() => this.load(), SETTLE_DELAY_MS);
  }

  /** Returns the pages within `margin` viewport heights of the viewport. */
  private findPages(margin: number): PageView[] {
    const { top, bottom, height } = this.viewport.getBoundingClientRect();
    return this.pages.filter(({ element }) => {
      const page = element.getBoundingClientRect();
      return (
        page.bottom > top - margin * height &&
        page.top < bottom + margin * height
      );
    });
  }

  private async load(): Promise<void> {
    await Promise.all(this.findPages(0).map((page) => page.loadImage()));
    await Promise.all(
      [...this.findPages(1), this.upcomingPage].map((page) =>
        page?.loadImage(),
      ),
    );
    const magnified = this.findPages(0).filter(
      ({ element }) =>
        element.offsetWidth * devicePixelRatio > MAX_STANDARD_IMAGE_WIDTH,
    );
    await Promise.all(
      magnified.map((view) => view.loadImage(view.page.zoomImageUrl)),
    );
    for (const page of this.findPages(1)) await page.loadText();
  }
}
