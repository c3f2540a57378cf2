import { render } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { createRef } from 'react';
import { devicePhotoService } from '@/services/photos/devicePhotoService';
import type { PhotoCamera } from '@/services/photos/PhotoService';

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const { pickPhotos, PhotoCameraView } = devicePhotoService;
const resize = jest.fn().mockReturnThis();

/** A fake image file holds its size as text, such as "4000x3000". */
function writeImageFile(contents: string) {
  const file = new File(Paths.cache, `${contents}.image`);
  file.write(contents);
  return { uri: file.uri };
}

function createManipulatorContext(uri: string) {
  const contents = new File(uri).textSync();
  const [width, height] = contents.split('x').map(Number);
  const saveAsync = async ({ format }) => writeImageFile(`${format} of ${contents}`);
  async function renderAsync() {
    if (Number.isNaN(width)) throw new Error('Decoding failed');
    return { width, height, saveAsync, release: jest.fn() };
  }
  return { resize, renderAsync, release: jest.fn() };
}

function setPickedImages(...contents: string[]) {
  const assets = contents.map(writeImageFile);
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets } as never);
}

function decodeText(bytes: Uint8Array) {
  return new TextDecoder().decode(bytes);
}

beforeEach(() => {
  resize.mockClear();
  jest.mocked(ImageManipulator.manipulate).mockImplementation(createManipulatorContext as never);
});

it.each([
  ['4000x3000', { width: 1600 }],
  ['1200x1601', { height: 1600 }],
])('shrinks a %s photo by its longer side', async (size, expected) => {
  setPickedImages(size);

  await pickPhotos();

  expect(resize.mock.calls).toEqual([[expected]]);
});

it('does not enlarge a small photo', async () => {
  setPickedImages('800x600');

  await pickPhotos();

  expect(resize).not.toHaveBeenCalled();
});

it('re-encodes photos of every size, which drops their metadata', async () => {
  setPickedImages('800x600', '4000x3000');

  expect((await pickPhotos()).map(decodeText)).toEqual(['jpeg of 800x600', 'jpeg of 4000x3000']);
});

it('leaves no temporary file', async () => {
  setPickedImages('800x600', '4000x3000');

  await pickPhotos();

  expect(Paths.cache.list()).toEqual([]);
});

it('leaves no temporary file when decoding fails', async () => {
  setPickedImages('damaged', '4000x3000');

  await expect(pickPhotos()).rejects.toThrow('Decoding failed');
  expect(Paths.cache.list()).toEqual([]);
});

it('does not delete an original that the picker returns by its content URI', async () => {
  const original = new File('content://documents/original');
  original.create({ intermediates: true });
  original.write('800x600');
  const result = { canceled: false, assets: [{ uri: original.uri }] };
  jest.mocked(launchImageLibraryAsync).mockResolvedValue(result as never);

  await pickPhotos();

  expect(original.exists).toBe(true);
});

it('resolves with no photos on cancellation', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await pickPhotos()).toEqual([]);
});

it('re-encodes a photo from the camera', async () => {
  const picture = writeImageFile('3000x4000');
  jest.spyOn(CameraView.prototype, 'takePictureAsync').mockResolvedValue(picture as never);
  const camera = createRef<PhotoCamera>();
  await render(<PhotoCameraView ref={camera} onReady={jest.fn()} />);

  expect(decodeText(await camera.current.takePhoto())).toBe('jpeg of 3000x4000');
});
