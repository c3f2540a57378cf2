import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { ExportDestinations } from '@/components/export/ExportDestinations';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { useAppTheme } from '@/contexts/ThemeContext';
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
  const photoParts = photoCount > 0 ? [formatCount(photoCount, 'photo')] : [];
  return [formatCount(projectCount, 'project'), ...photoParts, size].join(' · ');
}

export function BackupSheet({ entries, onClose }: BackupSheetProps): ReactElement {
  const { colors } = useAppTheme();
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
      {backup === null && (
        <ActivityIndicator aria-label="Preparing backup" size="large" color={colors.brand} />
      )}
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
          <ExportDestinations createFile={() => backup.file} mailSubject={backup.file.fileName} />
        </>
      )}
    </Sheet>
  );
}
