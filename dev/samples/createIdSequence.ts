import type { IdFactory } from '@/domain/plan/edit';

/** Returns a deterministic IdFactory that yields `<prefix>-1`, `<prefix>-2` and so on. */
export function createIdSequence(prefix: string): IdFactory {
  let idCount = 0;
  return () => `${prefix}-${++idCount}`;
}
