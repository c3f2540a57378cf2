import {
  BackupError,
  MAX_BACKUP_SIZE_MB,
  MAX_JSON_SIZE_MB,
  type BackupErrorReason,
} from '@/services/backup/backupFormat';
import { REJECTION_MESSAGES } from '@/store/errorMessages';

const BACKUP_MESSAGES: Record<BackupErrorReason, string> = {
  notBackup: "This file isn't a Cornerwise backup. Choose a zip file that was made with Back up.",
  damaged: 'The backup is damaged. Copy or download it again, or use another backup.',
  incomplete: 'A plan or a photo is missing from the backup. Use the original zip file.',
  newerVersion:
    'The backup was made by a newer version of Cornerwise. Update the app, then try again.',
  encrypted: 'The zip file has a password. Zip it again without one.',
  unsupportedCompression:
    "The zip file uses a compression method that Cornerwise can't read. Zip it again with Deflate, the standard one.",
  backupSizeLimit: `A backup can hold up to ${MAX_BACKUP_SIZE_MB} MB of plans and photos. Back up fewer projects or photos at a time.`,
  jsonSizeLimit: `A plan in a backup can be up to ${MAX_JSON_SIZE_MB} MB, not counting its photos.`,
  roomLimit: `${REJECTION_MESSAGES.roomLimit}.`,
  cornerLimit: `${REJECTION_MESSAGES.cornerLimit}.`,
  noteLimit: `${REJECTION_MESSAGES.noteLimit}.`,
  coordinateLimit: `${REJECTION_MESSAGES.coordinateLimit}.`,
};

/** Returns null for a failure of the device, such as a full disk. */
export function getBackupErrorMessage(error: unknown): string | null {
  return error instanceof BackupError ? BACKUP_MESSAGES[error.reason] : null;
}
