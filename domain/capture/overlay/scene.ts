import { getAngleRad, getMidpoint, subtractPoints, type Point } from '@/domain/geometry/point';
import { clampValue } from '@/domain/geometry/scalar';
import { getPointAlong, getSegmentLength, type Segment } from '@/domain/geometry/segment';
import { getVectorDistance, type Vector3 } from '@/domain/geometry/vector3';
import { MM_PER_METRE } from '@/domain/units/units';
import { projectPoint, projectSegment, type ViewSize } from './projection';

/** Each edge and marker is a native view, so only the most recent ones are drawn. */
export const MAX_SCENE_ITEM_COUNT = 32;

/** The fractions of the view's height between which no control covers a label. */
const LABEL_BAND_FRACTIONS = [0.25, 0.66];

export interface SceneEdge {
  start: Vector3;
  end: Vector3;
  /** The length to display, or null for no label. */
  lengthMm: number | null;
}

/** What is drawn over the camera image, in world coordinates. */
export interface OverlayScene {
  markers: Vector3[];
  edges: SceneEdge[];
  /** The edges that end at the reticle. */
  liveEdges: SceneEdge[];
}

/** The visible part of an edge, in view coordinates. */
interface ProjectedEdge {
  center: Point;
  labelCenter: Point;
  lengthPt: number;
  angleRad: number;
}

/** Indexes correspond to those of the OverlayScene; null is out of view. */
export interface ProjectedScene {
  markers: (Point | null)[];
  edges: (ProjectedEdge | null)[];
  liveEdges: (ProjectedEdge | null)[];
}

export function createLabeledEdge(start: Vector3, end: Vector3): SceneEdge {
  return { start, end, lengthMm: getVectorDistance(start, end) * MM_PER_METRE };
}

/** Returns the middle of the part of segment inside the label band or, without one, of segment. */
function getLabelCenter(segment: Segment, viewHeightPt: number): Point {
  const { start, end } = segment;
  const [topPt, bottomPt] = LABEL_BAND_FRACTIONS.map((fraction) => fraction * viewHeightPt);
  const [startY, endY] = [start.y, end.y].map((y) => clampValue(y, topPt, bottomPt));
  const fraction = startY === endY ? 0.5 : ((startY + endY) / 2 - start.y) / (end.y - start.y);
  return getPointAlong(segment, fraction * getSegmentLength(segment));
}

export function projectScene(
  scene: OverlayScene,
  matrix: readonly number[],
  viewSize: ViewSize,
): ProjectedScene {
  function projectEdge(edge: SceneEdge): ProjectedEdge | null {
    const segment = projectSegment(edge, matrix, viewSize);
    if (!segment) return null;
    const { start, end } = segment;
    return {
      center: getMidpoint(start, end),
      labelCenter: getLabelCenter(segment, viewSize.height),
      lengthPt: getSegmentLength(segment),
      angleRad: getAngleRad(subtractPoints(end, start)),
    };
  }

  return {
    markers: scene.markers.map((marker) => projectPoint(marker, matrix, viewSize)),
    edges: scene.edges.map(projectEdge),
    liveEdges: scene.liveEdges.map(projectEdge),
  };
}
