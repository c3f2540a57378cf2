import { screen } from '@testing-library/react-native';
import { createSampleFlat } from '@/dev/samples/createSampleFlat';
import { getPhotoPath } from '@/services/projects/projectPaths';
import { PHOTO_BYTES } from '@/test/fakes/createFakePhotos';
import { renderCanvas, tapPlan } from '@/test/support/canvasGestures';
import {
  pressAndroidBack,
  pressButton,
  pressControl,
  readSavedPlan,
  restartApp,
  setAppState,
  typeText,
} from '@/test/support/renderApp';

async function startNote() {
  await pressControl('tab', 'Note');
  await tapPlan([1000, 5000]);
}

async function renderNewNote() {
  const services = await renderCanvas(createSampleFlat());
  await startNote();
  return services;
}

async function saveNoteText(text) {
  await typeText('Note text', text);
  await pressButton('Save');
}

async function readSavedPhoto(services) {
  const { notes } = await readSavedPlan(services);
  return services.documentStore.readBytes(getPhotoPath('project-1', notes[0].photoFileNames[0]));
}

it('saves every field of the form', async () => {
  const services = await renderNewNote();

  await pressControl('radio', 'Defect');
  await pressControl('radio', 'Numbered marker');
  await typeText('Assignee', 'Tiler ');
  await saveNoteText(' Cracked tile\n');

  expect((await readSavedPlan(services)).notes).toMatchObject([
    {
      noteNumber: 1,
      text: 'Cracked tile',
      category: 'defect',
      displayMode: 'marker',
      assignee: 'Tiler',
    },
  ]);
});

it('rejects a note with neither text nor a photo', async () => {
  await renderNewNote();

  await saveNoteText('  ');

  expect(screen.getByText('Add some text or a photo')).toBeOnTheScreen();
});

it('stays open on Back when the user declines to discard the text', async () => {
  const { system } = await renderNewNote();
  system.requestConfirmation.mockResolvedValue(false);
  await typeText('Note text', 'Cracked tile');

  await pressAndroidBack();

  expect(screen.getByRole('heading', { name: 'New note' })).toBeOnTheScreen();
});

it('does not reuse the number of an undone note', async () => {
  const services = await renderNewNote();
  await saveNoteText('First');
  await pressButton('Undo');

  await startNote();
  await saveNoteText('Second');

  expect((await readSavedPlan(services)).notes).toMatchObject([{ noteNumber: 2 }]);
});

it('attaches a photo from the camera', async () => {
  const services = await renderNewNote();

  await pressButton('Camera');
  await pressButton('Take photo');
  await pressButton('Save');

  expect(await readSavedPhoto(services)).toEqual(PHOTO_BYTES);
});

it('offers the system settings when camera access is denied', async () => {
  const { scriptedAr } = await renderNewNote();
  scriptedAr.setPermission('denied');

  await pressButton('Camera');

  expect(scriptedAr.getSettingsOpenCount()).toBe(1);
});

it('reports a photo that cannot be written', async () => {
  const { documentStore } = await renderNewNote();
  jest.spyOn(documentStore, 'writeFile').mockRejectedValue(new Error('ENOSPC'));

  await pressButton('Library');

  expect(await screen.findByText(/Couldn't add the photo/)).toBeOnTheScreen();
});

it('removes a photo from the viewer', async () => {
  await renderNewNote();
  await pressButton('Library');

  await pressButton('View photo 1');
  await pressButton('Remove photo');

  expect(screen.queryByRole('button', { name: 'View photo 1' })).toBeNull();
});

it('restores the photos when a deletion is undone', async () => {
  const services = await renderNewNote();
  await pressButton('Library');
  await pressButton('Save');
  await pressButton('Edit note');
  await pressButton('Delete note');
  expect((await readSavedPlan(services)).notes).toEqual([]);

  await pressButton('Undo');
  await restartApp(services);

  expect(await readSavedPhoto(services)).toEqual(PHOTO_BYTES);
});

describe('when the app leaves the foreground with the form open', () => {
  async function switchApps() {
    await setAppState('background');
    await setAppState('active');
  }

  it('keeps the typed text if the app is killed', async () => {
    const services = await renderNewNote();
    await typeText('Note text', 'Cracked tile');

    await restartApp(services);

    expect((await readSavedPlan(services)).notes).toMatchObject([{ text: 'Cracked tile' }]);
  });

  it('saves one note when the user returns and finishes it', async () => {
    const services = await renderNewNote();
    await typeText('Note text', 'Cracked');
    await switchApps();

    await saveNoteText('Cracked tile');

    expect((await readSavedPlan(services)).notes).toMatchObject([
      { noteNumber: 1, text: 'Cracked tile' },
    ]);
  });

  it('removes a new note that the user then discards', async () => {
    const services = await renderNewNote();
    await typeText('Note text', 'Cracked tile');
    await switchApps();

    await pressAndroidBack();

    expect((await readSavedPlan(services)).notes).toEqual([]);
  });

  it('restores an existing note whose changes the user then discards', async () => {
    const services = await renderNewNote();
    await saveNoteText('Cracked tile');
    await pressButton('Edit note');
    await typeText('Note text', 'Loose tile');
    await switchApps();

    await pressAndroidBack();

    expect((await readSavedPlan(services)).notes).toMatchObject([{ text: 'Cracked tile' }]);
  });
});
