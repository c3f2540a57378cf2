import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CompactTextScale } from '@/components/ui/CompactTextScale';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { MIN_TOUCH_SIZE_PT, RADIUS, SPACING } from '@/config/theme';
import { useAppTheme } from '@/contexts/ThemeContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useShowToast } from '@/hooks/useShowToast';
import { flushSaves } from '@/store/autosave';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectHasSaveFailure } from '@/store/saveFailuresSlice';

const TITLE = "Couldn't save changes";

/** Laid out below the navigator instead of above it in z order, so that it covers no control. */
export function SaveFailureBanner(): ReactElement | null {
  const hasSaveFailure = useAppSelector(selectHasSaveFailure);
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  useAnnouncement(hasSaveFailure ? TITLE : undefined);

  async function retrySave(): Promise<void> {
    const isSaved = await dispatch(flushSaves());
    showToast(isSaved ? 'Changes saved' : "Still can't save — free up some storage, then retry");
  }

  if (!hasSaveFailure) return null;
  return (
    <View
      style={{
        backgroundColor: colors.errorFill,
        // Overlaps the navigator's own bottom inset, which is empty.
        marginTop: -insets.bottom,
        paddingBottom: insets.bottom,
        paddingLeft: insets.left,
        paddingRight: insets.right,
      }}
    >
      <CompactTextScale>
        <View style={styles.row}>
          <Icon name="alert-circle" color="onFill" />
          <View style={styles.texts}>
            <Typography role="alert" variant="label" color="onFill">
              {TITLE}
            </Typography>
            <Typography variant="caption" color="onFill">
              Storage may be full.
            </Typography>
          </View>
          <Touchable
            aria-label="Retry"
            onPress={retrySave}
            style={[styles.button, { borderColor: colors.onFill }]}
          >
            <Typography variant="label" color="onFill">
              Retry
            </Typography>
          </Touchable>
        </View>
      </CompactTextScale>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  texts: { flex: 1 },
  button: {
    minHeight: MIN_TOUCH_SIZE_PT,
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    borderWidth: 1.5,
    borderRadius: RADIUS.control,
  },
});
