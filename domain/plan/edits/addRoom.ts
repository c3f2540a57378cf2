import { getBoundsCorners } from '@/domain/geometry/bounds';
import { ZERO_VECTOR } from '@/domain/geometry/point';
import type { EditResult, IdFactory } from '../edit';
import { MAX_ROOM_COUNT } from '../limits';
import { createAutoDimensions, createRoom, ROOM_FILL_COLORS } from '../records';
import type { Plan, Room } from '../schema';
import { getFreeTranslation } from './freePosition';
import { getDefaultRoomName } from './names';
import { validateOutline } from './validateOutline';

/** The leading entries of ROOM_FILL_COLORS, which exclude grey and white. */
const DEFAULT_FILL_COLOR_COUNT = 5;

type NewRoomFields = Pick<Room, 'levelId' | 'corners' | 'closed'> & Partial<Room>;

/** Appends a room with one auto dimension for each edge. */
export function addRoom(plan: Plan, fields: NewRoomFields, createId: IdFactory): EditResult {
  if (plan.rooms.length >= MAX_ROOM_COUNT) return { rejection: 'roomLimit' };
  const rejection = validateOutline(fields.corners, fields.closed);
  if (rejection) return { rejection };

  const roomIndex = plan.rooms.filter(({ closed }) => closed === fields.closed).length;
  const room = createRoom(plan.project, {
    name: getDefaultRoomName(plan, fields.closed),
    fillColor: ROOM_FILL_COLORS[roomIndex % DEFAULT_FILL_COLOR_COUNT].color,
    ...fields,
    id: fields.id ?? createId(),
  });
  return {
    ...plan,
    rooms: [...plan.rooms, room],
    dimensions: [...plan.dimensions, ...createAutoDimensions(plan.project, room, createId)],
  };
}

interface RectangleFields extends Pick<Room, 'id' | 'levelId'> {
  widthMm: number;
  lengthMm: number;
}

/** Appends a rectangle beside the existing rooms. */
export function addRectangleRoom(
  plan: Plan,
  { id, levelId, widthMm, lengthMm }: RectangleFields,
  createId: IdFactory,
): EditResult {
  const { x, y } = getFreeTranslation(plan, levelId, [ZERO_VECTOR]);
  const corners = getBoundsCorners({ minX: x, minY: y, maxX: x + widthMm, maxY: y + lengthMm });
  return addRoom(plan, { id, levelId, corners, closed: true }, createId);
}
