import { buildPlan, getRectangleCorners, type RoomDescription } from '@/dev/samples/buildPlan';
import { createIdSequence } from '@/dev/samples/createIdSequence';
import { isRejected, type EditResult } from '@/domain/plan/edit';
import { addCapturedRooms } from '@/domain/plan/measure/addCapturedRooms';
import { createNote } from '@/domain/plan/records';
import type { Plan } from '@/domain/plan/schema';

/** A plan with one 4000 x 3000 room, clockwise from the origin. */
export function buildRectanglePlan(fields: Partial<RoomDescription> = {}) {
  return buildPlan([{ cornersMm: getRectangleCorners(0, 0, 4000, 3000), ...fields }]);
}

export function unwrapPlan(result: EditResult) {
  if (isRejected(result)) throw new Error(`result is the rejection ${result.rejection}`);
  return result;
}

export function appendNote(plan: Plan, x: number, y: number): Plan {
  const { project } = plan;
  const note = createNote(project, {
    id: `note-${project.nextNoteNumber}`,
    levelId: 'level-1',
    position: { x, y },
    createdAt: project.createdAt,
  });
  return {
    ...plan,
    project: { ...project, nextNoteNumber: project.nextNoteNumber + 1 },
    notes: [...plan.notes, note],
  };
}

export function matchPoint(x: number, y: number) {
  return { x: expect.closeTo(x, 6), y: expect.closeTo(y, 6) };
}

/** The rectangle plan and a 2000 x 2000 room on its right, with one door recorded by both. */
export function buildSharedDoorPlan() {
  return buildPlan([
    {
      cornersMm: getRectangleCorners(0, 0, 4000, 3000),
      openings: [{ kind: 'door', edgeIndex: 1, positionMm: 200 }],
    },
    {
      cornersMm: getRectangleCorners(4100, 0, 2000, 2000),
      openings: [{ kind: 'door', edgeIndex: 3, positionMm: 900 }],
    },
  ]);
}

function captureRectangle(leftMm: number, widthMm: number) {
  const observations = getRectangleCorners(leftMm, 0, widthMm, 3000).map(([xMm, yMm]) => ({
    cameraPosition: { x: (leftMm + widthMm / 2) / 1000, y: 0, z: 1.5 },
    hitPoint: { x: xMm / 1000, y: -1.4, z: yMm / 1000 },
    isOccluded: false,
  }));
  return {
    observations,
    closingObservation: null,
    isClosed: true,
    openings: [],
    ceilingHeightMm: null,
  };
}

/** Appends an exact capture of a 4000 x 3000 room and an adjoining 2000 x 3000 room. */
export function appendCapturedRooms(plan: Plan) {
  const rooms = [captureRectangle(0, 4000), captureRectangle(4100, 2000)];
  const capture = { levelId: 'level-1', captureId: 'capture-1', kind: 'interior' as const, rooms };
  return unwrapPlan(addCapturedRooms(plan, capture, createIdSequence('captured')));
}

export const CAPTURE = appendCapturedRooms(buildPlan([])).rooms[0].capture;
