function areArgumentsEqual(a: unknown, b: unknown): boolean {
  if (a === b) return true;
  if (!Array.isArray(a) || !Array.isArray(b) || a.length !== b.length) return false;
  for (let index = 0; index < a.length; index++) {
    if (a[index] !== b[index] && !areArgumentsEqual(a[index], b[index])) return false;
  }
  return true;
}

/**
 * Caches the latest result of the pure function compute for each key, until that key is garbage
 * collected. The other arguments are compared by identity, and arrays by their elements.
 */
export function memoizeByIdentity<Key extends object, Arguments extends unknown[], Result>(
  compute: (key: Key, ...args: Arguments) => Result,
): (key: Key, ...args: Arguments) => Result {
  const entries = new WeakMap<Key, { args: Arguments; result: Result }>();
  return (key, ...args) => {
    const entry = entries.get(key);
    if (entry && areArgumentsEqual(entry.args, args)) return entry.result;
    const result = compute(key, ...args);
    entries.set(key, { args, result });
    return result;
  };
}
