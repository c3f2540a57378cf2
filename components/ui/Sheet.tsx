import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { createContext, type ReactElement, type ReactNode } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SPACING } from '@/config/theme';
import { useServices } from '@/contexts/ServicesContext';
import { useAppTheme } from '@/contexts/ThemeContext';
import type { Confirmation } from '@/services/system/SystemService';
import { Overlay } from './Overlay';
import { SheetHeader } from './SheetHeader';

const MAX_WIDTH_PT = 560;
const ANIMATION_CONFIG = { duration: 250 };
const DISCARD_CONFIRMATION: Confirmation = {
  title: 'Discard changes?',
  message: "What you entered hasn't been saved.",
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

export const IsInSheetContext = createContext(false);

interface SheetProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
  /** Makes closing ask for confirmation, and disables closing by dragging. */
  hasUnsavedChanges?: boolean;
  children: ReactNode;
}

/** Replaces the library's background, which screen readers announce as an adjustable control. */
function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  const { colors } = useAppTheme();
  return <View style={[style, styles.background, { backgroundColor: colors.cardBackground }]} />;
}

/** Open while mounted. It is as tall as its content, and scrolls beyond the window's height. */
export function Sheet({
  title,
  subtitle,
  onClose,
  hasUnsavedChanges = false,
  children,
}: SheetProps): ReactElement {
  const { colors } = useAppTheme();
  const { system } = useServices();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();

  async function requestClose(): Promise<void> {
    if (!hasUnsavedChanges || (await system.requestConfirmation(DISCARD_CONFIRMATION))) onClose();
  }

  return (
    <Overlay label={title} onRequestClose={requestClose}>
      <Animated.View entering={FadeIn} style={StyleSheet.absoluteFill}>
        <Pressable
          aria-hidden
          accessible={false}
          tabIndex={-1}
          onPress={requestClose}
          style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }]}
        />
      </Animated.View>
      <BottomSheet
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        animationConfigs={ANIMATION_CONFIG}
        backgroundComponent={SheetBackground}
        handleComponent={null}
        enablePanDownToClose={!hasUnsavedChanges}
        keyboardBlurBehavior="restore"
        topInset={insets.top + SPACING.md}
        onClose={onClose}
        style={{ marginHorizontal: Math.max(0, (width - MAX_WIDTH_PT) / 2) }}
      >
        <BottomSheetScrollView
          stickyHeaderIndices={[0]}
          keyboardShouldPersistTaps="handled"
          style={styles.background}
        >
          <SheetHeader title={title} subtitle={subtitle} onClose={requestClose} />
          <View style={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}>
            <IsInSheetContext value>{children}</IsInSheetContext>
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  background: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  content: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs, gap: SPACING.lg },
});
