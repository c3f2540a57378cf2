import Flatbush from 'flatbush';
import type { Bounds } from './bounds';

/** Returns the items whose bounds overlap or touch the given bounds, in their original order. */
export type SpatialSearch<Item> = (bounds: Bounds) => Item[];

export function createSpatialSearch<Item>(
  items: readonly Item[],
  getItemBounds: (item: Item) => Bounds,
): SpatialSearch<Item> {
  // Flatbush throws for zero items.
  if (items.length === 0) return () => [];

  const tree = new Flatbush(items.length);
  for (const item of items) {
    const { minX, minY, maxX, maxY } = getItemBounds(item);
    tree.add(minX, minY, maxX, maxY);
  }
  tree.finish();
  return ({ minX, minY, maxX, maxY }) =>
    tree
      .search(minX, minY, maxX, maxY)
      .sort((a, b) => a - b)
      .map((index) => items[index]);
}
