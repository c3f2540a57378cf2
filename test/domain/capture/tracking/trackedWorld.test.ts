import { createFloorPoint, createFrame } from '@/dev/simulator/scriptedFrames';
import { getCaptureAimPolicy } from '@/domain/capture/room/captureAim';
import { EMPTY_CAPTURE } from '@/domain/capture/room/captureState';
import { getMedianSample } from '@/domain/capture/tracking/aimFilter';
import { trackFrame } from '@/domain/capture/tracking/trackedWorld';
import { matchCloseTo } from '@/test/support/matchers';

function createFrameAt(xMm, fields = {}) {
  return createFrame(createFloorPoint(xMm, 0), fields);
}

function createAnchorAt(xMm) {
  return { anchors: [{ id: 'anchor', position: createFloorPoint(xMm, 0) }] };
}

/** Tracks frames that are 50 ms apart. */
function trackFrames(frames) {
  const policy = getCaptureAimPolicy(EMPTY_CAPTURE);
  return frames.reduce(
    (world, frame, index) => trackFrame(world, { ...frame, timestampMs: index * 50 }, policy),
    null,
  );
}

function getFilteredX(frames) {
  return getMedianSample(trackFrames(frames).aimSamples).hitPoint.x;
}

it.each([
  ['beyond the detected floor extent', { hitPoint: null, planeId: null }],
  [
    'at furniture in front of the corner',
    { hitPoint: { x: 3, y: -0.7, z: 0.75 }, planeId: 'table' },
  ],
])('meets the extended floor plane when aimed %s', (_, fields) => {
  expect(trackFrames([createFrameAt(4000, fields)]).aimPoint).toEqual(
    matchCloseTo({ x: 4, y: -1.4, z: 0 }),
  );
});

it('reports a camera 0.5 m above the only plane as too low', () => {
  const frame = createFrameAt(2000, { cameraPosition: { x: 2, y: -0.9, z: 1 } });

  expect(trackFrames([frame])).toMatchObject({ status: 'cameraTooLow', aimPoint: null });
});

it('rejects an outlier in the frame of the tap', () => {
  const frames = [1002, 998, 1000, 999, 1150].map((xMm) => createFrameAt(xMm));

  expect(getFilteredX(frames)).toBeCloseTo(1, 6);
});

it('excludes samples older than the filter window', () => {
  const frames = [...Array(20).fill(0), 1000, 1000, 1000].map((xMm) => createFrameAt(xMm));

  expect(getFilteredX(frames)).toBeCloseTo(1, 6);
});

it('excludes samples from before a tracking correction', () => {
  const before = createFrameAt(1000, createAnchorAt(0));
  const after = createFrameAt(1100, createAnchorAt(100));

  expect(getFilteredX([before, before, after])).toBeCloseTo(1.1, 6);
});

it.each([
  ['limited', 'excessiveMotion', 'excessiveMotion'],
  ['limited', null, 'initializing'],
  ['limited', 'cameraUnavailable', 'notAvailable'],
  ['notAvailable', null, 'notAvailable'],
])('has no aim in state %s with reason %s', (trackingState, trackingFailureReason, status) => {
  const world = trackFrames([
    createFrameAt(0),
    createFrameAt(0, { trackingState, trackingFailureReason }),
  ]);

  expect(world).toMatchObject({ status, aimPoint: null, aimSamples: [] });
});

it('retains the last position of an anchor that is no longer listed', () => {
  const world = trackFrames([createFrameAt(0, createAnchorAt(500)), createFrameAt(0)]);

  expect(world.anchorPositions.get('anchor').x).toBe(0.5);
});

it('ignores anchor positions while tracking is limited', () => {
  const limitedFrame = createFrameAt(0, { ...createAnchorAt(9000), trackingState: 'limited' });
  const world = trackFrames([createFrameAt(0, createAnchorAt(500)), limitedFrame]);

  expect(world.anchorPositions.get('anchor').x).toBe(0.5);
});
