import { getDistanceAlong } from '@/domain/geometry/segment';
import { findMinBy } from '@/domain/utils/findMinBy';
import { groupByKey } from '@/domain/utils/groupByKey';
import { memoizeByIdentity } from '@/domain/utils/memoizeByIdentity';
import type { Opening, Plan, Room } from '../schema';
import { getEdgePoint, getRoomGeometry, hasWalls } from './roomGeometry';
import { getSharedWalls, type SharedWall } from './sharedWalls';

/** The fraction of an opening's width that must face a neighbor, or the neighbor's opening. */
const MIN_OVERLAP_RATIO = 0.5;

export interface OpeningConnection {
  opening: Opening;
  /** The wall to the room that the opening leads into; null in an exterior wall. */
  sharedWall: SharedWall | null;
  /** The neighbor's record of the same door or window. */
  counterpart: Opening | null;
  /** True for one record of each pair: that of an outdoor area, or else the later one. */
  isDuplicate: boolean;
}

const groupOpeningsByRoom = memoizeByIdentity((openings: Opening[]) =>
  groupByKey(openings, (opening) => opening.roomId),
);

const getOpeningIndexes = memoizeByIdentity(
  (openings: Opening[]) => new Map(openings.map((opening, index) => [opening, index])),
);

export function getRoomOpenings(plan: Plan, roomId: string): Opening[] {
  return groupOpeningsByRoom(plan.openings).get(roomId) ?? [];
}

function getOverlapMm({ positionMm, widthMm }: Opening, startMm: number, endMm: number): number {
  return Math.min(positionMm + widthMm, endMm) - Math.max(positionMm, startMm);
}

function findOpeningWall(opening: Opening, sharedWalls: SharedWall[]): SharedWall | null {
  const facedWalls = sharedWalls.filter(
    ({ edgeIndex, startMm, endMm }) =>
      edgeIndex === opening.edgeIndex &&
      getOverlapMm(opening, startMm, endMm) >= opening.widthMm * MIN_OVERLAP_RATIO,
  );
  return findMinBy(facedWalls, (wall) => wall.thicknessMm) ?? null;
}

const findOpeningWalls = memoizeByIdentity((sharedWalls: SharedWall[], openings: Opening[]) =>
  openings.map((opening) => findOpeningWall(opening, sharedWalls)),
);

const findCounterpart = memoizeByIdentity(
  (opening: Opening, room: Room, wall: SharedWall, neighborOpenings: Opening[]): Opening | null => {
    const edge = getRoomGeometry(room).edges[wall.edgeIndex];
    const neighborEdge = getRoomGeometry(wall.neighbor).edges[wall.neighborEdgeIndex];
    const isCounterpart = ({ kind, edgeIndex, positionMm, widthMm }: Opening): boolean => {
      if (kind !== opening.kind || edgeIndex !== wall.neighborEdgeIndex) return false;
      const center = getEdgePoint(neighborEdge, positionMm + widthMm / 2, 0);
      const centerMm = getDistanceAlong(edge, center);
      const overlapMm = getOverlapMm(opening, centerMm - widthMm / 2, centerMm + widthMm / 2);
      // More than half of the wider record, so that two narrow ones cannot both match it.
      return overlapMm > Math.max(widthMm, opening.widthMm) * MIN_OVERLAP_RATIO;
    };
    return neighborOpenings.find(isCounterpart) ?? null;
  },
);

function isRecordedLater(plan: Plan, opening: Opening, other: Opening): boolean {
  const indexes = getOpeningIndexes(plan.openings);
  return (indexes.get(opening) ?? 0) > (indexes.get(other) ?? 0);
}

/** Returns one connection for each opening of room. */
export function getOpeningConnections(plan: Plan, room: Room): OpeningConnection[] {
  const openings = getRoomOpenings(plan, room.id);
  if (openings.length === 0) return [];

  const walls = findOpeningWalls(getSharedWalls(plan, room), openings);
  return openings.map((opening, index) => {
    const sharedWall = walls[index];
    const counterpart =
      sharedWall &&
      findCounterpart(opening, room, sharedWall, getRoomOpenings(plan, sharedWall.neighbor.id));
    if (!counterpart) return { opening, sharedWall, counterpart, isDuplicate: false };

    const isDuplicate =
      room.kind === sharedWall.neighbor.kind
        ? isRecordedLater(plan, opening, counterpart)
        : !hasWalls(room);
    return { opening, sharedWall, counterpart, isDuplicate };
  });
}
