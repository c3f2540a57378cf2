import { aimAtFloor } from '@/domain/capture/tracking/aim';
import { matchCloseTo } from '@/test/support/matchers';

const FLOOR = { planeId: 'floor', heightM: -1.4 };

function createRay(angleFromDownDeg) {
  const angleRad = (angleFromDownDeg * Math.PI) / 180;
  return {
    cameraPosition: { x: 0, y: 0, z: 0 },
    cameraDirection: { x: Math.sin(angleRad), y: -Math.cos(angleRad), z: 0 },
  };
}

it('intersects the ray with the floor plane', () => {
  expect(aimAtFloor(createRay(45), FLOOR).point).toEqual(matchCloseTo({ x: 1.4, y: -1.4, z: 0 }));
});

it.each([
  [64, 'ready'],
  [66, 'farAway'],
])('allows a point at %i° from straight down, with status %s', (angleDeg, status) => {
  expect(aimAtFloor(createRay(angleDeg), FLOOR)).toEqual({
    status,
    point: matchCloseTo({ y: -1.4 }),
  });
});

it.each([
  [88, 'outOfRange'],
  [91, 'aboveHorizon'],
])('allows no point at %i° from straight down, with status %s', (angleDeg, status) => {
  expect(aimAtFloor(createRay(angleDeg), FLOOR)).toEqual({ status, point: null });
});

it('allows no point before a floor is found', () => {
  expect(aimAtFloor(createRay(45), null)).toEqual({ status: 'noFloor', point: null });
});
