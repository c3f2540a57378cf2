import { createFloorPoint } from '@/dev/simulator/scriptedFrames';
import { resolveRoom } from '@/domain/capture/room/resolveRoom';
import { createSavedRoom } from '@/domain/capture/room/savedRoom';
import { DEFAULT_OPENING_SIZES } from '@/domain/plan/records';
import { matchCloseTo } from '@/test/support/matchers';
import { RECTANGLE_MM } from '@/test/support/samplePlans';
import { closeRectangle, placeCorners } from '../scriptedCapture';

function createContext(anchorsMm, latestRoom?) {
  const anchorPositions = new Map();
  anchorsMm.forEach(([x, y], index) =>
    anchorPositions.set(`anchor-${index}`, createFloorPoint(x, y)),
  );
  return { latestRoom, anchorPositions, openingDefaults: DEFAULT_OPENING_SIZES.metric };
}

it('moves the hit point and the camera position with the anchor', () => {
  const room = resolveRoom(placeCorners([[0, 0]]), createContext([[100, -50]]));

  expect(room.observations[0]).toEqual({
    hitPoint: matchCloseTo({ x: 0.1, y: -1.4, z: -0.05 }),
    cameraPosition: matchCloseTo({ x: 2.1, y: 0, z: 1.45 }),
    isOccluded: false,
  });
});

it('reverts a rotation and shift of the world since the previous room was saved', () => {
  const firstState = closeRectangle();
  const firstRoom = resolveRoom(firstState, createContext([]));
  const savedRoom = createSavedRoom(firstRoom, 'ground', firstState.corners);
  // The world turns by 90° and shifts by 500 mm: (x, y) becomes (500 - y, x).
  const movedAnchorsMm = RECTANGLE_MM.map(([x, y]) => [500 - y, x]);
  const secondState = placeCorners([[300, 4100]]);
  secondState.corners[0].anchorId = 'anchor-4';

  const room = resolveRoom(secondState, createContext(movedAnchorsMm, savedRoom));

  expect(room.observations[0].hitPoint).toEqual(matchCloseTo({ x: 4.1, z: 0.2 }));
});
