import { PT_PER_MM, type Units } from './units';

interface DrawingScale {
  denominator: number;
  label: string;
}

/** Each list is in ascending order of denominator. */
export const DRAWING_SCALES: Record<Units, DrawingScale[]> = {
  metric: [
    { denominator: 20, label: '1:20' },
    { denominator: 50, label: '1:50' },
    { denominator: 100, label: '1:100' },
    { denominator: 200, label: '1:200' },
  ],
  imperial: [
    { denominator: 24, label: `1/2" = 1'` },
    { denominator: 48, label: `1/4" = 1'` },
    { denominator: 96, label: `1/8" = 1'` },
  ],
};

export const DEFAULT_SCALE_DENOMINATOR: Record<Units, number> = { metric: 50, imperial: 48 };

export function formatScale(denominator: number): string {
  const scale = [...DRAWING_SCALES.metric, ...DRAWING_SCALES.imperial].find(
    (candidate) => candidate.denominator === denominator,
  );
  return scale?.label ?? `1:${denominator}`;
}

/** Returns the plan millimetres that one point on paper represents. */
export function getMmPerPt(scaleDenominator: number): number {
  return scaleDenominator / PT_PER_MM;
}
