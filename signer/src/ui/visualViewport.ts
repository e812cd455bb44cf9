/**
 * Exposes the area above the on-screen keyboard as `--viewport-top` and
 * `--viewport-height`. iOS Safari lays the keyboard over the page instead of resizing it.
 */
export function trackVisualViewport(): void {
  const viewport = window.visualViewport;
  if (!viewport) return;
  const { style } = document.documentElement;
  const update = (): void => {
    const isMagnified = viewport.scale > 1.01;
    style.setProperty(
      "--viewport-top",
      isMagnified ? null : `${Math.max(0, viewport.offsetTop)}px`,
    );
    style.setProperty(
      "--viewport-height",
      isMagnified ? null : `${viewport.height}px`,
    );
  };
  viewport.addEventListener("resize", update);
  viewport.addEventListener("scroll", update);
}
