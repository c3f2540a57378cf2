import { createFloorPoint } from '@/dev/simulator/scriptedFrames';
import { buildMiniMap } from '@/domain/capture/overlay/miniMap';
import { EMPTY_CAPTURE } from '@/domain/capture/room/captureState';
import { placeCorners, RECTANGLE_MM, trackAim } from '../scriptedCapture';

/** 80 pt inside the margins, so 4000 mm is drawn at 50 mm per point. */
const SIZE_PT = 104;

function buildMapOf(state, savedRooms = []) {
  return buildMiniMap({ state, savedRooms }, trackAim(state, createFloorPoint(0, 3000)), SIZE_PT);
}

it('draws a saved room as a closed outline that fits the map', () => {
  const paths = buildMapOf(EMPTY_CAPTURE, [placeCorners(RECTANGLE_MM).corners]);

  expect(paths.savedRooms).toBe('M12.0 22.0L12.0 22.0 92.0 22.0 92.0 82.0 12.0 82.0Z');
});

it('rotates the first wall to horizontal', () => {
  const paths = buildMapOf(placeCorners(RECTANGLE_MM.slice(1, 3)));

  expect(paths.currentRoom).toBe('M22.0 32.0L22.0 32.0 82.0 32.0');
});

it('draws the live edge from the last corner to the aim', () => {
  const paths = buildMapOf(placeCorners(RECTANGLE_MM.slice(0, 3)));

  expect(paths.liveEdge).toBe('M92.0 82.0L92.0 82.0 12.0 82.0');
});
