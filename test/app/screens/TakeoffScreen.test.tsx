import { screen } from '@testing-library/react-native';
import { buildPlan, getRectangleCorners } from '@/dev/samples/buildPlan';
import { openMenuItem } from '@/test/support/editorActions';
import { pressButton, readSavedPlan, renderEditor, typeText } from '@/test/support/renderApp';

const ROOM = { cornersMm: getRectangleCorners(0, 0, 4000, 3000) };

async function renderTakeoff(rooms = [ROOM], projectFields = {}) {
  const services = await renderEditor(buildPlan(rooms, projectFields));
  await openMenuItem('Takeoff');
  return services;
}

it('shows the empty state for a plan without rooms', async () => {
  await renderTakeoff([]);

  expect(screen.getByText('Nothing to count yet')).toBeOnTheScreen();
});

it('recomputes the flooring from a typed waste percentage', async () => {
  await renderTakeoff();

  await pressButton('Flooring · 13.20 m², 10% waste');
  await typeText('Flooring waste (%)', '7,5');
  await pressButton('Save');

  expect(screen.getByRole('button', { name: 'Flooring · 12.90 m², 7.5% waste' })).toBeOnTheScreen();
});

it('stores an imperial paint coverage in m² per litre', async () => {
  const services = await renderTakeoff([ROOM], { units: 'imperial' });

  await pressButton(/^Wall paint/);
  await typeText('Paint coverage', '350');
  await pressButton('Save');

  const { takeoffSettings } = (await readSavedPlan(services)).project;
  expect(takeoffSettings.paintCoverageM2PerLitre).toBeCloseTo(8.59);
});

it('warns when rooms overlap', async () => {
  await renderTakeoff([ROOM, { cornersMm: getRectangleCorners(0, 0, 2000, 3000) }]);

  expect(screen.getByText('Rooms overlap by 6.00 m²')).toBeOnTheScreen();
});

it('shows no warning for an overlap that rounds to 0.00 m²', async () => {
  await renderTakeoff([ROOM, { cornersMm: getRectangleCorners(3940, 2940, 2000, 2000) }]);

  expect(screen.queryByText(/^Rooms overlap/)).toBeNull();
});

it("writes the CSV with the device's decimal separator", async () => {
  const { system, transfer } = await renderTakeoff();
  system.getDecimalSeparator.mockReturnValue(',');

  await pressButton('Export takeoff');
  await pressButton('Save to Files');

  await screen.findByText('File saved');
  expect(Buffer.from(transfer.sentFiles[0].bytes).toString()).toContain('Room 1;2,4;12;14;33,6');
});
