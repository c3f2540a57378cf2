import { buildPlan, getRectangleCorners } from '@/dev/samples/buildPlan';
import { computeTakeoff } from '@/domain/takeoff/computeTakeoff';
import { RECTANGLE_MM, ROOM, TWO_LEVELS } from '@/test/support/samplePlans';

const WIDE_NEIGHBOR_MM = getRectangleCorners(4100, 0, 4000, 3000);
const DOOR = { kind: 'door', edgeIndex: 1, positionMm: 1000, widthMm: 900, heightMm: 2100 };
const WINDOW = { kind: 'window', edgeIndex: 0, positionMm: 1000, widthMm: 1200, heightMm: 1200 };

function computeRoomTotal(roomFields) {
  return computeTakeoff(buildPlan([{ cornersMm: RECTANGLE_MM, ...roomFields }])).total;
}

function computeRoomQuantities(rooms, projectFields) {
  const [level] = computeTakeoff(buildPlan(rooms, projectFields)).levels;
  return level.rooms.map((room) => room.quantities);
}

it('computes every quantity of a 4000 × 3000 room with a door and a window', () => {
  expect(computeRoomTotal({ openings: [DOOR, WINDOW] })).toEqual({
    floorAreaMm2: 12e6,
    perimeterMm: 14_000,
    grossWallAreaMm2: 33.6e6,
    netWallAreaMm2: 30.27e6,
    skirtingLengthMm: 13_100,
    volumeMm3: 28.8e9,
    doorCount: 1,
    windowCount: 1,
    flooringAreaMm2: expect.closeTo(13.2e6),
    paintLitres: expect.closeTo(6.054, 6),
  });
});

it("prefers the room's ceilingHeightMm to the project's", () => {
  expect(computeRoomTotal({ ceilingHeightMm: 3000 }).grossWallAreaMm2).toBe(42e6);
});

it('deducts only the part of an opening that is below the ceiling', () => {
  expect(computeRoomTotal({ ceilingHeightMm: 2000, openings: [DOOR] }).netWallAreaMm2).toBe(26.2e6);
});

it('deducts the overlap of two openings once', () => {
  const total = computeRoomTotal({ openings: [DOOR, { ...DOOR, positionMm: 1100 }] });

  expect(total).toMatchObject({ netWallAreaMm2: 31.5e6, skirtingLengthMm: 13_000 });
});

describe.each([
  ['one room', []],
  ['both rooms', [{ ...DOOR, edgeIndex: 3, positionMm: 1100 }]],
])('a door in a shared wall, recorded by %s', (_, rightOpenings) => {
  const takeoff = computeTakeoff(
    buildPlan([
      { cornersMm: RECTANGLE_MM, openings: [DOOR] },
      { cornersMm: WIDE_NEIGHBOR_MM, openings: rightOpenings },
    ]),
  );

  it('is deducted from both rooms', () => {
    const expected = { quantities: { netWallAreaMm2: 31.71e6, skirtingLengthMm: 13_100 } };

    expect(takeoff.levels[0].rooms).toMatchObject([expected, expected]);
  });

  it('is counted once', () => {
    expect(takeoff.total.doorCount).toBe(1);
  });
});

it('deducts a window that reaches the floor from the skirting', () => {
  const total = computeRoomTotal({ openings: [{ ...WINDOW, sillHeightMm: 0 }] });

  expect(total.skirtingLengthMm).toBe(12_800);
});

it('uses heightMm of the record that the plan shows for both sides of a door', () => {
  const [, right] = computeRoomQuantities([
    { cornersMm: RECTANGLE_MM, openings: [DOOR] },
    {
      cornersMm: WIDE_NEIGHBOR_MM,
      openings: [{ ...DOOR, edgeIndex: 3, positionMm: 1100, heightMm: 1900 }],
    },
  ]);

  expect(right.netWallAreaMm2).toBe(31.71e6);
});

it('deducts a wide opening from each neighbor that it faces', () => {
  const quantities = computeRoomQuantities([
    { cornersMm: RECTANGLE_MM, openings: [{ ...DOOR, positionMm: 500, widthMm: 2000 }] },
    { cornersMm: getRectangleCorners(4100, 0, 1000, 1400) },
    { cornersMm: getRectangleCorners(4100, 1600, 1000, 1400) },
  ]);

  expect(quantities.map((room) => room.skirtingLengthMm)).toEqual([12_000, 3900, 3900]);
});

it('does not deduct the door of a shallow cupboard from the room behind it', () => {
  const quantities = computeRoomQuantities([
    { cornersMm: RECTANGLE_MM, openings: [DOOR] },
    { cornersMm: getRectangleCorners(4100, 0, 350, 3000) },
    { cornersMm: getRectangleCorners(4550, 0, 4000, 3000) },
  ]);

  expect(quantities.map((room) => room.doorCount)).toEqual([1, 1, 0]);
});

it('counts a door that only the adjoining balcony records', () => {
  const plan = buildPlan([
    { cornersMm: RECTANGLE_MM, kind: 'outdoor', openings: [DOOR] },
    { cornersMm: WIDE_NEIGHBOR_MM },
  ]);

  expect(computeTakeoff(plan).total.doorCount).toBe(1);
});

it.each([{ kind: 'outdoor' }, { kind: 'buildingOutline' }, { closed: false }])(
  'omits a room with %j',
  (roomFields) => {
    expect(computeTakeoff(buildPlan([{ cornersMm: RECTANGLE_MM, ...roomFields }])).levels).toEqual(
      [],
    );
  },
);

it('counts overlapping floor once in the total', () => {
  const plan = buildPlan([ROOM, { cornersMm: getRectangleCorners(0, 0, 2000, 3000) }]);

  expect(computeTakeoff(plan).total).toMatchObject({ floorAreaMm2: 12e6, volumeMm3: 28.8e9 });
});

it('totals each level and the project', () => {
  const plan = buildPlan(
    [ROOM, { cornersMm: getRectangleCorners(0, 0, 2000, 3000), levelId: 'level-2' }],
    { levels: TWO_LEVELS },
  );

  expect(computeTakeoff(plan)).toMatchObject({
    levels: [{ total: { floorAreaMm2: 12e6 } }, { total: { floorAreaMm2: 6e6 } }],
    total: { floorAreaMm2: 18e6 },
  });
});
