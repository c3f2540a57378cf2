import type { Plan } from '@/domain/plan/schema';
import type { FontLoader } from '@/domain/text/fontIds';
import { loadTypesetter, type Typesetter } from '@/domain/text/typesetter';
import { yieldToEventLoop } from '@/domain/utils/yieldToEventLoop';
import { buildModelDrawing } from './buildModelDrawing';
import { getExportedLevels, type ExportOptions } from './exportOptions';
import { centerDrawing } from './layout/centerDrawing';
import { findFitAlternatives, type FitAlternatives } from './layout/fitAlternatives';
import { layoutLevelSheets } from './layout/levelSheets';
import { createPageFrame, frameSheets, type Sheet } from './layout/pageFrame';
import { getPrintedSize } from './layout/planSize';
import { layoutTakeoffSheets } from './layout/takeoffSheets';
import { listUserTexts } from './listUserTexts';
import type { Page } from './page';

const MODEL_PREVIEW_MARGIN_PT = 24;

export interface PlanDocument {
  plan: Plan;
  options: ExportOptions;
  typesetter: Typesetter;
  pages: Page[];
  /** Null when every level fits one page. Otherwise pages holds the larger levels as tiles. */
  fitAlternatives: FitAlternatives | null;
}

/** Lays out the pages of a PDF, EPS, SVG or PNG export. Each level starts a new page. */
export async function layoutPaperDocument(
  plan: Plan,
  options: ExportOptions,
  loadFont: FontLoader,
  date: Date,
): Promise<PlanDocument> {
  const typesetter = await loadTypesetter(listUserTexts(plan, options), loadFont);
  const frame = createPageFrame(plan, { ...options, date, measureText: typesetter.measureText });
  const levels = getExportedLevels(plan, options);
  const sheets: Sheet[] = [];
  for (const level of levels) {
    await yieldToEventLoop();
    sheets.push(...layoutLevelSheets(level, options, frame));
  }
  await yieldToEventLoop();
  if (options.content.takeoff) sheets.push(...layoutTakeoffSheets(levels, frame));
  const isTiled = sheets.some((sheet) => sheet.viewport);
  const fitAlternatives = isTiled ? findFitAlternatives(options, frame) : null;
  return { plan, options, typesetter, pages: frameSheets(sheets, frame), fitAlternatives };
}

/** A DXF has no paper, so each page is only a preview of one level, as large as its drawing. */
export async function layoutModelDocument(
  plan: Plan,
  paperOptions: ExportOptions,
  loadFont: FontLoader,
): Promise<PlanDocument> {
  const options = { ...paperOptions, content: { ...paperOptions.content, roomFills: false } };
  const typesetter = await loadTypesetter(listUserTexts(plan, options), loadFont);
  const pages: Page[] = [];
  for (const level of getExportedLevels(plan, options)) {
    await yieldToEventLoop();
    const drawing = buildModelDrawing(plan, level.id, options, typesetter.measureText);
    const planSize = getPrintedSize(drawing.bounds, options.scaleDenominator);
    const widthPt = planSize.widthPt + 2 * MODEL_PREVIEW_MARGIN_PT;
    const heightPt = planSize.heightPt + 2 * MODEL_PREVIEW_MARGIN_PT;
    const area = { minX: 0, minY: 0, maxX: widthPt, maxY: heightPt };
    const primitives = centerDrawing(drawing, area, options.scaleDenominator);
    pages.push({ widthPt, heightPt, primitives });
  }
  return { plan, options, typesetter, pages, fitAlternatives: null };
}
