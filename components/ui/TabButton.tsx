import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getTint, MIN_TOUCH_SIZE_PT, RADIUS, SPACING } from '@/config/theme';
import { useAppTheme } from '@/contexts/ThemeContext';
import { COMPACT_MAX_FONT_SCALE } from './CompactTextScale';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

interface TabButtonProps {
  label: string;
  icon: IconName;
  activeIcon: IconName;
  isActive: boolean;
  onPress: () => void;
}

/** An item of a tab bar or a toolbar. Its parent has the role `tablist`. */
export function TabButton({
  label,
  icon,
  activeIcon,
  isActive,
  onPress,
}: TabButtonProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <Touchable
      role="tab"
      aria-label={label}
      aria-selected={isActive}
      onPress={onPress}
      style={styles.tab}
    >
      <View
        collapsable={false}
        style={[styles.tile, isActive && { backgroundColor: getTint(colors.brand) }]}
      >
        <Icon
          name={isActive ? activeIcon : icon}
          color={isActive ? 'brand' : 'secondaryForeground'}
          sizePt={24}
        />
      </View>
      <Typography
        variant="tabLabel"
        color={isActive ? 'brandText' : 'secondaryForeground'}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      >
        {label}
      </Typography>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: MIN_TOUCH_SIZE_PT,
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.sm,
  },
  tile: {
    width: MIN_TOUCH_SIZE_PT,
    height: 34,
    borderRadius: RADIUS.tile,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
