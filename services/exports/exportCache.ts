import type { ExportFile, ProgressListener } from '@/domain/export/exportFile';
import type { FileStore } from '../files/FileStore';
import type { Services } from '../Services';
import type { OutgoingFile } from '../transfer/TransferService';

const EXPORT_DIRECTORY = 'exports';

/** Each file gets its own directory, because another app may still be reading an earlier one. */
export async function writeToExportCache(
  file: ExportFile,
  { cacheStore, createId }: Pick<Services, 'cacheStore' | 'createId'>,
  onProgress: ProgressListener,
): Promise<OutgoingFile> {
  const directory = `${EXPORT_DIRECTORY}/${createId()}`;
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
