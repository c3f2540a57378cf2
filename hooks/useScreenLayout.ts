import { useWindowDimensions } from 'react-native';
import { SPACING } from '@/config/theme';

const LARGE_PHONE_WIDTH_PT = 414;
const TABLET_WIDTH_PT = 768;

interface ScreenLayout {
  isWide: boolean;
  marginPt: number;
}

export function useScreenLayout(): ScreenLayout {
  const { width } = useWindowDimensions();
  if (width >= TABLET_WIDTH_PT) return { isWide: true, marginPt: SPACING.xxl };
  return { isWide: false, marginPt: width >= LARGE_PHONE_WIDTH_PT ? SPACING.xl : SPACING.lg };
}
