import { buildPlan, getRectangleCorners } from '@/dev/samples/buildPlan';
import { LIGHT_SCREEN_STYLE, PAPER_STYLE } from '@/domain/drawing/styles';
import { getBounds } from '@/domain/geometry/bounds';
import { NEIGHBOR, ROOM, TWO_LEVELS } from '@/test/support/samplePlans';
import { drawPlan, getPrimitives } from './drawingQueries';

function getStrokedBounds(drawing, color) {
  const paths = drawing.primitives.filter(
    ({ stroke, layer }) => stroke?.color === color && layer !== 'dimensions',
  );
  return paths.map(({ contours }) => getBounds(contours[0].points));
}

describe('buildDrawing', () => {
  it('returns an empty drawing for an empty level', () => {
    expect(drawPlan(buildPlan([]))).toEqual({ primitives: [], regions: [], bounds: null });
  });

  it('includes the text of the dimensions in its bounds', () => {
    // 200 mm of wall, then a 19 pt gap and a 9.8 pt line of text at 20 mm per point.
    expect(drawPlan(buildPlan([ROOM])).bounds.minY).toBeCloseTo(-776);
  });

  it('draws only walls and unpainted room contours when all content is excluded', () => {
    const content = { dimensions: false, roomLabels: false, roomFills: false, notes: false };

    expect(drawPlan(buildPlan([ROOM]), { content }).primitives).toMatchObject([
      { layer: 'walls' },
      { layer: 'rooms', fillColor: undefined, stroke: undefined },
    ]);
  });

  it('outlines the overlap of two rooms', () => {
    const plan = buildPlan([ROOM, { cornersMm: getRectangleCorners(3000, 2000, 2000, 3000) }]);

    expect(getStrokedBounds(drawPlan(plan), PAPER_STYLE.warningColor)).toEqual([
      { minX: 3000, minY: 2000, maxX: 4000, maxY: 3000 },
    ]);
  });

  it('paints a small room over the larger room that contains it', () => {
    const plan = buildPlan([
      { cornersMm: getRectangleCorners(1000, 1000, 1000, 1000), fillColor: '#FEF3C7' },
      { ...ROOM, fillColor: '#DBEAFE' },
    ]);

    expect(
      getPrimitives(drawPlan(plan), 'rooms', 'path').map(({ fillColor }) => fillColor),
    ).toEqual(['#DBEAFE', '#FEF3C7']);
  });

  it('draws only faint outlines of the level below', () => {
    const drawing = drawPlan(buildPlan([ROOM], { levels: TWO_LEVELS }), {
      levelId: 'level-2',
      content: { levelBelow: true },
    });

    expect(drawing.primitives).toMatchObject([{ stroke: { color: PAPER_STYLE.levelBelowColor } }]);
  });

  it.each([
    ['room', 'room-2', { minX: 4100, minY: 0, maxX: 6100, maxY: 3000 }],
    ['opening', 'opening-1', { minX: 3940, minY: 440, maxX: 4160, maxY: 1460 }],
    ['opening', 'opening-2', { minX: 3940, minY: 440, maxX: 4160, maxY: 1460 }],
  ])('outlines the selected %s %s', (kind, id, expectedBounds) => {
    const plan = buildPlan([
      { ...ROOM, openings: [{ kind: 'door', edgeIndex: 1, positionMm: 500 }] },
      { ...NEIGHBOR, openings: [{ kind: 'door', edgeIndex: 3, positionMm: 1600 }] },
    ]);

    const drawing = drawPlan(plan, { style: LIGHT_SCREEN_STYLE, selection: { kind, id } });

    expect(getStrokedBounds(drawing, LIGHT_SCREEN_STYLE.selectionColor)).toEqual([expectedBounds]);
  });
});
