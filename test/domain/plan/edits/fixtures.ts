import { buildPlan, getRectangleCorners, type RoomDescription } from '@/dev/samples/buildPlan';
import { isRejected, type EditResult } from '@/domain/plan/edit';
import { createNote } from '@/domain/plan/records';
import type { Plan } from '@/domain/plan/schema';

const OBSERVATION = {
  cameraPosition: { x: 0, y: 1.4, z: 0 },
  hitPoint: { x: 1, y: 0, z: 1 },
  isOccluded: false,
};

/** For tests that only check whether a capture is retained; it cannot be fitted. */
export const CAPTURE = {
  captureId: 'capture-1',
  observations: [OBSERVATION, OBSERVATION, OBSERVATION, OBSERVATION],
  closingObservation: null,
  isSquaringEnabled: true,
  scaleFactor: null,
  edgeUncertaintyMm: [40, 40, 40, 40],
};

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
