import { getDistance } from '@/domain/geometry/point';
import { sumValues } from '@/domain/geometry/scalar';
import { getVectorDistance, type Vector3 } from '@/domain/geometry/vector3';
import { MM_PER_METRE } from '@/domain/units/units';
import { locatePoint, type AnchoredPoint, type AnchorPositions } from '../tracking/anchoredPoint';
import { convertToPlanPoint } from '../worldSpace';

/** A shorter length is a double tap, and is below the tracker's resolution. */
const MIN_LENGTH_MM = 20;

export type MeasureMode = 'line' | 'wall';

export interface Measurement {
  kind: MeasureMode;
  lengthMm: number;
  /** The start and the end; empty after the AR session that anchored them has ended. */
  points: AnchoredPoint[];
}

export interface MeasureState {
  mode: MeasureMode;
  /** The start of the next measurement. */
  start: AnchoredPoint | null;
  measurements: Measurement[];
}

export const EMPTY_MEASURE_STATE: MeasureState = { mode: 'line', start: null, measurements: [] };

/** A wall's length is horizontal, at whatever heights its ends were marked. */
export function getMeasurementLengthMm(mode: MeasureMode, start: Vector3, end: Vector3): number {
  return mode === 'wall'
    ? getDistance(convertToPlanPoint(start), convertToPlanPoint(end))
    : getVectorDistance(start, end) * MM_PER_METRE;
}

/** In wall mode the end of one wall is the start of the next. */
export function addMeasurePoint(
  state: MeasureState,
  point: AnchoredPoint,
  anchorPositions: AnchorPositions,
): MeasureState | { rejection: 'tooShort' } {
  const { mode, start, measurements } = state;
  if (!start) return { ...state, start: point };

  const lengthMm = getMeasurementLengthMm(
    mode,
    locatePoint(start, anchorPositions),
    point.hitPoint,
  );
  if (lengthMm < MIN_LENGTH_MM) return { rejection: 'tooShort' };
  return {
    mode,
    start: mode === 'wall' ? point : null,
    measurements: [...measurements, { kind: mode, lengthMm, points: [start, point] }],
  };
}

/** Removes the latest point. */
export function undoMeasurePoint(state: MeasureState): MeasureState {
  const latest = state.measurements.at(-1);
  const isStartLatest = state.start !== null && state.start !== latest?.points.at(-1);
  if (!latest || isStartLatest) return { ...state, start: null };
  return {
    mode: latest.kind,
    start: latest.points.at(0) ?? null,
    measurements: state.measurements.slice(0, -1),
  };
}

/** Retains the lengths when their AR session ends. */
export function dropMeasurePoints(state: MeasureState): MeasureState {
  const measurements = state.measurements.map((measurement) => ({ ...measurement, points: [] }));
  return { ...state, start: null, measurements };
}

/** Returns every point whose anchor state depends on. */
export function listMeasurePoints({ start, measurements }: MeasureState): AnchoredPoint[] {
  const points = measurements.flatMap((measurement) => measurement.points);
  return start ? [...points, start] : points;
}

export function getWallTotalMm(measurements: readonly Measurement[]): number {
  const walls = measurements.filter(({ kind }) => kind === 'wall');
  return sumValues(walls.map(({ lengthMm }) => lengthMm));
}
