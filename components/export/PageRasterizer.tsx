import { useRef, type ReactElement } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import type Svg from 'react-native-svg';
import { SPACING } from '@/config/theme';
import type { Page } from '@/domain/export/page';
import type { PngRequest } from '@/hooks/export/usePngRenderer';
import { PageSvg } from './PageSvg';

const PIXELS_PER_PT = 300 / 72;
/** Android crashes when it draws a bitmap of more than about 100 MB. */
const MAX_SIDE_PX = 4096;
/** onLayout can precede the first draw, from which iOS takes the size of the image. */
const FIRST_DRAW_DELAY_MS = 250;

function getZoom({ widthPt, heightPt }: Page): number {
  return Math.min(PIXELS_PER_PT, MAX_SIDE_PX / Math.max(widthPt, heightPt)) / PixelRatio.get();
}

/** Must be mounted behind an opaque sibling: a view that is off screen may never be drawn. */
export function PageRasterizer({ request }: { request: PngRequest }): ReactElement {
  const svgRef = useRef<Svg>(null);

  return (
    <View aria-hidden style={styles.clip}>
      <View
        key={request.id}
        testID="page-rasterizer"
        onLayout={() =>
          setTimeout(() => svgRef.current?.toDataURL(request.onRendered), FIRST_DRAW_DELAY_MS)
        }
        style={styles.page}
      >
        <PageSvg
          ref={svgRef}
          page={request.page}
          typesetter={request.typesetter}
          zoom={getZoom(request.page)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  clip: { position: 'absolute', inset: SPACING.lg, overflow: 'hidden' },
  page: { position: 'absolute' },
});
