import { sumValues } from '@/domain/geometry/scalar';
import { groupByKey } from '@/domain/plan/adjacency/groupByKey';
import { hasWalls } from '@/domain/plan/adjacency/roomGeometry';
import { getSharedWalls } from '@/domain/plan/adjacency/sharedWalls';
import type { Plan, Room } from '@/domain/plan/schema';
import { getUnionLength } from './intervals';
import { isCutoutInWall, type WallCutout } from './wallCutouts';

/** The thinnest built partitions are about 50 mm thick. */
const MAX_OPEN_GAP_MM = 45;

/** Capture error can close the gap of a real wall, so the gap to a captured room proves nothing. */
function hasExactPosition(room: Room): boolean {
  return room.source === 'manual';
}

/**
 * Returns the length of the outline of room that has no wall, as in an open-plan kitchen: another
 * interior room is too near for a wall to fit between them, and no opening is recorded there.
 */
export function getOpenBoundaryLengthMm(plan: Plan, room: Room, cutouts: WallCutout[]): number {
  if (!hasExactPosition(room)) return 0;
  const maxGapMm = Math.min(MAX_OPEN_GAP_MM, plan.project.interiorWallThicknessMm / 2);
  const boundaries = getSharedWalls(plan, room).filter(
    (wall) =>
      wall.thicknessMm <= maxGapMm &&
      hasWalls(wall.neighbor) &&
      hasExactPosition(wall.neighbor) &&
      !cutouts.some((cutout) => isCutoutInWall(cutout, wall)),
  );
  const boundariesByEdge = groupByKey(boundaries, (boundary) => boundary.edgeIndex);
  return sumValues([...boundariesByEdge.values()].map(getUnionLength));
}
