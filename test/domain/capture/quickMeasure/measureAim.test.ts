import { createFloorPoint, createFrame, createPlane } from '@/dev/simulator/scriptedFrames';
import { getMeasureAimPolicy } from '@/domain/capture/quickMeasure/measureAim';
import { trackFrame } from '@/domain/capture/tracking/trackedWorld';
import { matchCloseTo } from '@/test/support/matchers';

const PLANES = [
  createPlane(),
  createPlane({
    id: 'top',
    alignment: 'vertical',
    center: { x: 2, y: 0, z: 0 },
    normal: { x: 0, y: 0, z: 1 },
  }),
  createPlane({
    id: 'right',
    alignment: 'vertical',
    center: { x: 4, y: 0, z: 1.5 },
    normal: { x: -1, y: 0, z: 0 },
  }),
];

function trackAim(mode, target, frameFields = {}) {
  const frame = createFrame(target, { planes: PLANES, ...frameFields });
  return trackFrame(null, frame, getMeasureAimPolicy(mode));
}

it('aims at a table top in line mode', () => {
  const target = { x: 1, y: -0.7, z: 1 };

  expect(trackAim('line', target, { planeId: 'table' }).aimPoint).toEqual(target);
});

it('has no aim in line mode without a hit', () => {
  expect(trackAim('line', createFloorPoint(0, 0), { hitPoint: null })).toMatchObject({
    status: 'noSurface',
    aimPoint: null,
  });
});

it('snaps a nearby hit onto a vertical plane in wall mode', () => {
  expect(trackAim('wall', createFloorPoint(1000, 40)).aimPoint).toEqual(
    matchCloseTo({ x: 1, z: 0 }),
  );
});

it('snaps into the corner between two vertical planes', () => {
  expect(trackAim('wall', createFloorPoint(3970, 40)).aimPoint).toEqual(
    matchCloseTo({ x: 4, z: 0 }),
  );
});

it('measures a wall without a vertical plane along its base', () => {
  const world = trackAim('wall', createFloorPoint(1000, 3000), { hitPoint: null, planeId: null });

  expect(world).toMatchObject({
    status: 'wallBase',
    aimPoint: matchCloseTo({ x: 1, y: -1.4, z: 3 }),
  });
});

it('has no aim halfway up a wall without a vertical plane', () => {
  const world = trackAim(
    'wall',
    { x: 1, y: -0.7, z: 3 },
    { planeId: null, planeAlignment: 'vertical' },
  );

  expect(world).toMatchObject({ status: 'wallBase', aimPoint: null });
});
