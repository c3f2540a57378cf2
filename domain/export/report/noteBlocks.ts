import { drawNoteMarker } from '@/domain/drawing/notes/drawNoteMarker';
import { PAPER_STYLE } from '@/domain/drawing/styles';
import { formatNoteLocation, type NoteEntry } from '@/domain/plan/notes/noteEntries';
import { NOTE_CATEGORY_STYLES, NOTE_STATUS_LABELS } from '@/domain/plan/notes/noteLabels';
import { isTextRightToLeft } from '@/domain/text/bidiRuns';
import { joinDetails } from '@/domain/text/joinDetails';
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
import { getTotalHeightPt, layoutParagraphs, type Block } from '../layout/textBlock';
import { transformPrimitives } from '../layout/transformPrimitives';
import type { ImageSource, PageImage } from '../page';

const INDENT_PT = 24;
const GAP_PT = 8;
const MIN_PHOTO_SIZE_PT = 145;
const NOTE_TEXT_STYLE = { ...TEXT_STYLES.body, fontSizePt: 9.5 };
const DETAIL_STYLE = { ...TEXT_STYLES.caption, fontSizePt: 8 };

/** A part of the report that a page break never divides. */
export interface ReportBlock extends Block {
  images?: PageImage[];
}

/** The rule above the header always spans the page. */
export function layoutNoteHeader(
  entry: NoteEntry,
  widthPt: number,
  frame: PageFrame,
  isContinued = false,
): ReportBlock {
  const { note } = entry;
  const title = `${NOTE_CATEGORY_STYLES[note.category].label} · ${NOTE_STATUS_LABELS[note.status]}`;
  const details = [
    formatNoteLocation(frame.plan, entry),
    formatDate(note.createdAt),
    note.assignee && `Assigned to ${note.assignee}`,
  ];
  const text = layoutParagraphs(
    [
      { text: isContinued ? `${title} (continued)` : title, style: TEXT_STYLES.heading },
      { text: joinDetails(details), style: DETAIL_STYLE },
    ],
    widthPt - INDENT_PT,
    frame.measureText,
  );
  const markerCenter = { x: GAP_PT, y: GAP_PT + getLineHeightPt(TEXT_STYLES.heading) / 2 };
  return {
    primitives: [
      drawLine({ x: 0, y: 0 }, { x: getSize(frame.contentBounds).widthPt, y: 0 }, RULE_STROKE),
      ...drawNoteMarker(note, markerCenter, { style: PAPER_STYLE, mmPerPt: 1 }),
      ...transformPrimitives(text.primitives, { x: INDENT_PT, y: GAP_PT }),
    ],
    heightPt: GAP_PT + text.heightPt + GAP_PT / 2,
  };
}

/** Returns the header, and then one block for each line. */
function layoutNoteText(entry: NoteEntry, widthPt: number, frame: PageFrame): ReportBlock[] {
  const { text } = entry.note;
  const lines = text ? wrapText(text, widthPt - INDENT_PT, NOTE_TEXT_STYLE, frame.measureText) : [];
  const lineBlocks = lines.map((line) => ({
    primitives: isTextRightToLeft(line)
      ? drawTextLines([line], { x: widthPt, y: 0 }, NOTE_TEXT_STYLE, 'end')
      : drawTextLines([line], { x: INDENT_PT, y: 0 }, NOTE_TEXT_STYLE),
    heightPt: getLineHeightPt(NOTE_TEXT_STYLE),
  }));
  return [layoutNoteHeader(entry, widthPt, frame), ...lineBlocks];
}

/** pitchPt is the side of a square cell, including the gap above it and to its right. */
function layoutPhotoRow(photos: ImageSource[], leftPt: number, pitchPt: number): ReportBlock {
  const images = photos.map((photo, columnIndex) => {
    const minX = leftPt + columnIndex * pitchPt;
    return {
      ...photo,
      bounds: { minX, minY: GAP_PT, maxX: minX + pitchPt - GAP_PT, maxY: pitchPt },
    };
  });
  const primitives = images.map(({ bounds }) => drawRectangle(bounds, { stroke: RULE_STROKE }));
  return { primitives, images, heightPt: pitchPt };
}

/** Returns null when the text would be taller than the photos. */
function layoutTextBesidePhotos(
  entry: NoteEntry,
  photos: ImageSource[],
  pitchPt: number,
  frame: PageFrame,
): ReportBlock[] | null {
  const textWidthPt = getSize(frame.contentBounds).widthPt - photos.length * pitchPt;
  const textBlocks = layoutNoteText(entry, textWidthPt, frame);
  const freeHeightPt = pitchPt - getTotalHeightPt(textBlocks);
  if (freeHeightPt < 0) return null;
  // With no height of its own, the row shares its top with the text; a spacer adds its height.
  const photoRow = { ...layoutPhotoRow(photos, textWidthPt + GAP_PT, pitchPt), heightPt: 0 };
  return [photoRow, ...textBlocks, { primitives: [], heightPt: freeHeightPt }];
}

/** Places photos beside the text where both fit, and otherwise in rows below it. */
export function layoutNoteBlocks(
  entry: NoteEntry,
  photos: ImageSource[],
  frame: PageFrame,
): ReportBlock[] {
  const { widthPt } = getSize(frame.contentBounds);
  const rowWidthPt = widthPt - INDENT_PT + GAP_PT;
  const columnCount = Math.floor(rowWidthPt / (MIN_PHOTO_SIZE_PT + GAP_PT));
  const pitchPt = rowWidthPt / columnCount;
  const hasFreeColumn = photos.length > 0 && photos.length < columnCount;
  const compactBlocks = hasFreeColumn && layoutTextBesidePhotos(entry, photos, pitchPt, frame);
  if (compactBlocks) return compactBlocks;

  const blocks = layoutNoteText(entry, widthPt, frame);
  for (let index = 0; index < photos.length; index += columnCount) {
    blocks.push(layoutPhotoRow(photos.slice(index, index + columnCount), INDENT_PT, pitchPt));
  }
  return blocks;
}
