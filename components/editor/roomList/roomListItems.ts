import { getOpeningConnections, getRoomOpenings } from '@/domain/plan/adjacency/openingConnections';
import { getRoomGeometry } from '@/domain/plan/adjacency/roomGeometry';
import { findNearbyRooms, getLevelRooms } from '@/domain/plan/adjacency/roomIndex';
import { getDrawnOpening } from '@/domain/plan/edits/openings';
import type { Level, Opening, Plan, Room } from '@/domain/plan/schema';

/** An opening in a wall of the listed room, which either that room or its neighbor has recorded. */
export interface WallOpening {
  opening: Opening;
  owner: Room;
  /** The edge of the listed room. */
  edgeIndex: number;
  isFromNeighbor: boolean;
}

type ItemContent =
  | { type: 'level'; level: Level }
  | { type: 'room' | 'actions'; room: Room }
  | { type: 'wall'; room: Room; edgeIndex: number }
  | { type: 'corner'; room: Room; cornerIndex: number }
  | { type: 'opening'; wallOpening: WallOpening };

export type RoomListItem = ItemContent & { key: string };

function getWallOpenings(plan: Plan, room: Room): WallOpening[] {
  const wallOpenings = getRoomOpenings(plan, room.id).map((opening) => ({
    opening: getDrawnOpening(plan, opening.id),
    owner: room,
    edgeIndex: opening.edgeIndex,
    isFromNeighbor: false,
  }));
  for (const owner of findNearbyRooms(plan, room)) {
    for (const { opening, sharedWall, counterpart } of getOpeningConnections(plan, owner)) {
      if (counterpart || sharedWall?.neighbor.id !== room.id) continue;
      const edgeIndex = sharedWall.neighborEdgeIndex;
      wallOpenings.push({ opening, owner, edgeIndex, isFromNeighbor: true });
    }
  }
  return wallOpenings;
}

function getDetailItems(plan: Plan, room: Room): RoomListItem[] {
  const items: RoomListItem[] = [{ type: 'actions', key: `${room.id}:actions`, room }];
  const wallOpenings = getWallOpenings(plan, room);
  for (const edgeIndex of getRoomGeometry(room).edges.keys()) {
    items.push({ type: 'wall', key: `${room.id}:wall:${edgeIndex}`, room, edgeIndex });
    for (const wallOpening of wallOpenings) {
      if (wallOpening.edgeIndex !== edgeIndex) continue;
      items.push({ type: 'opening', key: wallOpening.opening.id, wallOpening });
    }
  }
  for (const cornerIndex of room.corners.keys()) {
    items.push({ type: 'corner', key: `${room.id}:corner:${cornerIndex}`, room, cornerIndex });
  }
  return items;
}

/** Flattens levels, rooms and the details of one room, so that all are virtualized. */
export function getRoomListItems(plan: Plan, expandedRoomId: string | null): RoomListItem[] {
  const items: RoomListItem[] = [];
  for (const level of plan.project.levels) {
    items.push({ type: 'level', key: level.id, level });
    for (const room of getLevelRooms(plan, level.id)) {
      items.push({ type: 'room', key: room.id, room });
      if (room.id === expandedRoomId) items.push(...getDetailItems(plan, room));
    }
  }
  return items;
}
