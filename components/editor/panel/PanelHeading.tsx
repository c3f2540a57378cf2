import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Typography } from '@/components/ui/Typography';
import { MIN_TOUCH_SIZE_PT, SPACING } from '@/config/theme';

interface PanelHeadingProps {
  title: string;
  /** Each entry wraps to the next line as a whole. */
  details: string[];
  /** Buttons beside the title. */
  children?: ReactNode;
}

export function PanelHeading({ title, details, children }: PanelHeadingProps): ReactElement {
  return (
    <View>
      <View style={styles.titleRow}>
        <Typography role="heading" variant="headline" numberOfLines={1} style={styles.title}>
          {title}
        </Typography>
        {children}
      </View>
      <View style={styles.details}>
        {details.map((detail, index) => (
          <Typography
            key={index}
            variant="caption"
            isMeasurement
            numberOfLines={2}
            style={styles.detail}
          >
            {detail}
          </Typography>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The margin cancels the transparent padding of the buttons.
  titleRow: {
    minHeight: MIN_TOUCH_SIZE_PT,
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -SPACING.md,
  },
  title: { flex: 1 },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  detail: { flexShrink: 1 },
});
