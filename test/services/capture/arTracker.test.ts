import { createAnchorSession } from '@/dev/simulator/anchorSession';
import { createFloorPoint, createFrame } from '@/dev/simulator/scriptedFrames';
import { getMeasureAimPolicy } from '@/domain/capture/quickMeasure/measureAim';
import { createArTracker } from '@/services/capture/arTracker';

function emitFrame(tracker, timestampMs) {
  const frame = createFrame(createFloorPoint(0, 0), { timestampMs });
  tracker.handleFrame(frame, getMeasureAimPolicy('line'));
}

function createAimedTracker() {
  const tracker = createArTracker();
  const session = createAnchorSession();
  tracker.attachSession(session);
  emitFrame(tracker, 0);
  return { tracker, session };
}

it('ignores the second tap of a double tap', async () => {
  const { tracker, session } = createAimedTracker();
  await tracker.anchorAim();
  emitFrame(tracker, 200);

  await tracker.anchorAim();

  expect(session.listAnchors()).toHaveLength(1);
});

it('anchors again after a failed attempt', async () => {
  const { tracker, session } = createAimedTracker();
  jest.spyOn(session, 'addAnchor').mockRejectedValueOnce(new Error('not tracking'));
  await expect(tracker.anchorAim()).rejects.toThrow('not tracking');
  emitFrame(tracker, 1000);

  expect(await tracker.anchorAim()).toMatchObject({ anchorId: 'anchor-1' });
});

it('removes the anchors that are not retained', async () => {
  const { tracker, session } = createAimedTracker();
  await tracker.anchorAim();
  emitFrame(tracker, 1000);

  tracker.retainAnchors([await tracker.anchorAim()]);

  expect(session.listAnchors().map(({ id }) => id)).toEqual(['anchor-2']);
});

it("discards the previous session's world", () => {
  const { tracker } = createAimedTracker();

  tracker.attachSession(createAnchorSession());

  expect(tracker.getWorld()).toBeNull();
});
