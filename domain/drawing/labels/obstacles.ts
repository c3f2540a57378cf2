import { doBoundsOverlap, type Bounds } from '@/domain/geometry/bounds';
import { overlapsAnyBox, type OrientedBox } from '@/domain/geometry/orientedBox';
import { isPointInPolygon } from '@/domain/geometry/polygon';
import { createBandBox, getRoomGeometry, hasWalls } from '@/domain/plan/adjacency/roomGeometry';
import type { Plan, Room } from '@/domain/plan/schema';
import { memoizeByIdentity } from '@/domain/utils/memoizeByIdentity';
import { getOpeningSymbols } from '../openings/openingSymbols';

/** What a label must avoid in one part of the plan. Placed labels are appended to it. */
export interface Obstacles {
  /** Text, which neither a label nor a dimension line may overlap. */
  labels: OrientedBox[];
  /** Walls, notes and dimension lines, which a label may not overlap. */
  shapes: OrientedBox[];
  /** Rooms that a label may not lie in. */
  rooms: Room[];
  /** Door swings, which a label avoids where it can. */
  swingAreas: OrientedBox[];
  /** Door leaves and arcs, which a label crosses only when it has no other position. */
  swingLines: OrientedBox[];
}

/** The cost of a label position; a lower value is better. */
export const LABEL_COSTS = { clear: 0, insideSwing: 1, crossesDoor: 2, blocked: 3 };

export function createObstacles(): Obstacles {
  return { labels: [], shapes: [], rooms: [], swingAreas: [], swingLines: [] };
}

/** Adds the swings of the doors of rooms that reach into bounds. */
export function addDoorSwings(
  obstacles: Obstacles,
  plan: Plan,
  rooms: Room[],
  bounds: Bounds,
): void {
  for (const room of rooms) {
    for (const { leaves } of getOpeningSymbols(plan, room)) {
      for (const { swingBox, lineBoxes } of leaves) {
        if (!doBoundsOverlap(swingBox, bounds)) continue;
        obstacles.swingAreas.push(swingBox);
        obstacles.swingLines.push(...lineBoxes);
      }
    }
  }
}

export function isBlocked(box: OrientedBox, { labels, shapes, rooms }: Obstacles): boolean {
  return (
    overlapsAnyBox(box, labels) ||
    overlapsAnyBox(box, shapes) ||
    rooms.some(({ corners }) => isPointInPolygon(box.center, corners))
  );
}

export function getLabelCost(box: OrientedBox, obstacles: Obstacles): number {
  if (isBlocked(box, obstacles)) return LABEL_COSTS.blocked;
  if (!overlapsAnyBox(box, obstacles.swingAreas)) return LABEL_COSTS.clear;
  return overlapsAnyBox(box, obstacles.swingLines)
    ? LABEL_COSTS.crossesDoor
    : LABEL_COSTS.insideSwing;
}

/** Returns a box for each edge of room, which is thicknessMm deep if the room has walls. */
export const getWallBoxes = memoizeByIdentity((room: Room, thicknessMm: number): OrientedBox[] => {
  const { edges, edgeBoxes } = getRoomGeometry(room);
  return hasWalls(room) ? edges.map((edge) => createBandBox(edge, 0, thicknessMm)) : edgeBoxes;
});
