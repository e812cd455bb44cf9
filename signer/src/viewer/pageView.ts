import type { PageImage } from "@/api/generated/types.gen";
import { fetchPageText } from "../api";
import { createButton } from "../ui/components";
import { createElement, setChildren } from "../ui/dom";

/** One page: its image, a placeholder until that loads, and its text for screen readers. */
export class PageView {
  readonly element: HTMLElement;
  private readonly imageSlot = createElement("div", { class: "page-content" });
  private readonly text = createElement(
    "div",
    { class: "visually-hidden" },
    "Loading the text of this page.",
  );
  private readonly imageRequests = new Map<string, Promise<void>>();
  private displayedUrl: string | undefined;
  private textRevision: PageImage["revision"] | undefined;

  /** `initialImage` is the image that the HTML has already requested. */
  constructor(
    public page: PageImage,
    pageCount: number,
    initialImage?: HTMLImageElement,
  ) {
    this.element = createElement(
      "div",
      {
        class: "page",
        role: "group",
        "aria-label": `Page ${page.page} of ${pageCount}`,
      },
      this.imageSlot,
      this.text,
    );
    this.element.style.aspectRatio = `${page.width} / ${page.height}`;
    if (initialImage) {
      this.imageSlot.append(initialImage);
      this.imageRequests.set(
        page.imageUrl,
        this.displayImage(page.imageUrl, initialImage),
      );
    }
  }

  /** Resolves once the image is displayed or has failed. */
  loadImage(url = this.page.imageUrl): Promise<void> {
    let request = this.imageRequests.get(url);
    if (!request) {
      if (!this.displayedUrl)
        setChildren(
          this.imageSlot,
          createElement("div", { class: "page-skeleton" }),
        );
      request = this.displayImage(
        url,
        createElement("img", { class: "page-image", src: url, alt: "" }),
      );
      this.imageRequests.set(url, request);
    }
    return request;
  }

  async loadText(): Promise<void> {
    if (this.textRevision === this.page.revision) return;
    this.textRevision = this.page.revision;
    try {
      const { text } = await fetchPageText(this.page.page);
      const lines = (
        text.trim() || "No text could be read from this page."
      ).split(/\n+/);
      setChildren(
        this.text,
        ...lines.map((line) => createElement("p", {}, line)),
      );
    } catch {
      this.textRevision = undefined;
      setChildren(
        this.text,
        "The text of this page didn’t load. Check your connection.",
      );
    }
  }

  private async displayImage(
    url: string,
    image: HTMLImageElement,
  ): Promise<void> {
    if (!(await waitForImage(image))) {
      this.imageRequests.delete(url);
      if (!this.displayedUrl) this.showFailure();
      return;
    }
    const { imageUrl, zoomImageUrl } = this.page;
    const isBestImage =
      url === zoomImageUrl ||
      (url === imageUrl && this.displayedUrl !== zoomImageUrl);
    if (!isBestImage) return;
    this.displayedUrl = url;
    if (!image.isConnected) setChildren(this.imageSlot, image);
  }

  private showFailure(): void {
    setChildren(
      this.imageSlot,
      createElement(
        "div",
        { class: "page-failure" },
        createElement(
          "p",
          { class: "muted" },
          `Page ${this.page.page} didn’t load.`,
        ),
        createButton({ label: "Try again", variant: "secondary" }, () =>
          this.loadImage(),
        ),
      ),
    );
  }
}

/** Resolves with whether `image` loaded. `decode()` alone also rejects when memory is short. */
async function waitForImage(image: HTMLImageElement): Promise<boolean> {
  await image.decode().catch(() => undefined);
  return image.naturalWidth > 0;
}
