import type { Primitive } from '@/domain/drawing/primitives';
import type { Bounds } from '@/domain/geometry/bounds';

// Page coordinates are points from the top left corner of the paper, with y down.

export interface ImageSource {
  /** For the preview on screen. */
  getUri: () => string;
  loadJpeg: () => Promise<Uint8Array>;
}

/** The image is scaled to fit bounds and centered. Only the PDF writer draws images. */
export interface PageImage extends ImageSource {
  bounds: Bounds;
}

/** primitives are clipped to bounds. */
export interface PageViewport {
  bounds: Bounds;
  primitives: Primitive[];
}

/** Drawn in the order viewport, images, primitives. */
export interface PageContent {
  viewport?: PageViewport;
  images?: PageImage[];
  primitives: Primitive[];
}

export interface Page extends PageContent {
  widthPt: number;
  heightPt: number;
}
