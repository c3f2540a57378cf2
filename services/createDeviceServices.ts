import AsyncStorage from '@react-native-async-storage/async-storage';
import { Paths } from 'expo-file-system';
import { deviceArService } from './ar/deviceArService';
import { createDeviceCameraPermission } from './camera/createDeviceCameraPermission';
import { createDeviceFileStore } from './files/createDeviceFileStore';
import { loadBundledFont } from './fonts/loadBundledFont';
import { devicePhotoService } from './photos/devicePhotoService';
import type { Services } from './Services';
import { createDeviceSystemService } from './system/createDeviceSystemService';
import { createRandomId } from './system/createRandomId';
import { createDeviceTransferService } from './transfer/createDeviceTransferService';

export function createDeviceServices(): Services {
  const cacheStore = createDeviceFileStore(Paths.cache);
  return {
    ar: deviceArService,
    cameraPermission: createDeviceCameraPermission(),
    documentStore: createDeviceFileStore(Paths.document),
    cacheStore,
    keyValueStore: AsyncStorage,
    photos: devicePhotoService,
    system: createDeviceSystemService(),
    transfer: createDeviceTransferService(cacheStore),
    createId: createRandomId,
    loadFont: loadBundledFont,
  };
}
