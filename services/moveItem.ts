/** Returns a copy with the item at `fromIndex` moved to `toIndex`, clamped to the array. */
export function moveItem<Item>(
  items: Item[],
  fromIndex: number,
  toIndex: number,
): Item[] {
  const result = [...items];
  result.splice(Math.max(toIndex, 0), 0, ...result.splice(fromIndex, 1));
  return result;
}
