import { createSampleFlat } from '@/dev/samples/createSampleFlat';
import { readPdf } from '@/test/support/readPdf';
import { tapPlan } from './support/canvas';
import {
  expect,
  fillField,
  openEditor,
  openMenuItem,
  tapAndDownload,
  tapButton,
  tapControl,
  test,
} from './support/fixtures';

const DEFECTS = [
  { positionMm: [600, 700], text: 'Crack above the skirting' },
  { positionMm: [3500, 3200], text: 'Paint runs (two places)' },
  { positionMm: [600, 3300], text: 'Socket cover missing' },
  { positionMm: [700, 6500], text: 'Loose tile' },
  { positionMm: [3400, 4700], text: 'Door binds' },
];

async function recordDefect(page, { positionMm, text }) {
  await tapControl(page, 'tab', 'Note');
  await tapPlan(page, positionMm);
  await fillField(page, 'Note text', text);
  await tapControl(page, 'radio', 'Defect');
  await tapButton(page, 'Camera');
  await tapButton(page, 'Take photo');
  await tapButton(page, 'Save');
}

test('an inspector turns five defects with photos into a report PDF', async ({ page }) => {
  await openEditor(page, createSampleFlat());
  for (const defect of DEFECTS) await recordDefect(page, defect);

  await openMenuItem(page, 'Notes');
  await tapButton(page, 'Export notes');
  const { bytes } = await tapAndDownload(page, 'Save to Files');

  const [planPage, ...notePages] = readPdf(bytes).pages;
  expect(planPage.texts).toContain('Defect · Kitchen · Loose tile');
  expect(notePages.flatMap(({ texts }) => texts)).toEqual(
    expect.arrayContaining(DEFECTS.map(({ text }) => text)),
  );
  expect(notePages.reduce((sum, { imageCount }) => sum + imageCount, 0)).toBe(5);
});

test('a painter exports the takeoff of a three-room flat as CSV', async ({ page }) => {
  await openEditor(page, createSampleFlat());
  await openMenuItem(page, 'Takeoff');
  await tapButton(page, /^Wall paint/);
  await fillField(page, 'Coats of paint', '3');
  await tapButton(page, 'Save');

  await tapButton(page, 'Export takeoff');
  const { bytes } = await tapAndDownload(page, 'Save to Files');

  // Net wall area: 39.8 m × 2.4 m, less five door faces of 1.89 m² and three windows of 1.44 m².
  expect(bytes.toString()).toContain(
    ',Project total,,34.7,39.8,95.52,81.75,35.3,83.28,3,3,38.17,24.53',
  );
});
