import { createPlan } from '@/domain/plan/createPlan';
import {
  createAutoDimensions,
  createNote,
  createOpening,
  createRoom,
  ROOM_FILL_COLORS,
} from '@/domain/plan/records';
import type { Note, Opening, Plan, Project, Room } from '@/domain/plan/schema';
import { createIdSequence } from './createIdSequence';

export type OpeningDescription = Pick<Opening, 'kind' | 'edgeIndex' | 'positionMm'> &
  Partial<Opening>;

export interface RoomDescription extends Partial<Room> {
  cornersMm: [number, number][];
  openings?: OpeningDescription[];
}

/**
 * Builds a one-level metric plan with auto dimensions. Ids are deterministic: `project-1`,
 * `level-1`, and `room-N`, `dimension-N` and `opening-N` counted from 1.
 */
export function buildPlan(rooms: RoomDescription[], projectFields: Partial<Project> = {}): Plan {
  const plan = createPlan(
    {
      name: 'Unit 4B',
      units: 'metric',
      createdAt: '2027-01-07T09:00:00.000Z',
      levels: [{ id: 'level-1', name: 'Ground floor' }],
      ...projectFields,
    },
    createIdSequence('project'),
  );
  const { project } = plan;
  const createDimensionId = createIdSequence('dimension');
  const createOpeningId = createIdSequence('opening');

  rooms.forEach(({ cornersMm, openings = [], ...fields }, roomIndex) => {
    const room = createRoom(project, {
      id: `room-${roomIndex + 1}`,
      levelId: project.levels[0].id,
      name: `Room ${roomIndex + 1}`,
      corners: cornersMm.map(([x, y]) => ({ x, y })),
      closed: true,
      fillColor: ROOM_FILL_COLORS[roomIndex % ROOM_FILL_COLORS.length].color,
      ...fields,
    });
    plan.rooms.push(room);
    plan.dimensions.push(...createAutoDimensions(project, room, createDimensionId));
    for (const opening of openings) {
      plan.openings.push(
        createOpening(project, { id: createOpeningId(), roomId: room.id, ...opening }),
      );
    }
  });
  return plan;
}

/** Returns the corners of an axis-aligned rectangle, clockwise from its top left. */
export function getRectangleCorners(
  leftMm: number,
  topMm: number,
  widthMm: number,
  heightMm: number,
): [number, number][] {
  return [
    [leftMm, topMm],
    [leftMm + widthMm, topMm],
    [leftMm + widthMm, topMm + heightMm],
    [leftMm, topMm + heightMm],
  ];
}

/** Appends notes with the ids `note-N`. A note defaults to (1000, 1000) on the first level. */
export function appendNotes(plan: Plan, descriptions: Partial<Note>[]): Plan {
  const { project } = plan;
  const notes = descriptions.map((fields, index) => {
    const noteNumber = project.nextNoteNumber + index;
    return createNote(project, {
      id: `note-${noteNumber}`,
      noteNumber,
      levelId: project.levels[0].id,
      position: { x: 1000, y: 1000 },
      createdAt: project.createdAt,
      ...fields,
    });
  });
  return {
    ...plan,
    project: { ...project, nextNoteNumber: project.nextNoteNumber + notes.length },
    notes: [...plan.notes, ...notes],
  };
}
