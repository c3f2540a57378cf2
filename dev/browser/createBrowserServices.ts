import './reactNativeWebShims';
import './canvasInput';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Asset } from 'expo-asset';
import { createMemoryFileStore } from '@/dev/fakes/createMemoryFileStore';
import { fakeSystemService } from '@/dev/fakes/fakeSystemService';
import { seedProject } from '@/dev/samples/seedProject';
import type { Plan } from '@/domain/plan/schema';
import type { FontId } from '@/domain/text/fontIds';
import { FONT_ASSET_IDS } from '@/services/fonts/fontAssetIds';
import type { Services } from '@/services/Services';
import { createRandomId } from '@/services/system/createRandomId';
import type { SystemService } from '@/services/system/SystemService';
import { browserPhotoService } from './browserPhotoService';
import { createBrowserFileStore } from './createBrowserFileStore';
import { createBrowserTransferService } from './createBrowserTransferService';

function getRegionCode(): string | null {
  return new Intl.Locale(navigator.language).region ?? null;
}

const browserSystemService: SystemService = {
  ...fakeSystemService,
  requestConfirmation: async ({ title, message }) => window.confirm(`${title}\n\n${message}`),
  getRegionCode,
  getMeasurementSystem: () => (getRegionCode() === 'US' ? 'us' : 'metric'),
  openUrl: async (url) => void window.open(url),
};

async function loadFont(fontId: FontId): Promise<Uint8Array> {
  const response = await fetch(Asset.fromModule(FONT_ASSET_IDS[fontId]).uri);
  return new Uint8Array(await response.arrayBuffer());
}

export async function createBrowserServices(): Promise<Omit<Services, 'ar' | 'cameraPermission'>> {
  const cacheStore = createMemoryFileStore();
  const documentStore = await createBrowserFileStore();
  // End-to-end tests call this to start from a stored project.
  Object.assign(window, { seedProject: (plan: Plan) => seedProject(documentStore, plan) });
  return {
    documentStore,
    cacheStore,
    keyValueStore: AsyncStorage,
    photos: browserPhotoService,
    system: browserSystemService,
    transfer: createBrowserTransferService(cacheStore),
    createId: createRandomId,
    loadFont,
  };
}
