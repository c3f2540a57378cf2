import { addPoints, subtractPoints, type Point } from '@/domain/geometry/point';
import { updateRecord } from '@/domain/plan/edits/recordLists';
import { isWithinCoordinateLimit } from '@/domain/plan/edits/validateOutline';
import type { Note } from '@/domain/plan/schema';
import type { Drag } from '../tool';

export function createNoteDrag(startPoint: Point, note: Note): Drag {
  const element = { kind: 'note', id: note.id } as const;
  return {
    element,
    getStep(point) {
      const position = addPoints(note.position, subtractPoints(point, startPoint));
      return {
        edit: (plan) =>
          isWithinCoordinateLimit(position)
            ? { ...plan, notes: updateRecord(plan.notes, note.id, { position }) }
            : { rejection: 'coordinateLimit' },
        state: { selection: element },
        focusPoint: note.displayMode === 'marker' ? position : undefined,
      };
    },
  };
}
