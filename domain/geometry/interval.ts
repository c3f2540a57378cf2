import { getDistanceAlong, type Segment } from './segment';

/** Empty when endMm <= startMm. */
export interface Interval {
  startMm: number;
  endMm: number;
}

export interface Rectangle {
  horizontal: Interval;
  vertical: Interval;
}

export function getIntervalLength({ startMm, endMm }: Interval): number {
  return Math.max(0, endMm - startMm);
}

export function intersectIntervals(intervals: readonly Interval[]): Interval {
  return {
    startMm: Math.max(...intervals.map((interval) => interval.startMm)),
    endMm: Math.min(...intervals.map((interval) => interval.endMm)),
  };
}

/** Returns the distances along axis between which the projection of a segment lies. */
export function getProjectedInterval(axis: Segment, { start, end }: Segment): Interval {
  const startMm = getDistanceAlong(axis, start);
  const endMm = getDistanceAlong(axis, end);
  return { startMm: Math.min(startMm, endMm), endMm: Math.max(startMm, endMm) };
}

export function getUnionLength(intervals: readonly Interval[]): number {
  let lengthMm = 0;
  let coveredEndMm = -Infinity;
  for (const { startMm, endMm } of [...intervals].sort((a, b) => a.startMm - b.startMm)) {
    lengthMm += Math.max(0, endMm - Math.max(startMm, coveredEndMm));
    coveredEndMm = Math.max(coveredEndMm, endMm);
  }
  return lengthMm;
}

/** Sweeps horizontally: between two consecutive sides, the covered height is constant. */
export function getUnionArea(rectangles: readonly Rectangle[]): number {
  const sidesMm = rectangles
    .flatMap(({ horizontal }) => [horizontal.startMm, horizontal.endMm])
    .sort((a, b) => a - b);
  let areaMm2 = 0;
  for (let index = 1; index < sidesMm.length; index++) {
    const leftMm = sidesMm[index - 1];
    const rightMm = sidesMm[index];
    const verticalIntervals = rectangles
      .filter(({ horizontal }) => horizontal.startMm <= leftMm && horizontal.endMm >= rightMm)
      .map(({ vertical }) => vertical);
    areaMm2 += (rightMm - leftMm) * getUnionLength(verticalIntervals);
  }
  return areaMm2;
}
