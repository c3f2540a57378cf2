import { screen } from '@testing-library/react-native';
import { buildPlan, getRectangleCorners } from '@/dev/samples/buildPlan';
import { renderCanvas, tapPlan } from '@/test/support/canvasGestures';
import { selectRoom } from '@/test/support/editorActions';
import { pressButton, readSavedPlan, renderEditor } from '@/test/support/renderApp';
import { appendCapturedRooms, buildRectanglePlan } from '@/test/support/samplePlans';

async function renderAndTap(plan, ...positionsMm: [number, number][]) {
  const services = await renderCanvas(plan);
  for (const positionMm of positionsMm) await tapPlan(positionMm);
  return services;
}

describe('with no selection', () => {
  it('leads from an empty plan to the drawing tool', async () => {
    await renderEditor(buildPlan([]));

    await pressButton('Add a room');
    await pressButton(/^Draw/);

    expect(await screen.findByRole('tab', { name: 'Add Room', selected: true })).toBeOnTheScreen();
  });

  it('counts overlapping rooms once and reports the overlap', async () => {
    const outlines = [
      [0, 4000],
      [0, 2000],
      [2000, 2000],
    ].map(([leftMm, widthMm]) => getRectangleCorners(leftMm, 0, widthMm, 3000));

    await renderEditor(buildPlan(outlines.map((cornersMm) => ({ cornersMm }))));

    expect(screen.getByText('12.00 m² · 3 rooms')).toBeOnTheScreen();
    expect(screen.getByText('Rooms overlap by 12.00 m²')).toBeOnTheScreen();
  });
});

describe('with a room selected', () => {
  it('shows no area for an open chain', async () => {
    await renderEditor(buildRectanglePlan({ closed: false }));

    await selectRoom();

    expect(screen.getByText('Area — · Length 11.00 m')).toBeOnTheScreen();
  });

  it('shows the uncertainty of a camera-measured wall', async () => {
    await renderEditor(appendCapturedRooms(buildPlan([])));

    await selectRoom();

    expect(screen.getByRole('button', { name: /^Wall 1/ })).toHaveTextContent(/^4\.00 m±\d+ mm$/);
  });

  it('selects the copy after duplicating', async () => {
    await renderAndTap(buildRectanglePlan(), [1000, 1000]);

    await pressButton('Duplicate room');

    expect(screen.getByRole('heading', { name: 'Room 1 copy' })).toBeOnTheScreen();
  });

  it('mounts only the first chips of a 500-corner room', async () => {
    const cornersMm = Array.from({ length: 500 }, (_, index): [number, number] => [
      index * 100,
      index ** 2 / 10,
    ]);
    await renderEditor(buildPlan([{ cornersMm }]));

    await selectRoom();

    expect(screen.getAllByLabelText(/^Wall \d+,/).length).toBeLessThan(30);
  });
});

describe('with a corner selected', () => {
  it('deletes the corner', async () => {
    await renderAndTap(buildRectanglePlan(), [1000, 1000], [4000, 0]);

    await pressButton('Delete corner');

    expect(screen.getByText('6.00 m² · Perimeter 12.00 m')).toBeOnTheScreen();
  });
});

describe('with a wall selected', () => {
  it('shows its length', async () => {
    await renderAndTap(buildRectanglePlan(), [1000, 1000], [1000, 0]);

    expect(screen.getByText('4.00 m long')).toBeOnTheScreen();
  });

  it('splits the wall in the middle', async () => {
    await renderAndTap(buildRectanglePlan(), [1000, 1000], [1000, 0]);

    await pressButton('Split wall');

    expect(screen.getAllByRole('button', { name: /^Wall [12], 2.00 m/ })).toHaveLength(2);
  });
});

describe('with a door selected', () => {
  it.each([
    ['Swap hinge side', { swing: 'right', opensOutward: false }],
    ['Open outward', { swing: 'left', opensOutward: true }],
  ])('applies %s', async (label, expectedFields) => {
    const plan = buildRectanglePlan({
      openings: [{ kind: 'door', edgeIndex: 0, positionMm: 500 }],
    });
    const services = await renderAndTap(plan, [950, 0]);

    await pressButton(label);

    expect((await readSavedPlan(services)).openings).toMatchObject([expectedFields]);
  });
});

describe('on a tablet', () => {
  it('marks the selected room in the side panel', async () => {
    await renderEditor(buildRectanglePlan(), { width: 1180 });

    await pressButton(/^Room 1,/);

    expect(await screen.findByRole('button', { name: /^Room 1,.* selected$/ })).toBeOnTheScreen();
  });

  it('selects a room from the list in the side panel', async () => {
    await renderEditor(buildRectanglePlan(), { width: 1180 });

    await pressButton(/^Room 1,/);

    expect(await screen.findByRole('button', { name: 'Wall 4, 3.00 m' })).toBeOnTheScreen();
  });
});
