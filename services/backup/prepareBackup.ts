import { buf as computeCrc32 } from 'crc-32';
import { lightFormat } from 'date-fns/lightFormat';
import { strToU8, Zip, type ZipInputFile } from 'fflate';
import { createFileName } from '@/domain/export/createFileName';
import type { ByteSink, ExportFile } from '@/domain/export/exportFile';
import { sumValues } from '@/domain/geometry/scalar';
import { serializeProjectFile } from '@/domain/plan/projectFile';
import type { Plan } from '@/domain/plan/schema';
import { createPeriodicYield } from '@/services/async/createPeriodicYield';
import type { FileStore } from '@/services/files/FileStore';
import { getPhotoPath } from '@/services/projects/projectPaths';
import { getPhotoFileNames, removeMissingPhotos } from '@/services/projects/projectPhotos';
import {
  assertBackupSize,
  assertJsonSize,
  BACKUP_VERSION,
  getPhotoEntryName,
  getProjectEntryName,
  MANIFEST_ENTRY_NAME,
} from './backupFormat';
import { createProgressCounter } from './createProgressCounter';
import { STORED_METHOD } from './extractZipEntry';

export interface PreparedBackup {
  file: ExportFile;
  photoCount: number;
  /** The size of the contents, without the archive's headers. */
  byteCount: number;
}

interface BackupEntry {
  name: string;
  byteCount: number;
  readBytes(): Promise<Uint8Array>;
}

function createJsonEntry(name: string, text: string): BackupEntry {
  const bytes = strToU8(text);
  assertJsonSize(bytes.length);
  return { name, byteCount: bytes.length, readBytes: async () => bytes };
}

async function createPhotoEntries(
  fileStore: FileStore,
  plan: Plan,
  projectIndex: number,
): Promise<BackupEntry[]> {
  const entries = getPhotoFileNames(plan).map(async (fileName) => {
    const path = getPhotoPath(plan.project.id, fileName);
    return {
      name: getPhotoEntryName(projectIndex, fileName),
      byteCount: await fileStore.getByteCount(path),
      readBytes: () => fileStore.readBytes(path),
    };
  });
  return Promise.all(entries);
}

/**
 * Entries are stored: a JPEG does not compress, and deflating is slow without a JIT. fflate is
 * pinned to 0.8.3, because 7-Zip rejects the central directory that the Zip class of 0.8.4 writes.
 */
async function writeArchive(
  entries: BackupEntry[],
  sink: ByteSink,
  countProgress: (byteCount: number) => Promise<void>,
): Promise<void> {
  const chunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    chunks.push(chunk);
  });
  async function flushChunks(): Promise<void> {
    for (const chunk of chunks.splice(0)) await sink(chunk);
  }

  for (const entry of entries) {
    const bytes = (await entry.readBytes()) as Uint8Array<ArrayBuffer>;
    const file: ZipInputFile = {
      filename: entry.name,
      size: bytes.length,
      crc: computeCrc32(bytes),
      compression: STORED_METHOD,
    };
    zip.add(file);
    file.ondata?.(null, bytes, true);
    await flushChunks();
    await countProgress(entry.byteCount);
  }
  zip.end();
  await flushChunks();
}

/**
 * Reads the projects and checks the size limits. The returned file reads each photo only while it
 * writes that photo.
 */
export async function prepareBackup(
  fileStore: FileStore,
  projectIds: string[],
  readPlan: (projectId: string) => Promise<Plan>,
): Promise<PreparedBackup> {
  const manifest = { backupVersion: BACKUP_VERSION, projectCount: projectIds.length };
  const jsonEntries = [createJsonEntry(MANIFEST_ENTRY_NAME, JSON.stringify(manifest))];
  const photoEntries: BackupEntry[] = [];
  const yieldPeriodically = createPeriodicYield();
  let title = 'Cornerwise';
  for (const [projectIndex, projectId] of projectIds.entries()) {
    await yieldPeriodically();
    const plan = await removeMissingPhotos(fileStore, await readPlan(projectId));
    jsonEntries.push(
      createJsonEntry(getProjectEntryName(projectIndex), serializeProjectFile(plan)),
    );
    photoEntries.push(...(await createPhotoEntries(fileStore, plan, projectIndex)));
    if (projectIds.length === 1) title = plan.project.name;
  }

  const entries = [...jsonEntries, ...photoEntries];
  const byteCount = sumValues(entries.map((entry) => entry.byteCount));
  assertBackupSize(byteCount);
  const file: ExportFile = {
    fileName: createFileName(`${title} backup ${lightFormat(new Date(), 'yyyy-MM-dd')}`, 'zip'),
    mimeType: 'application/zip',
    writeContents: (sink, onProgress) =>
      writeArchive(entries, sink, createProgressCounter(byteCount, onProgress)),
  };
  return { file, photoCount: photoEntries.length, byteCount };
}
