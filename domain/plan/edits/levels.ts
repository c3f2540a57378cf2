import { getLevelRooms } from '../adjacency/roomIndex';
import type { EditResult, IdFactory } from '../edit';
import { applyChanges, getRecord, removeRecords, updateRecord } from '../recordLists';
import type { Level, Plan } from '../schema';
import { copyRooms } from './copyRooms';
import { getCopyName, getNumberedName } from './names';

function setLevels(plan: Plan, levels: Level[]): Plan {
  return applyChanges(plan, { project: applyChanges(plan.project, { levels }) });
}

/** Adds an empty level above the highest or below the lowest. */
export function addLevel(
  plan: Plan,
  { id, position }: { id: string; position: 'above' | 'below' },
): Plan {
  const { levels } = plan.project;
  const usedNames = levels.map((level) => level.name);
  if (position === 'above') {
    return setLevels(plan, [...levels, { id, name: getNumberedName('Level', usedNames) }]);
  }
  const name = usedNames.includes('Basement')
    ? getNumberedName('Basement', usedNames, 2)
    : 'Basement';
  return setLevels(plan, [{ id, name }, ...levels]);
}

export function renameLevel(plan: Plan, levelId: string, name: string): Plan {
  return setLevels(plan, updateRecord(plan.project.levels, levelId, { name }));
}

/** Inserts a level with the id copyId directly above levelId, with everything except its notes. */
export function duplicateLevel(
  plan: Plan,
  { levelId, copyId }: { levelId: string; copyId: string },
  createId: IdFactory,
): EditResult {
  const { levels } = plan.project;
  const level = getRecord(levels, levelId);
  const usedNames = levels.map(({ name }) => name);
  const copy = { id: copyId, name: getCopyName(level.name, usedNames) };
  const roomlessDimensions = plan.dimensions
    .filter((dimension) => dimension.levelId === levelId && dimension.roomId === null)
    .map((dimension) => ({ ...dimension, id: createId(), levelId: copyId }));
  const planWithLevel = {
    ...setLevels(plan, levels.toSpliced(levels.indexOf(level) + 1, 0, copy)),
    dimensions: [...plan.dimensions, ...roomlessDimensions],
  };
  const copyFieldsByRoomId = new Map(
    getLevelRooms(plan, levelId).map(({ id, name }) => [
      id,
      { id: createId(), levelId: copyId, name },
    ]),
  );
  return copyRooms(planWithLevel, copyFieldsByRoomId, createId);
}

/** Deletes a level with every record on it. */
export function deleteLevel(plan: Plan, levelId: string): EditResult {
  if (plan.project.levels.length === 1) return { rejection: 'lastLevel' };
  const isOnLevel = (record: { levelId: string }): boolean => record.levelId === levelId;
  const roomIds = new Set(plan.rooms.filter(isOnLevel).map((room) => room.id));
  const levels = removeRecords(plan.project.levels, ({ id }) => id === levelId);
  return {
    ...setLevels(plan, levels),
    rooms: removeRecords(plan.rooms, isOnLevel),
    openings: removeRecords(plan.openings, ({ roomId }) => roomIds.has(roomId)),
    dimensions: removeRecords(plan.dimensions, isOnLevel),
    notes: removeRecords(plan.notes, isOnLevel),
  };
}
