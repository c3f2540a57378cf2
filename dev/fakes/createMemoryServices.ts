import { createIdSequence } from '@/dev/samples/createIdSequence';
import type { StoreServices } from '@/store/createAppStore';
import { createMemoryFileStore } from './createMemoryFileStore';
import { createMemoryKeyValueStore } from './createMemoryKeyValueStore';
import { fakeSystemService } from './fakeSystemService';

/** The services that the store needs, for tests and benchmarks. */
export function createMemoryServices(): StoreServices {
  return {
    documentStore: createMemoryFileStore(),
    cacheStore: createMemoryFileStore(),
    keyValueStore: createMemoryKeyValueStore(),
    createId: createIdSequence('id'),
    system: fakeSystemService,
  };
}
