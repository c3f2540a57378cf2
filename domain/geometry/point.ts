/** A 2D position or vector. Plan coordinates are millimetres, with y pointing down. */
export interface Point {
  x: number;
  y: number;
}

export function addPoints(a: Point, b: Point): Point {
  return { x: a.x + b.x, y: a.y + b.y };
}

export function subtractPoints(a: Point, b: Point): Point {
  return { x: a.x - b.x, y: a.y - b.y };
}

export function scalePoint(point: Point, factor: number): Point {
  return { x: point.x * factor, y: point.y * factor };
}

/** Returns point + direction * distance. */
export function offsetPoint(point: Point, direction: Point, distance: number): Point {
  return { x: point.x + direction.x * distance, y: point.y + direction.y * distance };
}

export function getDotProduct(a: Point, b: Point): number {
  return a.x * b.x + a.y * b.y;
}

export function getCrossProduct(a: Point, b: Point): number {
  return a.x * b.y - a.y * b.x;
}

export function getDistance(a: Point, b: Point): number {
  return Math.hypot(b.x - a.x, b.y - a.y);
}

export function getMidpoint(a: Point, b: Point): Point {
  return { x: (a.x + b.x) / 2, y: (a.y + b.y) / 2 };
}

/** Returns the unit vector from start to end, or the x axis when they coincide. */
export function getDirection(start: Point, end: Point): Point {
  const distance = getDistance(start, end);
  if (distance === 0) return { x: 1, y: 0 };
  return { x: (end.x - start.x) / distance, y: (end.y - start.y) / distance };
}

/** A positive angleRad rotates clockwise on the plan, because y points down. */
export function rotatePoint(point: Point, angleRad: number, center: Point = { x: 0, y: 0 }): Point {
  const cosine = Math.cos(angleRad);
  const sine = Math.sin(angleRad);
  const x = point.x - center.x;
  const y = point.y - center.y;
  return { x: center.x + x * cosine - y * sine, y: center.y + x * sine + y * cosine };
}
