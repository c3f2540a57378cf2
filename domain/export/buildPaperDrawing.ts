import { buildDrawing } from '@/domain/drawing/buildDrawing';
import type { Drawing } from '@/domain/drawing/drawing';
import { PAPER_STYLE } from '@/domain/drawing/styles';
import type { Plan } from '@/domain/plan/schema';
import type { TextMeasurer } from '@/domain/text/textMeasurer';
import { PT_PER_MM } from '@/domain/units/units';
import type { ExportOptions } from './exportOptions';

/** Returns the plan millimetres that one point on paper represents. */
export function getMmPerPt(scaleDenominator: number): number {
  return scaleDenominator / PT_PER_MM;
}

export function buildPaperDrawing(
  plan: Plan,
  levelId: string,
  { scaleDenominator, content: { dimensions, notes, roomFills } }: ExportOptions,
  measureText: TextMeasurer,
): Drawing {
  return buildDrawing(plan, {
    levelId,
    mmPerPt: getMmPerPt(scaleDenominator),
    style: PAPER_STYLE,
    measureText,
    content: { dimensions, notes, roomFills },
  });
}
