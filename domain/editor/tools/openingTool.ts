import { getDistanceAlong } from '@/domain/geometry/segment';
import { addOpening } from '@/domain/plan/edits/openings';
import { DEFAULT_OPENING_SIZES } from '@/domain/plan/records';
import type { Opening } from '@/domain/plan/schema';
import { findFaceAt, findOpeningAt } from '../hitTest';
import { snapValueToGrid } from '../snapping/grid';
import type { Tool } from '../tool';

/** Centers an opening on the tapped point of a wall. A tap on an existing opening selects it. */
export function createOpeningTool(kind: Opening['kind']): Tool {
  return {
    handleTap(context, point) {
      const face = findFaceAt(context, point);
      if (!face) return { request: { kind: 'showWallHint' } };

      const existingOpening = findOpeningAt(context.plan, face, point);
      const id = existingOpening?.id ?? context.createId();
      const state = { activeTool: 'select', selection: { kind: 'opening', id } } as const;
      if (existingOpening) return { state };

      const { project } = context.plan;
      const { widthMm } = DEFAULT_OPENING_SIZES[project.units][kind];
      const positionMm = snapValueToGrid(getDistanceAlong(face, point) - widthMm / 2, project);
      const fields = { id, kind, roomId: face.room.id, edgeIndex: face.edgeIndex, positionMm };
      return { edit: (plan) => addOpening(plan, fields), state };
    },
  };
}
