import { readFontFile } from '@/dev/fakes/readFontFile';
import { appendNotes } from '@/dev/samples/buildPlan';
import { createSampleFlat } from '@/dev/samples/createSampleFlat';
import { layoutReport } from '@/domain/export/report/layoutReport';
import { EMPTY_NOTE_FILTER } from '@/domain/plan/notes/noteFilter';
import { getPageTexts } from '@/test/support/exportSamples';

async function layoutPages(notes, { filter, projectFields, loadPhoto } = {}) {
  const report = await layoutReport({
    plan: appendNotes(createSampleFlat(projectFields), notes),
    filter: { ...EMPTY_NOTE_FILTER, ...filter },
    grouping: 'room',
    date: new Date(2027, 0, 7),
    loadFont: readFontFile,
    getPhotoSource: () => ({ loadJpeg: loadPhoto }),
  });
  return report.pages;
}

function createPhotoNote(photoCount) {
  return { text: 'Crack', photoFileNames: Array(photoCount).fill('a.jpg') };
}

it('starts with the plan and its key notes', async () => {
  const [planPage] = await layoutPages([{ text: 'Crack', category: 'defect' }]);

  expect(getPageTexts(planPage)).toEqual(
    expect.arrayContaining(['Kitchen', 'Defect · Living room · Crack']),
  );
});

it('omits notes that the filter excludes from every page', async () => {
  const pages = await layoutPages([{ text: 'Crack' }, { text: 'Stain', status: 'done' }], {
    filter: { status: 'open' },
  });

  expect(pages.flatMap(getPageTexts).filter((text) => /Crack|Stain/.test(text))).toEqual([
    'General · Living room · Crack',
    'Crack',
  ]);
});

it('takes the next scale that fits when the plan exceeds the page', async () => {
  const [planPage] = await layoutPages([{ text: 'Crack' }], {
    projectFields: { scaleDenominator: 20 },
  });

  expect(getPageTexts(planPage)).toContain('1:50 on A4');
});

it('keeps each note on one page with its photo', async () => {
  const [, ...notePages] = await layoutPages(Array(7).fill(createPhotoNote(1)));

  const noteCounts = notePages.map(
    (page) => getPageTexts(page).filter((text) => text === 'Crack').length,
  );
  expect(notePages.length).toBeGreaterThan(1);
  expect(notePages.map((page) => page.images.length)).toEqual(noteCounts);
});

it('fits four short notes on a page, with their photos beside the text', async () => {
  const pages = await layoutPages(Array(12).fill(createPhotoNote(2)));

  expect(pages[2].images).toHaveLength(8);
});

it('places the photo below a text of 1000 characters', async () => {
  const note = { ...createPhotoNote(1), text: 'Damp wall '.repeat(100) };
  const [, { primitives, images }] = await layoutPages([note]);

  const lastLine = primitives.findLast((primitive) => primitive.text?.includes('wall'));
  expect(images[0].bounds.minY).toBeGreaterThan(lastLine.position.y);
});

it('aligns right-to-left text to the right', async () => {
  const [, { primitives }] = await layoutPages([{ text: 'סדק בקיר' }]);

  expect(primitives).toContainEqual(expect.objectContaining({ text: 'סדק בקיר', anchor: 'end' }));
});

it('continues a note that is taller than a page', async () => {
  const [, ...notePages] = await layoutPages([createPhotoNote(20)]);

  expect(notePages.flatMap((page) => page.images)).toHaveLength(20);
  expect(getPageTexts(notePages[1])).toContain('General · Open (continued)');
});

it('loads no photo during layout', async () => {
  const loadPhoto = jest.fn();

  await layoutPages([createPhotoNote(3)], { loadPhoto });

  expect(loadPhoto).not.toHaveBeenCalled();
});
