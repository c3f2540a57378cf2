import { buildPlan } from '@/dev/samples/buildPlan';
import { getOpeningConnections } from '@/domain/plan/adjacency/openingConnections';
import { NEIGHBOR_MM, RECTANGLE_MM } from '@/test/support/samplePlans';

// Both records span y = 500 to 1400.
const LEFT_RECORD = { kind: 'door', edgeIndex: 1, positionMm: 500, widthMm: 900 };
const RIGHT_RECORD = { kind: 'door', edgeIndex: 3, positionMm: 1600, widthMm: 900 };

function getConnections(leftFields, rightFields) {
  const plan = buildPlan([
    { cornersMm: RECTANGLE_MM, openings: [LEFT_RECORD], ...leftFields },
    {
      cornersMm: NEIGHBOR_MM,
      openings: [RIGHT_RECORD],
      ...rightFields,
    },
  ]);
  return plan.rooms.flatMap((room) => getOpeningConnections(plan, room));
}

describe('getOpeningConnections', () => {
  it('pairs a door recorded from both sides and marks the later record as the duplicate', () => {
    expect(getConnections({}, {})).toMatchObject([
      { counterpart: { id: 'opening-2' }, isDuplicate: false },
      { counterpart: { id: 'opening-1' }, isDuplicate: true },
    ]);
  });

  it('pairs records that differ by capture error', () => {
    const openings = [{ ...RIGHT_RECORD, positionMm: 1750, widthMm: 840 }];

    expect(getConnections({}, { openings })[0].counterpart?.id).toBe('opening-2');
  });

  it.each([
    ['another door in the same wall', { positionMm: 600 }],
    ['a window at the same position', { kind: 'window' }],
  ])('does not pair a door with %s', (_, fields) => {
    const connections = getConnections({}, { openings: [{ ...RIGHT_RECORD, ...fields }] });

    expect(connections.map(({ counterpart }) => counterpart)).toEqual([null, null]);
  });

  it('names the room that a one-sided door leads into', () => {
    expect(getConnections({}, { openings: [] })).toMatchObject([
      { sharedWall: { neighbor: { id: 'room-2' } }, counterpart: null },
    ]);
  });

  it('gives an exterior door no shared wall', () => {
    const openings = [{ ...LEFT_RECORD, edgeIndex: 0 }];

    expect(getConnections({ openings }, {})[0].sharedWall).toBeNull();
  });

  it("marks an outdoor area's record as the duplicate even when it is the earlier one", () => {
    const connections = getConnections({ kind: 'outdoor' }, {});

    expect(connections.map(({ isDuplicate }) => isDuplicate)).toEqual([true, false]);
  });
});
