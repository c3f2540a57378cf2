import { ROOM } from '@/test/support/samplePlans';
import { createContext, dragPointer, getCorners, selectRoom } from '../toolHarness';

/** Drags the rotation handle, at (-320, -320), about the center of the room. */
function rotateRoom(pointerAngleDeg, fields = {}) {
  const angleRad = Math.atan2(-1820, -2320) + (pointerAngleDeg * Math.PI) / 180;
  const endMm = [2000 + 3000 * Math.cos(angleRad), 1500 + 3000 * Math.sin(angleRad)];
  return dragPointer(createContext([ROOM], { ...selectRoom(1), ...fields }), [-320, -320], endMm);
}

it('rotates a room about its center and snaps to 90 degrees', () => {
  expect(getCorners(rotateRoom(87))).toEqual([
    [3500, -500],
    [3500, 3500],
    [500, 3500],
    [500, -500],
  ]);
});

it.each([
  [0, 27],
  [15, 30],
])('with a constraint of %d degrees rotates 27.3 degrees to %d', (angleLockDeg, expectedDeg) => {
  const [[startX, startY], [endX, endY]] = getCorners(rotateRoom(27.3, { angleLockDeg }));

  expect((Math.atan2(endY - startY, endX - startX) * 180) / Math.PI).toBeCloseTo(expectedDeg);
});

it('moves a whole open chain by its edge', () => {
  const context = createContext(
    [
      {
        cornersMm: [
          [0, 0],
          [2000, 0],
        ],
        closed: false,
      },
    ],
    selectRoom(1),
  );

  expect(getCorners(dragPointer(context, [1000, 0], [1500, 700]))).toEqual([
    [500, 700],
    [2500, 700],
  ]);
});
