import { yieldToEventLoop } from '@/domain/utils/yieldToEventLoop';

const TIME_SLICE_MS = 50;

/**
 * Most file operations are synchronous on a device, so awaiting them processes no touches. The
 * result yields once for each TIME_SLICE_MS of work, and resolves with true when it did.
 */
export function createPeriodicYield(): () => Promise<boolean> {
  let sliceStartMs = performance.now();
  return async () => {
    if (performance.now() - sliceStartMs < TIME_SLICE_MS) return false;
    await yieldToEventLoop();
    sliceStartMs = performance.now();
    return true;
  };
}
