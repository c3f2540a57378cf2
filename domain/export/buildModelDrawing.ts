import type { Drawing } from '@/domain/drawing/drawing';
import type { Primitive } from '@/domain/drawing/primitives';
import type { Plan } from '@/domain/plan/schema';
import type { TextMeasurer } from '@/domain/text/textMeasurer';
import { getMmPerPt } from '@/domain/units/scales';
import { buildPaperDrawing } from './buildPaperDrawing';
import type { ExportOptions } from './exportOptions';
import { flowTables, TABLE_GAP_PT } from './layout/paginateTables';
import { createKeyNotesTable } from './layout/planTables';
import { transformPrimitives } from './layout/transformPrimitives';

const KEY_NOTES_SIZE = { widthPt: 280, heightPt: Number.MAX_SAFE_INTEGER };

/** Draws a level for CAD. There is no page, so the key notes are in one column beside the plan. */
export function buildModelDrawing(
  plan: Plan,
  levelId: string,
  options: ExportOptions,
  measureText: TextMeasurer,
): Drawing {
  const drawing = buildPaperDrawing(plan, levelId, options, measureText);
  const tables = options.content.notes ? [createKeyNotesTable(plan, levelId)] : [];
  const keyNotes = flowTables(tables, KEY_NOTES_SIZE, measureText).at(0);
  if (!keyNotes || !drawing.bounds) return drawing;

  const mmPerPt = getMmPerPt(options.scaleDenominator);
  const origin = { x: drawing.bounds.maxX + TABLE_GAP_PT * mmPerPt, y: drawing.bounds.minY };
  const keyNotePrimitives = transformPrimitives(keyNotes.primitives, origin, mmPerPt).map(
    (primitive): Primitive => ({ ...primitive, layer: 'notes' }),
  );
  return {
    ...drawing,
    primitives: [...drawing.primitives, ...keyNotePrimitives],
    bounds: {
      ...drawing.bounds,
      maxX: origin.x + KEY_NOTES_SIZE.widthPt * mmPerPt,
      maxY: Math.max(drawing.bounds.maxY, origin.y + keyNotes.heightPt * mmPerPt),
    },
  };
}
