import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import type { Page } from '@/domain/export/page';

interface PageImagesProps {
  page: Page;
  /** The size on screen of one point of the page. */
  zoom: number;
}

/** Overlays a PageSvg. expo-image decodes each photo at its displayed size, unlike an SVG image. */
export function PageImages({ page: { images = [] }, zoom }: PageImagesProps): ReactElement[] {
  return images.map(({ getUri, bounds: { minX, minY, maxX, maxY } }, index) => (
    <Image
      key={index}
      accessibilityLabel="Report photo"
      source={{ uri: getUri() }}
      contentFit="contain"
      cachePolicy="memory"
      style={{
        position: 'absolute',
        left: minX * zoom,
        top: minY * zoom,
        width: (maxX - minX) * zoom,
        height: (maxY - minY) * zoom,
      }}
    />
  ));
}
