import { getRectangleCorners } from '@/dev/samples/buildPlan';
import { ROOM } from '@/test/support/samplePlans';
import { createContext, dragPointer, selectRoom } from '../toolHarness';

const ROOM_WITH_DOOR = { ...ROOM, openings: [{ kind: 'door', edgeIndex: 0, positionMm: 500 }] };

it.each([
  ['in grid steps', [2720, 400], 2200],
  ['to the middle of the wall', [2100, 0], 1550],
  ['no further than the corner', [9000, 0], 3100],
])('slides the selected door %s', (_, endMm, expectedPositionMm) => {
  const context = createContext([ROOM_WITH_DOOR], {
    selection: { kind: 'opening', id: 'opening-1' },
  });

  expect(dragPointer(context, [1000, 0], endMm).plan.openings[0].positionMm).toBe(
    expectedPositionMm,
  );
});

it('slides a door of the selected room instead of moving its wall', () => {
  const { plan } = dragPointer(
    createContext([ROOM_WITH_DOOR], selectRoom(1)),
    [1000, 0],
    [1300, -500],
  );

  expect(plan.openings[0].positionMm).toBe(800);
});

it.each([
  ['one side', []],
  ['both sides', [{ kind: 'door', edgeIndex: 2, positionMm: 2600 }]],
])('slides the drawn record of a door, recorded from %s, from its neighbor', (_, openings) => {
  const neighbor = { cornersMm: getRectangleCorners(0, -3100, 4000, 3000), openings };
  const context = createContext([ROOM_WITH_DOOR, neighbor], selectRoom(2));

  const { plan } = dragPointer(context, [1000, -100], [1300, -100]);

  expect(plan.openings[0]).toEqual({ ...context.plan.openings[0], positionMm: 800 });
});
