export const FAULT_KINDS = ['crash', 'singleError', 'fullDisk'] as const;

const ALLOCATING_OPERATIONS = ['writeFile', 'appendBytes', 'copyFile', 'setItem'];

function getFirstHalf(contents) {
  return contents.slice(0, Math.floor(contents.length / 2));
}

/** The effect of each non-atomic operation when it stops halfway. */
const PARTIAL_OPERATIONS = {
  writeFile: (store, path, contents) => store.writeFile(path, getFirstHalf(contents)),
  appendBytes: (store, path, bytes) => store.appendBytes(path, getFirstHalf(bytes)),
  copyFile: async (store, sourcePath, destinationPath) =>
    store.writeFile(destinationPath, getFirstHalf(await store.readBytes(sourcePath))),
  async deleteEntry(store, path) {
    const childName = (await store.listDirectory(path)).at(-1);
    if (childName) await store.deleteEntry(`${path}/${childName}`);
  },
};

/**
 * Returns services whose stores start to fail at the operationIndex-th operation after startFault.
 * `crash` fails all later operations, `fullDisk` those that allocate, and `singleError` no others.
 */
export function injectStorageFault<Services>(services: Services) {
  let fault: { kind: string; operationIndex: number } | null = null;
  let operationCount = 0;

  function shouldFail(operationName) {
    if (!fault) return false;
    const operationIndex = operationCount++;
    if (fault.kind === 'singleError') return operationIndex === fault.operationIndex;
    const isAffected = fault.kind === 'crash' || ALLOCATING_OPERATIONS.includes(operationName);
    return isAffected && operationIndex >= fault.operationIndex;
  }

  function wrapStore(store) {
    const methods = Object.keys(store).map((name) => [
      name,
      async (...args) => {
        if (!shouldFail(name)) return store[name](...args);
        if (fault?.kind === 'fullDisk' || operationCount - 1 === fault?.operationIndex) {
          await PARTIAL_OPERATIONS[name]?.(store, ...args);
        }
        throw new Error(`${name} failed by injection`);
      },
    ]);
    return { ...Object.fromEntries(methods), getUri: store.getUri };
  }

  const stores = ['documentStore', 'cacheStore', 'keyValueStore'].map((name) => [
    name,
    wrapStore(services[name]),
  ]);
  return {
    services: { ...services, ...Object.fromEntries(stores) } as Services,
    startFault(kind: (typeof FAULT_KINDS)[number], operationIndex = 0) {
      fault = { kind, operationIndex };
      operationCount = 0;
    },
    stopFault() {
      fault = null;
    },
    getOperationCount: () => operationCount,
  };
}
