/** A 2D position or vector. Plan coordinates are millimetres, with y pointing down. */
export interface Point {
  x: number;
  y: number;
}

/** Lengths and positions that differ by less than this differ only by floating-point error. */
export const EPSILON_MM = 1e-6;

export const ZERO_VECTOR: Point = { x: 0, y: 0 };
export const X_AXIS: Point = { x: 1, y: 0 };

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

export function arePointsEqual(a: Point, b: Point): boolean {
  return getDistance(a, b) < EPSILON_MM;
}

export function getMidpoint(a: Point, b: Point): Point {
  return { x: (a.x + b.x) / 2, y: (a.y + b.y) / 2 };
}

/** Returns the unit vector from start to end, or the x axis when they coincide. */
export function getDirection(start: Point, end: Point): Point {
  const distance = getDistance(start, end);
  if (distance === 0) return X_AXIS;
  return { x: (end.x - start.x) / distance, y: (end.y - start.y) / distance };
}

/** A positive angleRad rotates clockwise on the plan, because y points down. */
export function rotatePoint(point: Point, angleRad: number, center = ZERO_VECTOR): Point {
  const cosine = Math.cos(angleRad);
  const sine = Math.sin(angleRad);
  const x = point.x - center.x;
  const y = point.y - center.y;
  return { x: center.x + x * cosine - y * sine, y: center.y + x * sine + y * cosine };
}

export function getMagnitude({ x, y }: Point): number {
  return Math.hypot(x, y);
}

/** Returns the x axis for the zero vector. */
export function normalizeVector(vector: Point): Point {
  return getDirection(ZERO_VECTOR, vector);
}

/** Rotates vector by 90°, clockwise on the plan. */
export function getPerpendicular({ x, y }: Point): Point {
  return { x: -y, y: x };
}

/** Rotates direction by 90°, counterclockwise on the plan. */
export function getLeftNormal(direction: Point): Point {
  return { x: direction.y, y: -direction.x };
}

/** Returns the angle from the x axis, from -π to π, clockwise on the plan. */
export function getAngleRad({ x, y }: Point): number {
  return Math.atan2(y, x);
}

/** Returns the rotation, from -π to π, that turns the direction of from into that of to. */
export function getRotationBetween(from: Point, to: Point): number {
  return Math.atan2(getCrossProduct(from, to), getDotProduct(from, to));
}

export function sumPoints(points: readonly Point[]): Point {
  return points.reduce(addPoints, ZERO_VECTOR);
}

export function getMeanPoint(points: readonly Point[]): Point {
  return scalePoint(sumPoints(points), 1 / points.length);
}

export function compareMagnitudes(a: Point, b: Point): number {
  return getMagnitude(a) - getMagnitude(b);
}
