import { useEffect, useState } from 'react';

export interface AsyncResult<Value> {
  status: 'loading' | 'ready' | 'failed';
  /** While loading, this is the previous value, so that its view does not flicker. */
  value: Value | null;
}

/** Calls loadValue on mount and whenever its identity changes, so it must be memoized. */
export function useAsyncResult<Value>(loadValue: () => Promise<Value>): AsyncResult<Value> {
  const [settled, setSettled] = useState<{ source: unknown; value: Value | null } | null>(null);

  useEffect(() => {
    let isCurrent = true;
    void loadValue()
      .catch(() => null)
      .then((value) => {
        if (isCurrent) setSettled({ source: loadValue, value });
      });
    return () => {
      isCurrent = false;
    };
  }, [loadValue]);

  const value = settled?.value ?? null;
  if (settled?.source !== loadValue) return { status: 'loading', value };
  return { status: value === null ? 'failed' : 'ready', value };
}
