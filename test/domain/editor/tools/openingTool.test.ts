import { getRectangleCorners } from '@/dev/samples/buildPlan';
import { ROOM } from '@/test/support/samplePlans';
import { createContext, tapPoints } from '../toolHarness';

it('centers a window on the tapped point of a wall', () => {
  const { plan } = tapPoints(createContext([ROOM], { activeTool: 'window' }), [4150, 1500]);

  expect(plan.openings).toMatchObject([{ kind: 'window', edgeIndex: 1, positionMm: 900 }]);
});

it('clamps a door to a 600 mm edge', () => {
  const closet = { cornersMm: getRectangleCorners(0, 0, 600, 3000) };

  const { plan } = tapPoints(createContext([closet], { activeTool: 'door' }), [300, 0]);

  expect(plan.openings).toMatchObject([{ kind: 'door', positionMm: 0, widthMm: 600 }]);
});

it('adds a door in a shared wall to the room on the tapped side', () => {
  const rooms = [ROOM, { cornersMm: getRectangleCorners(4100, 0, 3000, 3000) }];

  const { plan } = tapPoints(createContext(rooms, { activeTool: 'door' }), [4120, 1500]);

  expect(plan.openings).toMatchObject([{ roomId: 'room-2', edgeIndex: 3 }]);
});

it('selects an existing opening instead of covering it', () => {
  const room = { ...ROOM, openings: [{ kind: 'door', edgeIndex: 0, positionMm: 1000 }] };

  const { selection } = tapPoints(createContext([room], { activeTool: 'window' }), [1400, 0]);

  expect(selection).toEqual({ kind: 'opening', id: 'opening-1' });
});

it('requests a hint for a tap away from any wall', () => {
  const { request } = tapPoints(createContext([ROOM], { activeTool: 'door' }), [2000, 1500]);

  expect(request).toEqual({ kind: 'showWallHint' });
});

it("selects a neighbor's door that is tapped from the other side", () => {
  const rooms = [
    { ...ROOM, openings: [{ kind: 'door', edgeIndex: 1, positionMm: 1000 }] },
    { cornersMm: getRectangleCorners(4100, 0, 3000, 3000) },
  ];

  const { selection } = tapPoints(createContext(rooms, { activeTool: 'door' }), [4120, 1100]);

  expect(selection).toEqual({ kind: 'opening', id: 'opening-1' });
});
