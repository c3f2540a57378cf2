/** An AR world position or direction: metres, right-handed, y up. */
export interface Vector3 {
  x: number;
  y: number;
  z: number;
}

export function addVectors(a: Vector3, b: Vector3): Vector3 {
  return { x: a.x + b.x, y: a.y + b.y, z: a.z + b.z };
}

export function subtractVectors(a: Vector3, b: Vector3): Vector3 {
  return { x: a.x - b.x, y: a.y - b.y, z: a.z - b.z };
}

export function scaleVector(vector: Vector3, factor: number): Vector3 {
  return { x: vector.x * factor, y: vector.y * factor, z: vector.z * factor };
}

export function getVectorDistance(a: Vector3, b: Vector3): number {
  return Math.hypot(b.x - a.x, b.y - a.y, b.z - a.z);
}

export function getHorizontalDistance(a: Vector3, b: Vector3): number {
  return Math.hypot(b.x - a.x, b.z - a.z);
}
