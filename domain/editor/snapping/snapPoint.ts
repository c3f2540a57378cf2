import {
  getDistanceToLine,
  intersectLines,
  projectOntoLine,
  type Line,
} from '@/domain/geometry/line';
import {
  getCrossProduct,
  getDistance,
  getPerpendicular,
  type Point,
} from '@/domain/geometry/point';
import { convertToRadians } from '@/domain/geometry/scalar';
import { getDistanceToSegment, type Segment } from '@/domain/geometry/segment';
import { findMinBy } from '@/domain/utils/findMinBy';
import type { ToolContext } from '../tool';
import { snapPointToGrid } from './grid';
import { getSnapToleranceMm } from './tolerances';
import type { WallFace } from './wallFaces';

/** Two lines at a smaller angle may intersect far from the pointer. */
const MIN_INTERSECTION_SINE = Math.sin(convertToRadians(30));

export interface SnapTargets {
  /** The pointer snaps to their ends and along them. */
  faces: WallFace[];
  /** Points of the element being edited. Their guides take precedence over those of faces. */
  ownPoints: Point[];
  /** Alignment guides run parallel and perpendicular to this unit vector. */
  axis: Point;
}

export interface Snap {
  point: Point;
  /** Each runs from the snap target to point. */
  guides: Segment[];
}

function getEndPoints(faces: WallFace[]): Point[] {
  return faces.flatMap(({ start, end }) => [start, end]);
}

/** Returns the nearest line of each kind that is within toleranceMm, in order of precedence. */
function findSnapLines(point: Point, targets: SnapTargets, toleranceMm: number): Line[] {
  const { faces, ownPoints, axis } = targets;
  const getDistanceMm = (line: Line): number => getDistanceToLine(line, point);
  const findGuides = (starts: Point[]): Line[] =>
    [axis, getPerpendicular(axis)]
      .map((direction) => starts.map((start) => ({ start, direction })))
      .flatMap((lines) => findMinBy(lines, getDistanceMm, toleranceMm) ?? [])
      .sort((a, b) => getDistanceMm(a) - getDistanceMm(b));
  const wall = findMinBy(faces, (face) => getDistanceToSegment(face, point), toleranceMm);
  return [...(wall ? [wall] : []), ...findGuides(ownPoints), ...findGuides(getEndPoints(faces))];
}

/** The two guides of one point do not count, because they would snap onto that point. */
function doLinesCross(a: Line, b: Line): boolean {
  const sine = Math.abs(getCrossProduct(a.direction, b.direction));
  return sine > MIN_INTERSECTION_SINE && a.start !== b.start;
}

/** Snaps to a corner, else to up to two walls or alignment guides, else to the grid. */
export function snapPoint(context: ToolContext, point: Point, targets: SnapTargets): Snap {
  const corner = findMinBy(
    getEndPoints(targets.faces),
    (endPoint) => getDistance(endPoint, point),
    getSnapToleranceMm('corner', context.mmPerPt),
  );
  if (corner) return { point: corner, guides: [{ start: corner, end: corner }] };

  const gridPoint = snapPointToGrid(point, context.plan.project);
  const lines = findSnapLines(point, targets, getSnapToleranceMm('line', context.mmPerPt));
  if (lines.length === 0) return { point: gridPoint, guides: [] };

  const line = lines[0];
  const crossingLine = lines.find((otherLine) => doLinesCross(line, otherLine));
  const end = crossingLine ? intersectLines(line, crossingLine) : projectOntoLine(line, gridPoint);
  const activeLines = crossingLine ? [line, crossingLine] : [line];
  return { point: end, guides: activeLines.map(({ start }) => ({ start, end })) };
}
