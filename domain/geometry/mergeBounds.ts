import type { Bounds } from './bounds';

/** Returns the smallest bounds that contain all of boundsList. An empty list overlaps nothing. */
export function mergeBounds(boundsList: readonly Bounds[]): Bounds {
  const merged = { minX: Infinity, minY: Infinity, maxX: -Infinity, maxY: -Infinity };
  for (const { minX, minY, maxX, maxY } of boundsList) {
    if (minX < merged.minX) merged.minX = minX;
    if (minY < merged.minY) merged.minY = minY;
    if (maxX > merged.maxX) merged.maxX = maxX;
    if (maxY > merged.maxY) merged.maxY = maxY;
  }
  return merged;
}
