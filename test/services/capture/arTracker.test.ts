import { createAnchorSession } from '@/dev/simulator/anchorSession';
import { createFloorPoint, createFrame } from '@/dev/simulator/scriptedFrames';
import { getMeasureAimPolicy } from '@/domain/capture/quickMeasure/measureAim';
import { createArTracker } from '@/services/capture/arTracker';

function createAimedTracker() {
  const tracker = createArTracker();
  const session = createAnchorSession();
  tracker.attachSession(session);
  tracker.handleFrame(createFrame(createFloorPoint(0, 0)), getMeasureAimPolicy('line'));
  return { tracker, session };
}

it('ignores a second tap while the first anchor is pending', async () => {
  const { tracker, session } = createAimedTracker();

  await Promise.all([tracker.anchorAim(), tracker.anchorAim()]);

  expect(session.listAnchors()).toHaveLength(1);
});

it('anchors again after a failed attempt', async () => {
  const { tracker, session } = createAimedTracker();
  jest.spyOn(session, 'addAnchor').mockRejectedValueOnce(new Error('not tracking'));
  await expect(tracker.anchorAim()).rejects.toThrow('not tracking');

  expect(await tracker.anchorAim()).toMatchObject({ anchorId: 'anchor-1' });
});

it('removes the anchors that are not retained', async () => {
  const { tracker, session } = createAimedTracker();
  await tracker.anchorAim();

  tracker.retainAnchors([await tracker.anchorAim()]);

  expect(session.listAnchors().map(({ id }) => id)).toEqual(['anchor-2']);
});

it("discards the previous session's world", () => {
  const { tracker } = createAimedTracker();

  tracker.attachSession(createAnchorSession());

  expect(tracker.getWorld()).toBeNull();
});
