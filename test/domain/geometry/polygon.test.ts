import {
  getArea,
  getEdge,
  getOutwardNormals,
  getPerimeter,
  isPointInPolygon,
} from '@/domain/geometry/polygon';
import { hasSelfIntersection } from '@/domain/geometry/simpleOutline';

const createCorners = (coordinates) =>
  coordinates.split(' ').map((pair) => {
    const [x, y] = pair.split(',').map(Number);
    return { x, y };
  });

const RECTANGLE = createCorners('0,0 4000,0 4000,3000 0,3000');
const L_SHAPE = createCorners('0,0 4,0 4,2 2,2 2,4 0,4');

it.each([
  ['clockwise', RECTANGLE],
  ['counterclockwise', RECTANGLE.toReversed()],
])('computes a positive area for %s corners', (_, corners) => {
  expect(getArea(corners)).toBe(12_000_000);
});

it.each([
  [true, 14_000],
  [false, 11_000],
])('with isClosed %s, computes a perimeter of %d', (isClosed, expected) => {
  expect(getPerimeter(RECTANGLE, isClosed)).toBe(expected);
});

it('throws for an edgeIndex out of range', () => {
  expect(() => getEdge(RECTANGLE, 4)).toThrow('edgeIndex 4 is out of range for 4 corners');
});

it.each([
  ['clockwise', RECTANGLE, 0],
  ['counterclockwise', RECTANGLE.toReversed(), 2],
])("points the top edge's normal up for %s corners", (_, corners, topEdgeIndex) => {
  expect(getOutwardNormals(corners)[topEdgeIndex].y).toBe(-1);
});

it.each([
  [{ x: 1, y: 3 }, true],
  [{ x: 3, y: 3 }, false],
])('tests containment of %j in a concave polygon', (point, expected) => {
  expect(isPointInPolygon(point, L_SHAPE)).toBe(expected);
});

describe('hasSelfIntersection', () => {
  it.each([
    ['crossing edges', '0,0 4,3 4,0 0,3'],
    ['a corner on another edge', '0,0 4,0 4,3 2,0 0,3'],
    ['a triangle with no area', '0,0 2,0 4,0'],
  ])('is true for %s', (_, coordinates) => {
    expect(hasSelfIntersection(createCorners(coordinates), true)).toBe(true);
  });

  it.each([
    ['a collinear corner', '0,0 2,0 4,0 4,3 0,3'],
    ['disjoint collinear edges', '0,0 1,0 1,1 2,1 2,0 3,0 3,3 0,3'],
  ])('is false for %s', (_, coordinates) => {
    expect(hasSelfIntersection(createCorners(coordinates), true)).toBe(false);
  });

  it('ignores the closing edge of an open chain', () => {
    expect(hasSelfIntersection(createCorners('0,0 4,0 0,3 4,3'), false)).toBe(false);
  });
});
