import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  saveDocuments,
} from '@react-native-documents/picker';
import { File } from 'expo-file-system';

/** The picker rejects on cancellation. Resolves with null instead, and rethrows other errors. */
async function catchCancellation<T>(request: Promise<T>): Promise<T | null> {
  try {
    return await request;
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return null;
    throw error;
  }
}

export async function saveDocument(uri: string, mimeType: string): Promise<'saved' | 'cancelled'> {
  const fileName = new File(uri).name;
  // Without `copy`, iOS moves the source file.
  const results = await catchCancellation(
    saveDocuments({ sourceUris: [uri], fileName, mimeType, copy: true }),
  );
  if (results === null) return 'cancelled';

  // Android resolves some failed writes with `error` set.
  const [{ error }] = results;
  if (error) throw new Error(`Saving fileName "${fileName}" failed: ${error}`);
  return 'saved';
}

/** Offers every file type: providers label a backup inconsistently, so its reader validates it. */
export async function pickDocument(destinationUri: string): Promise<'picked' | 'cancelled'> {
  const results = await catchCancellation(pick({ mode: 'import' }));
  if (results === null) return 'cancelled';

  const [copy] = await keepLocalCopy({
    files: [{ uri: results[0].uri, fileName: 'picked' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') throw new Error(`keepLocalCopy failed: ${copy.copyError}`);

  const localFile = new File(copy.localUri);
  const temporaryDirectory = localFile.parentDirectory;
  try {
    const destination = new File(destinationUri);
    destination.parentDirectory.create({ intermediates: true, idempotent: true });
    await localFile.move(destination, { overwrite: true });
    return 'picked';
  } finally {
    temporaryDirectory.delete();
  }
}
