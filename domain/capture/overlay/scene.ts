import { getMidpoint, type Point } from '@/domain/geometry/point';
import { getSegmentLength } from '@/domain/geometry/segment';
import { getVectorDistance, type Vector3 } from '@/domain/geometry/vector3';
import { MM_PER_METRE } from '@/domain/units/units';
import { projectPoint, projectSegment, type ViewSize } from './projection';

/** Each edge and marker is a native view, so only the most recent ones are drawn. */
export const MAX_SCENE_ITEM_COUNT = 32;

export interface SceneEdge {
  start: Vector3;
  end: Vector3;
  /** The length to display, or null for no label. */
  lengthMm: number | null;
}

/** What is drawn over the camera image, in world coordinates. */
export interface Scene {
  markers: Vector3[];
  edges: SceneEdge[];
  /** The edges that end at the reticle. */
  liveEdges: SceneEdge[];
}

/** The visible part of an edge, in view coordinates. */
export interface ProjectedEdge {
  center: Point;
  lengthPt: number;
  angleRad: number;
}

/** Indexes correspond to those of the Scene; null is out of view. */
export interface ProjectedScene {
  markers: (Point | null)[];
  edges: (ProjectedEdge | null)[];
  liveEdges: (ProjectedEdge | null)[];
}

export function createLabelledEdge(start: Vector3, end: Vector3): SceneEdge {
  return { start, end, lengthMm: getVectorDistance(start, end) * MM_PER_METRE };
}

export function projectScene(
  scene: Scene,
  matrix: readonly number[],
  viewSize: ViewSize,
): ProjectedScene {
  function projectEdge(edge: SceneEdge): ProjectedEdge | null {
    const segment = projectSegment(edge, matrix, viewSize);
    if (!segment) return null;
    const { start, end } = segment;
    return {
      center: getMidpoint(start, end),
      lengthPt: getSegmentLength(segment),
      angleRad: Math.atan2(end.y - start.y, end.x - start.x),
    };
  }

  return {
    markers: scene.markers.map((marker) => projectPoint(marker, matrix, viewSize)),
    edges: scene.edges.map(projectEdge),
    liveEdges: scene.liveEdges.map(projectEdge),
  };
}
