import { fireEvent, screen } from '@testing-library/react-native';
import { buildPlan, getRectangleCorners } from '@/dev/samples/buildPlan';
import { updateProject } from '@/domain/plan/edits/updateProject';
import { expandRoom, selectRoom } from '@/test/support/editorActions';
import {
  pressButton,
  pressControl,
  readSavedPlan,
  renderEditor,
  typeText,
} from '@/test/support/renderApp';
import { appendCapturedRooms, buildRectanglePlan } from '@/test/support/samplePlans';

async function openFirstWall(plan, openRoom = selectRoom) {
  const services = await renderEditor(plan);
  await openRoom();
  await pressButton(/^Wall 1/);
  return services;
}

async function submitLength(text) {
  await typeText('Length', text);
  await pressButton('Set length');
}

describe('in a hand-drawn room', () => {
  it('shows the interpretation while the user types', async () => {
    await openFirstWall(buildRectanglePlan());

    await typeText('Length', '3m 50cm');

    expect(screen.getByText('= 3.500 m')).toBeOnTheScreen();
  });

  it('names the cause of an error and blocks saving', async () => {
    await openFirstWall(buildRectanglePlan());

    await typeText('Length', '-3');

    expect(screen.getByText(/^A length can't be negative/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Set length' })).toBeDisabled();
  });

  it('resizes the room and marks the wall as measured', async () => {
    await openFirstWall(buildRectanglePlan());

    await submitLength('4200');

    expect(await screen.findByText('12.60 m² · Perimeter 14.40 m')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Wall 1, 4.20 m, measured' })).toBeOnTheScreen();
  });

  it('stores 5105 mm despite the 100 mm snap grid', async () => {
    const services = await openFirstWall(buildRectanglePlan());

    await submitLength('5105');

    const { corners } = (await readSavedPlan(services)).rooms[0];
    expect(corners[1].x - corners[0].x).toBeCloseTo(5105, 3);
  });

  it('keeps the stored 4000 mm when a rounded field is submitted without typing', async () => {
    const plan = updateProject(buildRectanglePlan(), { units: 'imperial' });
    const services = await openFirstWall(plan);

    await fireEvent(screen.getByDisplayValue(`13' 1 1/2"`), 'submitEditing');

    expect((await readSavedPlan(services)).rooms).toEqual(plan.rooms);
  });

  it('stays open with a message when no polygon has the measured lengths', async () => {
    const measuredLengths = [3000, 4000, 3000].map((lengthMm, index) => ({
      edgeIndex: index + 1,
      lengthMm,
    }));
    await openFirstWall(buildRectanglePlan({ measuredLengths }));

    await submitLength('11');

    expect(
      await screen.findByText("That length doesn't fit with the other measured walls"),
    ).toBeOnTheScreen();
    expect(screen.getByText('= 11.000 m')).toBeOnTheScreen();
  });

  it('shows the length without the rounding of the project', async () => {
    await openFirstWall(buildRectanglePlan({ cornersMm: getRectangleCorners(0, 0, 5105, 3000) }));

    expect(screen.getByDisplayValue('5.105 m')).toBeOnTheScreen();
  });

  it('shows that a bare number is inches in an imperial project', async () => {
    await openFirstWall(updateProject(buildRectanglePlan(), { units: 'imperial' }));

    await typeText('Length', '13');

    expect(screen.getByText(`= 1' 1"`)).toBeOnTheScreen();
  });

  it('locks a wall at its stored length, not at the displayed one', async () => {
    const services = await openFirstWall(
      updateProject(buildRectanglePlan(), { units: 'imperial' }),
    );

    await pressButton('Lock as is');

    expect((await readSavedPlan(services)).rooms[0].measuredLengths).toEqual([
      { edgeIndex: 0, lengthMm: 4000 },
    ]);
  });

  it('unlocks a measured wall', async () => {
    await openFirstWall(
      buildRectanglePlan({ measuredLengths: [{ edgeIndex: 0, lengthMm: 4000 }] }),
    );

    await pressButton('Unlock');

    expect(screen.getByRole('button', { name: 'Wall 1, 4.00 m' })).toBeOnTheScreen();
  });

  it('keeps the typed text when the user declines to discard it', async () => {
    const services = await openFirstWall(buildRectanglePlan());
    services.system.requestConfirmation.mockResolvedValue(false);

    await typeText('Length', '4.2');
    await pressButton('Close');

    expect(screen.getByText('= 4.200 m')).toBeOnTheScreen();
  });
});

describe('in a captured room', () => {
  const plan = appendCapturedRooms(buildPlan([]));

  it('changes nothing when a length more than 10% from the captured one is not confirmed', async () => {
    const services = await openFirstWall(plan);
    services.system.requestConfirmation.mockResolvedValue(false);

    await submitLength('4.5');

    expect((await readSavedPlan(services)).rooms[0].measuredLengths).toEqual([]);
  });

  it('applies a confirmed large difference to its own room only', async () => {
    const services = await openFirstWall(plan);

    await submitLength('4.5');

    expect((await readSavedPlan(services)).rooms).toMatchObject([
      { measuredLengths: [{ edgeIndex: 0, lengthMm: 4500 }] },
      { perimeterMm: expect.closeTo(10_000) },
    ]);
  });

  it('enlarges the other room of the capture', async () => {
    const services = await openFirstWall(plan);

    await submitLength('4.12');

    expect((await readSavedPlan(services)).rooms[1].perimeterMm).toBeGreaterThan(10_100);
  });

  it('leaves the other room unchanged when the correction is switched off', async () => {
    const services = await openFirstWall(plan);

    await pressControl('switch', 'Correct 1 other room too');
    await submitLength('4.12');

    expect((await readSavedPlan(services)).rooms[1].perimeterMm).toBeCloseTo(10_000);
  });

  it('locks a wall without changing the area', async () => {
    await openFirstWall(plan);

    await pressButton('Lock as is');

    expect(screen.getByRole('button', { name: 'Wall 1, 4.00 m, measured' })).toBeOnTheScreen();
    expect(screen.getByText('12.00 m² · Perimeter 14.00 m')).toBeOnTheScreen();
  });

  it('undoes the length and the correction in one step', async () => {
    await openFirstWall(plan, expandRoom);
    await submitLength('4.12');

    await pressButton('Undo');

    expect(screen.getByText('12.00 m² · Perimeter 14.00 m')).toBeOnTheScreen();
    expect(screen.getByText('6.00 m² · Perimeter 10.00 m')).toBeOnTheScreen();
  });
});
