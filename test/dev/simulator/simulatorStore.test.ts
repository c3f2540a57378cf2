import { advanceTime, createSimulatorStore, turnToCorner } from '@/dev/simulator/simulatorStore';

it('does not report a steady aim between the start of a turn and its first frame', () => {
  const store = createSimulatorStore();
  store.dispatch(advanceTime(33));

  store.dispatch(turnToCorner(1));

  expect(store.getState()).toMatchObject({ target: { name: 'corner 2' }, steadyFrameCount: 0 });
});
