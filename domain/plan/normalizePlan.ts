import { getEdge } from '@/domain/geometry/polygon';
import { getSegmentLength } from '@/domain/geometry/segment';
import { getNearestRoundingMm, getNearestScaleDenominator } from '@/domain/units/counterparts';
import { clampOpening } from './edits/openings';
import { measureOutline } from './records';
import type { Plan, Project } from './schema';

function normalizeProject({ project, notes }: Plan): Project {
  return {
    ...project,
    scaleDenominator: getNearestScaleDenominator(project.scaleDenominator, project.units),
    roundingIncrementMm: getNearestRoundingMm(project.roundingIncrementMm, project.units),
    nextNoteNumber: notes.reduce(
      (nextNumber, note) => Math.max(nextNumber, note.noteNumber + 1),
      project.nextNoteNumber,
    ),
  };
}

/** Recomputes the values that depend on other fields. A plan that the app wrote is unchanged. */
export function normalizePlan(plan: Plan): Plan {
  const cornersByRoomId = new Map(plan.rooms.map((room) => [room.id, room.corners]));
  return {
    ...plan,
    project: normalizeProject(plan),
    rooms: plan.rooms.map((room) => ({ ...room, ...measureOutline(room.corners, room.closed) })),
    openings: plan.openings.map((opening) => {
      const edge = getEdge(cornersByRoomId.get(opening.roomId) ?? [], opening.edgeIndex);
      return clampOpening(opening, getSegmentLength(edge));
    }),
  };
}
