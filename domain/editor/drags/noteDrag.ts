import { addPoints, subtractPoints, type Point } from '@/domain/geometry/point';
import { updateNote } from '@/domain/plan/notes/noteEdits';
import type { Note } from '@/domain/plan/schema';
import type { Drag } from '../tool';

export function createNoteDrag(startPoint: Point, note: Note): Drag {
  const element = { kind: 'note', id: note.id } as const;
  return {
    element,
    getStep(point) {
      const position = addPoints(note.position, subtractPoints(point, startPoint));
      return {
        edit: (plan) => updateNote(plan, note.id, { position }),
        state: { selection: element },
        focusPoint: note.displayMode === 'marker' ? position : undefined,
      };
    },
  };
}
