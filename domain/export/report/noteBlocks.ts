import { drawNoteMarker } from '@/domain/drawing/notes/drawNoteMarker';
import { PAPER_STYLE } from '@/domain/drawing/styles';
import { NOTE_CATEGORY_STYLES } from '@/domain/plan/noteCategories';
import {
  formatNoteLocation,
  NOTE_STATUS_LABELS,
  type NoteEntry,
} from '@/domain/plan/notes/noteEntries';
import { wrapText } from '@/domain/text/wrapText';
import { formatDate } from '@/domain/units/formatDate';
import type { PageFrame } from '../layout/pageFrame';
import {
  drawLine,
  drawRectangle,
  drawTextLines,
  getLineHeightPt,
  RULE_STROKE,
  TEXT_STYLES,
} from '../layout/pagePrimitives';
import { getSize } from '../layout/planSize';
import { layoutParagraphs, type Block } from '../layout/textBlock';
import { transformPrimitives } from '../layout/transformPrimitives';
import type { PageImage } from '../page';

const INDENT_PT = 24;
const GAP_PT = 8;
const MIN_PHOTO_SIZE_PT = 145;
const NOTE_TEXT_STYLE = { ...TEXT_STYLES.body, fontSizePt: 9.5 };
const DETAIL_STYLE = { ...TEXT_STYLES.caption, fontSizePt: 8 };

/** Resolves with null when the photo's file is missing. */
export type PhotoLoader = (photoFileName: string) => Promise<Uint8Array | null>;

/** A part of the report that a page break never divides. */
export interface ReportBlock extends Block {
  images?: PageImage[];
}

export function layoutNoteHeader(
  entry: NoteEntry,
  frame: PageFrame,
  isContinued = false,
): ReportBlock {
  const { note } = entry;
  const { widthPt } = getSize(frame.contentBounds);
  const title = `${NOTE_CATEGORY_STYLES[note.category].label} · ${NOTE_STATUS_LABELS[note.status]}`;
  const details = [
    formatNoteLocation(frame.plan, entry),
    formatDate(note.createdAt),
    note.assignee && `Assigned to ${note.assignee}`,
  ];
  const text = layoutParagraphs(
    [
      { text: isContinued ? `${title} (continued)` : title, style: TEXT_STYLES.heading },
      { text: details.filter(Boolean).join(' · '), style: DETAIL_STYLE },
    ],
    widthPt - INDENT_PT,
    frame.measureText,
  );
  const markerCenter = { x: GAP_PT, y: GAP_PT + getLineHeightPt(TEXT_STYLES.heading) / 2 };
  return {
    primitives: [
      drawLine({ x: 0, y: 0 }, { x: widthPt, y: 0 }, RULE_STROKE),
      ...drawNoteMarker(note, markerCenter, { style: PAPER_STYLE, mmPerPt: 1 }),
      ...transformPrimitives(text.primitives, { x: INDENT_PT, y: GAP_PT }),
    ],
    heightPt: GAP_PT + text.heightPt + GAP_PT / 2,
  };
}

/** Returns one block for each line. */
export function layoutNoteText(text: string, frame: PageFrame): ReportBlock[] {
  if (text === '') return [];
  const widthPt = getSize(frame.contentBounds).widthPt - INDENT_PT;
  return wrapText(text, widthPt, NOTE_TEXT_STYLE, frame.measureText).map((line) => ({
    primitives: drawTextLines([line], { x: INDENT_PT, y: 0 }, NOTE_TEXT_STYLE),
    heightPt: getLineHeightPt(NOTE_TEXT_STYLE),
  }));
}

/** Returns one block for each row of square cells. */
export function layoutNotePhotos(
  photoFileNames: string[],
  frame: PageFrame,
  loadPhoto: PhotoLoader,
): ReportBlock[] {
  const rowWidthPt = getSize(frame.contentBounds).widthPt - INDENT_PT + GAP_PT;
  const columnCount = Math.floor(rowWidthPt / (MIN_PHOTO_SIZE_PT + GAP_PT));
  const pitchPt = rowWidthPt / columnCount;
  const blocks: ReportBlock[] = [];
  for (let startIndex = 0; startIndex < photoFileNames.length; startIndex += columnCount) {
    const images = photoFileNames
      .slice(startIndex, startIndex + columnCount)
      .map((photoFileName, columnIndex) => {
        const minX = INDENT_PT + columnIndex * pitchPt;
        return {
          bounds: { minX, minY: GAP_PT, maxX: minX + pitchPt - GAP_PT, maxY: pitchPt },
          loadJpeg: () => loadPhoto(photoFileName),
        };
      });
    const primitives = images.map(({ bounds }) => drawRectangle(bounds, { stroke: RULE_STROKE }));
    blocks.push({ primitives, images, heightPt: pitchPt });
  }
  return blocks;
}
