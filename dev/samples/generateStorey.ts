import type { Interval } from '@/domain/geometry/interval';
import type { Plan } from '@/domain/plan/schema';
import { buildPlan, type OpeningDescription, type RoomDescription } from './buildPlan';
import { createRandomSource, type RandomSource } from './random';

const ROOM_NAMES = ['Living room', 'Kitchen', 'Bedroom', 'Bathroom', 'Hall', 'Study'];
const WALL_THICKNESS_MM = 120;
const NOTCH_SIZE_MM = 400;
const DOOR_WIDTH_MM = 800;
const DOOR_POSITION_MM = 700;

function generateIntervals(intervalCount: number, getRandom: RandomSource): Interval[] {
  let startMm = 0;
  return Array.from({ length: intervalCount }, () => {
    const interval = { startMm, endMm: startMm + 2400 + Math.round(getRandom() * 300) * 10 };
    startMm = interval.endMm + WALL_THICKNESS_MM;
    return interval;
  });
}

/** Edge 0 is the top, 1 the right and 7 the left; both bottom corners are notched. */
function getNotchedCorners(column: Interval, row: Interval): [number, number][] {
  const notchTopMm = row.endMm - NOTCH_SIZE_MM;
  return [
    [column.startMm, row.startMm],
    [column.endMm, row.startMm],
    [column.endMm, notchTopMm],
    [column.endMm - NOTCH_SIZE_MM, notchTopMm],
    [column.endMm - NOTCH_SIZE_MM, row.endMm],
    [column.startMm + NOTCH_SIZE_MM, row.endMm],
    [column.startMm + NOTCH_SIZE_MM, notchTopMm],
    [column.startMm, notchTopMm],
  ];
}

/** The two doors line up with those of the neighbors, as if recorded from both sides. */
function getOpenings(row: Interval, hasWindow: boolean): OpeningDescription[] {
  const sideLengthMm = row.endMm - row.startMm - NOTCH_SIZE_MM;
  const leftDoorPositionMm = sideLengthMm - DOOR_POSITION_MM - DOOR_WIDTH_MM;
  const doors: OpeningDescription[] = [
    { kind: 'door', edgeIndex: 1, positionMm: DOOR_POSITION_MM, widthMm: DOOR_WIDTH_MM },
    { kind: 'door', edgeIndex: 7, positionMm: leftDoorPositionMm, widthMm: DOOR_WIDTH_MM },
  ];
  return hasWindow ? [...doors, { kind: 'window', edgeIndex: 0, positionMm: 600 }] : doors;
}

/** Generates a roughly square grid of roomCount rooms with shared walls, doors and windows. */
export function generateStorey(roomCount: number, seed = 1): Plan {
  const getRandom = createRandomSource(seed);
  const columnCount = Math.ceil(Math.sqrt(roomCount));
  const columns = generateIntervals(columnCount, getRandom);
  const rows = generateIntervals(Math.ceil(roomCount / columnCount), getRandom);

  const rooms = Array.from({ length: roomCount }, (_, roomIndex): RoomDescription => {
    const rowIndex = Math.floor(roomIndex / columnCount);
    return {
      name: ROOM_NAMES[roomIndex % ROOM_NAMES.length],
      cornersMm: getNotchedCorners(columns[roomIndex % columnCount], rows[rowIndex]),
      openings: getOpenings(rows[rowIndex], rowIndex === 0),
    };
  });
  return buildPlan(rooms, { id: `storey-${roomCount}-${seed}`, name: `${roomCount}-room storey` });
}
