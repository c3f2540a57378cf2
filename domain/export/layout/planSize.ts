import { expandBounds, type Bounds } from '@/domain/geometry/bounds';
import { getMmPerPt } from '@/domain/units/scales';

/** A plan may extend this far into the padding inside the border before it must be tiled. */
const FIT_TOLERANCE_PT = 8;

export interface Size {
  widthPt: number;
  heightPt: number;
}

/** bounds is in page coordinates. */
export function getSize({ minX, minY, maxX, maxY }: Bounds): Size {
  return { widthPt: maxX - minX, heightPt: maxY - minY };
}

/** planBounds is in plan millimetres, and null for an empty drawing. */
export function getPrintedSize(planBounds: Bounds | null, scaleDenominator: number): Size {
  if (!planBounds) return { widthPt: 0, heightPt: 0 };
  const mmPerPt = getMmPerPt(scaleDenominator);
  return {
    widthPt: (planBounds.maxX - planBounds.minX) / mmPerPt,
    heightPt: (planBounds.maxY - planBounds.minY) / mmPerPt,
  };
}

export function doesSizeFit(size: Size, contentBounds: Bounds): boolean {
  const available = getSize(expandBounds(contentBounds, FIT_TOLERANCE_PT));
  return size.widthPt <= available.widthPt && size.heightPt <= available.heightPt;
}
