/** Records each file that leaves the app, with its destination and contents. */
export function createFakeTransfer(cacheStore) {
  const sentFiles = [];
  let pickedBytes = null;

  async function recordFile(destination, { cachePath, mimeType }, details = {}) {
    const bytes = await cacheStore.readBytes(cachePath);
    sentFiles.push({
      destination,
      fileName: cachePath.split('/').at(-1),
      mimeType,
      bytes,
      ...details,
    });
  }

  return {
    sentFiles,
    setPickedFile(bytes) {
      pickedBytes = bytes;
    },
    saveToFiles: jest.fn((file) => recordFile('files', file).then(() => 'saved')),
    saveToPhotos: jest.fn((file) => recordFile('photos', file).then(() => 'saved')),
    shareFile: jest.fn((file) => recordFile('share', file)),
    printPdf: jest.fn((file, paper) =>
      recordFile('print', file, { paper }).then(() => ({ status: 'printed', paper })),
    ),
    canSendMail: jest.fn(async () => true),
    composeMail: jest.fn((subject, attachment) => recordFile('mail', attachment, { subject })),
    pickFile: jest.fn(async (cachePath) => {
      if (!pickedBytes) return 'cancelled';
      await cacheStore.writeFile(cachePath, pickedBytes);
      return 'picked';
    }),
  };
}
