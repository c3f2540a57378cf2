import { screen } from '@testing-library/react-native';
import { buildPlan } from '@/dev/samples/buildPlan';
import { exportFile, renderExportSheet } from '@/test/support/exportActions';
import { addNotes, buildRoomPlan, buildTwoLevelPlan } from '@/test/support/exportSamples';
import { getProjectButtonName } from '@/test/support/getProjectButtonName';
import { readPdf } from '@/test/support/readPdf';
import {
  createAppServices,
  pressButton,
  pressControl,
  renderEditor,
  restartApp,
} from '@/test/support/renderApp';

async function savePageTexts(services) {
  return readPdf((await exportFile('Save to Files', services)).bytes).pages.map(
    (page) => page.texts,
  );
}

describe('format', () => {
  it.each([
    ['PDF', 'A B C.pdf', 'application/pdf'],
    ['EPS', 'A B C.eps', 'application/postscript'],
    ['DXF', 'A B C.dxf', 'image/vnd.dxf'],
    ['SVG', 'A B C.svg', 'image/svg+xml'],
  ])('saves %s under a valid name', async (format, fileName, mimeType) => {
    const services = await renderExportSheet(buildRoomPlan({ name: 'A/B: "C"' }));

    await pressControl('radio', format);

    expect(await exportFile('Save to Files', services)).toMatchObject({ fileName, mimeType });
  });

  it('is remembered after a restart', async () => {
    const services = await renderExportSheet(buildRoomPlan());
    await pressControl('radio', 'EPS');

    await restartApp(services);
    await pressButton(getProjectButtonName('Unit 4B'));
    await pressButton('Export');

    expect((await exportFile('Share', services)).fileName).toBe('Unit 4B.eps');
  });
});

describe('options', () => {
  it('exports on the selected paper', async () => {
    const services = await renderExportSheet(buildRoomPlan());

    await pressButton(/^Paper,/);
    await pressControl('radio', 'A3');
    await pressButton('Done');

    expect((await savePageTexts(services))[0]).toContain('1:50 on A3');
  });

  it('exports only the selected levels', async () => {
    const services = await renderExportSheet(buildTwoLevelPlan());

    await pressButton('Levels, All levels');
    await pressControl('switch', 'Ground floor');
    await pressButton('Done');

    expect(await savePageTexts(services)).toEqual([expect.arrayContaining(['Attic · 6.00 m²'])]);
  });

  it('adds the takeoff as a page', async () => {
    const services = await renderExportSheet(buildRoomPlan());

    await pressButton(/^Include,/);
    await pressControl('switch', 'Takeoff');
    await pressButton('Done');

    expect((await savePageTexts(services))[1]).toContain('Takeoff: Ground floor');
  });

  it('pages through the preview', async () => {
    await renderExportSheet(buildTwoLevelPlan());

    await pressButton('Next page');

    expect(screen.getByText('Page 2 of 2')).toBeOnTheScreen();
  });
});

describe('a plan that exceeds the page', () => {
  const plan = buildRoomPlan({}, 11_000, 3000);

  it('cannot be exported until the user responds to the warning', async () => {
    await renderExportSheet(plan);

    await screen.findByText('Plan exceeds page at this scale');

    expect(screen.getByRole('button', { name: 'Save to Files' })).toBeDisabled();
  });

  it.each([
    ['Use 1:100', ['1:100 on A4', 'Sheet 1 of 1']],
    ['Use landscape', ['1:50 on A4', 'Sheet 1 of 1']],
    ['Tile over 2 pages', ['1:50 on A4', 'Match line: continues on part A2']],
  ])('is exported after "%s"', async (buttonName, expectedTexts) => {
    const services = await renderExportSheet(plan);

    await pressButton(buttonName);

    expect((await savePageTexts(services))[0]).toEqual(expect.arrayContaining(expectedTexts));
  });
});

it('names the characters that no font has before export', async () => {
  await renderExportSheet(addNotes(buildRoomPlan(), [{ text: 'Leak 💧' }]));

  expect(await screen.findByText('These will appear as boxes: 💧')).toBeOnTheScreen();
});

it('offers a retry when a font fails to load', async () => {
  const services = createAppServices();
  services.loadFont.mockRejectedValueOnce(new Error('ENOSPC'));
  await renderExportSheet(buildRoomPlan(), { services });

  await pressButton('Try again');

  expect((await exportFile('Share', services)).fileName).toBe('Unit 4B.pdf');
});

it('offers no blank page for an empty project', async () => {
  await renderEditor(buildPlan([]));

  await pressButton('Export');

  expect(await screen.findByText('Nothing to export yet')).toBeOnTheScreen();
});
