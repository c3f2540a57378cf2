import { ROOM } from '@/test/support/samplePlans';
import { createContext, dragPointer, getRegionCenter, tapPoints } from '../toolHarness';

function drawArrowDimension(fields = {}) {
  const context = createContext([], {
    activeTool: 'dimension',
    dimensionStyle: 'arrow',
    ...fields,
  });
  return tapPoints(context, [0, 0], [2000, 0]);
}

function dragAutoDimension() {
  const context = createContext([ROOM], {
    selection: { kind: 'dimension', id: 'dimension-1' },
  });
  return dragPointer(
    context,
    getRegionCenter(context, 'dimensionLine', 'dimension-1'),
    [2300, -900],
  );
}

it('moves the line of a dimension to the pointer', () => {
  expect(dragAutoDimension().plan.dimensions[0].offsetMm).toBeCloseTo(900);
});

it('sets auto to false', () => {
  expect(dragAutoDimension().plan.dimensions[0].auto).toBe(false);
});

it('applies the angle constraint to a dragged end', () => {
  const { plan } = dragPointer(drawArrowDimension({ angleLockDeg: 90 }), [2000, 0], [400, 2500]);

  expect(plan.dimensions[0].end).toEqual({ x: 0, y: 2500 });
});

it('moves both ends of a free arrow dimension with its line', () => {
  const { plan } = dragPointer(drawArrowDimension(), [500, 0], [600, 700]);

  expect(plan.dimensions[0]).toMatchObject({ start: { x: 100, y: 700 }, end: { x: 2100, y: 700 } });
});
