import { MAX_SCENE_ITEM_COUNT, type OverlayScene } from '../overlay/scene';
import { locatePoint } from '../tracking/anchoredPoint';
import type { TrackedWorld } from '../tracking/trackedWorld';
import { getMeasurementLengthMm, type MeasureState } from './measureState';

export function buildMeasureScene(state: MeasureState, world: TrackedWorld): OverlayScene {
  const { aimPoint, anchorPositions } = world;
  const edges = state.measurements
    .slice(-MAX_SCENE_ITEM_COUNT)
    .filter(({ points }) => points.length > 0)
    .map(({ points, lengthMm }) => {
      const [start, end] = points.map((point) => locatePoint(point, anchorPositions));
      return { start, end, lengthMm };
    });
  const markers = edges.flatMap(({ start, end }) => [start, end]);
  if (!state.start) return { markers, edges, liveEdges: [] };

  const start = locatePoint(state.start, anchorPositions);
  const liveEdges = aimPoint
    ? [{ start, end: aimPoint, lengthMm: getMeasurementLengthMm(state.mode, start, aimPoint) }]
    : [];
  return { markers: [...markers, start], edges, liveEdges };
}
