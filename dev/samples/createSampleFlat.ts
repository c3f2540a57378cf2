import { createNote } from '@/domain/plan/records';
import type { Note, Plan, Project } from '@/domain/plan/schema';
import { buildPlan, getRectangleCorners } from './buildPlan';

/** A living room (20 m²) above a kitchen (8.7 m²) and a hall (6 m²), with 100 mm between them. */
export function createSampleFlat(projectFields: Partial<Project> = {}): Plan {
  return buildPlan(
    [
      {
        name: 'Living room',
        cornersMm: getRectangleCorners(0, 0, 5000, 4000),
        openings: [
          { kind: 'window', edgeIndex: 0, positionMm: 800 },
          { kind: 'window', edgeIndex: 0, positionMm: 3000 },
          { kind: 'door', edgeIndex: 2, positionMm: 500 },
        ],
      },
      {
        name: 'Kitchen',
        cornersMm: getRectangleCorners(0, 4100, 2900, 3000),
        openings: [
          { kind: 'door', edgeIndex: 1, positionMm: 200 },
          { kind: 'window', edgeIndex: 3, positionMm: 900 },
        ],
      },
      {
        name: 'Hall',
        cornersMm: getRectangleCorners(3000, 4100, 2000, 3000),
        openings: [{ kind: 'door', edgeIndex: 2, positionMm: 500 }],
      },
    ],
    projectFields,
  );
}

/** Appends notes with the ids `note-N`. A note defaults to (1000, 1000) on the first level. */
export function appendNotes(plan: Plan, descriptions: Partial<Note>[]): Plan {
  const { project } = plan;
  const notes = descriptions.map((fields, index) => {
    const noteNumber = project.nextNoteNumber + index;
    return createNote(project, {
      id: `note-${noteNumber}`,
      noteNumber,
      levelId: project.levels[0].id,
      position: { x: 1000, y: 1000 },
      createdAt: project.createdAt,
      ...fields,
    });
  });
  return {
    ...plan,
    project: { ...project, nextNoteNumber: project.nextNoteNumber + notes.length },
    notes: [...plan.notes, ...notes],
  };
}
