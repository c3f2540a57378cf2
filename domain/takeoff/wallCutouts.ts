import { getEdge } from '@/domain/geometry/polygon';
import { clampValue } from '@/domain/geometry/scalar';
import {
  getDistanceAlong,
  getPointAlong,
  getSegmentLength,
  type Segment,
} from '@/domain/geometry/segment';
import { getOpeningConnections } from '@/domain/plan/adjacency/openingConnections';
import type { Opening, Plan, Room } from '@/domain/plan/schema';
import type { Interval } from './intervals';

/** An opening as it appears in the wall of one room. The interval runs along the edge. */
export interface WallCutout extends Interval {
  opening: Opening;
  /** Identifies the physical door or window, so it is equal on both sides of a shared wall. */
  physicalId: string;
  edgeIndex: number;
}

function projectInterval(
  { startMm, endMm }: Interval,
  sourceEdge: Segment,
  targetEdge: Segment,
): Interval {
  const distancesMm = [startMm, endMm].map((distanceMm) => {
    const projectedMm = getDistanceAlong(targetEdge, getPointAlong(sourceEdge, distanceMm));
    return clampValue(projectedMm, 0, getSegmentLength(targetEdge));
  });
  return { startMm: Math.min(...distancesMm), endMm: Math.max(...distancesMm) };
}

/** An opening that only one room records also cuts the neighbour's side of a shared wall. */
export function getCutoutsByRoom(plan: Plan): Map<Room, WallCutout[]> {
  const cutoutsByRoom = new Map<Room, WallCutout[]>(plan.rooms.map((room) => [room, []]));
  for (const room of plan.rooms) {
    for (const { opening, sharedWall, counterpart, isDuplicate } of getOpeningConnections(
      plan,
      room,
    )) {
      const cutout: WallCutout = {
        opening,
        physicalId: isDuplicate && counterpart ? counterpart.id : opening.id,
        edgeIndex: opening.edgeIndex,
        startMm: opening.positionMm,
        endMm: opening.positionMm + opening.widthMm,
      };
      cutoutsByRoom.get(room)?.push(cutout);
      if (!sharedWall || counterpart) continue;

      const { neighbor, neighborEdgeIndex } = sharedWall;
      const interval = projectInterval(
        cutout,
        getEdge(room.corners, opening.edgeIndex),
        getEdge(neighbor.corners, neighborEdgeIndex),
      );
      cutoutsByRoom.get(neighbor)?.push({ ...cutout, ...interval, edgeIndex: neighborEdgeIndex });
    }
  }
  return cutoutsByRoom;
}
