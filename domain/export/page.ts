import type { Primitive } from '@/domain/drawing/primitives';
import type { Bounds } from '@/domain/geometry/bounds';

// Page coordinates are points from the top left corner of the paper, with y down.

/** The image is scaled to fit bounds and centred. Only the PDF writer draws images. */
export interface PageImage {
  bounds: Bounds;
  /** Resolves with null to leave bounds blank. */
  loadJpeg: () => Promise<Uint8Array | null>;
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
