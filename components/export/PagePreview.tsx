import { useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Typography } from '@/components/ui/Typography';
import { RADIUS, SHADOWS, SPACING } from '@/config/theme';
import { useAppTheme } from '@/contexts/ThemeContext';
import type { PlanDocument } from '@/domain/export/planDocument';
import { clampValue } from '@/domain/geometry/scalar';
import { PageImages } from './PageImages';
import { PageSvg } from './PageSvg';

/** The rest of the Export sheet, with the safe areas. */
const CONTROLS_HEIGHT_PT = 582;
const MIN_HEIGHT_PT = 180;
const MAX_HEIGHT_PT = 420;

interface PagePreviewProps {
  document: Pick<PlanDocument, 'pages' | 'typesetter'> | null;
  isLoading: boolean;
}

export function PagePreview({ document, isLoading }: PagePreviewProps): ReactElement {
  const { colors } = useAppTheme();
  const windowSize = useWindowDimensions();
  const [requestedIndex, setRequestedIndex] = useState(0);
  const [pageArea, setPageArea] = useState({ width: 0, height: 0 });

  const pageCount = document?.pages.length ?? 1;
  const pageIndex = Math.min(requestedIndex, pageCount - 1);
  const page = document?.pages[pageIndex];
  const zoom = page ? Math.min(pageArea.width / page.widthPt, pageArea.height / page.heightPt) : 0;
  const pageLabel = `Page ${pageIndex + 1} of ${pageCount}`;
  const height = clampValue(windowSize.height - CONTROLS_HEIGHT_PT, MIN_HEIGHT_PT, MAX_HEIGHT_PT);

  return (
    <View style={[styles.card, { height, backgroundColor: colors.controlBackground }]}>
      <View style={styles.row}>
        {pageCount > 1 && (
          <IconButton
            icon="chevron-back"
            label="Previous page"
            variant="floating"
            isDisabled={pageIndex === 0}
            onPress={() => setRequestedIndex(pageIndex - 1)}
          />
        )}
        <View
          accessible
          role="img"
          aria-label="Page preview"
          aria-busy={isLoading}
          onLayout={({ nativeEvent }) => setPageArea(nativeEvent.layout)}
          style={styles.pageArea}
        >
          {page && zoom > 0 && (
            <View style={[styles.paper, isLoading && styles.stale]}>
              <PageSvg page={page} typesetter={document.typesetter} zoom={zoom} />
              <PageImages page={page} zoom={zoom} />
            </View>
          )}
          {isLoading && (
            <ActivityIndicator aria-hidden color={colors.brand} style={StyleSheet.absoluteFill} />
          )}
        </View>
        {pageCount > 1 && (
          <IconButton
            icon="chevron-forward"
            label="Next page"
            variant="floating"
            isDisabled={pageIndex === pageCount - 1}
            onPress={() => setRequestedIndex(pageIndex + 1)}
          />
        )}
      </View>
      {pageCount > 1 && (
        <Typography aria-live="polite" variant="caption" isCentered>
          {pageLabel}
        </Typography>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, padding: SPACING.md, borderRadius: RADIUS.control },
  row: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  pageArea: { flex: 1, alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
  paper: { position: 'absolute', boxShadow: SHADOWS.medium },
  stale: { opacity: 0.5 },
});
