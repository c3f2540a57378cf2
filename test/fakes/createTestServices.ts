import { createMemoryServices } from '@/dev/fakes/createMemoryServices';
import { readFontFile } from '@/dev/fakes/readFontFile';
import { createFakeTransfer } from './createFakeTransfer';

/** Every service without a view, so that tests in the `node` project can use it. */
export function createTestServices() {
  const services = createMemoryServices();
  const systemMocks = Object.entries(services.system).map(([name, method]) => [
    name,
    jest.fn(method),
  ]);
  return {
    ...services,
    system: Object.fromEntries(systemMocks),
    transfer: createFakeTransfer(services.cacheStore),
    loadFont: jest.fn(readFontFile),
  };
}
