import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { DrawingPaths, type DrawingPathsProps } from './DrawingPaths';
import { DrawingText } from './DrawingText';

interface DrawingViewProps extends DrawingPathsProps {
  width: number;
  height: number;
}

/**
 * Shows primitives on a transparent background, with origin at the top left. Coordinates are
 * converted in JavaScript, so the Svg has the size of the view and is sharp at any zoom.
 */
export function DrawingView({
  primitives,
  origin,
  unitsPerPt,
  ptScale = 1,
  width,
  height,
}: DrawingViewProps): ReactElement {
  const transform = { origin, unitsPerPt, ptScale };
  const texts = primitives.filter((primitive) => primitive.kind === 'text');
  return (
    <View style={[styles.frame, { width, height }]}>
      <Svg width={width} height={height}>
        <DrawingPaths primitives={primitives} {...transform} />
      </Svg>
      {texts.map((primitive, index) => (
        <DrawingText key={index} primitive={primitive} {...transform} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', pointerEvents: 'none' },
});
