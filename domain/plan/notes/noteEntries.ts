import type { Point } from '@/domain/geometry/point';
import { findRoomAtPoint, findRoomsInBounds } from '@/domain/plan/adjacency/roomIndex';
import { expandBounds, getBounds } from '@/domain/geometry/bounds';
import { getEdges } from '@/domain/geometry/polygon';
import { getDistanceToSegment } from '@/domain/geometry/segment';
import { getRecord } from '@/domain/plan/edits/recordLists';
import type { Level, Note, Plan, Room } from '@/domain/plan/schema';

export interface NoteLocation {
  level: Level;
  room: Room | null;
}

export interface NoteEntry extends NoteLocation {
  note: Note;
}

export const NOTE_STATUS_LABELS: Record<Note['status'], string> = { open: 'Open', done: 'Done' };

function getDistanceToOutline(room: Room, position: Point): number {
  return Math.min(
    ...getEdges(room.corners, true).map((edge) => getDistanceToSegment(edge, position)),
  );
}

/** Returns the nearest interior room whose outline is within one wall thickness of position. */
function findRoomAtWall(plan: Plan, levelId: string, position: Point): Room | undefined {
  const thicknessMm = plan.project.exteriorWallThicknessMm;
  return findRoomsInBounds(plan, levelId, expandBounds(getBounds([position]), thicknessMm))
    .filter((room) => room.closed && room.kind === 'interior')
    .map((room) => ({ room, distanceMm: getDistanceToOutline(room, position) }))
    .filter(({ distanceMm }) => distanceMm <= thicknessMm)
    .sort((a, b) => a.distanceMm - b.distanceMm)
    .at(0)?.room;
}

/** A note on a wall, a door or a window belongs to the nearest room. */
export function getNoteLocation(
  plan: Plan,
  { levelId, position }: Pick<Note, 'levelId' | 'position'>,
): NoteLocation {
  const level = getRecord(plan.project.levels, levelId);
  const enclosingRoom = findRoomAtPoint(plan, levelId, position);
  if (enclosingRoom && enclosingRoom.kind !== 'buildingOutline')
    return { level, room: enclosingRoom };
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
