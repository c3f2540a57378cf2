import * as fc from 'fast-check';
import { addPoints, getMidpoint } from '@/domain/geometry/point';
import { getEdges } from '@/domain/geometry/polygon';
import { convertToRadians } from '@/domain/geometry/scalar';
import { getSegmentLength } from '@/domain/geometry/segment';
import type { EditResult, IdFactory } from '@/domain/plan/edit';
import { addRoom } from '@/domain/plan/edits/addRoom';
import { deleteCorner, insertCorner, moveCorner } from '@/domain/plan/edits/corners';
import { deleteElement } from '@/domain/plan/edits/deleteElement';
import {
  addDimension,
  followWall,
  restoreDimensions,
  updateDimension,
} from '@/domain/plan/edits/dimensions';
import { duplicateRoom } from '@/domain/plan/edits/duplicateRoom';
import { deleteLevel, duplicateLevel } from '@/domain/plan/edits/levels';
import { moveEdge } from '@/domain/plan/edits/moveEdge';
import { addOpening, updateOpening } from '@/domain/plan/edits/openings';
import { transformRoom } from '@/domain/plan/edits/transformRoom';
import { updateProject } from '@/domain/plan/edits/updateProject';
import { setRoomLevel } from '@/domain/plan/edits/updateRoom';
import { applyScaleCorrection } from '@/domain/plan/measure/scaleCorrection';
import { removeMeasuredLength, setMeasuredLength } from '@/domain/plan/measure/setMeasuredLength';
import type { Plan } from '@/domain/plan/schema';

/** Multiples of 500 make collinear and coincident corners frequent. */
const distanceArbitrary = fc.oneof(
  fc.integer({ min: -10, max: 10 }).map((stepCount) => stepCount * 500),
  fc.integer({ min: -5000, max: 5000 }),
);

const parametersArbitrary = fc.record({
  roomSelector: fc.nat(100),
  childSelector: fc.nat(100),
  vector: fc.record({ x: distanceArbitrary, y: distanceArbitrary }),
  angleDeg: fc.integer({ min: -180, max: 180 }),
  percent: fc.oneof(fc.integer({ min: 90, max: 110 }), fc.integer({ min: 1, max: 300 })),
});

type EditParameters = typeof parametersArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** Resolves the selectors of parameters to records that exist in plan, which has a room. */
function createContext(plan: Plan, parameters: EditParameters, createId: IdFactory) {
  const { roomSelector, childSelector } = parameters;
  const room = plan.rooms[roomSelector % plan.rooms.length];
  const edges = getEdges(room.corners, room.closed);
  const edgeIndex = childSelector % edges.length;
  const cornerIndex = childSelector % room.corners.length;
  return {
    ...parameters,
    plan,
    createId,
    roomId: room.id,
    levelId: room.levelId,
    edgeIndex,
    edge: edges[edgeIndex],
    cornerIndex,
    position: addPoints(room.corners[cornerIndex], parameters.vector),
    openingId: plan.openings[childSelector % plan.openings.length]?.id,
    dimensionId: plan.dimensions[childSelector % plan.dimensions.length]?.id,
  };
}

const EDITS: Record<string, (context: ReturnType<typeof createContext>) => EditResult> = {
  addRoom: ({ plan, levelId, edge, vector, angleDeg, createId }) =>
    addRoom(
      plan,
      { levelId, corners: [edge.start, edge.end, vector], closed: angleDeg > 0 },
      createId,
    ),
  deleteRoom: ({ plan, roomId }) => deleteElement(plan, { kind: 'room', id: roomId }),
  duplicateRoom: ({ plan, roomId, createId }) =>
    duplicateRoom(plan, { roomId, copyId: createId() }, createId),
  transformRoom: ({ plan, roomId, angleDeg, vector }) =>
    transformRoom(plan, { roomId, rotationRad: convertToRadians(angleDeg), translation: vector }),
  moveCorner: ({ plan, roomId, cornerIndex, position }) =>
    moveCorner(plan, { roomId, cornerIndex, position }),
  insertCorner: ({ plan, roomId, edgeIndex, edge, createId }) =>
    insertCorner(
      plan,
      { roomId, edgeIndex, position: getMidpoint(edge.start, edge.end) },
      createId,
    ),
  deleteCorner: ({ plan, roomId, cornerIndex }) => deleteCorner(plan, { roomId, cornerIndex }),
  moveEdge: ({ plan, roomId, edgeIndex, vector }) =>
    moveEdge(plan, { roomId, edgeIndex, translation: vector }),
  setMeasuredLength: ({ plan, roomId, edgeIndex, edge, percent }) =>
    setMeasuredLength(plan, {
      roomId,
      edgeIndex,
      lengthMm: (getSegmentLength(edge) * percent) / 100,
    }),
  removeMeasuredLength: ({ plan, roomId, edgeIndex }) =>
    removeMeasuredLength(plan, { roomId, edgeIndex }),
  applyScaleCorrection: ({ plan, roomId }) => applyScaleCorrection(plan, roomId),
  addOpening: ({ plan, roomId, edgeIndex, vector, createId }) =>
    addOpening(plan, { id: createId(), roomId, kind: 'door', edgeIndex, positionMm: vector.x }),
  updateOpening: ({ plan, openingId, vector, percent }) =>
    openingId
      ? updateOpening(plan, openingId, { positionMm: vector.x, widthMm: percent * 20 })
      : plan,
  deleteOpening: ({ plan, openingId }) =>
    openingId ? deleteElement(plan, { kind: 'opening', id: openingId }) : plan,
  addDimension: ({ plan, levelId, edge, position, createId }) =>
    addDimension(plan, { id: createId(), levelId, start: edge.start, end: position }),
  updateDimension: ({ plan, dimensionId, vector }) =>
    dimensionId ? updateDimension(plan, dimensionId, { offsetMm: vector.x }) : plan,
  followWall: ({ plan, dimensionId }) => (dimensionId ? followWall(plan, dimensionId) : plan),
  deleteDimension: ({ plan, dimensionId }) =>
    dimensionId ? deleteElement(plan, { kind: 'dimension', id: dimensionId }) : plan,
  restoreDimensions: ({ plan, roomId, createId }) => restoreDimensions(plan, roomId, createId),
  duplicateLevel: ({ plan, levelId, createId }) =>
    duplicateLevel(plan, { levelId, copyId: createId() }, createId),
  setRoomLevel: ({ plan, roomId }) => setRoomLevel(plan, roomId, plan.project.levels[0].id),
  deleteLevel: ({ plan, levelId }) => deleteLevel(plan, levelId),
  switchUnits: ({ plan, angleDeg }) =>
    updateProject(plan, { units: angleDeg > 0 ? 'metric' : 'imperial' }),
};

export const EDIT_NAMES = Object.keys(EDITS);

export const editArbitrary = fc.tuple(fc.constantFrom(...EDIT_NAMES), parametersArbitrary);

export function applyNamedEdit(
  plan: Plan,
  name: string,
  parameters: EditParameters,
  createId: IdFactory,
) {
  return plan.rooms.length === 0 ? plan : EDITS[name](createContext(plan, parameters, createId));
}
