import type { IdFactory } from '@/domain/plan/edit';
import type { FontLoader } from '@/domain/text/fontIds';
import type { ArService } from './ar/ArService';
import type { CameraPermission } from './camera/CameraPermission';
import type { FileStore } from './files/FileStore';
import type { KeyValueStore } from './files/KeyValueStore';
import type { PhotoService } from './photos/PhotoService';
import type { SystemService } from './system/SystemService';
import type { TransferService } from './transfer/TransferService';

/** Every device capability that the app uses. An entry point passes them to App. */
export interface Services {
  ar: ArService;
  cameraPermission: CameraPermission;
  /** Persistent, and included in OS backups. */
  documentStore: FileStore;
  /** Temporary files; the OS may delete them while the app is not running. */
  cacheStore: FileStore;
  keyValueStore: KeyValueStore;
  photos: PhotoService;
  system: SystemService;
  transfer: TransferService;
  createId: IdFactory;
  loadFont: FontLoader;
}
