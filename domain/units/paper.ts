export const PAPER_SIZES = ['A4', 'A3', 'Letter', 'Tabloid'] as const;
export type PaperSize = (typeof PAPER_SIZES)[number];

export const ORIENTATIONS = ['portrait', 'landscape'] as const;
export type Orientation = (typeof ORIENTATIONS)[number];

export interface PaperDimensions {
  widthMm: number;
  heightMm: number;
}

const PORTRAIT_DIMENSIONS: Record<PaperSize, PaperDimensions> = {
  A4: { widthMm: 210, heightMm: 297 },
  A3: { widthMm: 297, heightMm: 420 },
  Letter: { widthMm: 215.9, heightMm: 279.4 },
  Tabloid: { widthMm: 279.4, heightMm: 431.8 },
};

export function getPaperDimensions(
  paperSize: PaperSize,
  orientation: Orientation,
): PaperDimensions {
  const portrait = PORTRAIT_DIMENSIONS[paperSize];
  if (orientation === 'portrait') return portrait;
  return { widthMm: portrait.heightMm, heightMm: portrait.widthMm };
}
