import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { RADIUS } from '@/config/theme';
import { useAppTheme } from '@/contexts/ThemeContext';

const MARK_SIZE_RATIO = 0.78;

/** The app's mark, a room corner with a door arc, on a round tile. */
export function Logo({ sizePt = 56 }: { sizePt?: number }): ReactElement {
  const { colors } = useAppTheme();
  const markSizePt = sizePt * MARK_SIZE_RATIO;
  return (
    <View
      aria-hidden
      style={[styles.tile, { width: sizePt, height: sizePt, backgroundColor: colors.brandTint }]}
    >
      <Svg width={markSizePt} height={markSizePt} viewBox="0 -2 48 48" fill="none">
        <Path d="M14 9V34H39" stroke={colors.brand} strokeWidth={4} strokeLinecap="round" />
        <Path d="M14 17A17 17 0 0 1 31 34" stroke={colors.brand} strokeWidth={2} />
        <Circle cx={14} cy={34} r={5} fill={colors.brand} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { borderRadius: RADIUS.full, alignItems: 'center', justifyContent: 'center' },
});
