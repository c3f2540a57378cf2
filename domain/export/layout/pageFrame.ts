import type { Primitive } from '@/domain/drawing/primitives';
import { expandBounds, type Bounds } from '@/domain/geometry/bounds';
import { ZERO_VECTOR } from '@/domain/geometry/point';
import type { Level, Plan } from '@/domain/plan/schema';
import type { TextMeasurer } from '@/domain/text/textMeasurer';
import { formatDate } from '@/domain/units/formatDate';
import { getPaperDimensions } from '@/domain/units/paper';
import { formatScale } from '@/domain/units/scales';
import { PT_PER_MM } from '@/domain/units/units';
import type { PaperOptions } from '../exportOptions';
import type { Page, PageContent } from '../page';
import {
  drawLine,
  drawRectangle,
  drawTextLines,
  FRAME_STROKE,
  TEXT_STYLES,
} from './pagePrimitives';
import { layoutProjectDetails } from './projectDetails';
import { drawScaleBar } from './scaleBar';
import { layoutParagraphs } from './textBlock';
import { transformPrimitives } from './transformPrimitives';

/** Wider than the unprintable edge of common printers, so nothing needs fitting to the page. */
const PAGE_MARGIN_PT = 10 * PT_PER_MM;
const PADDING_PT = 12;
const CELL_VERTICAL_PADDING_PT = 7;
const SCALE_CELL_WIDTH_PT = 176;
const SHEET_CELL_WIDTH_PT = 120;
const MIN_CELL_CONTENT_HEIGHT_PT = 48;
const SCALE_BAR_TOP_PT = 20;

/** The content of one page, and what its title block says about it. */
export interface Sheet extends PageContent {
  /** A few words, such as "Floor plan". */
  title: string;
  level?: Level;
  /** Adds the scale label and the scale bar. */
  scaleDenominator?: number;
}

export interface PageSetup extends PaperOptions {
  date: Date;
  measureText: TextMeasurer;
}

export interface PageFrame extends PageSetup {
  plan: Plan;
  widthPt: number;
  heightPt: number;
  border: Bounds;
  titleBlockTopPt: number;
  /** The area for a sheet's content. It is the same on every page. */
  contentBounds: Bounds;
}

function getDetailsWidthPt(border: Bounds): number {
  return border.maxX - border.minX - SCALE_CELL_WIDTH_PT - SHEET_CELL_WIDTH_PT - 2 * PADDING_PT;
}

/** The title block grows until the project's details fit with the longest level name. */
export function createPageFrame(plan: Plan, setup: PageSetup): PageFrame {
  const paper = getPaperDimensions(setup.paperSize, setup.orientation);
  const widthPt = paper.widthMm * PT_PER_MM;
  const heightPt = paper.heightMm * PT_PER_MM;
  const border = expandBounds({ minX: 0, minY: 0, maxX: widthPt, maxY: heightPt }, -PAGE_MARGIN_PT);
  const detailHeightsPt = plan.project.levels.map(
    (level) =>
      layoutProjectDetails(plan, level, getDetailsWidthPt(border), setup.measureText).heightPt,
  );
  const titleBlockTopPt =
    border.maxY -
    Math.max(MIN_CELL_CONTENT_HEIGHT_PT, ...detailHeightsPt) -
    2 * CELL_VERTICAL_PADDING_PT;
  const contentBounds = expandBounds({ ...border, maxY: titleBlockTopPt }, -PADDING_PT);
  return { ...setup, plan, widthPt, heightPt, border, titleBlockTopPt, contentBounds };
}

function drawScaleCell(scaleDenominator: number, { plan, paperSize }: PageFrame): Primitive[] {
  const label = `${formatScale(scaleDenominator)} on ${paperSize}`;
  return [
    ...drawTextLines([label], ZERO_VECTOR, TEXT_STYLES.heading),
    ...drawScaleBar({ x: 0, y: SCALE_BAR_TOP_PT }, scaleDenominator, plan.project.units),
  ];
}

function drawTitleBlock(sheet: Sheet, sheetLabel: string, frame: PageFrame): Primitive[] {
  const { plan, border, titleBlockTopPt: topPt, measureText } = frame;
  const drawCell = (leftPt: number, content: Primitive[]): Primitive[] => [
    drawLine({ x: leftPt, y: topPt }, { x: leftPt, y: border.maxY }, FRAME_STROKE),
    ...transformPrimitives(content, {
      x: leftPt + PADDING_PT,
      y: topPt + CELL_VERTICAL_PADDING_PT,
    }),
  ];
  const details = layoutProjectDetails(plan, sheet.level, getDetailsWidthPt(border), measureText);
  const sheetDetails = layoutParagraphs(
    [
      { text: sheetLabel, style: TEXT_STYLES.heading },
      { text: sheet.title, style: TEXT_STYLES.body },
      { text: formatDate(frame.date), style: TEXT_STYLES.body },
    ],
    SHEET_CELL_WIDTH_PT - 2 * PADDING_PT,
    measureText,
  );
  const sheetCellLeftPt = border.maxX - SHEET_CELL_WIDTH_PT;
  const scaleCell = sheet.scaleDenominator
    ? drawCell(sheetCellLeftPt - SCALE_CELL_WIDTH_PT, drawScaleCell(sheet.scaleDenominator, frame))
    : [];
  return [
    drawLine({ x: border.minX, y: topPt }, { x: border.maxX, y: topPt }, FRAME_STROKE),
    ...drawCell(border.minX, details.primitives),
    ...scaleCell,
    ...drawCell(sheetCellLeftPt, sheetDetails.primitives),
  ];
}

/** Adds the border and the numbered title block to each sheet. */
export function frameSheets(sheets: readonly Sheet[], frame: PageFrame): Page[] {
  return sheets.map((sheet, index) => ({
    widthPt: frame.widthPt,
    heightPt: frame.heightPt,
    viewport: sheet.viewport,
    images: sheet.images,
    primitives: [
      ...sheet.primitives,
      drawRectangle(frame.border, { stroke: FRAME_STROKE }),
      ...drawTitleBlock(sheet, `Sheet ${index + 1} of ${sheets.length}`, frame),
    ],
  }));
}
