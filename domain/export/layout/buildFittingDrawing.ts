import type { Drawing } from '@/domain/drawing/drawing';
import { getBounds } from '@/domain/geometry/bounds';
import { getLevelRooms } from '@/domain/plan/adjacency/roomIndex';
import type { Note, Plan } from '@/domain/plan/schema';
import { buildPaperDrawing } from '../buildPaperDrawing';
import type { ExportOptions } from '../exportOptions';
import type { PageFrame } from './pageFrame';
import { doesSizeFit, getPrintedSize } from './planSize';

export function convertToMarker(note: Note): Note {
  return { ...note, displayMode: 'marker' };
}

/**
 * Returns null when the level exceeds one page. Note boxes do not shrink with the scale, so they
 * become markers if only they exceed the page; the key notes have their text.
 */
export function buildFittingDrawing(
  levelId: string,
  options: ExportOptions,
  { plan, contentBounds, measureText }: PageFrame,
): Drawing | null {
  const doBoundsFit = (bounds: Drawing['bounds']): boolean =>
    doesSizeFit(getPrintedSize(bounds, options.scaleDenominator), contentBounds);

  function buildIfFitting(candidatePlan: Plan): Drawing | null {
    const drawing = buildPaperDrawing(candidatePlan, levelId, options, measureText);
    return doBoundsFit(drawing.bounds) ? drawing : null;
  }

  // The corners alone rule out most scales without the cost of a drawing.
  const corners = getLevelRooms(plan, levelId).flatMap((room) => room.corners);
  if (corners.length > 0 && !doBoundsFit(getBounds(corners))) return null;

  const drawing = buildIfFitting(plan);
  if (drawing || plan.notes.every((note) => note.displayMode === 'marker')) return drawing;
  return buildIfFitting({ ...plan, notes: plan.notes.map(convertToMarker) });
}
