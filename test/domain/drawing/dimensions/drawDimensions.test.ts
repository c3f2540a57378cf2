import { buildPlan, getRectangleCorners } from '@/dev/samples/buildPlan';
import { getDrawnOffsetMm } from '@/domain/drawing/dimensions/getDrawnOffset';
import { DARK_SCREEN_STYLE, LIGHT_SCREEN_STYLE, PAPER_STYLE } from '@/domain/drawing/styles';
import { overlapsAnyBox } from '@/domain/geometry/orientedBox';
import { updateDimension } from '@/domain/plan/edits/dimensions';
import { moveEdge } from '@/domain/plan/edits/moveEdge';
import { createDimension } from '@/domain/plan/records';
import { NEIGHBOR, RECTANGLE_MM, ROOM } from '@/test/support/samplePlans';
import { drawPlan, findRegion, getPrimitives, getTexts } from '../drawingQueries';

function drawManualDimensions(...fieldsList) {
  const plan = buildPlan([]);
  const dimensions = fieldsList.map((fields, index) =>
    createDimension(plan.project, {
      id: `manual-${index + 1}`,
      levelId: 'level-1',
      start: { x: 0, y: 1000 },
      end: { x: 3000, y: 1000 },
      ...fields,
    }),
  );
  return drawPlan({ ...plan, dimensions });
}

describe('auto dimensions', () => {
  it('shows the length of every side', () => {
    expect(getTexts(drawPlan(buildPlan([ROOM])), 'dimensions').sort()).toEqual([
      '3.00 m',
      '3.00 m',
      '4.00 m',
      '4.00 m',
    ]);
  });

  it('draws an exterior side 19 pt beyond the 200 mm wall', () => {
    const region = findRegion(drawPlan(buildPlan([ROOM])), 'dimensionLine', 'dimension-1');

    expect(region).toMatchObject({ box: { center: { x: 2000, y: -580 } }, offsetMm: 580 });
  });

  it.each([
    ['a shared wall', NEIGHBOR],
    ['a side that faces a close building', { cornersMm: getRectangleCorners(4700, 0, 2000, 3000) }],
  ])('draws %s inside its room', (_, neighbor) => {
    const { box } = findRegion(
      drawPlan(buildPlan([ROOM, neighbor])),
      'dimensionLabel',
      'dimension-2',
    );

    expect(box.maxX).toBeLessThan(4000);
  });

  it('moves the text out of a door swing', () => {
    const openings = [{ kind: 'door', edgeIndex: 1, positionMm: 1200, widthMm: 900 }];

    const drawing = drawPlan(buildPlan([{ ...ROOM, openings }, NEIGHBOR]));

    expect(findRegion(drawing, 'dimensionLabel', 'dimension-2').box.maxY).toBeLessThan(1200);
  });

  it.each([
    [20, false],
    [5, true],
  ])('shows a 200 mm side at %d mm per point: %s', (mmPerPt, expected) => {
    const plan = buildPlan([{ cornersMm: getRectangleCorners(0, 0, 4000, 200) }]);

    expect(getTexts(drawPlan(plan, { mmPerPt }), 'dimensions').includes('0.20 m')).toBe(expected);
  });

  it('does not draw a deleted dimension', () => {
    const plan = buildPlan([ROOM]);

    const drawing = drawPlan({ ...plan, dimensions: plan.dimensions.slice(1) });

    expect(getTexts(drawing, 'dimensions').sort()).toEqual(['3.00 m', '3.00 m', '4.00 m']);
  });

  it('sets only a measured side in bold', () => {
    const plan = buildPlan([{ ...ROOM, measuredLengths: [{ edgeIndex: 1, lengthMm: 3000 }] }]);

    const texts = getPrimitives(drawPlan(plan), 'dimensions', 'text');

    expect(texts.filter(({ isBold }) => isBold)).toMatchObject([{ text: '3.00 m' }]);
  });

  it('dimensions an open chain inside a room', () => {
    const plan = buildPlan([
      ROOM,
      {
        closed: false,
        cornersMm: [
          [500, 600],
          [3000, 600],
        ],
      },
    ]);

    expect(getTexts(drawPlan(plan), 'dimensions')).toContain('2.50 m');
  });
});

describe('manual dimensions', () => {
  it('draws a positive offset to the left of the direction from start to end', () => {
    expect(
      findRegion(drawManualDimensions({ offsetMm: 400 }), 'dimensionLine', 'manual-1').box.center,
    ).toEqual({ x: 1500, y: 600 });
  });

  it('centers upright text above the line when the dimension runs right to left', () => {
    const drawing = drawManualDimensions({ start: { x: 3000, y: 1000 }, end: { x: 0, y: 1000 } });

    const [text] = getPrimitives(drawing, 'dimensions', 'text');

    expect(text.angleRad).toBeCloseTo(0);
    expect(text.position.x).toBe(1500);
    expect(text.position.y).toBeLessThan(1000);
  });

  it('puts the tips of an arrow dimension on its points, whatever its offset', () => {
    const paths = getPrimitives(
      drawManualDimensions({ style: 'arrow', offsetMm: 400 }),
      'dimensions',
      'path',
    );

    const arrowheads = paths.find(({ fillColor }) => fillColor).contours;

    expect(arrowheads.map(({ points }) => points[0])).toEqual([
      { x: 0, y: 1000 },
      { x: 3000, y: 1000 },
    ]);
  });

  it('uses the color, line width and text background of the record', () => {
    const drawing = drawManualDimensions({
      color: '#DC2626',
      lineWidthPt: 2,
      textBgColor: '#FEF3C7',
    });

    expect(drawing.primitives).toMatchObject([
      { stroke: { color: '#DC2626', widthPt: 2 } },
      { fillColor: '#FEF3C7' },
      { text: '3.00 m', color: '#DC2626' },
    ]);
  });

  it.each([
    { style: PAPER_STYLE, expected: ['4.00 m'] },
    { style: LIGHT_SCREEN_STYLE, expected: [] },
  ])('shows $expected on $style.medium at a very small scale', ({ style, expected }) => {
    const plan = updateDimension(buildPlan([ROOM]), 'dimension-1', { offsetMm: 500 });

    expect(getTexts(drawPlan(plan, { style, mmPerPt: 300 }), 'dimensions')).toEqual(expected);
  });

  it('keeps dark text on a light text background on a dark screen', () => {
    const plan = updateDimension(buildPlan([ROOM]), 'dimension-1', { textBgColor: '#FEF3C7' });

    const [text] = getPrimitives(
      drawPlan(plan, { style: DARK_SCREEN_STYLE }),
      'dimensions',
      'text',
    );

    expect(text.color).toBe('#334155');
  });

  it('separates the texts of two crossing diagonals', () => {
    const drawing = drawManualDimensions(
      { start: { x: 0, y: 0 }, end: { x: 4000, y: 3000 } },
      { start: { x: 4000, y: 0 }, end: { x: 0, y: 3000 } },
    );

    const [first, second] = drawing.regions.filter(({ kind }) => kind === 'dimensionLabel');

    expect(overlapsAnyBox(first.box, [second.box])).toBe(false);
  });
});

describe('an edited auto dimension', () => {
  it.each([[RECTANGLE_MM], [RECTANGLE_MM.toReversed()]])(
    'stays in position in the room %j',
    (cornersMm) => {
      const plan = buildPlan([{ cornersMm }]);
      const getLineY = (drawnPlan) =>
        findRegion(
          drawPlan(drawnPlan, { mmPerPt: (50 * 25.4) / 72 }),
          'dimensionLine',
          'dimension-1',
        ).box.center.y;

      const editedPlan = updateDimension(plan, 'dimension-1', {
        offsetMm: getDrawnOffsetMm(plan, plan.dimensions[0]),
      });

      expect(getLineY(editedPlan)).toBeCloseTo(getLineY(plan));
    },
  );

  it.each([
    { style: LIGHT_SCREEN_STYLE, distanceMm: 500, expected: true },
    { style: LIGHT_SCREEN_STYLE, distanceMm: 0, expected: false },
    { style: PAPER_STYLE, distanceMm: 500, expected: false },
  ])(
    'is highlighted on $style.medium after its wall moves $distanceMm mm: $expected',
    ({ style, distanceMm, expected }) => {
      const editedPlan = updateDimension(buildPlan([ROOM]), 'dimension-1', { offsetMm: 500 });
      const plan = moveEdge(editedPlan, {
        roomId: 'room-1',
        edgeIndex: 0,
        translation: { x: 0, y: distanceMm },
      });

      const paths = getPrimitives(drawPlan(plan, { style }), 'dimensions', 'path');

      expect(paths.some(({ stroke }) => stroke?.color === style.warningFillColor)).toBe(expected);
    },
  );
});
