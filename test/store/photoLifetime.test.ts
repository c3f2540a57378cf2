import { deleteElement } from '@/domain/plan/edits/deleteElement';
import { flushSaves } from '@/store/autosave';
import { editPlan, undoEdit } from '@/store/editThunks';
import { addPhoto, openProject } from '@/store/projectThunks';
import { buildNamedPlan, createRenameEdit, openFixtureProject } from '@/test/support/storage';

const JPEG_BYTES = Uint8Array.of(255, 216, 255, 217);

const deletePhotoNote = (plan) => deleteElement(plan, { kind: 'note', id: 'note-1' });

function createAttachEdit(photoFileName) {
  return (plan) => ({
    ...plan,
    notes: plan.notes.with(1, { ...plan.notes[1], photoFileNames: [photoFileName] }),
  });
}

async function setUpProject() {
  const { store, documentStore } = await openFixtureProject([buildNamedPlan('loft', 'Loft')]);
  return {
    store,
    documentStore,
    listPhotos: () => documentStore.listDirectory('projects/format-1/photos'),
    async editAndSave(edit) {
      store.dispatch(editPlan(edit));
      await store.dispatch(flushSaves());
    },
    async reopenProject() {
      await store.dispatch(openProject('loft'));
      await store.dispatch(openProject('format-1'));
    },
  };
}

beforeEach(() => jest.useFakeTimers());

describe('the lifetime of a photo file', () => {
  it('starts before addPhoto resolves', async () => {
    const { store, documentStore } = await setUpProject();

    const fileName = await store.dispatch(addPhoto(JPEG_BYTES));

    expect(await documentStore.readBytes(`projects/format-1/photos/${fileName}`)).toEqual(
      JPEG_BYTES,
    );
  });

  it('covers saves while only a note form refers to it', async () => {
    const { store, editAndSave, listPhotos } = await setUpProject();
    const fileName = await store.dispatch(addPhoto(JPEG_BYTES));

    for (const name of ['A', 'B', 'C']) await editAndSave(createRenameEdit(name));

    expect(await listPhotos()).toContain(fileName);
  });

  it('covers saves while only a redo step refers to it', async () => {
    const { store, editAndSave, listPhotos } = await setUpProject();
    const fileName = await store.dispatch(addPhoto(JPEG_BYTES));
    for (const edit of [createRenameEdit('A'), createRenameEdit('B'), createAttachEdit(fileName)])
      await editAndSave(edit);

    for (let undoCount = 0; undoCount < 3; undoCount++) {
      store.dispatch(undoEdit());
      await store.dispatch(flushSaves());
    }

    expect(await listPhotos()).toContain(fileName);
  });

  it('covers reopening while only an unsaved note refers to it', async () => {
    const { store, reopenProject, listPhotos } = await setUpProject();
    const fileName = await store.dispatch(addPhoto(JPEG_BYTES));
    store.dispatch(editPlan(createAttachEdit(fileName)));

    await reopenProject();

    expect(await listPhotos()).toContain(fileName);
  });

  it('covers reopening while only an older revision refers to it', async () => {
    const { editAndSave, reopenProject, listPhotos } = await setUpProject();
    await editAndSave(deletePhotoNote);

    await reopenProject();

    expect(await listPhotos()).toEqual(['photo-1.jpg', 'photo-2.jpg']);
  });

  it('ends on reopening when no revision refers to it any more', async () => {
    const { editAndSave, reopenProject, listPhotos } = await setUpProject();
    await editAndSave(deletePhotoNote);
    jest.advanceTimersByTime(60_000);
    await editAndSave(createRenameEdit('A'));

    await reopenProject();

    expect(await listPhotos()).toEqual([]);
  });

  it('ends on reopening when its note form was discarded', async () => {
    const { store, reopenProject, listPhotos } = await setUpProject();
    await store.dispatch(addPhoto(JPEG_BYTES));

    await reopenProject();

    expect(await listPhotos()).toEqual(['photo-1.jpg', 'photo-2.jpg']);
  });
});
