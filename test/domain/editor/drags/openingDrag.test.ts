import { createContext, dragPointer, RECTANGLE, selectRoom } from '../toolHarness';

const ROOM = { ...RECTANGLE, openings: [{ kind: 'door', edgeIndex: 0, positionMm: 500 }] };

it.each([
  ['in grid steps', [2720, 400], 2200],
  ['to the middle of the wall', [2100, 0], 1550],
  ['no further than the corner', [9000, 0], 3100],
])('slides the selected door %s', (_name, endMm, expectedPositionMm) => {
  const context = createContext([ROOM], { selection: { kind: 'opening', id: 'opening-1' } });

  expect(dragPointer(context, [1000, 0], endMm).plan.openings[0].positionMm).toBe(
    expectedPositionMm,
  );
});

it('slides a door of the selected room instead of moving its wall', () => {
  const { plan } = dragPointer(createContext([ROOM], selectRoom(1)), [1000, 0], [1300, -500]);

  expect(plan.openings[0].positionMm).toBe(800);
});
