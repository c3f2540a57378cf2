import { useEffect, useRef, useState } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import type { ExportFile } from '@/domain/export/exportFile';
import { yieldToEventLoop } from '@/domain/utils/yieldToEventLoop';
import { useShowToast } from '@/hooks/useShowToast';
import { writeToExportCache } from '@/services/export/exportCache';
import type { OutgoingFile } from '@/services/transfer/TransferService';

/** Writes files to the cache store, in order. */
type FilesWriter = (files: ExportFile[]) => Promise<OutgoingFile[]>;

interface ExportTask {
  /** From 0 to 1 while a task runs, and otherwise null. */
  progress: number | null;
  /** Does nothing while another task runs. A rejection of task shows failureMessage. */
  runTask: (failureMessage: string, task: (writeFiles: FilesWriter) => Promise<void>) => void;
}

/** Unmounting aborts the writing, so no system dialog opens after the user has left. */
export function useExportTask(): ExportTask {
  const services = useServices();
  const showToast = useShowToast();
  const [progress, setProgress] = useState<number | null>(null);
  const abortControllerRef = useRef<AbortController | null>(null);

  useEffect(() => () => abortControllerRef.current?.abort(), []);

  async function writeFiles(files: ExportFile[], signal: AbortSignal): Promise<OutgoingFile[]> {
    const outgoingFiles: OutgoingFile[] = [];
    function reportProgress(fileFraction: number): void {
      if (signal.aborted) throw new Error('The export was aborted');
      setProgress((outgoingFiles.length + fileFraction) / files.length);
    }
    for (const file of files) {
      outgoingFiles.push(await writeToExportCache(file, services, reportProgress));
      reportProgress(0);
    }
    return outgoingFiles;
  }

  const runTask: ExportTask['runTask'] = (failureMessage, task) => {
    if (abortControllerRef.current) return;
    abortControllerRef.current = new AbortController();
    const { signal } = abortControllerRef.current;
    setProgress(0);
    yieldToEventLoop()
      .then(() => task((files) => writeFiles(files, signal)))
      .catch(() => {
        if (!signal.aborted) showToast(failureMessage);
      })
      .finally(() => {
        abortControllerRef.current = null;
        setProgress(null);
      });
  };

  return { progress, runTask };
}
