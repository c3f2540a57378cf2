import { getRoomOpenings } from '@/domain/plan/adjacency/openingConnections';
import { getRoomGeometry } from '@/domain/plan/adjacency/roomGeometry';
import { getLevelRooms } from '@/domain/plan/adjacency/roomIndex';
import type { Level, Opening, Plan, Room } from '@/domain/plan/schema';

type ItemContent =
  | { type: 'level'; level: Level }
  | { type: 'room' | 'actions'; room: Room }
  | { type: 'wall'; room: Room; edgeIndex: number }
  | { type: 'opening'; room: Room; opening: Opening };

export type RoomListItem = ItemContent & { key: string };

function getDetailItems(plan: Plan, room: Room): RoomListItem[] {
  const items: RoomListItem[] = [{ type: 'actions', key: `${room.id}:actions`, room }];
  for (const edgeIndex of getRoomGeometry(room).edges.keys()) {
    items.push({ type: 'wall', key: `${room.id}:${edgeIndex}`, room, edgeIndex });
    for (const opening of getRoomOpenings(plan, room.id)) {
      if (opening.edgeIndex === edgeIndex)
        items.push({ type: 'opening', key: opening.id, room, opening });
    }
  }
  return items;
}

/** Flattens levels, rooms, and the walls and openings of one room, so that all are virtualized. */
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
