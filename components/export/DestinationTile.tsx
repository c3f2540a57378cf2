import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { COMPACT_MAX_FONT_SCALE } from '@/components/ui/CompactTextScale';
import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { DISABLED_OPACITY, SPACING, type ColorName } from '@/config/theme';

interface DestinationTileProps {
  label: string;
  icon: IconName;
  color: ColorName;
  isDisabled: boolean;
  onPress: () => void;
}

export function DestinationTile({
  label,
  icon,
  color,
  isDisabled,
  onPress,
}: DestinationTileProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.tile, isDisabled && styles.disabled]}
    >
      <IconTile icon={icon} color={color} isLarge />
      <Typography variant="label" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
        {label}
      </Typography>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, alignItems: 'center', gap: SPACING.xs },
  disabled: { opacity: DISABLED_OPACITY },
});
