import { buildDrawing } from '@/domain/drawing/buildDrawing';
import type { Drawing } from '@/domain/drawing/drawing';
import { PAPER_STYLE } from '@/domain/drawing/styles';
import type { Plan } from '@/domain/plan/schema';
import type { TextMeasurer } from '@/domain/text/textMeasurer';
import { getMmPerPt } from '@/domain/units/scales';
import type { ExportOptions } from './exportOptions';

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
