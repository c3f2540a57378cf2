import type { Point } from '@/domain/geometry/point';
import type { EditResult, PlanEdit } from '../edit';
import { combineEdits } from '../edits/combineEdits';
import { transformRoom } from '../edits/transformRoom';
import type { Plan, Room } from '../schema';

export function translateRooms(plan: Plan, rooms: readonly Room[], translation: Point): EditResult {
  const edits = rooms.map(
    ({ id }): PlanEdit =>
      (current) =>
        transformRoom(current, { roomId: id, translation }),
  );
  return combineEdits(edits)(plan);
}
