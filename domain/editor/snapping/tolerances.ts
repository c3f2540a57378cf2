const TOLERANCES_PT = { corner: 14, line: 8, room: 16, door: 32 };
/** Limits how far a snap moves a point, and the number of candidates, at low zoom. */
const MAX_MM_PER_PT = 50;

export function getSnapToleranceMm(target: keyof typeof TOLERANCES_PT, mmPerPt: number): number {
  return TOLERANCES_PT[target] * Math.min(mmPerPt, MAX_MM_PER_PT);
}
