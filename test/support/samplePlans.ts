import { appendCapture } from '@/dev/samples/appendCapture';
import {
  appendNotes,
  buildPlan,
  getRectangleCorners,
  type RoomDescription,
} from '@/dev/samples/buildPlan';
import type { CapturedRoom } from '@/domain/capture/capturedRoom';
import { convertToWorldPoint } from '@/domain/capture/worldSpace';
import { getMeanPoint, rotatePoint } from '@/domain/geometry/point';
import { convertToRadians } from '@/domain/geometry/scalar';
import type { Plan } from '@/domain/plan/schema';

export const RECTANGLE_MM = getRectangleCorners(0, 0, 4000, 3000);
/** Shares a 100 mm wall with the right side of RECTANGLE_MM. */
export const NEIGHBOR_MM = getRectangleCorners(4100, 0, 2000, 3000);
/** RECTANGLE_MM without a 1000 mm square at its bottom right. */
export const L_SHAPE_MM = RECTANGLE_MM.toSpliced(2, 1, [4000, 2000], [3000, 2000], [3000, 3000]);

export const ROOM = { cornersMm: RECTANGLE_MM };
export const NEIGHBOR = { cornersMm: NEIGHBOR_MM };

export const TWO_LEVELS = [
  { id: 'level-1', name: 'Ground floor' },
  { id: 'level-2', name: 'Loft' },
];

export function buildRectanglePlan(fields: Partial<RoomDescription> = {}) {
  return buildPlan([{ ...ROOM, ...fields }]);
}

export function appendNote(plan: Plan, x: number, y: number) {
  return appendNotes(plan, [{ position: { x, y } }]);
}

/** The rectangle plan and a 2000 x 2000 room on its right, with one door recorded by both. */
export function buildSharedDoorPlan() {
  return buildPlan([
    {
      cornersMm: RECTANGLE_MM,
      openings: [{ kind: 'door', edgeIndex: 1, positionMm: 200 }],
    },
    {
      cornersMm: getRectangleCorners(4100, 0, 2000, 2000),
      openings: [{ kind: 'door', edgeIndex: 3, positionMm: 900 }],
    },
  ]);
}

/** An exact capture from the center of the room, in a world that is rotated by headingDeg. */
export function captureOutline(cornersMm: number[][], headingDeg = 0): CapturedRoom {
  const corners = cornersMm.map(([x, y]) => rotatePoint({ x, y }, convertToRadians(headingDeg)));
  const observations = corners.map((corner) => ({
    cameraPosition: convertToWorldPoint(getMeanPoint(corners), 0),
    hitPoint: convertToWorldPoint(corner, -1.4),
    isOccluded: false,
  }));
  return {
    observations,
    closingObservation: observations[0],
    isClosed: true,
    openings: [],
    ceilingHeightMm: null,
  };
}

/** Appends an exact capture of RECTANGLE_MM and NEIGHBOR_MM. */
export function appendCapturedRooms(plan: Plan) {
  const rooms = [RECTANGLE_MM, NEIGHBOR_MM].map((cornersMm) => ({
    ...captureOutline(cornersMm),
    closingObservation: null,
  }));
  return appendCapture(rooms, plan);
}

export const CAPTURE = appendCapturedRooms(buildPlan([])).rooms[0].capture;
