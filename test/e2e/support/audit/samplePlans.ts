import { appendNotes, buildPlan, getRectangleCorners } from '@/dev/samples/buildPlan';
import { createSampleFlat } from '@/dev/samples/createSampleFlat';

export const LONG_NAME =
  'Apartment 1204, Wolverhampton Riverside Conservation Quarter (east wing) survey';

export const EMPTY_PLAN = buildPlan([], { id: 'empty', name: 'Garden studio' });

export const FLAT_PLAN = appendNotes(createSampleFlat(), [
  {
    text: 'Crack above the skirting',
    category: 'defect',
    displayMode: 'marker',
    assignee: 'Plasterer',
    position: { x: 700, y: 3300 },
  },
  {
    text: 'Loose tile',
    category: 'punch',
    displayMode: 'marker',
    status: 'done',
    position: { x: 2200, y: 6500 },
  },
]);

function createLongTextPlan() {
  const plan = buildPlan(
    [
      { name: LONG_NAME, cornersMm: getRectangleCorners(0, 0, 36_540, 31_390) },
      { name: 'Loading bay', cornersMm: getRectangleCorners(30_000, 25_000, 15_000, 15_000) },
    ],
    {
      id: 'long-text',
      name: LONG_NAME,
      units: 'imperial',
      levels: [
        { id: 'level-1', name: LONG_NAME },
        { id: 'level-2', name: 'Mezzanine' },
      ],
    },
  );
  const { id: projectId, createdAt } = plan.project;
  const quickMeasurements = [
    { id: 'measurement-1', projectId, label: LONG_NAME, lengthMm: 3620, kind: 'wall', createdAt },
  ];
  return appendNotes({ ...plan, quickMeasurements }, [
    {
      text: 'Water has come through the ceiling beside the roof light. '.repeat(17),
      assignee: LONG_NAME,
      position: { x: 9000, y: 8000 },
    },
  ]);
}

/** Imperial, with two levels, overlapping rooms, and texts near their maximum length. */
export const LONG_TEXT_PLAN = createLongTextPlan();
