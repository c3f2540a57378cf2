import type { ProgressListener } from '@/domain/export/exportFile';
import { createPeriodicYield } from '@/services/async/createPeriodicYield';

/** The result counts processed bytes. Periodically, it yields and calls onProgress. */
export function createProgressCounter(
  totalByteCount: number,
  onProgress: ProgressListener,
): (byteCount: number) => Promise<void> {
  const yieldPeriodically = createPeriodicYield();
  let processedByteCount = 0;
  return async (byteCount) => {
    processedByteCount += byteCount;
    if (await yieldPeriodically()) onProgress(processedByteCount / totalByteCount);
  };
}
