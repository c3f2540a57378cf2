import { getBounds } from '@/domain/geometry/bounds';
import { getRoomGeometry } from '@/domain/plan/adjacency/roomGeometry';
import { findRoomById } from '@/domain/plan/adjacency/roomIndex';
import type { Dimension, Plan } from '@/domain/plan/schema';
import { getMmPerPt } from '@/domain/units/scales';
import { buildDrawing } from '../buildDrawing';
import { LIGHT_SCREEN_STYLE } from '../styles';
import { getLeftOffsetMm } from './dimensionLayout';

/**
 * Returns the offsetMm that keeps an auto dimension in position once it is edited: the one at which
 * it is drawn at the project's scale. A dimension that is omitted at that scale goes inside its
 * room.
 */
export function getDrawnOffsetMm(plan: Plan, dimension: Dimension): number {
  const room = findRoomById(plan, dimension.roomId);
  if (!dimension.auto || room === null || dimension.edgeIndex === null) return dimension.offsetMm;

  const style = LIGHT_SCREEN_STYLE;
  const mmPerPt = getMmPerPt(plan.project.scaleDenominator);
  const visibleBounds = getBounds([dimension.start, dimension.end]);
  const { regions } = buildDrawing(plan, { levelId: room.levelId, mmPerPt, style, visibleBounds });
  for (const region of regions) {
    if (region.kind === 'dimensionLine' && region.id === dimension.id) return region.offsetMm;
  }
  const edge = getRoomGeometry(room).edges[dimension.edgeIndex];
  return getLeftOffsetMm(edge, -style.dimensionGapPt * mmPerPt);
}
