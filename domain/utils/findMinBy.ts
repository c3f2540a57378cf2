/** Returns the first item with the smallest value, if that value is at most maxValue. */
export function findMinBy<Item>(
  items: readonly Item[],
  getValue: (item: Item) => number,
  maxValue = Infinity,
): Item | undefined {
  let minItem: Item | undefined;
  let minValue = Infinity;
  for (const item of items) {
    const value = getValue(item);
    if (value <= maxValue && value < minValue) {
      minItem = item;
      minValue = value;
    }
  }
  return minItem;
}
