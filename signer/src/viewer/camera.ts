import { clamp, type Point } from "../geometry";

const MAX_FIT_WIDTH = 880;
const MAX_PAGE_WIDTH = 2200;
const MOVE_DURATION_MS = 380;
/** In page widths. A longer move is a jump, so that it loads none of the pages in between. */
const MAX_ANIMATED_DISTANCE = 2.5;

/**
 * Zooms by resizing `content` inside a natively scrolling `viewport`. Everything in
 * `content` scales with its width, so a position is a pair of fractions of its size.
 */
export class Camera {
  pageWidth = 0;
  private fitWidth = 0;
  private animationFrame = 0;

  constructor(
    private readonly viewport: HTMLElement,
    private readonly content: HTMLElement,
    private readonly onZoom: () => void,
  ) {}

  get isZoomedIn(): boolean {
    return this.pageWidth > this.fitWidth * 1.05;
  }

  get isMoving(): boolean {
    return this.animationFrame !== 0;
  }

  /** Adapts to the size of `viewport`, keeping the same line at its top. */
  fitToViewport(): void {
    const { paddingLeft, paddingRight } = getComputedStyle(this.viewport);
    const available =
      this.viewport.clientWidth -
      parseFloat(paddingLeft) -
      parseFloat(paddingRight);
    const fitWidth = Math.min(available, MAX_FIT_WIDTH);
    if (fitWidth === this.fitWidth) return;
    const pageWidth = this.isZoomedIn ? this.pageWidth : fitWidth;
    this.fitWidth = fitWidth;
    this.zoomAround(this.getClientPoint(0.5, 0), pageWidth);
  }

  /** Converts fractions of the viewport's size to client coordinates. */
  getClientPoint(xFraction: number, yFraction: number): Point {
    const { left, top } = this.viewport.getBoundingClientRect();
    return {
      x: left + this.viewport.clientWidth * xFraction,
      y: top + this.viewport.clientHeight * yFraction,
    };
  }

  /** Converts client coordinates to a position in the content. */
  getPosition(clientPoint: Point): Point {
    const { left, top, width, height } = this.content.getBoundingClientRect();
    return {
      x: (clientPoint.x - left) / width,
      y: (clientPoint.y - top) / height,
    };
  }

  zoomAround(clientPoint: Point, pageWidth: number): void {
    this.setView(this.getPosition(clientPoint), clientPoint, pageWidth);
  }

  /** Zooms to `pageWidth` and scrolls until `position` lies at `clientPoint`. */
  setView(position: Point, clientPoint: Point, pageWidth: number): void {
    this.pageWidth = this.limitWidth(pageWidth);
    this.content.style.setProperty("--page-width", `${this.pageWidth}px`);
    const { left, top, width, height } = this.content.getBoundingClientRect();
    this.viewport.scrollBy(
      left + position.x * width - clientPoint.x,
      top + position.y * height - clientPoint.y,
    );
    this.onZoom();
  }

  /** Like `setView`, with an animation. */
  moveTo(position: Point, clientPoint: Point, pageWidth: number): void {
    this.stopMoving();
    const start = {
      ...this.getPosition(clientPoint),
      pageWidth: this.pageWidth,
      time: performance.now(),
    };
    const distance =
      (Math.abs(position.y - start.y) * this.content.offsetHeight) /
      this.pageWidth;
    if (
      distance > MAX_ANIMATED_DISTANCE ||
      matchMedia("(prefers-reduced-motion: reduce)").matches
    ) {
      this.setView(position, clientPoint, pageWidth);
      return;
    }
    const drawFrame = (): void => {
      const progress = Math.min(
        1,
        (performance.now() - start.time) / MOVE_DURATION_MS,
      );
      const interpolate = (from: number, to: number): number =>
        to + (from - to) * (1 - progress) ** 3;
      this.setView(
        {
          x: interpolate(start.x, position.x),
          y: interpolate(start.y, position.y),
        },
        clientPoint,
        interpolate(start.pageWidth, this.limitWidth(pageWidth)),
      );
      this.animationFrame = progress < 1 ? requestAnimationFrame(drawFrame) : 0;
    };
    drawFrame();
  }

  stopMoving(): void {
    cancelAnimationFrame(this.animationFrame);
    this.animationFrame = 0;
  }

  private limitWidth(pageWidth: number): number {
    return clamp(pageWidth, this.fitWidth, MAX_PAGE_WIDTH);
  }
}
