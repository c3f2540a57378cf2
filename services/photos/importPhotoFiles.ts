import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import { JPEG_QUALITY, MAX_PHOTO_SIDE_PX } from './PhotoService';

/** Decodes with the EXIF orientation applied, and shrinks to MAX_PHOTO_SIDE_PX. Never enlarges. */
async function decodePhoto(uri: string): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(uri);
  try {
    const original = await context.renderAsync();
    const { width, height } = original;
    if (Math.max(width, height) <= MAX_PHOTO_SIDE_PX) return original;
    original.release();
    const size = width >= height ? { width: MAX_PHOTO_SIDE_PX } : { height: MAX_PHOTO_SIDE_PX };
    return await context.resize(size).renderAsync();
  } finally {
    context.release();
  }
}

/** Encodes the decoded pixels only, which drops all metadata, including the location. */
async function reencodePhoto(uri: string): Promise<Uint8Array> {
  const image = await decodePhoto(uri);
  try {
    const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    const file = new File(saved.uri);
    const bytes = await file.bytes();
    file.delete();
    return bytes;
  } finally {
    image.release();
  }
}

/** Android's picker does not copy a file of unknown type: it returns the original's content URI. */
function isTemporaryFile(uri: string): boolean {
  return uri.startsWith('file:');
}

/**
 * Converts files from the camera or the picker into stored photos, then deletes the temporary
 * ones. Sequential, because a decoded 48-megapixel photo takes about 200 MB.
 */
export async function importPhotoFiles(uris: string[]): Promise<Uint8Array[]> {
  try {
    const photos: Uint8Array[] = [];
    for (const uri of uris) photos.push(await reencodePhoto(uri));
    return photos;
  } finally {
    for (const uri of uris.filter(isTemporaryFile)) new File(uri).delete();
  }
}
