import {
  MAX_GRID_SPACING_MM,
  MAX_WALL_THICKNESS_MM,
  MIN_GRID_SPACING_MM,
} from '@/domain/plan/limits';

const MAX_HEIGHT_MM = 50_000;

/** Options for useLengthInput. */
export const INPUT_RANGES = {
  gridSpacing: { metricUnit: 'mm', minMm: MIN_GRID_SPACING_MM, maxMm: MAX_GRID_SPACING_MM },
  wallThickness: { metricUnit: 'mm', minMm: 10, maxMm: MAX_WALL_THICKNESS_MM },
  ceilingHeight: { minMm: 500, maxMm: MAX_HEIGHT_MM },
  openingHeight: { minMm: 50, maxMm: MAX_HEIGHT_MM },
  sillHeight: { minMm: 0, maxMm: MAX_HEIGHT_MM },
} as const;
