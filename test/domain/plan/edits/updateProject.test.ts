import { unwrapPlan } from '@/dev/samples/unwrapPlan';
import { updateDimension } from '@/domain/plan/edits/dimensions';
import { updateProject } from '@/domain/plan/edits/updateProject';
import { buildRectanglePlan } from '@/test/support/samplePlans';

const plan = buildRectanglePlan();

it('moves the scale, rounding and grid to their imperial counterparts', () => {
  expect(updateProject(plan, { units: 'imperial' }).project).toMatchObject({
    scaleDenominator: 48,
    roundingIncrementMm: 12.7,
    gridSpacingMm: 101.6,
  });
});

it('restores the plan when the units are switched back', () => {
  expect(updateProject(updateProject(plan, { units: 'imperial' }), { units: 'metric' })).toEqual(
    plan,
  );
});

it('prefers an explicit scale to the counterpart', () => {
  const { project } = updateProject(plan, { units: 'imperial', scaleDenominator: 96 });

  expect(project.scaleDenominator).toBe(96);
});

it('does not change a room when the walls become thicker', () => {
  expect(updateProject(plan, { exteriorWallThicknessMm: 400 }).rooms).toBe(plan.rooms);
});

it('applies a new default style to the auto dimensions only', () => {
  const editedPlan = unwrapPlan(updateDimension(plan, 'dimension-1', { offsetMm: 500 }));

  const { dimensions } = updateProject(editedPlan, { defaultDimStyle: 'arrow' });

  expect(dimensions.map(({ style }) => style)).toEqual(['offset', 'arrow', 'arrow', 'arrow']);
});

it('returns the same plan when no value changes', () => {
  expect(updateProject(plan, { name: 'Unit 4B', units: 'metric' })).toBe(plan);
});
