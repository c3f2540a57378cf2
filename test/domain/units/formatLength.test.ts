import { formatLength } from '@/domain/units/formatLength';

it.each([
  [4000, 10, '4.00 m'],
  [4005, 10, '4.01 m'],
  [4024, 50, '4.00 m'],
  [4003, 5, '4.005 m'],
  [1005, 1, '1.005 m'],
])('formats %d mm at %d mm rounding as %s', (lengthMm, incrementMm, expected) => {
  expect(formatLength(lengthMm, 'metric', incrementMm)).toBe(expected);
});

it.each([
  [4000, 12.7, `13' 1 1/2"`],
  [914, 12.7, `3' 0"`],
  [311.15, 6.35, `1' 0 1/4"`],
  [100, 1.5875, `0' 3 15/16"`],
  [3746.5, 25.4, `12' 4"`],
])('formats %d mm at an imperial rounding of %d mm as %s', (lengthMm, incrementMm, expected) => {
  expect(formatLength(lengthMm, 'imperial', incrementMm)).toBe(expected);
});
