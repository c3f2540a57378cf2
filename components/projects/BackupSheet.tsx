import type { ReactElement } from 'react';
import { ExportDestinations } from '@/components/export/ExportDestinations';
import { joinDetails } from '@/domain/text/joinDetails';
import { ListRow } from '@/components/ui/ListRow';
import { LoadingIndicator } from '@/components/ui/LoadingIndicator';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { formatCount } from '@/domain/units/formatCount';
import { usePreparedBackup } from '@/hooks/projects/usePreparedBackup';
import { BYTES_PER_MB } from '@/services/backup/backupFormat';
import type { PreparedBackup } from '@/services/backup/prepareBackup';
import { isReadable, type ProjectListEntry } from '@/services/projects/projectSummary';
import { getBackupErrorMessage } from './backupMessages';

interface BackupSheetProps {
  entries: ProjectListEntry[];
  onClose: () => void;
}

function describeBackup({ photoCount, byteCount }: PreparedBackup, projectCount: number): string {
  const size =
    byteCount < BYTES_PER_MB
      ? `${Math.ceil(byteCount / 1000)} kB`
      : `${(byteCount / BYTES_PER_MB).toFixed(1)} MB`;
  const photos = photoCount > 0 && formatCount(photoCount, 'photo');
  return joinDetails([formatCount(projectCount, 'project'), photos, size]);
}

export function BackupSheet({ entries, onClose }: BackupSheetProps): ReactElement {
  const projectIds = entries.filter(isReadable).map(({ id }) => id);
  const unreadableCount = entries.length - projectIds.length;
  const backup = usePreparedBackup(projectIds);
  return (
    <Sheet title="Back up" onClose={onClose}>
      {unreadableCount > 0 && (
        <Notice
          severity="warning"
          title={`${formatCount(unreadableCount, 'project')} can't be opened and won't be included`}
        />
      )}
      {backup === null && <LoadingIndicator label="Preparing backup" />}
      {backup !== null && 'error' in backup && (
        <Notice
          severity="error"
          title="Couldn't make this backup"
          message={
            getBackupErrorMessage(backup.error) ??
            "A project couldn't be read. Close this and try again."
          }
        />
      )}
      {backup !== null && 'file' in backup && (
        <>
          <ListRow
            title={backup.file.fileName}
            subtitle={describeBackup(backup, projectIds.length)}
            icon="archive"
            iconColor="green"
          />
          <ExportDestinations
            source={backup}
            createFile={({ file }) => file}
            mailSubject={backup.file.fileName}
          />
        </>
      )}
    </Sheet>
  );
}
