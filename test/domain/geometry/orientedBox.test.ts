import { createBox, getDistanceToBox, overlapsAnyBox } from '@/domain/geometry/orientedBox';
import { X_AXIS } from '@/domain/geometry/point';

const RISING_DIAGONAL = { x: Math.SQRT1_2, y: -Math.SQRT1_2 };
const SQUARE = createBox({ x: 0, y: 0 }, X_AXIS, 20, 20);

describe('overlapsAnyBox', () => {
  it.each([
    ['a box that cuts a corner', createBox({ x: 10, y: 10 }, RISING_DIAGONAL, 40, 2), true],
    [
      'a box whose bounds alone overlap',
      createBox({ x: 12, y: 12 }, RISING_DIAGONAL, 40, 2),
      false,
    ],
    ['a box that only touches', createBox({ x: 20, y: 0 }, X_AXIS, 20, 20), false],
    ['a segment inside', createBox({ x: 0, y: 0 }, X_AXIS, 4, 0), true],
  ])('tests %s', (_, box, expected) => {
    expect(overlapsAnyBox(SQUARE, [box])).toBe(expected);
  });
});

describe('getDistanceToBox', () => {
  it.each([
    [{ x: 5, y: -5 }, 0],
    [{ x: 0, y: 17 }, 7],
    [{ x: 13, y: 14 }, 5],
  ])('measures %j as %d', (point, expected) => {
    expect(getDistanceToBox(SQUARE, point)).toBe(expected);
  });
});
