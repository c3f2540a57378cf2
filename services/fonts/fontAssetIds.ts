// Each subpath bundles one weight; a package's root would bundle all of them.
import { NotoSansArabic_400Regular } from '@expo-google-fonts/noto-sans-arabic/400Regular';
import { NotoSansDevanagari_400Regular } from '@expo-google-fonts/noto-sans-devanagari/400Regular';
import { NotoSansHebrew_400Regular } from '@expo-google-fonts/noto-sans-hebrew/400Regular';
import { NotoSansKR_400Regular } from '@expo-google-fonts/noto-sans-kr/400Regular';
import { NotoSansSC_400Regular } from '@expo-google-fonts/noto-sans-sc/400Regular';
import { NotoSansThai_400Regular } from '@expo-google-fonts/noto-sans-thai/400Regular';
import { NotoSans_400Regular } from '@expo-google-fonts/noto-sans/400Regular';
import { NotoSans_700Bold } from '@expo-google-fonts/noto-sans/700Bold';
import type { FontId } from '@/domain/text/fontIds';

export const FONT_ASSET_IDS: Record<FontId, number> = {
  sans: NotoSans_400Regular,
  sansBold: NotoSans_700Bold,
  arabic: NotoSansArabic_400Regular,
  hebrew: NotoSansHebrew_400Regular,
  devanagari: NotoSansDevanagari_400Regular,
  thai: NotoSansThai_400Regular,
  simplifiedChinese: NotoSansSC_400Regular,
  korean: NotoSansKR_400Regular,
};
