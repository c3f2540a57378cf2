import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { SPACING } from '@/config/theme';

const ZOOM_STEP_FACTOR = 1.6;

interface ZoomButtonsProps {
  bottomInsetPt: number;
  onZoom: (factor: number) => void;
}

/** The one-handed alternative to a pinch. */
export function ZoomButtons({ bottomInsetPt, onZoom }: ZoomButtonsProps): ReactElement {
  return (
    <View style={[styles.row, { bottom: bottomInsetPt + SPACING.sm }]}>
      <IconButton
        icon="remove"
        label="Zoom out"
        variant="floating"
        onPress={() => onZoom(1 / ZOOM_STEP_FACTOR)}
      />
      <IconButton
        icon="add"
        label="Zoom in"
        variant="floating"
        onPress={() => onZoom(ZOOM_STEP_FACTOR)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { position: 'absolute', right: SPACING.sm, flexDirection: 'row', gap: SPACING.sm },
});
