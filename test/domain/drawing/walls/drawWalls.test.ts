import { buildPlan, getRectangleCorners } from '@/dev/samples/buildPlan';
import { LIGHT_SCREEN_STYLE, PAPER_STYLE } from '@/domain/drawing/styles';
import { NEIGHBOR_MM, ROOM } from '@/test/support/samplePlans';
import { drawPlan, getFillColorAt, getPrimitives } from '../drawingQueries';

describe.each([PAPER_STYLE, LIGHT_SCREEN_STYLE])('walls on $medium', (style) => {
  const drawRooms = (rooms, project?) =>
    drawPlan(buildPlan(rooms, project), { style, content: { dimensions: false } });
  const isWallAt = (drawing, x, y) => getFillColorAt(drawing, x, y) === style.wallColor;
  const sampleRow = (drawing, xValues, y) => xValues.map((x) => isWallAt(drawing, x, y));

  it.each([200, 300, 450])(
    'adds an exterior thickness of %d mm outside the room',
    (thicknessMm) => {
      expect(drawRooms([ROOM], { exteriorWallThicknessMm: thicknessMm }).bounds).toEqual({
        minX: -thicknessMm,
        minY: -thicknessMm,
        maxX: 4000 + thicknessMm,
        maxY: 3000 + thicknessMm,
      });
    },
  );

  it('starts the wall at the outline of the room', () => {
    expect(sampleRow(drawRooms([ROOM]), [3999, 4001, 4199, 4201], 1500)).toEqual([
      false,
      true,
      true,
      false,
    ]);
  });

  it.each([
    [100, true],
    [600, true],
    [620, false],
  ])('fills the middle of a %d mm gap: %s', (gapMm, expected) => {
    const drawing = drawRooms([
      ROOM,
      { cornersMm: getRectangleCorners(4000 + gapMm, 0, 2000, 3000) },
    ]);

    expect(isWallAt(drawing, 4000 + gapMm / 2, 1500)).toBe(expected);
  });

  it('leaves no hole where four thick walls meet on a boundary of cache cells', () => {
    const rooms = [-3250, 250].flatMap((x) =>
      [-3250, 250].map((y) => ({ cornersMm: getRectangleCorners(x, y, 3000, 3000) })),
    );

    expect(isWallAt(drawRooms(rooms), 0, 0)).toBe(true);
  });

  it('cuts a one-sided door through the whole of a thick shared wall', () => {
    const drawing = drawRooms([
      { ...ROOM, openings: [{ kind: 'door', edgeIndex: 1, positionMm: 500 }] },
      { cornersMm: getRectangleCorners(4500, 0, 2000, 3000) },
    ]);

    expect(sampleRow(drawing, [4001, 4250, 4499], 501)).toEqual([false, false, false]);
    expect(sampleRow(drawing, [4001, 4250, 4499], 499)).toEqual([true, true, true]);
  });

  it("cuts an outdoor area's door through the exterior wall of its neighbor", () => {
    const drawing = drawRooms([
      ROOM,
      {
        kind: 'outdoor',
        cornersMm: NEIGHBOR_MM,
        openings: [{ kind: 'door', edgeIndex: 3, positionMm: 1600 }],
      },
    ]);

    expect(sampleRow(drawing, [4001, 4199], 1000)).toEqual([false, false]);
    expect(sampleRow(drawing, [4001, 4199], 2000)).toEqual([true, true]);
  });

  it('separates abutting rooms with a line', () => {
    const drawing = drawRooms([ROOM, { cornersMm: getRectangleCorners(4000, 0, 2000, 3000) }]);

    expect(getPrimitives(drawing, 'walls', 'path').find(({ stroke }) => stroke).contours).toEqual([
      {
        points: [
          { x: 4000, y: 0 },
          { x: 4000, y: 3000 },
        ],
        isClosed: false,
      },
    ]);
  });

  it.each([{ kind: 'outdoor' }, { kind: 'buildingOutline' }, { closed: false }])(
    'draws a line instead of walls for %j',
    (fields) => {
      const drawing = drawRooms([{ ...ROOM, ...fields }]);

      expect(getPrimitives(drawing, 'walls', 'path')).toEqual([]);
      expect(getPrimitives(drawing, 'rooms', 'path')[0].stroke.color).toBe(style.lineColor);
    },
  );
});

describe('walls of a level that is cut in blocks', () => {
  it('has a wall between each pair of 201 rooms, and none in a doorway or a room', () => {
    const leftsMm = Array.from({ length: 201 }, (_, index) => index * 3500);
    const rooms = leftsMm.map((leftMm) => ({
      cornersMm: getRectangleCorners(leftMm, 0, 3000, 3000),
      openings: [{ kind: 'door', edgeIndex: 1, positionMm: 500 }],
    }));

    const drawing = drawPlan(buildPlan(rooms), {
      content: { dimensions: false, roomFills: false },
    });

    const countWalls = (offsetMm, y) =>
      leftsMm.slice(1).filter((leftMm) => getFillColorAt(drawing, leftMm + offsetMm, y)).length;
    expect({
      between: countWalls(-250, 2500),
      doorway: countWalls(-50, 1000),
      room: countWalls(50, 2500),
    }).toEqual({ between: 200, doorway: 0, room: 0 });
  });
});
