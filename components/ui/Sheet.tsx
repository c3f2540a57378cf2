import BottomSheet, { type BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CARD_TOP_RADII, SPACING } from '@/config/theme';
import { useServices } from '@/contexts/ServicesContext';
import { useAppTheme } from '@/contexts/ThemeContext';
import type { Confirmation } from '@/services/system/SystemService';
import { Overlay } from './Overlay';
import { SheetBackdrop } from './SheetBackdrop';
import { SheetContent } from './SheetContent';
import { SheetContext } from './SheetContext';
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

interface SheetProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
  /** Makes closing ask for confirmation, and disables closing by dragging. */
  hasUnsavedChanges?: boolean;
  /** The main action. It stays above the keyboard and does not scroll. */
  footer?: ReactNode;
  children: ReactNode;
}

/** Replaces the library's background, which screen readers announce as an adjustable control. */
function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  const { colors } = useAppTheme();
  return <View style={[style, CARD_TOP_RADII, { backgroundColor: colors.cardBackground }]} />;
}

/** Open while mounted. It is as tall as its content, and scrolls beyond the window's height. */
export function Sheet({
  title,
  subtitle,
  onClose,
  hasUnsavedChanges = false,
  footer,
  children,
}: SheetProps): ReactElement {
  const { system } = useServices();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const sheetRef = useRef<BottomSheet>(null);
  // BottomSheet can call the callbacks of an earlier render, so they only set this state.
  const [phase, setPhase] = useState<'opening' | 'open' | 'closed'>('opening');

  // BottomSheet also reports as closed any animation that ends outside its snap points.
  const handleClosed = useEffectEvent(() => {
    if (hasUnsavedChanges) sheetRef.current?.expand();
    else onClose();
  });
  useEffect(() => {
    if (phase === 'closed') handleClosed();
  }, [phase]);

  async function requestClose(): Promise<void> {
    if (!hasUnsavedChanges || (await system.requestConfirmation(DISCARD_CONFIRMATION))) onClose();
  }

  return (
    <Overlay label={title} onRequestClose={requestClose}>
      <SheetBackdrop onPress={requestClose} />
      <SheetContext value={{ title, subtitle, isOpen: phase === 'open', requestClose }}>
        <BottomSheet
          ref={sheetRef}
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          animationConfigs={ANIMATION_CONFIG}
          backgroundComponent={SheetBackground}
          handleComponent={SheetHeader}
          enablePanDownToClose={!hasUnsavedChanges}
          keyboardBlurBehavior="restore"
          topInset={insets.top + SPACING.md}
          onChange={(snapIndex) => setPhase(snapIndex < 0 ? 'closed' : 'open')}
          onClose={() => setPhase('closed')}
          style={{ marginHorizontal: Math.max(0, (width - MAX_WIDTH_PT) / 2) }}
        >
          <SheetContent footer={footer}>{children}</SheetContent>
        </BottomSheet>
      </SheetContext>
    </Overlay>
  );
}
