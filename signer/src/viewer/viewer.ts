import type { Field, PageImage } from "@/api/generated/types.gen";
import { getCenter, getDistanceToBounds } from "../geometry";
import type { SigningForm } from "../signing/signingForm";
import { createElement } from "../ui/dom";
import { Camera } from "./camera";
import { FieldView } from "./fieldView";
import { frameFields, getReadableWidth } from "./framing";
import { findTargetsAt } from "./hitTest";
import { PageLoader } from "./pageLoader";
import { PageView } from "./pageView";
import { addZoomGestures } from "./zoomGestures";

const MIN_ZOOM_STEP = 1.6;
/** Fields are revealed below the middle, because their clause is usually above them. */
const FIELD_POSITION = 0.58;
/** Below this page width, a tap that touches several hit areas cannot be trusted. */
const MIN_PRECISE_WIDTH = 600;

export type ViewerEvents = {
  onFieldTap(field: Field, isAmbiguous: boolean): void;
  onViewChange(): void;
};

/** The scrolling, zoomable document with the signer's fields. */
export class Viewer {
  readonly element: HTMLElement;
  private readonly viewport: HTMLElement;
  private readonly pages: PageView[];
  private readonly fieldViews: FieldView[];
  private readonly camera: Camera;
  private readonly loader: PageLoader;
  private isFirstPageLoaded = false;
  /** The fields that the camera is moving to or showing. Empty once the signer scrolls away. */
  private revealedFields: Field[] = [];

  constructor(
    pages: PageImage[],
    firstImage: HTMLImageElement,
    private readonly form: SigningForm,
    private readonly events: ViewerEvents,
  ) {
    this.pages = pages.map(
      (page, index) =>
        new PageView(page, pages.length, index === 0 ? firstImage : undefined),
    );
    this.fieldViews = form.fields.map((field) => this.addField(field));
    const content = createElement(
      "div",
      { class: "pages" },
      ...this.pages.map(({ element }) => element),
    );
    this.viewport = createElement(
      "section",
      { class: "viewport", tabindex: 0, "aria-label": "Document" },
      content,
    );
    this.element = createElement("div", { class: "viewer" }, this.viewport);
    this.camera = new Camera(this.viewport, content, () =>
      this.handleViewChange(),
    );
    this.loader = new PageLoader(this.viewport, this.pages);
  }

  get isZoomedIn(): boolean {
    return this.camera.isZoomedIn;
  }

  /** Call once `element` is in the document. Resolves when page 1 has loaded or failed. */
  async start(): Promise<void> {
    this.camera.fitToViewport();
    addZoomGestures(this.viewport, this.camera);
    new ResizeObserver(() => this.handleResize()).observe(this.viewport);
    this.viewport.addEventListener("scroll", () => this.handleViewChange());
    for (const type of ["touchmove", "wheel", "mousedown", "keydown"]) {
      this.viewport.addEventListener(type, () => this.releaseCamera(), {
        passive: true,
      });
    }
    this.viewport.addEventListener("dblclick", ({ target, x, y }) => {
      const isOnButton = target instanceof Element && target.closest("button");
      if (!isOnButton) this.toggleZoom({ x, y });
    });
    await this.getPage(1).loadImage();
    this.isFirstPageLoaded = true;
    this.handleViewChange();
  }

  updateFields(dateText: string): void {
    for (const view of this.fieldViews) view.update(dateText);
    const nextField =
      this.form.steps[this.form.hasConsented ? this.form.getNextStepIndex() : 0]
        ?.fields[0];
    this.loader.upcomingPage = nextField && this.getPage(nextField.page);
  }

  /** Takes new images after another party has signed, and retries those that failed. */
  updatePages(pages: PageImage[]): void {
    for (const page of pages) this.getPage(page.page).page = page;
    this.handleViewChange();
  }

  /** Returns the number of the page in the middle of the viewport, or 1 at the top. */
  getCurrentPageNumber(): number {
    const { scrollTop, clientHeight } = this.viewport;
    const y = scrollTop + Math.min(scrollTop, clientHeight / 2);
    return Math.max(
      1,
      this.pages.filter(({ element }) => element.offsetTop <= y).length,
    );
  }

  /** A field that the camera is still moving to counts as visible. */
  isFieldVisible(field: Field): boolean {
    if (this.camera.isMoving) return this.revealedFields.includes(field);
    const viewport = this.viewport.getBoundingClientRect();
    return this.fieldViews.some(
      (view) =>
        view.field === field &&
        getDistanceToBounds(
          getCenter(view.box.getBoundingClientRect()),
          viewport,
        ) === 0,
    );
  }

  /** Zooms until the text is readable, showing those `fields` that share the first one's page. */
  revealFields(fields: Field[]): void {
    this.revealedFields = fields;
    const { page, element } = this.getPage(fields[0]?.page ?? 1);
    const { center, pageWidth } = frameFields(
      fields.filter((field) => field.page === page.page),
      page,
      { width: this.viewport.clientWidth, height: this.viewport.clientHeight },
      fields.some(
        ({ type, choiceGroup }) => type === "checkbox" || choiceGroup !== null,
      ),
    );
    const { left, top, width, height } = element.getBoundingClientRect();
    this.camera.moveTo(
      this.camera.getPosition({
        x: left + center.x * width,
        y: top + center.y * height,
      }),
      this.camera.getClientPoint(0.5, FIELD_POSITION),
      pageWidth,
    );
  }

  showFirstPage(): void {
    this.releaseCamera();
    this.camera.moveTo(
      { x: 0.5, y: 0 },
      this.camera.getClientPoint(0.5, 0.5),
      0,
    );
  }

  /** Switches between the whole page width and a readable size, by default at the start of the lines. */
  toggleZoom(anchor = this.camera.getClientPoint(0.1, 0.5)): void {
    const { camera } = this;
    this.releaseCamera();
    const zoomedWidth = Math.max(
      getReadableWidth(this.getPage(this.getCurrentPageNumber()).page),
      camera.pageWidth * MIN_ZOOM_STEP,
    );
    camera.moveTo(
      camera.getPosition(anchor),
      anchor,
      camera.isZoomedIn ? 0 : zoomedWidth,
    );
  }

  private releaseCamera(): void {
    this.camera.stopMoving();
    this.revealedFields = [];
  }

  private getPage(pageNumber: number): PageView {
    const page = this.pages[pageNumber - 1];
    if (!page)
      throw new RangeError(
        `pageNumber ${pageNumber} is outside 1..${this.pages.length}`,
      );
    return page;
  }

  private addField(field: Field): FieldView {
    const pageView = this.getPage(field.page);
    const view = new FieldView(field, pageView.page, this.form);
    pageView.element.append(view.element);
    if (field.type !== "date") {
      view.element.addEventListener("click", (event) =>
        this.handleFieldClick(field, event),
      );
    }
    return view;
  }

  private handleFieldClick(clickedField: Field, event: MouseEvent): void {
    const isFromKeyboard = event.detail === 0;
    const targets = this.fieldViews
      .filter(
        ({ field }) =>
          field.page === clickedField.page && field.type !== "date",
      )
      .map(({ field, box, element }) => ({
        field,
        box: box.getBoundingClientRect(),
        hitArea: element.getBoundingClientRect(),
      }));
    const hits = isFromKeyboard
      ? []
      : findTargetsAt({ x: event.clientX, y: event.clientY }, targets);
    const isAmbiguous =
      hits.length > 1 && this.camera.pageWidth < MIN_PRECISE_WIDTH;
    this.events.onFieldTap(hits[0]?.field ?? clickedField, isAmbiguous);
  }

  private handleResize(): void {
    if (!this.viewport.isConnected) return;
    this.camera.fitToViewport();
    // Rotation, the keyboard or a taller panel can hide the current field.
    if (this.revealedFields.length > 0) this.revealFields(this.revealedFields);
    this.handleViewChange();
  }

  private handleViewChange(): void {
    if (this.isFirstPageLoaded) this.loader.scheduleLoad();
    this.events.onViewChange();
  }
}
