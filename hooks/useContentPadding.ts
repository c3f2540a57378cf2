import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_CONTENT_WIDTH_PT, SPACING } from '@/config/theme';
import { useScreenLayout } from './useScreenLayout';

interface ContentPadding {
  paddingHorizontal: number;
  paddingTop: number;
  paddingBottom: number;
}

/** The contentContainerStyle of a scrolling column inside a Screen. */
export function useContentPadding(): ContentPadding {
  const { marginPt } = useScreenLayout();
  const { width } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const safeWidthPt = width - insets.left - insets.right;
  return {
    paddingHorizontal: Math.max(marginPt, (safeWidthPt - MAX_CONTENT_WIDTH_PT) / 2),
    paddingTop: SPACING.sm,
    paddingBottom: insets.bottom + SPACING.xl,
  };
}
