import { createMemoryFileStore } from '@/dev/fakes/createMemoryFileStore';
import {
  deleteCaptureDraft,
  readCaptureDraft,
  writeCaptureDraft,
} from '@/services/capture/captureDrafts';

function writeDraft(fileStore, captureId) {
  const room = {
    observations: [],
    closingObservation: null,
    isClosed: false,
    openings: [],
    ceilingHeightMm: null,
  };
  return writeCaptureDraft(fileStore, 'project-1', {
    captureId,
    levelId: 'level-1',
    kind: 'interior',
    savedRoomCount: 0,
    room,
  });
}

async function readCaptureId(fileStore) {
  return (await readCaptureDraft(fileStore, 'project-1'))?.captureId ?? null;
}

async function createStoreWithDraft() {
  const fileStore = createMemoryFileStore();
  await writeDraft(fileStore, 'old');
  return fileStore;
}

it.each([
  [1, 'old'],
  [2, 'new'],
])('reads a whole draft after write %i is interrupted', async (failingWriteNumber, expectedId) => {
  const fileStore = await createStoreWithDraft();
  const { writeFile } = fileStore;
  let writeCount = 0;
  fileStore.writeFile = async (path, text) => {
    if (++writeCount !== failingWriteNumber) return writeFile(path, text);
    await writeFile(path, text.slice(0, 20));
    throw new Error('disk full');
  };

  await expect(writeDraft(fileStore, 'new')).rejects.toThrow('disk full');

  expect(await readCaptureId(fileStore)).toBe(expectedId);
});

it.each([
  [true, null],
  [false, 'old'],
])('after a deletion with canDelete %s, reads %s', async (canDelete, expectedId) => {
  const fileStore = await createStoreWithDraft();

  await deleteCaptureDraft(fileStore, 'project-1', Promise.resolve(canDelete));

  expect(await readCaptureId(fileStore)).toBe(expectedId);
});

it('keeps a draft that is written while an earlier deletion is waiting', async () => {
  const fileStore = await createStoreWithDraft();
  const canDelete = new Promise<boolean>((resolve) => setTimeout(() => resolve(true)));

  await Promise.all([
    deleteCaptureDraft(fileStore, 'project-1', canDelete),
    writeDraft(fileStore, 'new'),
  ]);

  expect(await readCaptureId(fileStore)).toBe('new');
});
