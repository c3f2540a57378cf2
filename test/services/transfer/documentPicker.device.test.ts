import { keepLocalCopy, pick, saveDocuments } from '@react-native-documents/picker';
import { Directory, File } from 'expo-file-system';
import { pickDocument, saveDocument } from '@/services/transfer/documentPicker';

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error) => 'code' in error,
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
  saveDocuments: jest.fn(),
}));

function createPickerError(code: string) {
  return Object.assign(new Error(code), { code });
}

function writeTextFile(uri: string, text: string) {
  const file = new File(uri);
  file.create({ intermediates: true, overwrite: true });
  file.write(text);
}

describe('saveDocument', () => {
  const SOURCE_URI = 'file:///mock/cache/Unit%204B.pdf';
  const SAVED_DOCUMENT = { uri: 'content://documents/1', name: 'Unit 4B.pdf', error: null };

  beforeEach(() => jest.mocked(saveDocuments).mockResolvedValue([SAVED_DOCUMENT]));

  it('saves a copy under the decoded file name', async () => {
    expect(await saveDocument(SOURCE_URI, 'application/pdf')).toBe('saved');
    expect(saveDocuments).toHaveBeenLastCalledWith({
      sourceUris: [SOURCE_URI],
      fileName: 'Unit 4B.pdf',
      mimeType: 'application/pdf',
      copy: true,
    });
  });

  it('resolves on cancellation', async () => {
    jest.mocked(saveDocuments).mockRejectedValue(createPickerError('OPERATION_CANCELED'));

    expect(await saveDocument(SOURCE_URI, 'application/pdf')).toBe('cancelled');
  });

  it('rejects on any other picker error', async () => {
    jest.mocked(saveDocuments).mockRejectedValue(createPickerError('NULL_PRESENTER'));

    await expect(saveDocument(SOURCE_URI, 'application/pdf')).rejects.toThrow('NULL_PRESENTER');
  });

  it('rejects when the picker resolves with an error', async () => {
    jest.mocked(saveDocuments).mockResolvedValue([{ ...SAVED_DOCUMENT, error: 'No output' }]);

    await expect(saveDocument(SOURCE_URI, 'application/pdf')).rejects.toThrow('No output');
  });
});

describe('pickDocument', () => {
  const DESTINATION_URI = 'file:///mock/cache/imports/backup.zip';
  const sourceUri = 'content://documents/2';
  const localUri = 'file:///mock/cache/picker-copy/picked';

  beforeEach(() => {
    writeTextFile(localUri, 'new backup');
    jest.mocked(pick).mockResolvedValue([{ uri: sourceUri }] as never);
    jest.mocked(keepLocalCopy).mockResolvedValue([{ status: 'success', sourceUri, localUri }]);
  });

  it('moves the picked file into a new directory', async () => {
    const destinationUri = 'file:///mock/cache/new/backup.zip';

    expect(await pickDocument(destinationUri)).toBe('picked');
    expect(await new File(destinationUri).text()).toBe('new backup');
  });

  it('replaces an existing destination', async () => {
    writeTextFile(DESTINATION_URI, 'old backup');

    await pickDocument(DESTINATION_URI);

    expect(await new File(DESTINATION_URI).text()).toBe('new backup');
  });

  it("deletes the picker's temporary directory", async () => {
    await pickDocument(DESTINATION_URI);

    expect(new Directory('file:///mock/cache/picker-copy').exists).toBe(false);
  });

  it('resolves on cancellation', async () => {
    jest.mocked(pick).mockRejectedValue(createPickerError('OPERATION_CANCELED'));

    expect(await pickDocument(DESTINATION_URI)).toBe('cancelled');
  });

  it('rejects when the copy resolves with an error', async () => {
    const copyError = 'No input stream';
    jest.mocked(keepLocalCopy).mockResolvedValue([{ status: 'error', sourceUri, copyError }]);

    await expect(pickDocument(DESTINATION_URI)).rejects.toThrow('No input stream');
  });
});
