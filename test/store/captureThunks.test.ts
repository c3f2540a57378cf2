import { buildPlan } from '@/dev/samples/buildPlan';
import { createFloorPoint, SCRIPTED_CAMERA_POSITION } from '@/dev/simulator/scriptedFrames';
import { recoverCaptureDraft, storeCaptureDraft } from '@/store/captureThunks';
import { createAppStore } from '@/store/createAppStore';
import { setOpenPlan, selectOpenPlan } from '@/store/openProjectSlice';
import { createTestServices } from '@/test/fakes/createTestServices';

it('recovers a draft whose edges cross as two open chains', async () => {
  const store = createAppStore(createTestServices());
  const plan = buildPlan([]);
  store.dispatch(setOpenPlan(plan));
  const observations = [
    [0, 0],
    [4000, 3000],
    [4000, 0],
    [0, 3000],
  ].map(([xMm, yMm]) => ({
    cameraPosition: SCRIPTED_CAMERA_POSITION,
    hitPoint: createFloorPoint(xMm, yMm),
    isOccluded: false,
  }));
  store.dispatch(
    storeCaptureDraft({
      captureId: 'capture-1',
      levelId: plan.project.levels[0].id,
      kind: 'interior',
      savedRoomCount: 0,
      room: {
        observations,
        closingObservation: null,
        isClosed: false,
        openings: [],
        ceilingHeightMm: null,
      },
    }),
  );

  await store.dispatch(recoverCaptureDraft());

  expect(selectOpenPlan(store.getState()).rooms).toMatchObject([
    { closed: false, perimeterMm: expect.closeTo(8000) },
    { closed: false, perimeterMm: expect.closeTo(5000) },
  ]);
});
