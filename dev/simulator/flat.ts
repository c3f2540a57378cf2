import type { CapturedOpening } from '@/domain/capture/capturedRoom';
import type { Point } from '@/domain/geometry/point';
import { createBed, createCabinet, createSofa, createTable, type Furniture } from './furniture';

/** The camera is at world y = 0. */
export const FLOOR_HEIGHT_M = -1.4;
export const CEILING_HEIGHT_MM = 2500;

/** Positions are plan millimetres. */
export interface FlatRoom {
  name: string;
  /** The inner faces of the walls, clockwise. */
  corners: Point[];
  /** Every corner is in line of sight from here, unless furniture occludes it. */
  standingPosition: Point;
  openings: CapturedOpening[];
  furniture: Furniture[];
  occludedCornerIndexes: number[];
  /** Untextured walls, for which the tracker detects no vertical plane. */
  plainEdgeIndexes: number[];
  wallColor: string;
  floorColor: string;
}

function createCorners(...coordinatesMm: [number, number][]): Point[] {
  return coordinatesMm.map(([x, y]) => ({ x, y }));
}

function createDoor(edgeIndex: number, positionMm: number): CapturedOpening {
  return { kind: 'door', edgeIndex, positionMm, widthMm: 900, heightMm: 2050, sillHeightMm: 0 };
}

function createWindow(edgeIndex: number, positionMm: number, widthMm: number): CapturedOpening {
  return { kind: 'window', edgeIndex, positionMm, widthMm, heightMm: 1300, sillHeightMm: 800 };
}

/** Four furnished rooms, separated by 100 mm walls. */
export const FLAT_ROOMS: FlatRoom[] = [
  {
    name: 'Living room',
    corners: createCorners([0, 0], [4000, 0], [4000, 3000], [0, 3000]),
    standingPosition: { x: 2100, y: 1600 },
    openings: [createWindow(0, 450, 1600), createDoor(1, 1800), createDoor(2, 300)],
    furniture: [
      createSofa({ minX: 30, minY: 850, maxX: 800, maxY: 2200 }, '#52708F'),
      createTable({ minX: 1150, minY: 1150, maxX: 1600, maxY: 1900 }, 450, '#C9A273'),
      createCabinet({ minX: 2200, minY: 20, maxX: 3300, maxY: 380 }, 550, '#E4DDD0'),
    ],
    occludedCornerIndexes: [],
    plainEdgeIndexes: [2],
    wallColor: '#DAD3C8',
    floorColor: '#8B6A4A',
  },
  {
    name: 'Bedroom',
    corners: createCorners([4100, 0], [7300, 0], [7300, 3000], [4100, 3000]),
    standingPosition: { x: 5150, y: 1400 },
    openings: [createWindow(0, 700, 1400), createDoor(3, 300)],
    furniture: [
      createCabinet({ minX: 6500, minY: 20, maxX: 7280, maxY: 470 }, 850, '#B98B5E'),
      createBed({ minX: 5400, minY: 1100, maxX: 7280, maxY: 2200 }, '#7C9A8B'),
    ],
    occludedCornerIndexes: [1],
    plainEdgeIndexes: [],
    wallColor: '#CBD6DC',
    floorColor: '#9A7B5A',
  },
  {
    name: 'Kitchen',
    corners: createCorners(
      [0, 3100],
      [4000, 3100],
      [4000, 5300],
      [3200, 6100],
      [800, 6100],
      [0, 5300],
    ),
    standingPosition: { x: 2000, y: 4400 },
    openings: [
      createDoor(0, 2800),
      createDoor(1, 1100),
      createWindow(2, 200, 730),
      createWindow(3, 300, 1800),
      createWindow(4, 200, 730),
    ],
    furniture: [
      createCabinet({ minX: 20, minY: 3120, maxX: 2200, maxY: 3700 }, 900, '#5F7F78'),
      createTable({ minX: 1500, minY: 5100, maxX: 2500, maxY: 5800 }, 740, '#C9A273'),
    ],
    occludedCornerIndexes: [0],
    plainEdgeIndexes: [],
    wallColor: '#E6DFC9',
    floorColor: '#7D7468',
  },
  {
    name: 'Hall',
    corners: createCorners(
      [4100, 3100],
      [7300, 3100],
      [7300, 4400],
      [5500, 4400],
      [5500, 5300],
      [4100, 5300],
    ),
    standingPosition: { x: 5000, y: 3900 },
    openings: [createDoor(1, 200), createDoor(5, 200)],
    furniture: [createCabinet({ minX: 5300, minY: 3120, maxX: 6100, maxY: 3380 }, 450, '#B98B5E')],
    occludedCornerIndexes: [],
    plainEdgeIndexes: [],
    wallColor: '#DCCFC8',
    floorColor: '#8B6A4A',
  },
];
