/** Resolves once `image` has been painted or has failed, and after `timeoutMs` at the latest. */
export function waitForImagePaint(
  image: HTMLImageElement,
  timeoutMs: number,
): Promise<void> {
  return new Promise((resolve) => {
    const resolveAfterFrame = (): void => {
      requestAnimationFrame(() => setTimeout(resolve));
    };
    image.decode().then(resolveAfterFrame, resolveAfterFrame);
    setTimeout(resolve, timeoutMs);
  });
}
