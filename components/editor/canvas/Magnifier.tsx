import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SHADOWS, SPACING } from '@/config/theme';
import { useAppTheme } from '@/contexts/ThemeContext';
import { MAGNIFIER_SIZE_PT } from '@/domain/editor/layers/buildDragLayer';
import type { SceneContent } from '@/domain/editor/layers/scene';
import type { Point } from '@/domain/geometry/point';
import { SCALE_BAR_HEIGHT_PT } from './canvasLayout';
import { SceneView } from './SceneView';

const CROSSHAIR_SIZE_PT = 18;
/** The magnifier leaves the top left while the pointer is this near to both sides of the canvas. */
const CLEARANCE_PT = MAGNIFIER_SIZE_PT + 64;

interface MagnifierProps {
  view: SceneContent;
  /** The position of the pointer on the canvas, in points. */
  pointerPosition: Point;
}

export function Magnifier({ view, pointerPosition }: MagnifierProps): ReactElement {
  const { colors } = useAppTheme();
  const isUnderPointer = pointerPosition.x < CLEARANCE_PT && pointerPosition.y < CLEARANCE_PT;
  return (
    <View
      aria-hidden
      testID="magnifier"
      style={[styles.frame, isUnderPointer ? styles.right : styles.left]}
    >
      <View style={[styles.lens, { backgroundColor: colors.canvasBackground }]}>
        <SceneView {...view} />
        <View style={[styles.horizontalLine, { backgroundColor: colors.pink }]} />
        <View style={[styles.verticalLine, { backgroundColor: colors.pink }]} />
        <View style={[styles.rim, { borderColor: colors.brand }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    top: SCALE_BAR_HEIGHT_PT + SPACING.xs,
    borderRadius: RADIUS.full,
    boxShadow: SHADOWS.high,
    pointerEvents: 'none',
  },
  left: { left: SPACING.md },
  right: { right: SPACING.md },
  lens: {
    width: MAGNIFIER_SIZE_PT,
    height: MAGNIFIER_SIZE_PT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    overflow: 'hidden',
  },
  horizontalLine: { position: 'absolute', width: CROSSHAIR_SIZE_PT, height: 1.5 },
  verticalLine: { position: 'absolute', width: 1.5, height: CROSSHAIR_SIZE_PT },
  rim: { ...StyleSheet.absoluteFill, borderRadius: RADIUS.full, borderWidth: 2 },
});
