import { ignoreFailure } from './ignoreFailure';

type KeyedQueue = <Result>(key: string, operation: () => Promise<Result>) => Promise<Result>;

/** The result runs each operation after all earlier ones with the same key have settled. */
export function createKeyedQueue(): KeyedQueue {
  const tails = new Map<string, Promise<void>>();
  return (key, operation) => {
    const result = Promise.resolve(tails.get(key)).then(operation);
    tails.set(key, ignoreFailure(result));
    return result;
  };
}
