import { isRejected, type EditResult, type IdFactory } from '../edit';
import { getRecord } from '../recordLists';
import type { Plan } from '../schema';
import { copyRooms } from './copyRooms';
import { getFreeTranslation } from './freePosition';
import { getCopyName } from './names';
import { transformRoom } from './transformRoom';

/** Appends a copy with the id copyId beside the existing rooms. */
export function duplicateRoom(
  plan: Plan,
  { roomId, copyId }: { roomId: string; copyId: string },
  createId: IdFactory,
): EditResult {
  const { levelId, name, corners } = getRecord(plan.rooms, roomId);
  const usedNames = plan.rooms.map((room) => room.name);
  const copyFields = { id: copyId, levelId, name: getCopyName(name, usedNames) };
  const translation = getFreeTranslation(plan, levelId, corners);
  const copiedPlan = copyRooms(plan, new Map([[roomId, copyFields]]), createId);
  if (isRejected(copiedPlan)) return copiedPlan;

  return transformRoom(copiedPlan, { roomId: copyId, translation }, plan);
}
