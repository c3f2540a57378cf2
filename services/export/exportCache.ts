import type { ExportFile, ProgressListener } from '@/domain/export/exportFile';
import type { FileStore } from '@/services/files/FileStore';
import type { Services } from '@/services/Services';
import type { OutgoingFile } from '@/services/transfer/TransferService';

const EXPORT_DIRECTORY = 'exports';
/** How long a print service, mail app or cloud drive may still read a file after receiving it. */
const TRANSFER_GRACE_PERIOD_MS = 15 * 60_000;

/** Each file gets its own directory, because another app may still be reading an earlier one. */
export async function writeToExportCache(
  file: ExportFile,
  { cacheStore, createId }: Pick<Services, 'cacheStore' | 'createId'>,
  onProgress: ProgressListener,
): Promise<OutgoingFile> {
  const directory = `${EXPORT_DIRECTORY}/${Date.now()}-${createId()}`;
  const cachePath = `${directory}/${file.fileName}`;
  try {
    await file.writeContents((bytes) => cacheStore.appendBytes(cachePath, bytes), onProgress);
  } catch (error) {
    await cacheStore.deleteEntry(directory);
    throw error;
  }
  return { cachePath, mimeType: file.mimeType };
}

/** Call only at launch: the print service and mail apps read a file after its transfer resolves. */
export function clearExportCache(cacheStore: FileStore): Promise<void> {
  return cacheStore.deleteEntry(EXPORT_DIRECTORY);
}

/** Retains recent files: a backup that is still being uploaded may be a project's only copy. */
export async function deleteExpiredExports(cacheStore: FileStore): Promise<void> {
  for (const directoryName of await cacheStore.listDirectory(EXPORT_DIRECTORY)) {
    const ageMs = Date.now() - parseInt(directoryName, 10);
    if (ageMs >= TRANSFER_GRACE_PERIOD_MS) {
      await cacheStore.deleteEntry(`${EXPORT_DIRECTORY}/${directoryName}`);
    }
  }
}
