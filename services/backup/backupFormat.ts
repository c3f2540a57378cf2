import { z } from 'zod';
import type { UnreadableReason } from '@/domain/plan/projectFile';

export const BYTES_PER_MB = 1_000_000;
export const MAX_BACKUP_SIZE_MB = 500;
/** Unlike a photo, a JSON entry has to be in memory as a whole. */
export const MAX_JSON_SIZE_MB = 50;

export const BACKUP_VERSION = 1;
export const MANIFEST_ENTRY_NAME = 'cornerwise-backup.json';
export const manifestSchema = z.object({
  backupVersion: z.int().positive(),
  projectCount: z.int().positive(),
});

export type BackupErrorReason =
  | UnreadableReason
  | 'notBackup'
  | 'incomplete'
  | 'encrypted'
  | 'unsupportedCompression'
  | 'backupSizeLimit'
  | 'jsonSizeLimit';

export class BackupError extends Error {
  constructor(
    readonly reason: BackupErrorReason,
    message: string,
  ) {
    super(message);
  }
}

/** Entry names are ASCII, because archivers disagree about the encoding of other characters. */
export function getProjectEntryName(projectIndex: number): string {
  return `project-${projectIndex + 1}/project.json`;
}

export function getPhotoEntryName(projectIndex: number, photoFileName: string): string {
  return `project-${projectIndex + 1}/photos/${photoFileName}`;
}

/** True for a manifest, a project file or a photo, below any directory. */
export function isBackupEntryName(name: string): boolean {
  return (
    name.split('/').at(-1) === MANIFEST_ENTRY_NAME ||
    /(^|\/)project-\d+\/(project\.json|photos\/[\w-]+\.jpg)$/.test(name)
  );
}

export function assertBackupSize(byteCount: number): void {
  if (byteCount <= MAX_BACKUP_SIZE_MB * BYTES_PER_MB) return;
  throw new BackupError(
    'backupSizeLimit',
    `byteCount ${byteCount} exceeds ${MAX_BACKUP_SIZE_MB} MB`,
  );
}

export function assertJsonSize(byteCount: number): void {
  if (byteCount <= MAX_JSON_SIZE_MB * BYTES_PER_MB) return;
  throw new BackupError('jsonSizeLimit', `byteCount ${byteCount} exceeds ${MAX_JSON_SIZE_MB} MB`);
}
