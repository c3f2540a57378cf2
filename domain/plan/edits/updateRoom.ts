import type { Plan, Room } from '../schema';
import { applyChanges, updateRecord } from './recordLists';

type RoomChanges = Partial<Pick<Room, 'name' | 'fillColor' | 'kind' | 'ceilingHeightMm'>>;

export function updateRoom(plan: Plan, roomId: string, changes: RoomChanges): Plan {
  return applyChanges(plan, { rooms: updateRecord(plan.rooms, roomId, changes) });
}
