import { getGridStepMm, getScaleBarStep } from '@/domain/editor/scaleSteps';

describe('getScaleBarStep', () => {
  it.each([
    [0.003, 'metric', '20 m'],
    [0.05, 'metric', '1 m'],
    [1.8, 'metric', '20 mm'],
    [0.003, 'imperial', '50 ft'],
    [0.05, 'imperial', '5 ft'],
    [1.8, 'imperial', '1 in'],
  ])('at %d pt per mm in %s units is %s', (ptPerMm, units, expectedLabel) => {
    expect(getScaleBarStep(ptPerMm, units).label).toBe(expectedLabel);
  });
});

describe('getGridStepMm', () => {
  it.each([
    [100, 0.2, 'metric', 100],
    [100, 0.05, 'metric', 500],
    [152.4, 0.05, 'imperial', 304.8],
    [70, 0.05, 'metric', 280],
  ])(
    'draws a %d mm grid at %d pt per mm in %s units every %d mm',
    (spacingMm, ptPerMm, units, expectedMm) => {
      expect(getGridStepMm(spacingMm, ptPerMm, units)).toBeCloseTo(expectedMm);
    },
  );
});
