import {
  addPoints,
  scalePoint,
  subtractPoints,
  sumPoints,
  type Point,
} from '@/domain/geometry/point';
import { getEdgeCount, getEdgeVectors, getMinCornerCount } from '@/domain/geometry/polygon';
import { sumValues } from '@/domain/geometry/scalar';
import type { RoomCapture } from '../observation';
import { convertToPlanPoint } from '../worldSpace';
import { getClosureConstraints, getLengthConstraints, type EdgeLength } from './constraints';
import { getEdgeCovariance, getScaleDeviation } from './errorModel';
import { fitLargeOutline } from './fitLargeOutline';
import { fitOutline, type RoomFit } from './fitOutline';
import { createSightings, type Sighting } from './sightings';
import type { Constraint } from './solver';
import { uncrossOutline } from './uncrossOutline';

/** In the room's position, relative to a visible corner: about the ratio of their variances. */
const OCCLUDED_CORNER_WEIGHT = 0.1;
/** The time to fit all edges jointly is cubic in their count. */
const MAX_JOINT_EDGE_COUNT = 60;

export interface FitInput extends Pick<
  RoomCapture,
  'observations' | 'closingObservation' | 'isSquaringEnabled' | 'scaleFactor'
> {
  isClosed: boolean;
  measuredLengths: EdgeLength[];
}

function translateOntoSightings(corners: Point[], sightings: Sighting[]): Point[] {
  const weights = corners.map((_, index) =>
    sightings[index].isOccluded ? OCCLUDED_CORNER_WEIGHT : 1,
  );
  const weightedOffsets = corners.map((corner, index) =>
    scalePoint(subtractPoints(sightings[index].corner, corner), weights[index]),
  );
  const translation = scalePoint(sumPoints(weightedOffsets), 1 / sumValues(weights));
  return corners.map((corner) => addPoints(corner, translation));
}

/** points holds one position for each sighting, or for each corner. */
function fitPoints(points: Point[], sightings: Sighting[], input: FitInput): RoomFit | null {
  const { observations, isClosed, measuredLengths, scaleFactor } = input;
  const edgeCount = getEdgeCount(observations.length, isClosed);
  const observedEdges = getEdgeVectors(points, true)
    .slice(0, edgeCount)
    .map((edge) => scalePoint(edge, scaleFactor ?? 1));
  const hasClosingSighting = sightings.length > observations.length;
  const isLarge = edgeCount > MAX_JOINT_EDGE_COUNT;
  // Without a closing sighting, the full covariance already implies closure.
  const needsClosure = isLarge ? isClosed : hasClosingSighting;
  const getConstraints = (edges: readonly Point[]): Constraint[] => [
    ...(needsClosure ? getClosureConstraints(edges) : []),
    ...getLengthConstraints(edges, measuredLengths),
  ];

  const scaleDeviation = getScaleDeviation(scaleFactor !== null);
  if (isLarge) {
    return fitLargeOutline({ observedEdges, getConstraints, sightings, scaleDeviation }, input);
  }
  const covariance = getEdgeCovariance(sightings, edgeCount, scaleDeviation);
  return fitOutline({ observedEdges, covariance, getConstraints }, input);
}

/**
 * Fits an outline to the observations by generalized least squares; docs/accuracy.md describes the
 * method. The corners are in observation order, at the room's position in the AR world. Returns
 * null when the observations and measuredLengths give no simple outline.
 */
export function fitRoom(input: FitInput): RoomFit | null {
  const { observations, isClosed, measuredLengths } = input;
  if (observations.length < getMinCornerCount(isClosed)) return null;
  const closingObservation = isClosed ? input.closingObservation : null;
  const sightings = createSightings(
    closingObservation ? [...observations, closingObservation] : observations,
  );

  const fitUncrossed = (points: Point[]): RoomFit | null => {
    const corners = uncrossOutline(points, sightings, isClosed);
    return corners && fitPoints(corners, sightings, input);
  };
  const sightedPoints = sightings.map(({ corner }) => corner);
  const fit =
    fitPoints(sightedPoints, sightings, input) ??
    fitUncrossed(sightedPoints.slice(0, observations.length)) ??
    fitUncrossed(observations.map(({ hitPoint }) => convertToPlanPoint(hitPoint)));
  if (!fit) return null;

  for (const { edgeIndex } of measuredLengths) fit.edgeUncertaintyMm[edgeIndex] = 0;
  return { ...fit, corners: translateOntoSightings(fit.corners, sightings) };
}
