import { getPointBounds } from '@/domain/geometry/bounds';
import type { Point } from '@/domain/geometry/point';
import { getDistanceToOutline } from '@/domain/geometry/polygon';
import { findMinBy } from '@/domain/utils/findMinBy';
import { hasWalls } from '../adjacency/roomGeometry';
import { findRoomAtPoint, findRoomsInBounds } from '../adjacency/roomIndex';
import { getRecord } from '../recordLists';
import type { Level, Note, Plan, Room } from '../schema';

export interface NoteLocation {
  level: Level;
  room: Room | null;
}

export interface NoteEntry extends NoteLocation {
  note: Note;
}

/** Returns the nearest interior room whose outline is within one wall thickness of position. */
function findRoomAtWall(plan: Plan, levelId: string, position: Point): Room | undefined {
  const thicknessMm = plan.project.exteriorWallThicknessMm;
  const rooms = findRoomsInBounds(plan, levelId, getPointBounds(position, thicknessMm));
  return findMinBy(
    rooms.filter(hasWalls),
    ({ corners }) => getDistanceToOutline(position, corners, true),
    thicknessMm,
  );
}

/** A note on a wall, a door or a window belongs to the nearest room. */
export function getNoteLocation(
  plan: Plan,
  { levelId, position }: Pick<Note, 'levelId' | 'position'>,
): NoteLocation {
  const level = getRecord(plan.project.levels, levelId);
  const enclosingRoom = findRoomAtPoint(plan, levelId, position);
  if (enclosingRoom && enclosingRoom.kind !== 'buildingOutline') {
    return { level, room: enclosingRoom };
  }
  return { level, room: findRoomAtWall(plan, levelId, position) ?? enclosingRoom };
}

/** Returns every note with its location, in ascending order of noteNumber. */
export function getNoteEntries(plan: Plan): NoteEntry[] {
  return plan.notes
    .map((note) => ({ note, ...getNoteLocation(plan, note) }))
    .sort((a, b) => a.note.noteNumber - b.note.noteNumber);
}

/** Includes the level's name only when plan has more than one level. */
export function formatNoteLocation(plan: Plan, { level, room }: NoteLocation): string {
  const roomName = room?.name ?? 'Outside';
  return plan.project.levels.length > 1 ? `${roomName}, ${level.name}` : roomName;
}

export function formatNoteCounts(notes: readonly Note[]): string {
  const openCount = notes.filter((note) => note.status === 'open').length;
  return `${openCount} open, ${notes.length - openCount} done`;
}
