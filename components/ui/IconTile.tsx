import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getTint, RADIUS, type ColorName } from '@/config/theme';
import { useAppTheme } from '@/contexts/ThemeContext';
import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  color?: ColorName;
  isLarge?: boolean;
}

export function IconTile({ icon, color = 'brand', isLarge = false }: IconTileProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View
      style={[styles.tile, isLarge && styles.large, { backgroundColor: getTint(colors[color]) }]}
    >
      <Icon name={icon} color={color} sizePt={isLarge ? 26 : 20} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 40,
    height: 40,
    borderRadius: RADIUS.tile,
    alignItems: 'center',
    justifyContent: 'center',
  },
  large: { width: 52, height: 52, borderRadius: RADIUS.control },
});
