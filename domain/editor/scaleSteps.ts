import { MM_PER_FOOT, MM_PER_INCH, MM_PER_METRE, type Units } from '@/domain/units/units';

const MIN_GRID_STEP_PT = 12;
const MAX_SCALE_BAR_WIDTH_PT = 80;

interface ScaleBarStep {
  lengthMm: number;
  label: string;
}

const ROUND_NUMBERS = [1, 2, 5, 10, 20, 50, 100, 200, 500];

function createSteps(counts: number[], unitMm: number, unitLabel: string): ScaleBarStep[] {
  return counts.map((count) => ({ lengthMm: count * unitMm, label: `${count} ${unitLabel}` }));
}

/** Each list is in ascending order of lengthMm. */
const SCALE_BAR_STEPS: Record<Units, ScaleBarStep[]> = {
  metric: [
    ...createSteps(ROUND_NUMBERS, 1, 'mm'),
    ...createSteps(ROUND_NUMBERS, MM_PER_METRE, 'm'),
  ],
  imperial: [
    ...createSteps([1, 2, 3, 6], MM_PER_INCH, 'in'),
    ...createSteps(ROUND_NUMBERS, MM_PER_FOOT, 'ft'),
  ],
};

/** Returns the longest round length that fits the scale bar. */
export function getScaleBarStep(ptPerMm: number, units: Units): ScaleBarStep {
  const steps = SCALE_BAR_STEPS[units];
  return steps.findLast(({ lengthMm }) => lengthMm * ptPerMm <= MAX_SCALE_BAR_WIDTH_PT) ?? steps[0];
}

function isMultiple(value: number, divisor: number): boolean {
  return Math.abs(value / divisor - Math.round(value / divisor)) < 1e-6;
}

/**
 * Returns the distance between drawn grid lines: a multiple of gridSpacingMm that is legible at
 * ptPerMm, and a round length where one is near.
 */
export function getGridStepMm(gridSpacingMm: number, ptPerMm: number, units: Units): number {
  const minStepMm = Math.ceil(MIN_GRID_STEP_PT / ptPerMm / gridSpacingMm) * gridSpacingMm;
  if (minStepMm === gridSpacingMm) return gridSpacingMm;
  const roundStep = SCALE_BAR_STEPS[units].find(
    ({ lengthMm }) =>
      lengthMm * ptPerMm >= MIN_GRID_STEP_PT &&
      lengthMm < minStepMm * 3 &&
      isMultiple(lengthMm, gridSpacingMm),
  );
  return roundStep?.lengthMm ?? minStepMm;
}
