import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { DrawingPaths, type DrawingPathsProps } from './DrawingPaths';
import { DrawingText } from './DrawingText';

interface DrawingViewProps extends DrawingPathsProps {
  widthPt: number;
  heightPt: number;
}

/**
 * Shows primitives on a transparent background, with origin at the top left. Coordinates are
 * converted in JavaScript, so the Svg has the size of the view and is sharp at any zoom.
 */
export function DrawingView({
  primitives,
  origin,
  unitsPerPt,
  widthPt,
  heightPt,
}: DrawingViewProps): ReactElement {
  const texts = primitives.filter((primitive) => primitive.kind === 'text');
  // One view applies origin to all texts, so that a pan updates none of them.
  const transform = [
    { translateX: -origin.x / unitsPerPt },
    { translateY: -origin.y / unitsPerPt },
  ];
  return (
    <View style={[styles.frame, { width: widthPt, height: heightPt }]}>
      <Svg width={widthPt} height={heightPt}>
        <DrawingPaths primitives={primitives} origin={origin} unitsPerPt={unitsPerPt} />
      </Svg>
      <View style={[StyleSheet.absoluteFill, { transform }]}>
        {texts.map((primitive, index) => (
          <DrawingText key={primitive.key ?? index} primitive={primitive} unitsPerPt={unitsPerPt} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', pointerEvents: 'none' },
});
