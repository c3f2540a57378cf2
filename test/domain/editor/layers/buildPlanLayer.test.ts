import { buildPlan, getRectangleCorners } from '@/dev/samples/buildPlan';
import { buildPlanLayer } from '@/domain/editor/layers/buildPlanLayer';
import { ROOM } from '@/test/support/samplePlans';
import { SCENE } from '../toolHarness';

it('omits a label that would be drawn across the rotation handle', () => {
  // The closet's top dimension is at (-450, -440), and the handle of room-1 at (-320, -320).
  const plan = buildPlan([ROOM, { cornersMm: getRectangleCorners(-800, 0, 700, 3000) }]);
  const getTextKeys = (selection) =>
    buildPlanLayer(SCENE, plan, selection).primitives.map(({ key }) => key);

  expect(getTextKeys(null)).toContain('dimension-5');
  expect(getTextKeys({ kind: 'room', id: 'room-1' })).not.toContain('dimension-5');
});
