import { screen, waitFor } from '@testing-library/react-native';
import { appendNotes } from '@/dev/samples/buildPlan';
import { createSampleFlat } from '@/dev/samples/createSampleFlat';
import { openMenuItem } from '@/test/support/editorActions';
import { pressButton, pressControl, readSavedPlan, renderEditor } from '@/test/support/renderApp';

const NOTES = [
  {
    text: '=Crack',
    category: 'defect',
    assignee: 'Zoë',
    createdAt: new Date(2027, 0, 7).toISOString(),
  },
  {
    text: 'Loose socket',
    category: 'safety',
    position: { x: 1000, y: 5000 },
    createdAt: new Date(2027, 0, 8).toISOString(),
  },
];

async function renderNotes(notes = NOTES) {
  const services = await renderEditor(appendNotes(createSampleFlat(), notes));
  await openMenuItem('Notes');
  return services;
}

async function selectFilter(title, label) {
  await pressButton(`${title}, All`);
  await pressControl('radio', label);
}

it('selects the Note tool from the empty state', async () => {
  await renderNotes([]);

  await pressButton('Add a note');

  expect(await screen.findByRole('tab', { name: 'Note' })).toBeSelected();
});

it('lists only the notes that match the filter', async () => {
  await renderNotes();

  await selectFilter('Category', 'Safety');

  expect(screen.getByRole('button', { name: /^Note \d,/ })).toHaveTextContent(/Loose socket/);
});

it('offers to clear a filter that matches nothing', async () => {
  await renderNotes();
  await selectFilter('Status', 'Done');

  await pressButton('Clear filters');

  expect(screen.getAllByRole('checkbox')).toHaveLength(2);
});

it('groups by day', async () => {
  await renderNotes();

  await pressControl('radio', 'By day');

  expect(screen.getByRole('heading', { name: 'Friday 8 January 2027' })).toBeOnTheScreen();
});

it('marks a note done in one tap', async () => {
  const services = await renderNotes();

  await pressControl('checkbox', 'Note 2 done');

  expect((await readSavedPlan(services)).notes.map((note) => note.status)).toEqual([
    'open',
    'done',
  ]);
});

it('selects a tapped note on the plan', async () => {
  await renderNotes();

  await pressButton(/^Note 2,/);
  await pressButton('Edit note');

  expect(await screen.findByRole('heading', { name: 'Note 2' })).toBeOnTheScreen();
});

it('keeps the filter after a note is viewed on the plan', async () => {
  await renderNotes();
  await selectFilter('Category', 'Safety');
  await pressButton(/^Note 2,/);

  await openMenuItem('Notes');

  expect(screen.getAllByRole('checkbox', { name: /^Note/ })).toHaveLength(1);
});

it('still names a filtered assignee who no longer has a note', async () => {
  await renderNotes();
  await selectFilter('Assignee', 'Zoë');
  await pressButton(/^Note 1,/);
  await pressButton('Edit note');
  await pressButton('Delete note');

  await openMenuItem('Notes');

  expect(screen.getByRole('button', { name: 'Assignee, Zoë' })).toBeOnTheScreen();
});

it('names the notes whose photos are missing before the report is exported', async () => {
  await renderNotes([NOTES[0], { photoFileNames: ['lost.jpg'] }]);

  await pressButton('Export notes');

  expect(await screen.findByText('The report leaves them out of these notes: 2')).toBeOnTheScreen();
});

it('exports the filtered list as CSV', async () => {
  const { transfer } = await renderNotes();
  await selectFilter('Assignee', 'Zoë');

  await pressButton('Export notes');
  await pressControl('radio', 'CSV table');
  await pressButton('Save to Files');

  await waitFor(() => expect(transfer.sentFiles).toHaveLength(1));
  expect(Buffer.from(transfer.sentFiles[0].bytes).toString()).toBe(
    '\ufeffNumber,Category,Status,Note,Assignee,Level,Room,Date,Photos\r\n' +
      "1,Defect,Open,'=Crack,Zoë,Ground floor,Living room,2027-01-07,0\r\n",
  );
});
