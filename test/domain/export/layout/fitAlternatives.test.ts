import { buildRoomPlan, layoutSample } from '@/test/support/exportSamples';

it.each([
  ['offers nothing when the plan fits', 4000, 3000, 50, null],
  [
    'offers the next smaller scale',
    12_000,
    12_000,
    50,
    { scaleDenominator: 100, orientation: null },
  ],
  [
    'skips a scale that is still too large',
    12_000,
    12_000,
    20,
    { scaleDenominator: 100, orientation: null },
  ],
  [
    'offers the other orientation when that fits',
    11_000,
    3000,
    50,
    { scaleDenominator: 100, orientation: 'landscape' },
  ],
  [
    'counts walls and dimensions as part of the plan',
    8800,
    9000,
    50,
    { scaleDenominator: 100, orientation: null },
  ],
  [
    'offers the smallest scale when none fits',
    60_000,
    60_000,
    50,
    { scaleDenominator: 200, orientation: null },
  ],
  [
    'leaves only tiling at the smallest scale',
    60_000,
    60_000,
    200,
    { scaleDenominator: null, orientation: null },
  ],
])('%s', async (_, widthMm, heightMm, scaleDenominator, expectedAlternatives) => {
  const document = await layoutSample(buildRoomPlan({ scaleDenominator }, widthMm, heightMm));

  expect(document.fitAlternatives).toEqual(expectedAlternatives);
});
