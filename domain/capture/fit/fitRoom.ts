import type { RoomCapture } from '@/domain/capture/observation';
import { convertToPlanPoint } from '@/domain/capture/worldSpace';
import { getEdgeVectors, sumPoints } from '@/domain/geometry/edgeVectors';
import { addPoints, scalePoint, subtractPoints, type Point } from '@/domain/geometry/point';
import { sumValues } from '@/domain/geometry/scalar';
import { getClosureConstraints, getLengthConstraints, type EdgeLength } from './constraints';
import { getEdgeCovariance } from './errorModel';
import { fitOutline, type RoomFit } from './fitOutline';
import { createSightings, type Sighting } from './sightings';
import type { Problem } from './solver';
import { listSwappedPoints } from './swappedPoints';

/** In the room's position, relative to a visible corner: about the ratio of their variances. */
const OCCLUDED_CORNER_WEIGHT = 0.1;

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

/**
 * Fits an outline to the observations by generalized least squares; docs/accuracy.md describes the
 * method. The corners are in observation order, at the room's position in the AR world. Returns
 * null when the observations and measuredLengths give no simple outline.
 */
export function fitRoom(input: FitInput): RoomFit | null {
  const { observations, isClosed, measuredLengths, scaleFactor } = input;
  if (observations.length < (isClosed ? 3 : 2)) return null;
  const closingObservation = isClosed ? input.closingObservation : null;
  const sightings = createSightings(
    closingObservation ? [...observations, closingObservation] : observations,
  );
  const edgeCount = isClosed ? observations.length : observations.length - 1;
  const covariance = getEdgeCovariance(sightings, edgeCount, scaleFactor !== null);

  // The later entries are fallbacks for when every fit of the first one crosses itself.
  const sightedPoints = sightings.map(({ corner }) => corner);
  const candidates = [
    sightedPoints,
    observations.map(({ hitPoint }) => convertToPlanPoint(hitPoint)),
    ...listSwappedPoints(sightedPoints, covariance),
  ];

  for (const points of candidates) {
    const scaledPoints = points.map((point) => scalePoint(point, scaleFactor ?? 1));
    const problem: Problem = {
      observedEdges: getEdgeVectors(scaledPoints, true).slice(0, edgeCount),
      covariance,
      // Without a closing observation the last edge ends at point 0, so there is no gap to close.
      getConstraints: (edges) => [
        ...(closingObservation ? getClosureConstraints(edges) : []),
        ...getLengthConstraints(edges, measuredLengths),
      ],
    };
    const fit = fitOutline(problem, input);
    if (!fit) continue;
    for (const { edgeIndex } of measuredLengths) fit.edgeUncertaintyMm[edgeIndex] = 0;
    return { ...fit, corners: translateOntoSightings(fit.corners, sightings) };
  }
  return null;
}
