import type { ByteSink, ProgressListener } from '@/domain/export/exportFile';
import { sumValues } from '@/domain/geometry/scalar';
import { parseProjectFile } from '@/domain/plan/projectFile';
import type { Plan } from '@/domain/plan/schema';
import { parseJson } from '@/domain/utils/parseJson';
import { createPeriodicYield } from '@/services/async/createPeriodicYield';
import { getPhotoFileNames } from '@/services/projects/projectPhotos';
import {
  assertBackupSize,
  assertJsonSize,
  BACKUP_VERSION,
  BackupError,
  getPhotoEntryName,
  getProjectEntryName,
  isBackupEntryName,
  MANIFEST_ENTRY_NAME,
  manifestSchema,
} from './backupFormat';
import { createProgressCounter } from './createProgressCounter';
import { extractZipEntry } from './extractZipEntry';
import { readZipDirectory, type ZipArchive, type ZipEntry } from './zipDirectory';

/** Small, because TextDecoder is a polyfill that blocks the thread for about 0.4 ms per kB. */
const DECODER_CHUNK_BYTE_COUNT = 32 * 1024;

const versionSchema = manifestSchema.pick({ backupVersion: true });

interface BackupProject {
  plan: Plan;
  /** Rejects with a BackupError when the photo is damaged. */
  extractPhoto(photoFileName: string, sink: ByteSink): Promise<void>;
}

/** Entry names are relative to the directory of the manifest. */
interface BackupReader {
  getEntry(name: string): ZipEntry;
  extractEntry(entry: ZipEntry, sink: ByteSink): Promise<void>;
}

async function readText(reader: BackupReader, name: string): Promise<string> {
  const entry = reader.getEntry(name);
  assertJsonSize(entry.byteCount);
  const decoder = new TextDecoder('utf-8', { fatal: true });
  function decodeChunk(bytes: Uint8Array): string {
    try {
      return decoder.decode(bytes, { stream: true });
    } catch {
      throw new BackupError('damaged', `entry ${name} is not UTF-8`);
    }
  }

  const yieldPeriodically = createPeriodicYield();
  let text = '';
  await reader.extractEntry(entry, async (bytes) => {
    for (let offset = 0; offset < bytes.length; offset += DECODER_CHUNK_BYTE_COUNT) {
      text += decodeChunk(bytes.subarray(offset, offset + DECODER_CHUNK_BYTE_COUNT));
      await yieldPeriodically();
    }
  });
  return text;
}

async function readProjectCount(reader: BackupReader): Promise<number> {
  const manifest = parseJson(await readText(reader, MANIFEST_ENTRY_NAME));
  const backupVersion = versionSchema.safeParse(manifest).data?.backupVersion;
  if (backupVersion !== undefined && backupVersion > BACKUP_VERSION) {
    throw new BackupError(
      'newerVersion',
      `backupVersion ${backupVersion} exceeds ${BACKUP_VERSION}`,
    );
  }
  const { data, error } = manifestSchema.safeParse(manifest);
  if (error) throw new BackupError('damaged', `manifest is invalid: ${error.message}`);
  return data.projectCount;
}

async function readProject(reader: BackupReader, projectIndex: number): Promise<BackupProject> {
  const name = getProjectEntryName(projectIndex);
  const result = parseProjectFile(await readText(reader, name));
  if ('error' in result) throw new BackupError(result.error, `entry ${name} is unreadable`);

  const getPhotoEntry = (fileName: string): ZipEntry =>
    reader.getEntry(getPhotoEntryName(projectIndex, fileName));
  // Reports a missing photo before any photo is extracted.
  getPhotoFileNames(result.plan).forEach(getPhotoEntry);
  return {
    plan: result.plan,
    extractPhoto: (fileName, sink) => reader.extractEntry(getPhotoEntry(fileName), sink),
  };
}

/**
 * Validates and returns the projects of every backup in archive, at any directory depth. Rejects
 * with a BackupError. onProgress covers both this call and the later extraction of the photos.
 */
export async function readBackup(
  archive: ZipArchive,
  onProgress: ProgressListener,
): Promise<BackupProject[]> {
  const entriesByName = await readZipDirectory(archive);
  const backupEntries = [...entriesByName.values()].filter(({ name }) => isBackupEntryName(name));
  const rootPrefixes = backupEntries
    .filter(({ name }) => name.endsWith(MANIFEST_ENTRY_NAME))
    .map(({ name }) => name.slice(0, -MANIFEST_ENTRY_NAME.length));
  if (rootPrefixes.length === 0)
    throw new BackupError('notBackup', `archive has no ${MANIFEST_ENTRY_NAME}`);

  // extractZipEntry stops at an entry's declared size, so this also limits the actual size.
  const byteCount = sumValues(backupEntries.map((entry) => entry.byteCount));
  assertBackupSize(byteCount);
  const countProgress = createProgressCounter(byteCount, onProgress);

  const projects: BackupProject[] = [];
  for (const rootPrefix of rootPrefixes) {
    const reader: BackupReader = {
      getEntry(name) {
        const entry = entriesByName.get(rootPrefix + name);
        if (!entry) throw new BackupError('incomplete', `entry ${name} is missing`);
        return entry;
      },
      extractEntry: (entry, sink) =>
        extractZipEntry(archive, entry, async (bytes) => {
          await sink(bytes);
          await countProgress(bytes.length);
        }),
    };
    const projectCount = await readProjectCount(reader);
    for (let projectIndex = 0; projectIndex < projectCount; projectIndex++) {
      projects.push(await readProject(reader, projectIndex));
    }
  }
  return projects;
}
