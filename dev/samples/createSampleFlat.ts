import type { Plan, Project } from '@/domain/plan/schema';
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
