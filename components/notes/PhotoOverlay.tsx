import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/ui/IconButton';
import { Overlay } from '@/components/ui/Overlay';
import { DARK_COLORS, SPACING } from '@/config/theme';

interface PhotoOverlayProps {
  label: string;
  onClose: () => void;
  /** The button opposite Close. */
  headerAction?: ReactNode;
  /** The button below the image. */
  action?: ReactNode;
  children: ReactNode;
}

/** The full-window frame of the photo camera and the photo viewer. */
export function PhotoOverlay({
  label,
  onClose,
  headerAction,
  action,
  children,
}: PhotoOverlayProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Overlay label={label} onRequestClose={onClose}>
      <StatusBar style="light" />
      <View style={[styles.frame, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
        <View style={styles.header}>
          <IconButton icon="close" label="Close" variant="floating" onPress={onClose} />
          {headerAction}
        </View>
        <View style={styles.image}>{children}</View>
        <View style={styles.action}>{action}</View>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, backgroundColor: DARK_COLORS.screenBackground },
  header: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  image: { flex: 1 },
  action: { alignSelf: 'center', width: '100%', maxWidth: 420, padding: SPACING.lg },
});
