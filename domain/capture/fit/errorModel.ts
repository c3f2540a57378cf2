import { Matrix } from 'ml-matrix';
import {
  getDirection,
  getDistance,
  getMidpoint,
  getPerpendicular,
  scalePoint,
  subtractPoints,
  ZERO_VECTOR,
  type Point,
} from '@/domain/geometry/point';
import { convertToRadians } from '@/domain/geometry/scalar';
import { MM_PER_METRE } from '@/domain/units/units';
import type { Sighting } from './sightings';

// Standard deviations. Drift is a random walk, so it grows with the square root of distance.
const SCALE_DEVIATION = 0.015;
const CORRECTED_SCALE_DEVIATION = 0.005;
const FLOOR_HEIGHT_DEVIATION_MM = 25;
const HORIZONTAL_DRIFT_MM_PER_SQRT_M = 12;
const VERTICAL_DRIFT_MM_PER_SQRT_M = 6;
const HEADING_DRIFT_RAD_PER_SQRT_M = convertToRadians(0.15);
const AIM_DEVIATION_RAD = convertToRadians(0.3);
const OCCLUSION_DEVIATION_MM = 90;
/** Of a real wall's direction from the direction in which it was meant to be built. */
export const CONSTRUCTION_DEVIATION_RAD = convertToRadians(0.2);

/** One independent random error, which displaces the sightings from firstIndex to lastIndex. */
interface ErrorSource {
  firstIndex: number;
  lastIndex: number;
  /** The displacement of sighting.corner when the error is one standard deviation. */
  getDisplacement: (sighting: Sighting) => Point;
}

/** An error in the camera's height above the floor slides the corner along its ray. */
function getHeightDisplacement(sighting: Sighting, heightErrorMm: number): Point {
  const { camera, corner, cameraHeightMm } = sighting;
  return scalePoint(subtractPoints(corner, camera), heightErrorMm / cameraHeightMm);
}

/** Tracker scale and floor height are common to all sightings. */
function getCommonSources(scaleDeviation: number): ErrorSource[] {
  return [
    ({ corner }: Sighting) => scalePoint(corner, scaleDeviation),
    (sighting: Sighting) => getHeightDisplacement(sighting, FLOOR_HEIGHT_DEVIATION_MM),
  ].map((getDisplacement) => ({ firstIndex: 0, lastIndex: Infinity, getDisplacement }));
}

/** The drift accumulated on the way to sightings[index] persists in all later sightings. */
function getDriftSources(sightings: readonly Sighting[], index: number): ErrorSource[] {
  if (index === 0) return [];
  const start = sightings[index - 1].camera;
  const end = sightings[index].camera;
  const sqrtDistance = Math.sqrt(getDistance(start, end) / MM_PER_METRE);
  const horizontalMm = HORIZONTAL_DRIFT_MM_PER_SQRT_M * sqrtDistance;
  const verticalMm = VERTICAL_DRIFT_MM_PER_SQRT_M * sqrtDistance;
  const headingRad = HEADING_DRIFT_RAD_PER_SQRT_M * sqrtDistance;
  const pivot = getMidpoint(start, end);
  return [
    () => ({ x: horizontalMm, y: 0 }),
    () => ({ x: 0, y: horizontalMm }),
    (sighting: Sighting) => getHeightDisplacement(sighting, verticalMm),
    ({ corner }: Sighting) =>
      scalePoint(getPerpendicular(subtractPoints(corner, pivot)), headingRad),
  ].map((getDisplacement) => ({ firstIndex: index, lastIndex: Infinity, getDisplacement }));
}

/** Aim and occlusion affect one sighting. A shallow ray magnifies the aim error along itself. */
function getAimSources(sighting: Sighting, index: number): ErrorSource[] {
  const { camera, corner, cameraHeightMm, isOccluded } = sighting;
  const rangeMm = Math.hypot(getDistance(camera, corner), cameraHeightMm);
  const tangentialMm = AIM_DEVIATION_RAD * rangeMm;
  const radialMm = (tangentialMm * rangeMm) / cameraHeightMm;
  const occlusionMm = isOccluded ? OCCLUSION_DEVIATION_MM : 0;
  const direction = getDirection(camera, corner);
  return [
    () => scalePoint(direction, Math.hypot(radialMm, occlusionMm)),
    () => scalePoint(getPerpendicular(direction), Math.hypot(tangentialMm, occlusionMm)),
  ].map((getDisplacement) => ({ firstIndex: index, lastIndex: index, getDisplacement }));
}

export function getScaleDeviation(isScaleCorrected: boolean): number {
  return isScaleCorrected ? CORRECTED_SCALE_DEVIATION : SCALE_DEVIATION;
}

/**
 * Returns the covariance of the edge vectors, in mm², ordered x0, y0, x1, y1 and so on. Edge i
 * runs from sighting i to the next sighting, or to sighting 0 when there is no next one.
 */
export function getEdgeCovariance(
  sightings: readonly Sighting[],
  edgeCount: number,
  scaleDeviation: number,
): Matrix {
  const sources = [
    ...getCommonSources(scaleDeviation),
    ...sightings.flatMap((_, index) => getDriftSources(sightings, index)),
    ...sightings.flatMap(getAimSources),
  ];
  const edgeErrors = new Matrix(sources.length, 2 * edgeCount);
  sources.forEach(({ firstIndex, lastIndex, getDisplacement }, sourceIndex) => {
    const displacements = sightings.map((sighting, index) =>
      index >= firstIndex && index <= lastIndex ? getDisplacement(sighting) : ZERO_VECTOR,
    );
    for (let edgeIndex = 0; edgeIndex < edgeCount; edgeIndex++) {
      const start = displacements[edgeIndex];
      const end = displacements[(edgeIndex + 1) % sightings.length];
      edgeErrors.set(sourceIndex, 2 * edgeIndex, end.x - start.x);
      edgeErrors.set(sourceIndex, 2 * edgeIndex + 1, end.y - start.y);
    }
  });
  return edgeErrors.gram();
}

/** Returns the variance per axis of the vector from start to end, without the scale error. */
export function getEdgeVariance(start: Sighting, end: Sighting): number {
  return getEdgeCovariance([start, end], 1, 0).trace() / 2;
}
