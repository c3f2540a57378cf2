import {
  getNearestGridSpacingMm,
  getNearestRoundingMm,
  getNearestScaleDenominator,
} from '@/domain/units/counterparts';

it.each([
  [50, 'imperial', 48],
  [200, 'imperial', 96],
  [24, 'metric', 20],
])('maps scale 1:%d to the %s scale 1:%d', (denominator, units, expected) => {
  expect(getNearestScaleDenominator(denominator, units)).toBe(expected);
});

it('maps 1/2" rounding to 10 mm', () => {
  expect(getNearestRoundingMm(12.7, 'metric')).toBe(10);
});

it('maps a 100 mm grid to 4"', () => {
  expect(getNearestGridSpacingMm(100, 'imperial')).toBe(101.6);
});
