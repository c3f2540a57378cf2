import { getBounds } from '@/domain/geometry/bounds';
import { subtractPoints, ZERO_VECTOR, type Point } from '@/domain/geometry/point';
import { roundToIncrement } from '@/domain/geometry/scalar';
import { getLevelRooms } from '../adjacency/roomIndex';
import type { Plan } from '../schema';

/** Leaves space for two exterior walls and their dimensions. */
const ROOM_GAP_MM = 2000;

function getFreeGridNode(plan: Plan, levelId: string): Point {
  const { gridSpacingMm } = plan.project;
  const corners = getLevelRooms(plan, levelId).flatMap((room) => room.corners);
  if (corners.length === 0) return ZERO_VECTOR;
  const { maxX, minY } = getBounds(corners);
  return {
    x: roundToIncrement(maxX + ROOM_GAP_MM, gridSpacingMm),
    y: roundToIncrement(minY, gridSpacingMm),
  };
}

/**
 * Returns the translation that moves the top left of the bounds of points to a grid node right of
 * the level's rooms, or to the origin when the level is empty.
 */
export function getFreeTranslation(plan: Plan, levelId: string, points: readonly Point[]): Point {
  const { minX, minY } = getBounds(points);
  return subtractPoints(getFreeGridNode(plan, levelId), { x: minX, y: minY });
}
