import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G } from 'react-native-svg';
import { useAppTheme } from '@/contexts/ThemeContext';

interface ReticleProps {
  canPlacePoint: boolean;
  isAtFirstCorner: boolean;
}

/** Marks the centre of the camera view, through which the native hit test passes. */
export function Reticle({ canPlacePoint, isAtFirstCorner }: ReticleProps): ReactElement {
  const { colors } = useAppTheme();
  const color = isAtFirstCorner ? colors.statusOk : colors.onFill;
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.container]}>
      <Svg width={64} height={64} viewBox="-32 -32 64 64">
        <G fill="none" strokeDasharray={canPlacePoint ? undefined : '6 8.66'}>
          <Circle r={28} stroke={colors.overlayFill} strokeOpacity={0.4} strokeWidth={5} />
          <Circle r={28} stroke={color} strokeWidth={3} />
        </G>
        <Circle r={4.5} fill={colors.overlayFill} fillOpacity={0.5} />
        <Circle r={3} fill={color} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
});
