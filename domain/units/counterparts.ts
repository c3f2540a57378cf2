import { ROUNDING_INCREMENTS } from './rounding';
import { DRAWING_SCALES } from './scales';
import { MM_PER_INCH, type Units } from './units';

const COMMON_GRID_SPACINGS_MM: Record<Units, number[]> = {
  metric: [10, 25, 50, 100, 150, 200, 250, 300, 500, 1000],
  imperial: [0.5, 1, 2, 4, 6, 8, 10, 12, 18, 24, 36].map((inches) => inches * MM_PER_INCH),
};

function findNearestByRatio(candidates: number[], value: number): number {
  const getLogDistance = (candidate: number): number => Math.abs(Math.log(candidate / value));
  return candidates.reduce((nearest, candidate) =>
    getLogDistance(candidate) < getLogDistance(nearest) ? candidate : nearest,
  );
}

export function getNearestScaleDenominator(denominator: number, units: Units): number {
  const denominators = DRAWING_SCALES[units].map((scale) => scale.denominator);
  return findNearestByRatio(denominators, denominator);
}

export function getNearestRoundingMm(incrementMm: number, units: Units): number {
  const incrementsMm = ROUNDING_INCREMENTS[units].map((rounding) => rounding.incrementMm);
  return findNearestByRatio(incrementsMm, incrementMm);
}

export function getNearestGridSpacingMm(gridSpacingMm: number, units: Units): number {
  return findNearestByRatio(COMMON_GRID_SPACINGS_MM[units], gridSpacingMm);
}
