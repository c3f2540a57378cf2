import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import type { FontId } from '@/domain/text/fontIds';
import { FONT_ASSET_IDS } from './fontAssetIds';

/** In a release build, downloadAsync reads from the app bundle, with no network request. */
export async function loadBundledFont(fontId: FontId): Promise<Uint8Array> {
  const { localUri } = await Asset.fromModule(FONT_ASSET_IDS[fontId]).downloadAsync();
  if (localUri === null) throw new Error(`The asset of fontId "${fontId}" has no localUri`);
  return new File(localUri).bytes();
}
