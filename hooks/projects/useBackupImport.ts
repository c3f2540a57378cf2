import { useRef, useState } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import { formatCount } from '@/domain/units/formatCount';
import { useShowToast } from '@/hooks/useShowToast';
import { IMPORT_CACHE_PATH, importBackup } from '@/store/backupThunks';
import { useAppDispatch } from '@/store/hooks';

export type ImportState = { progress: number } | { error: unknown };

interface BackupImport {
  /** Null while there is nothing to show. */
  state: ImportState | null;
  /** Opens the file picker. Does nothing while another import runs. */
  startImport: () => void;
  /** Cancels the running import, or dismisses its error. */
  dismissImport: () => void;
}

export function useBackupImport(): BackupImport {
  const dispatch = useAppDispatch();
  const { transfer, system } = useServices();
  const showToast = useShowToast();
  const [state, setState] = useState<ImportState | null>(null);
  const abortControllerRef = useRef<AbortController | null>(null);

  async function pickAndImportFile(signal: AbortSignal): Promise<void> {
    function reportProgress(progress: number): void {
      if (signal.aborted) throw new Error('The import was aborted');
      setState({ progress });
    }

    // Progress is visible during picking, because that includes downloading a file from a drive.
    reportProgress(0);
    if ((await transfer.pickFile(IMPORT_CACHE_PATH)) === 'picked') {
      const projectCount = await dispatch(importBackup(reportProgress));
      showToast(`Imported ${formatCount(projectCount, 'project')}`);
    }
    setState(null);
  }

  function startImport(): void {
    if (abortControllerRef.current) return;
    abortControllerRef.current = new AbortController();
    const { signal } = abortControllerRef.current;
    const allowScreenSleep = system.keepScreenAwake();
    pickAndImportFile(signal)
      .catch((error: unknown) => setState(signal.aborted ? null : { error }))
      .finally(() => {
        abortControllerRef.current = null;
        allowScreenSleep();
      });
  }

  function dismissImport(): void {
    abortControllerRef.current?.abort();
    setState(null);
  }

  return { state, startImport, dismissImport };
}
