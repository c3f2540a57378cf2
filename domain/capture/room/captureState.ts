import { getDistance, type Point } from '@/domain/geometry/point';
import { MIN_CLOSED_CORNER_COUNT } from '@/domain/geometry/polygon';
import { hasSelfIntersection } from '@/domain/geometry/simpleOutline';
import type { Vector3 } from '@/domain/geometry/vector3';
import { fitRoom } from '../fit/fitRoom';
import type { Observation } from '../observation';
import {
  locatePoint,
  locateSample,
  type AnchoredPoint,
  type AnchorPositions,
} from '../tracking/anchoredPoint';
import { convertToPlanPoint } from '../worldSpace';
import type { WallMark, WallMarkKind, WallPoint } from './wallMarks';

/** Covers the drift of a walk around a room plus the error of two aims. */
const CLOSING_RADIUS_MM = 150;
/** A crossing that the fit undoes by moving a corner further than this is a misplaced corner. */
const MAX_CORRECTION_MM = 300;

export interface PlacedCorner extends AnchoredPoint {
  isOccluded: boolean;
}

/** The room being captured. Corners are placed while it is open, and marks after it is closed. */
export interface CaptureState {
  corners: PlacedCorner[];
  /** Applies to the next corner only. */
  isCornerHidden: boolean;
  isClosed: boolean;
  /** The second sighting of corner 0, when that is how the room was closed. */
  closingCorner: PlacedCorner | null;
  markKind: WallMarkKind;
  /** The first of the two opposite corners of a door or window. */
  markStart: WallPoint | null;
  marks: WallMark[];
}

export interface CornerLimits {
  minDistanceMm: number;
  maxCount: number;
}

export type CaptureRejection =
  | 'cornerTooClose'
  | 'selfIntersection'
  | 'cornerLimit'
  | 'tooFewCorners'
  | 'noWall'
  | 'openingTooNarrow'
  | 'ceilingTooLow';

export type CaptureResult = CaptureState | { rejection: CaptureRejection };

export const EMPTY_CAPTURE: CaptureState = {
  corners: [],
  isCornerHidden: false,
  isClosed: false,
  closingCorner: null,
  markKind: 'door',
  markStart: null,
  marks: [],
};

export function getPlanCorners(
  corners: readonly AnchoredPoint[],
  anchorPositions: AnchorPositions,
): Point[] {
  return corners.map((corner) => convertToPlanPoint(locatePoint(corner, anchorPositions)));
}

export function locateObservation(
  corner: PlacedCorner,
  anchorPositions: AnchorPositions,
): Observation {
  return { ...locateSample(corner, anchorPositions), isOccluded: corner.isOccluded };
}

/** Noise can make the neighbors of a very short wall cross, which the fit is able to undo. */
function rejectCrossingEdges(state: CaptureState, anchorPositions: AnchorPositions): CaptureResult {
  const { corners, closingCorner, isClosed } = state;
  const positions = getPlanCorners(corners, anchorPositions);
  if (!hasSelfIntersection(positions, isClosed)) return state;
  const fit = fitRoom({
    observations: corners.map((corner) => locateObservation(corner, anchorPositions)),
    closingObservation: closingCorner && locateObservation(closingCorner, anchorPositions),
    isClosed,
    isSquaringEnabled: true,
    scaleFactor: null,
    measuredLengths: [],
  });
  const isNoise = fit?.corners.every(
    (corner, cornerIndex) => getDistance(corner, positions[cornerIndex]) <= MAX_CORRECTION_MM,
  );
  return isNoise ? state : { rejection: 'selfIntersection' };
}

export function canCloseShape(state: CaptureState): boolean {
  return state.corners.length >= MIN_CLOSED_CORNER_COUNT;
}

/** True when a tap at point would close the shape rather than add a corner. */
export function isAtFirstCorner(
  state: CaptureState,
  point: Vector3,
  anchorPositions: AnchorPositions,
): boolean {
  if (!canCloseShape(state)) return false;
  const firstCorner = convertToPlanPoint(locatePoint(state.corners[0], anchorPositions));
  return getDistance(firstCorner, convertToPlanPoint(point)) <= CLOSING_RADIUS_MM;
}

export function closeShape(state: CaptureState, anchorPositions: AnchorPositions): CaptureResult {
  if (!canCloseShape(state)) return { rejection: 'tooFewCorners' };
  return rejectCrossingEdges({ ...state, isClosed: true, isCornerHidden: false }, anchorPositions);
}

export function addCorner(
  state: CaptureState,
  point: AnchoredPoint,
  anchorPositions: AnchorPositions,
  limits: CornerLimits,
): CaptureResult {
  if (isAtFirstCorner(state, point.hitPoint, anchorPositions)) {
    const isOccluded = state.isCornerHidden || state.corners[0].isOccluded;
    return closeShape({ ...state, closingCorner: { ...point, isOccluded } }, anchorPositions);
  }

  const corner = convertToPlanPoint(point.hitPoint);
  const previousCorner = getPlanCorners(state.corners, anchorPositions).at(-1);
  if (previousCorner && getDistance(previousCorner, corner) < limits.minDistanceMm) {
    return { rejection: 'cornerTooClose' };
  }
  if (state.corners.length >= limits.maxCount) return { rejection: 'cornerLimit' };

  const corners = [...state.corners, { ...point, isOccluded: state.isCornerHidden }];
  return rejectCrossingEdges({ ...state, corners, isCornerHidden: false }, anchorPositions);
}

/** Reverts the latest of: the start of a mark, a mark, closing the shape, a corner. */
export function undoCaptureStep(state: CaptureState): CaptureState {
  if (state.markStart) return { ...state, markStart: null };
  if (state.marks.length > 0) return { ...state, marks: state.marks.slice(0, -1) };
  if (state.isClosed) return { ...state, isClosed: false, closingCorner: null };
  return { ...state, corners: state.corners.slice(0, -1) };
}

/** Returns every point whose anchor state depends on. */
export function listCapturePoints(state: CaptureState): AnchoredPoint[] {
  const markPoints = state.marks.flatMap((mark) => [mark.start, mark.end]);
  return [...state.corners, state.closingCorner, state.markStart, ...markPoints].filter(
    (point) => point !== null,
  );
}
