import { Paths } from 'expo-file-system';
import { composeAsync } from 'expo-mail-composer';
import { Asset, requestPermissionsAsync, type PermissionResponse } from 'expo-media-library';
import { shareAsync } from 'expo-sharing';
import { Dimensions, Platform } from 'react-native';
import { createDeviceFileStore } from '@/services/files/createDeviceFileStore';
import { createDeviceTransferService } from '@/services/transfer/createDeviceTransferService';

jest.mock('@react-native-documents/picker', () => ({}));
jest.mock('expo-mail-composer', () => ({ composeAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-media-library', () => ({
  Asset: { create: jest.fn() },
  requestPermissionsAsync: jest.fn(),
}));

const transfer = createDeviceTransferService(createDeviceFileStore(Paths.cache));
const FILE = { cachePath: 'exports/Unit 4B.png', mimeType: 'image/png' };
const FILE_URI = 'file:///mock/cache/exports/Unit%204B.png';

function setPlatform(os: 'ios' | 'android', version: string | number) {
  jest.replaceProperty(Platform, 'OS', os);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
}

function setPhotoPermission(granted: boolean) {
  jest.mocked(requestPermissionsAsync).mockResolvedValue({ granted } as PermissionResponse);
}

afterEach(() => jest.clearAllMocks());

describe.each([
  ['ios', '30.0'],
  ['android', 29],
] as const)('saveToPhotos on %s %s', (os, version) => {
  beforeEach(() => setPlatform(os, version));

  it('requests write-only access', async () => {
    setPhotoPermission(true);

    await transfer.saveToPhotos(FILE);

    expect(requestPermissionsAsync).toHaveBeenCalledWith(true);
  });

  it('saves when access is granted', async () => {
    setPhotoPermission(true);

    expect(await transfer.saveToPhotos(FILE)).toBe('saved');
    expect(Asset.create).toHaveBeenCalledWith(FILE_URI);
  });

  it('saves nothing when access is denied', async () => {
    setPhotoPermission(false);

    expect(await transfer.saveToPhotos(FILE)).toBe('denied');
    expect(Asset.create).not.toHaveBeenCalled();
  });
});

it('saves to Photos with no permission request from Android API level 30', async () => {
  setPlatform('android', 30);

  expect(await transfer.saveToPhotos(FILE)).toBe('saved');
  expect(requestPermissionsAsync).not.toHaveBeenCalled();
});

it('anchors the share sheet at the bottom centre of the window', async () => {
  Dimensions.set({ window: { width: 1180, height: 820, scale: 2, fontScale: 1 } });

  await transfer.shareFile(FILE);

  expect(shareAsync).toHaveBeenCalledWith(FILE_URI, {
    mimeType: 'image/png',
    anchor: { x: 590, y: 819, width: 1, height: 1 },
  });
});

it('attaches the file to an e-mail', async () => {
  await transfer.composeMail('Unit 4B', FILE);

  expect(composeAsync).toHaveBeenCalledWith({ subject: 'Unit 4B', attachments: [FILE_URI] });
});
