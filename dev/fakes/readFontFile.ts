import { readFile } from 'node:fs/promises';
import type { FontId } from '@/domain/text/fontIds';

const FONT_PATHS: Record<FontId, string> = {
  sans: 'noto-sans/400Regular/NotoSans_400Regular.ttf',
  sansBold: 'noto-sans/700Bold/NotoSans_700Bold.ttf',
  arabic: 'noto-sans-arabic/400Regular/NotoSansArabic_400Regular.ttf',
  hebrew: 'noto-sans-hebrew/400Regular/NotoSansHebrew_400Regular.ttf',
  devanagari: 'noto-sans-devanagari/400Regular/NotoSansDevanagari_400Regular.ttf',
  thai: 'noto-sans-thai/400Regular/NotoSansThai_400Regular.ttf',
  simplifiedChinese: 'noto-sans-sc/400Regular/NotoSansSC_400Regular.ttf',
  korean: 'noto-sans-kr/400Regular/NotoSansKR_400Regular.ttf',
};

/** The FontLoader for Node: tests, scripts and benchmarks, which run in the repository root. */
export async function readFontFile(fontId: FontId): Promise<Uint8Array> {
  return new Uint8Array(await readFile(`node_modules/@expo-google-fonts/${FONT_PATHS[fontId]}`));
}
