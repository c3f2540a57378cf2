import { buildPlan } from '@/dev/samples/buildPlan';
import { getBounds } from '@/domain/geometry/bounds';
import { NEIGHBOR, RECTANGLE_MM, ROOM } from '@/test/support/samplePlans';
import { drawPlan, getPrimitives } from '../drawingQueries';

const DOOR = { kind: 'door', edgeIndex: 0, positionMm: 1000, widthMm: 900 };

function drawDoor(fields, cornersMm = RECTANGLE_MM) {
  return drawPlan(buildPlan([{ cornersMm, openings: [{ ...DOOR, ...fields }] }]));
}

/** Describes each arc as its center and the end points of its clockwise sweep. */
function describeArcs(drawing) {
  return getPrimitives(drawing, 'doors', 'arc').map(
    ({ center, radius, startAngleRad, sweepRad }) => {
      const formatPoint = (angleRad, distance) =>
        `${Math.round(center.x + distance * Math.cos(angleRad))},${Math.round(center.y + distance * Math.sin(angleRad))}`;
      return `${formatPoint(0, 0)}: ${formatPoint(startAngleRad, radius)} to ${formatPoint(startAngleRad + sweepRad, radius)}`;
    },
  );
}

describe('doors', () => {
  describe.each([
    ['left', false, '1000,0: 1900,0 to 1000,900'],
    ['right', false, '1900,0: 1900,900 to 1000,0'],
    ['left', true, '1000,-200: 1000,-1100 to 1900,-200'],
    ['right', true, '1900,-200: 1000,-200 to 1900,-1100'],
  ])('with swing %s and opensOutward %s', (swing, opensOutward, expectedArc) => {
    it('draws the arc in a clockwise room', () => {
      expect(describeArcs(drawDoor({ swing, opensOutward }))).toEqual([expectedArc]);
    });

    it('draws the same arc in a counterclockwise room', () => {
      const fields = { swing, opensOutward, edgeIndex: 2, positionMm: 2100 };

      expect(describeArcs(drawDoor(fields, RECTANGLE_MM.toReversed()))).toEqual([expectedArc]);
    });
  });

  it('draws the leaf open, from the hinge', () => {
    const [leaf] = getPrimitives(drawDoor({}), 'doors', 'path');

    expect(leaf.contours[0].points).toEqual([
      { x: 1000, y: 0 },
      { x: 1000, y: 900 },
    ]);
  });

  it('draws no leaf for swing none', () => {
    expect(drawDoor({ swing: 'none' }).primitives.filter(({ layer }) => layer === 'doors')).toEqual(
      [],
    );
  });

  it('gives a 1600 mm door two leaves', () => {
    expect(describeArcs(drawDoor({ widthMm: 1600 }))).toEqual([
      '1000,0: 1800,0 to 1000,800',
      '2600,0: 2600,800 to 1800,0',
    ]);
  });

  it('gives a 2800 mm door two sliding panels and no arc', () => {
    const doors = drawDoor({ widthMm: 2800 }).primitives.filter(({ layer }) => layer === 'doors');

    expect(doors).toMatchObject([
      { kind: 'path', contours: [{ isClosed: false }, { isClosed: false }] },
    ]);
  });

  it('draws a door recorded from both sides once', () => {
    const plan = buildPlan([
      { ...ROOM, openings: [{ ...DOOR, edgeIndex: 1, positionMm: 500 }] },
      { ...NEIGHBOR, openings: [{ ...DOOR, edgeIndex: 3, positionMm: 1600 }] },
    ]);

    expect(describeArcs(drawPlan(plan))).toEqual(['4000,500: 4000,1400 to 3100,500']);
  });
});

describe('windows', () => {
  it('spans the thickness of the wall', () => {
    const [{ contours }] = getPrimitives(drawDoor({ kind: 'window' }), 'windows', 'path');

    expect(getBounds(contours[0].points)).toEqual({ minX: 1000, minY: -200, maxX: 1900, maxY: 0 });
  });
});
