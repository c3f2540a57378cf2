import { screen } from '@testing-library/react-native';
import { unwrapPlan } from '@/dev/samples/unwrapPlan';
import { getDrawnOffsetMm } from '@/domain/drawing/dimensions/getDrawnOffset';
import { moveCorner } from '@/domain/plan/edits/corners';
import { updateDimension } from '@/domain/plan/edits/dimensions';
import { renderCanvas, tapPlan } from '@/test/support/canvasGestures';
import { pressButton, pressControl, readSavedPlan, typeText } from '@/test/support/renderApp';
import { buildRectanglePlan } from '@/test/support/samplePlans';

const plan = buildRectanglePlan();
const drawnOffsetMm = getDrawnOffsetMm(plan, plan.dimensions[0]);

async function selectTopDimension(initialPlan = plan) {
  const services = await renderCanvas(initialPlan);
  await tapPlan([800, -drawnOffsetMm]);
  return services;
}

async function saveDimension(fillSheet) {
  const services = await selectTopDimension();
  await pressButton('Edit dimension');
  await fillSheet();
  await pressButton('Save');
  return (await readSavedPlan(services)).dimensions[0];
}

it('saves the style, color, thickness and text background', async () => {
  const dimension = await saveDimension(async () => {
    for (const choice of ['Arrow', 'Red', '2 pt', 'Pale yellow'])
      await pressControl('radio', choice);
  });

  expect(dimension).toMatchObject({
    style: 'arrow',
    color: '#DC2626',
    lineWidthPt: 2,
    textBgColor: '#FEF3C7',
  });
});

it('leaves an edited auto dimension where it was drawn', async () => {
  const dimension = await saveDimension(() => pressControl('radio', 'Red'));

  expect(dimension).toMatchObject({ auto: false, offsetMm: drawnOffsetMm });
});

it('saves a typed offset on the other side', async () => {
  const dimension = await saveDimension(async () => {
    await typeText('Offset', '750');
    await pressControl('switch', 'Move to the other side');
  });

  expect(dimension.offsetMm).toBe(-750);
});

it('leaves auto set when nothing was changed', async () => {
  expect((await saveDimension(async () => {})).auto).toBe(true);
});

it('keeps a restyled dimension on its wall on request', async () => {
  const dimension = await saveDimension(async () => {
    await pressControl('radio', 'Red');
    await pressControl('switch', 'Follow wall');
  });

  expect(dimension).toMatchObject({ auto: true, color: '#DC2626' });
});

it('offers Follow wall in the info panel after the wall has moved', async () => {
  const editedPlan = unwrapPlan(updateDimension(plan, 'dimension-1', { offsetMm: drawnOffsetMm }));
  const position = { x: 5000, y: 0 };
  await selectTopDimension(
    unwrapPlan(moveCorner(editedPlan, { roomId: 'room-1', cornerIndex: 1, position })),
  );

  await pressButton('Follow wall');

  expect(screen.getByText('5.00 m · Follows its wall')).toBeOnTheScreen();
});

it('applies the color to the other dimensions, which remain auto', async () => {
  const services = await selectTopDimension();

  await pressButton('Edit dimension');
  await pressControl('radio', 'Red');
  await pressControl('switch', 'Apply to all dimensions');
  await pressButton('Save');

  const { dimensions } = await readSavedPlan(services);
  expect(dimensions[3]).toMatchObject({ color: '#DC2626', auto: true });
});
