import { useState } from 'react';
import { useAsyncResult } from '@/hooks/useAsyncResult';
import type { PreparedBackup } from '@/services/backup/prepareBackup';
import { createBackup } from '@/store/backupThunks';
import { useAppDispatch } from '@/store/hooks';

/** Returns null while the projects are being read. projectIds is read on mount only. */
export function usePreparedBackup(
  projectIds: string[],
): PreparedBackup | { error: unknown } | null {
  const dispatch = useAppDispatch();
  const [loadBackup] = useState(
    () => () => dispatch(createBackup(projectIds)).catch((error: unknown) => ({ error })),
  );
  return useAsyncResult(loadBackup).value;
}
