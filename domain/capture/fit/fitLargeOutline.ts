import { Matrix } from 'ml-matrix';
import {
  getMagnitude,
  getRotationBetween,
  normalizeVector,
  rotatePoint,
  type Point,
} from '@/domain/geometry/point';
import { getEdgeVectors } from '@/domain/geometry/polygon';
import { convertToRadians } from '@/domain/geometry/scalar';
import { findDominantVector, getSkew } from '@/domain/geometry/skew';
import { getEdgeCovariance, getEdgeVariance } from './errorModel';
import { fitOutline, type FitOptions, type RoomFit } from './fitOutline';
import type { Sighting } from './sightings';
import type { FitProblem } from './solver';

const MAX_SECTION_EDGE_COUNT = 30;
/** About three standard deviations of the heading error between two consecutive sections. */
const MAX_HEADING_ERROR_RAD = convertToRadians(3);
/** Fixes directions in effect, but is not 0, because measured lengths can require a turn. */
const DIRECTION_DEVIATION_RAD = 1e-6;

interface LargeFitProblem extends Omit<FitProblem, 'covariance'> {
  sightings: Sighting[];
  scaleDeviation: number;
}

/** Returns the sightings at the ends of the edges from startIndex up to endIndex. */
function sliceSightings(sightings: Sighting[], startIndex: number, endIndex: number): Sighting[] {
  return [...sightings.slice(startIndex, endIndex), sightings[endIndex % sightings.length]];
}

function squareSection(problem: LargeFitProblem, startIndex: number, endIndex: number): Point[] {
  const observedEdges = problem.observedEdges.slice(startIndex, endIndex);
  const sightings = sliceSightings(problem.sightings, startIndex, endIndex);
  const covariance = getEdgeCovariance(sightings, observedEdges.length, 0);
  const fit = fitOutline(
    { observedEdges, covariance, getConstraints: () => [] },
    { isClosed: false, isSquaringEnabled: true },
  );
  return fit ? getEdgeVectors(fit.corners, false) : observedEdges;
}

/** Turns section parallel to previousSection when it nearly is. */
function alignSection(section: Point[], previousSection: Point[]): Point[] {
  const [direction, previousDirection] = [section, previousSection].map(findDominantVector);
  const rotationRad = getSkew(getRotationBetween(direction, previousDirection));
  if (Math.abs(rotationRad) > MAX_HEADING_ERROR_RAD) return section;
  return section.map((edge) => rotatePoint(edge, rotationRad));
}

function squareInSections(problem: LargeFitProblem): Point[] {
  const edgeCount = problem.observedEdges.length;
  const sectionCount = Math.ceil(edgeCount / MAX_SECTION_EDGE_COUNT);
  const getStartIndex = (index: number): number => Math.round((index * edgeCount) / sectionCount);
  const sections: Point[][] = [];
  for (let index = 0; index < sectionCount; index++) {
    const section = squareSection(problem, getStartIndex(index), getStartIndex(index + 1));
    sections.push(index === 0 ? section : alignSection(section, sections[index - 1]));
  }
  return sections.flat();
}

/** The edges share the scale error, and otherwise have independent lengths and fixed directions. */
function getLengthCovariance(
  edges: Point[],
  { sightings, scaleDeviation }: LargeFitProblem,
): Matrix {
  const scaleErrors = edges.flatMap(({ x, y }) => [x * scaleDeviation, y * scaleDeviation]);
  const covariance = Matrix.rowVector(scaleErrors).gram();
  edges.forEach((edge, index) => {
    const [start, end] = sliceSightings(sightings, index, index + 1);
    const { x, y } = normalizeVector(edge);
    const block = covariance
      .subMatrix(2 * index, 2 * index + 1, 2 * index, 2 * index + 1)
      .add(Matrix.rowVector([x, y]).gram().mul(getEdgeVariance(start, end)))
      .add(Matrix.eye(2).mul((DIRECTION_DEVIATION_RAD * getMagnitude(edge)) ** 2));
    covariance.setSubMatrix(block, 2 * index, 2 * index);
  });
  return covariance;
}

/**
 * Approximates fitOutline without its cubic cost. It squares the outline section by section, then
 * adjusts only the lengths to satisfy the constraints.
 */
export function fitLargeOutline(problem: LargeFitProblem, options: FitOptions): RoomFit | null {
  const adjustLengths = (edges: Point[]): RoomFit | null =>
    fitOutline(
      { ...problem, observedEdges: edges, covariance: getLengthCovariance(edges, problem) },
      { ...options, isSquaringEnabled: false },
    );
  const squaredFit = options.isSquaringEnabled ? adjustLengths(squareInSections(problem)) : null;
  return squaredFit ?? adjustLengths(problem.observedEdges);
}
