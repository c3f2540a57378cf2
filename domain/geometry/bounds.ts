import type { Point } from './point';

/** An axis-aligned bounding box. */
export interface Bounds {
  minX: number;
  minY: number;
  maxX: number;
  maxY: number;
}

export function getBounds(points: readonly Point[]): Bounds {
  if (points.length === 0) throw new RangeError('points must not be empty');
  const bounds = { minX: Infinity, minY: Infinity, maxX: -Infinity, maxY: -Infinity };
  for (const { x, y } of points) {
    if (x < bounds.minX) bounds.minX = x;
    if (y < bounds.minY) bounds.minY = y;
    if (x > bounds.maxX) bounds.maxX = x;
    if (y > bounds.maxY) bounds.maxY = y;
  }
  return bounds;
}

/** Returns the square that extends margin to each side of a point. */
export function getPointBounds({ x, y }: Point, margin = 0): Bounds {
  return { minX: x - margin, minY: y - margin, maxX: x + margin, maxY: y + margin };
}

/** The corners run clockwise on the plan, from the top left. */
export function getBoundsCorners({ minX, minY, maxX, maxY }: Bounds): Point[] {
  return [
    { x: minX, y: minY },
    { x: maxX, y: minY },
    { x: maxX, y: maxY },
    { x: minX, y: maxY },
  ];
}

export function getBoundsCenter({ minX, minY, maxX, maxY }: Bounds): Point {
  return { x: (minX + maxX) / 2, y: (minY + maxY) / 2 };
}

export function expandBounds({ minX, minY, maxX, maxY }: Bounds, margin: number): Bounds {
  return { minX: minX - margin, minY: minY - margin, maxX: maxX + margin, maxY: maxY + margin };
}

export function isPointInBounds({ x, y }: Point, { minX, minY, maxX, maxY }: Bounds): boolean {
  return x >= minX && x <= maxX && y >= minY && y <= maxY;
}

export function doBoundsOverlap(a: Bounds, b: Bounds): boolean {
  return a.minX <= b.maxX && b.minX <= a.maxX && a.minY <= b.maxY && b.minY <= a.maxY;
}

export function translateBounds({ minX, minY, maxX, maxY }: Bounds, { x, y }: Point): Bounds {
  return { minX: minX + x, minY: minY + y, maxX: maxX + x, maxY: maxY + y };
}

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
