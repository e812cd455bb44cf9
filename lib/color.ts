const TINT_OPACITY = 0.1;

/** Blends `#rrggbb` into white. An opaque tint keeps its contrast on any background. */
export function getTintColor(hexColor: string): string {
  const channels = [1, 3, 5].map((offset) => {
    const channel = Number.parseInt(hexColor.slice(offset, offset + 2), 16);
    return Math.round(255 + (channel - 255) * TINT_OPACITY);
  });
  return `rgb(${channels.join(", ")})`;
}
