import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { COMPACT_MAX_FONT_SCALE } from '@/components/ui/CompactTextScale';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { MIN_TOUCH_SIZE_PT, RADIUS, SHADOWS } from '@/config/theme';
import { useAppTheme } from '@/contexts/ThemeContext';
import type { AngleLockDeg } from '@/domain/editor/toolState';
import { ANGLE_LOCKS_DEG } from '@/domain/plan/schema';
import { useShowToast } from '@/hooks/useShowToast';
import { updateToolState } from '@/store/editorSlice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

function describeAngleLock(angleLockDeg: AngleLockDeg): string {
  return `Angle constraint: ${angleLockDeg === 0 ? 'off' : `${angleLockDeg}°`}`;
}

/** Each press selects the next of ANGLE_LOCKS_DEG. */
export function AngleLockButton(): ReactElement {
  const { colors } = useAppTheme();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const angleLockDeg = useAppSelector((state) => state.editor.angleLockDeg);

  function selectNextAngleLock(): void {
    const nextIndex = (ANGLE_LOCKS_DEG.indexOf(angleLockDeg) + 1) % ANGLE_LOCKS_DEG.length;
    dispatch(updateToolState({ angleLockDeg: ANGLE_LOCKS_DEG[nextIndex] }));
    showToast(describeAngleLock(ANGLE_LOCKS_DEG[nextIndex]));
  }

  const isLocked = angleLockDeg !== 0;
  return (
    <Touchable
      aria-label={describeAngleLock(angleLockDeg)}
      onPress={selectNextAngleLock}
      style={[
        styles.button,
        { backgroundColor: isLocked ? colors.brandFill : colors.cardBackground },
      ]}
    >
      <Typography
        variant="label"
        color={isLocked ? 'onFill' : 'secondaryForeground'}
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      >
        {isLocked ? `${angleLockDeg}°` : 'Free'}
      </Typography>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE_PT,
    height: MIN_TOUCH_SIZE_PT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    boxShadow: SHADOWS.medium,
  },
});
