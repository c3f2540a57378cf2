import { getRectangleCorners } from '@/dev/samples/buildPlan';
import { createDragSession } from '@/domain/editor/dragSession';
import { buildDragLayer } from '@/domain/editor/layers/buildDragLayer';
import { getBoundsCenter } from '@/domain/geometry/bounds';
import { ROOM } from '@/test/support/samplePlans';
import { createContext, getCoordinates, SCENE, selectRoom, startDrag } from '../toolHarness';

const ROOMS = [
  { ...ROOM, openings: [{ kind: 'door', edgeIndex: 0, positionMm: 500 }] },
  { cornersMm: getRectangleCorners(0, 3100, 4000, 3000) },
];

function previewDrag(startMm, [x, y], context = createContext(ROOMS, selectRoom(1))) {
  const session = createDragSession(context.plan, startDrag(context, startMm));
  return buildDragLayer(SCENE, session, { x, y });
}

function getTexts({ primitives }) {
  return primitives.flatMap(({ text }) => text ?? []);
}

it('shows the length and area that a release would give', () => {
  expect(getTexts(previewDrag([4000, 0], [5000, 0]))).toEqual(
    expect.arrayContaining(['5.00 m', '13.50 m²']),
  );
});

it('draws only the dragged room', () => {
  const names = getTexts(previewDrag([4000, 0], [5000, 0])).filter((text) =>
    text.startsWith('Room'),
  );

  expect(names).toEqual(['Room 1']);
});

it('centers the magnifier on the snapped corner', () => {
  const { magnifiedView } = previewDrag([4000, 0], [5030, 40]);

  expect(getBoundsCenter(magnifiedView.scene.visibleBounds)).toEqual({ x: 5000, y: 0 });
});

it('draws crossing edges in the error color', () => {
  const { primitives } = previewDrag([4000, 0], [-1000, 1500]);

  const { contours } = primitives.find(({ stroke }) => stroke?.color === SCENE.style.errorColor);
  expect(getCoordinates(contours[0].points)).toEqual([
    [0, 0],
    [-1000, 1500],
    [4000, 3000],
  ]);
});

it('shows the distances from a sliding door to both corners', () => {
  expect(getTexts(previewDrag([1000, 0], [1300, 0]))).toEqual(
    expect.arrayContaining(['0.80 m', '2.30 m']),
  );
});

it('shows the length of the wall that is being drawn', () => {
  const context = createContext([], { activeTool: 'draw' });

  expect(getTexts(previewDrag([0, 0], [2500, 0], context))).toEqual(['2.50 m']);
});

it('crops the layer to the wall that is being drawn', () => {
  const context = createContext([], { activeTool: 'draw' });

  const { minX, minY, maxX, maxY } = previewDrag([0, 0], [2500, 0], context).scene.visibleBounds;

  // Each margin contains a handle of 80 mm radius, in a scene of 40 m.
  const marginsMm = [-minX, -minY, maxX - 2500, maxY];
  expect(Math.min(...marginsMm)).toBeGreaterThan(100);
  expect(Math.max(...marginsMm)).toBeLessThan(1000);
});
