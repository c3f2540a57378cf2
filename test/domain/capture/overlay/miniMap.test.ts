import { createFloorPoint } from '@/dev/simulator/scriptedFrames';
import { buildMiniMap } from '@/domain/capture/overlay/miniMap';
import { EMPTY_CAPTURE } from '@/domain/capture/room/captureState';
import { RECTANGLE_MM } from '@/test/support/samplePlans';
import { placeCorners, trackAim } from '../scriptedCapture';

/** 80 pt inside the margins, so 4000 mm is drawn at 50 mm per point. */
const SIZE_PT = 104;

const SAVED_RECTANGLE = {
  levelId: 'ground',
  floorHeightM: -1.4,
  corners: RECTANGLE_MM.map(([x, y]) => ({ x, y })),
  anchoredCorners: placeCorners(RECTANGLE_MM).corners,
};

function buildMapOf(state, savedRooms = [], frameFields = {}) {
  const world = trackAim(state, createFloorPoint(0, 3000), frameFields);
  return buildMiniMap({ state, savedRooms, levelId: 'ground' }, world, SIZE_PT);
}

it('draws a saved room as a closed outline that fits the map', () => {
  const paths = buildMapOf(EMPTY_CAPTURE, [SAVED_RECTANGLE]);

  expect(paths.savedRooms).toBe('M12.0 22.0L12.0 22.0 92.0 22.0 92.0 82.0 12.0 82.0Z');
});

it('omits the rooms of another level', () => {
  expect(buildMapOf(EMPTY_CAPTURE, [{ ...SAVED_RECTANGLE, levelId: 'attic' }]).savedRooms).toBe('');
});

it('keeps the camera at the center of a saved room when the world shifts', () => {
  const paths = buildMapOf(EMPTY_CAPTURE, [SAVED_RECTANGLE], {
    cameraPosition: { x: 3, y: 0, z: 1.5 },
    cameraDirection: { x: 1, y: 0, z: 0 },
    anchors: RECTANGLE_MM.map(([x, y], index) => ({
      id: `anchor-${index}`,
      position: createFloorPoint(x + 1000, y),
    })),
  });

  // The tip of the arrow is 7 pt ahead of the center at (52, 52).
  expect(paths.camera).toMatch(/^M59\.0 52\.0L/);
});

it('rotates the first wall to horizontal', () => {
  const paths = buildMapOf(placeCorners(RECTANGLE_MM.slice(1, 3)));

  expect(paths.currentRoom).toBe('M22.0 32.0L22.0 32.0 82.0 32.0');
});

it('draws the live edge from the last corner to the aim', () => {
  const paths = buildMapOf(placeCorners(RECTANGLE_MM.slice(0, 3)));

  expect(paths.liveEdge).toBe('M92.0 82.0L92.0 82.0 12.0 82.0');
});
