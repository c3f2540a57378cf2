import type { Point } from '@/domain/geometry/point';
import { getArea, getEdge, getEdges, getPerimeter } from '@/domain/geometry/polygon';
import { MM_PER_INCH, type Units } from '@/domain/units/units';
import type { IdFactory } from './edit';
import type { Dimension, Note, Opening, Project, Room } from './schema';

export const ROOM_FILL_COLORS = [
  { color: '#DBEAFE', label: 'Blue' },
  { color: '#FEF3C7', label: 'Yellow' },
  { color: '#D1FAE5', label: 'Green' },
  { color: '#EDE9FE', label: 'Purple' },
  { color: '#FFE4E6', label: 'Pink' },
  { color: '#F1F5F9', label: 'Grey' },
  { color: '#FFFFFF', label: 'White' },
];

export const DEFAULT_DIMENSION_COLOR = '#334155';

type OpeningSize = Pick<Opening, 'widthMm' | 'heightMm' | 'sillHeightMm'>;

export const DEFAULT_OPENING_SIZES: Record<Units, Record<Opening['kind'], OpeningSize>> = {
  metric: {
    door: { widthMm: 900, heightMm: 2100, sillHeightMm: 0 },
    window: { widthMm: 1200, heightMm: 1200, sillHeightMm: 900 },
  },
  imperial: {
    door: { widthMm: 36 * MM_PER_INCH, heightMm: 80 * MM_PER_INCH, sillHeightMm: 0 },
    window: {
      widthMm: 48 * MM_PER_INCH,
      heightMm: 48 * MM_PER_INCH,
      sillHeightMm: 36 * MM_PER_INCH,
    },
  },
};

/** The fields of T, of which only RequiredKey has no default. */
type Fields<T, RequiredKey extends keyof T> = Pick<T, RequiredKey> & Partial<T>;

/** Computes the fields that a room caches from its corners. */
export function measureOutline(
  corners: readonly Point[],
  isClosed: boolean,
): Pick<Room, 'areaMm2' | 'perimeterMm'> {
  return { areaMm2: isClosed ? getArea(corners) : 0, perimeterMm: getPerimeter(corners, isClosed) };
}

export function createRoom(
  project: Project,
  fields: Fields<Room, 'id' | 'levelId' | 'name' | 'corners' | 'closed'>,
): Room {
  return {
    projectId: project.id,
    kind: 'interior',
    fillColor: ROOM_FILL_COLORS[0].color,
    source: 'manual',
    ceilingHeightMm: null,
    measuredLengths: [],
    capture: null,
    ...fields,
    ...measureOutline(fields.corners, fields.closed),
  };
}

export function createDimension(
  project: Project,
  fields: Fields<Dimension, 'id' | 'levelId' | 'start' | 'end'>,
): Dimension {
  return {
    projectId: project.id,
    roomId: null,
    edgeIndex: null,
    style: project.defaultDimStyle,
    offsetMm: 0,
    color: DEFAULT_DIMENSION_COLOR,
    lineWidthPt: 0.5,
    textBgColor: null,
    auto: false,
    angleLockDeg: null,
    ...fields,
  };
}

export function createAutoDimension(
  project: Project,
  room: Room,
  edgeIndex: number,
  id: string,
): Dimension {
  return createDimension(project, {
    id,
    levelId: room.levelId,
    roomId: room.id,
    edgeIndex,
    auto: true,
    ...getEdge(room.corners, edgeIndex),
  });
}

/** Creates one auto dimension for each edge of room. */
export function createAutoDimensions(
  project: Project,
  room: Room,
  createId: IdFactory,
): Dimension[] {
  return getEdges(room.corners, room.closed).map((_, edgeIndex) =>
    createAutoDimension(project, room, edgeIndex, createId()),
  );
}

export function createOpening(
  project: Project,
  fields: Fields<Opening, 'id' | 'roomId' | 'kind' | 'edgeIndex' | 'positionMm'>,
): Opening {
  return {
    ...DEFAULT_OPENING_SIZES[project.units][fields.kind],
    swing: fields.kind === 'door' ? 'left' : 'none',
    opensOutward: false,
    ...fields,
  };
}

/** The caller increments project.nextNoteNumber. */
export function createNote(
  project: Project,
  fields: Fields<Note, 'id' | 'levelId' | 'position' | 'createdAt'>,
): Note {
  return {
    projectId: project.id,
    noteNumber: project.nextNoteNumber,
    text: '',
    category: 'general',
    displayMode: 'box',
    status: 'open',
    assignee: '',
    photoFileNames: [],
    ...fields,
  };
}
