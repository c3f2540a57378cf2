import { useImperativeHandle, useRef, useState, type ReactElement, type Ref } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import type Svg from 'react-native-svg';
import { SPACING } from '@/config/theme';
import type { Page } from '@/domain/export/page';
import type { PngRenderer } from '@/domain/export/createPngFiles';
import type { Typesetter } from '@/domain/text/typesetter';
import { PageSvg } from './PageSvg';

const PIXELS_PER_PT = 300 / 72;
/** Android crashes when it draws a bitmap of more than about 100 MB. */
const MAX_SIDE_PX = 4096;
/** onLayout can precede the first draw, from which iOS takes the size of the image. */
const FIRST_DRAW_DELAY_MS = 250;
/** toDataURL can fail without ever invoking its callback. */
const TIMEOUT_MS = 30_000;

interface RenderRequest {
  id: number;
  page: Page;
  typesetter: Typesetter;
  onRendered: (base64: string | undefined) => void;
}

interface PageRasterizerProps {
  ref: Ref<{ renderPng: PngRenderer }>;
}

function getZoom({ widthPt, heightPt }: Page): number {
  return Math.min(PIXELS_PER_PT, MAX_SIDE_PX / Math.max(widthPt, heightPt)) / PixelRatio.get();
}

/** Must be mounted behind an opaque sibling: a view that is off screen may never be drawn. */
export function PageRasterizer({ ref }: PageRasterizerProps): ReactElement | null {
  const [request, setRequest] = useState<RenderRequest | null>(null);
  const requestCount = useRef(0);
  const svg = useRef<Svg>(null);

  const renderPng: PngRenderer = async (page, typesetter) => {
    const base64 = await new Promise<string | undefined>((resolve) => {
      const timeout = setTimeout(() => resolve(undefined), TIMEOUT_MS);
      function onRendered(result: string | undefined): void {
        clearTimeout(timeout);
        resolve(result);
      }
      requestCount.current += 1;
      setRequest({ id: requestCount.current, page, typesetter, onRendered });
    });
    setRequest(null);
    if (!base64) throw new Error(`toDataURL returned no data within ${TIMEOUT_MS} ms`);
    return Uint8Array.from(atob(base64.replace(/\s/g, '')), (character) => character.charCodeAt(0));
  };
  useImperativeHandle(ref, () => ({ renderPng }));

  if (!request) return null;
  return (
    <View aria-hidden style={styles.clip}>
      <View
        key={request.id}
        testID="page-rasterizer"
        onLayout={() =>
          setTimeout(() => svg.current?.toDataURL(request.onRendered), FIRST_DRAW_DELAY_MS)
        }
        style={styles.page}
      >
        <PageSvg
          ref={svg}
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
