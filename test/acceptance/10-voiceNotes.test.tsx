import { screen, within } from '@testing-library/react-native';
import { renderCanvas, tapPlan } from '@/test/support/canvasGestures';
import { exportFile } from '@/test/support/exportActions';
import { buildRoomPlan } from '@/test/support/exportSamples';
import { readPdf } from '@/test/support/readPdf';
import { pressButton, pressControl, typeText } from '@/test/support/renderApp';

/** Keyboard dictation reaches the app as an ordinary text change. */
async function dictateNote(text) {
  const services = await renderCanvas(buildRoomPlan());
  await pressControl('tab', 'Note');
  await tapPlan([2000, 700]);
  await pressButton('Dictate');
  await typeText('Note text', text);
  await pressButton('Save');
  return services;
}

it('shows a dictated note on the canvas', async () => {
  await dictateNote('Crack in plaster');

  expect(
    await within(await screen.findByTestId('plan-canvas')).findByText('Crack in plaster'),
  ).toBeOnTheScreen();
});

it('includes a dictated note in the PDF', async () => {
  const services = await dictateNote('Crack in plaster');

  await pressButton('Export');
  const { bytes } = await exportFile('Save to Files', services);

  expect(readPdf(bytes).pages[0].texts).toContain('Crack in plaster');
});
