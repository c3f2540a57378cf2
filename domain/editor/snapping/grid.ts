import type { Point } from '@/domain/geometry/point';
import { roundToIncrement } from '@/domain/geometry/scalar';
import type { Project } from '@/domain/plan/schema';

/** Returns valueMm unchanged when project.snapEnabled is false. */
export function snapValueToGrid(valueMm: number, project: Project): number {
  if (!project.snapEnabled) return valueMm;
  // Adding 0 converts -0 to 0.
  return roundToIncrement(valueMm, project.gridSpacingMm) + 0;
}

export function snapPointToGrid({ x, y }: Point, project: Project): Point {
  return { x: snapValueToGrid(x, project), y: snapValueToGrid(y, project) };
}
