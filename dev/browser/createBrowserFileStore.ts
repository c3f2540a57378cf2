import { get, set } from 'idb-keyval';
import { createMemoryFileStore, type MemoryDirectory } from '@/dev/fakes/createMemoryFileStore';
import type { FileStore } from '@/services/files/FileStore';

const DATABASE_KEY = 'documents';

/** An in-memory tree that is written to IndexedDB after each change, so it survives a reload. */
export async function createBrowserFileStore(): Promise<FileStore> {
  const root = (await get<MemoryDirectory>(DATABASE_KEY)) ?? new Map();
  const memoryStore = createMemoryFileStore(root);
  const objectUrls = new Map<string, string>();

  function addPersistence<Args extends unknown[]>(
    runOperation: (...args: Args) => Promise<void>,
  ): (...args: Args) => Promise<void> {
    return async (...args) => {
      await runOperation(...args);
      await set(DATABASE_KEY, root);
    };
  }

  function createObjectUrl(path: string): string {
    try {
      return URL.createObjectURL(new Blob([memoryStore.readBytesSync(path).slice()]));
    } catch {
      // As on a device, a missing file has a URI that fails to load.
      return 'data:,';
    }
  }

  return {
    ...memoryStore,
    writeFile: addPersistence(memoryStore.writeFile),
    appendBytes: addPersistence(memoryStore.appendBytes),
    copyFile: addPersistence(memoryStore.copyFile),
    moveEntry: addPersistence(memoryStore.moveEntry),
    deleteEntry: addPersistence(memoryStore.deleteEntry),
    getUri(path) {
      const url = objectUrls.get(path) ?? createObjectUrl(path);
      objectUrls.set(path, url);
      return url;
    },
  };
}
