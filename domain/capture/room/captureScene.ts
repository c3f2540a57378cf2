import type { Vector3 } from '@/domain/geometry/vector3';
import {
  createLabeledEdge,
  MAX_SCENE_ITEM_COUNT,
  type OverlayScene,
  type SceneEdge,
} from '../overlay/scene';
import { locatePoint, type AnchoredPoint } from '../tracking/anchoredPoint';
import type { TrackedWorld } from '../tracking/trackedWorld';
import type { CaptureState } from './captureState';
import type { WallMarkKind } from './wallMarks';

/** Returns the height line of a ceiling mark, or the rectangle of an opening. */
function createMarkEdges(
  kind: WallMarkKind,
  start: Vector3,
  end: Vector3,
  floorHeightM: number,
): SceneEdge[] {
  if (kind === 'ceiling') return [createLabeledEdge({ ...end, y: floorHeightM }, end)];

  const topM = Math.max(start.y, end.y);
  const bottomM = kind === 'door' ? floorHeightM : Math.min(start.y, end.y);
  const [startTop, endTop] = [start, end].map((point) => ({ ...point, y: topM }));
  const [startBottom, endBottom] = [start, end].map((point) => ({ ...point, y: bottomM }));
  return [
    createLabeledEdge(startTop, endTop),
    createLabeledEdge(endBottom, endTop),
    { start: startBottom, end: startTop, lengthMm: null },
    { start: startBottom, end: endBottom, lengthMm: null },
  ];
}

export function buildCaptureScene(state: CaptureState, world: TrackedWorld): OverlayScene {
  const { aimPoint, anchorPositions, floor } = world;
  if (!floor || state.corners.length === 0) return { markers: [], edges: [], liveEdges: [] };
  const getWorldPosition = (point: AnchoredPoint): Vector3 => locatePoint(point, anchorPositions);

  const outline = state.isClosed ? [...state.corners, state.corners[0]] : state.corners;
  const corners = outline.slice(-MAX_SCENE_ITEM_COUNT).map(getWorldPosition);
  const wallEdges = corners.slice(1).map((end, index) => createLabeledEdge(corners[index], end));
  const markEdges = state.marks
    .flatMap(({ kind, start, end }) =>
      createMarkEdges(kind, getWorldPosition(start), getWorldPosition(end), floor.heightM),
    )
    .slice(-MAX_SCENE_ITEM_COUNT);
  const markStart = state.markStart && getWorldPosition(state.markStart);

  let liveEdges: SceneEdge[] = [];
  if (aimPoint && !state.isClosed) {
    liveEdges = [createLabeledEdge(corners[corners.length - 1], aimPoint)];
  } else if (aimPoint && (markStart || state.markKind === 'ceiling')) {
    liveEdges = createMarkEdges(state.markKind, markStart ?? aimPoint, aimPoint, floor.heightM);
  }

  const markers = markStart ? [...corners, markStart] : corners;
  return { markers, edges: [...wallEdges, ...markEdges], liveEdges };
}
