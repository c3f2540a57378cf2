import {
  doBoundsOverlap,
  expandBounds,
  isPointInBounds,
  type Bounds,
} from '@/domain/geometry/bounds';
import { createBox, type OrientedBox } from '@/domain/geometry/orientedBox';
import { X_AXIS } from '@/domain/geometry/point';
import { clampValue } from '@/domain/geometry/scalar';
import type { Note } from '@/domain/plan/schema';
import type { TextMeasurer } from '@/domain/text/textMeasurer';
import { wrapText } from '@/domain/text/wrapText';
import { memoizeByIdentity } from '@/domain/utils/memoizeByIdentity';
import { isSelected, type DrawingContext } from '../drawing';
import { LINE_HEIGHT_EM } from '../shapes';
import { MARKER_EXTENT_EM, MARKER_RADIUS_EM } from './drawNoteMarker';

const BOX_PADDING_EM = 0.45;
/** From the left side of a box to its text; the marker is between them. */
export const TEXT_INDENT_EM = 2 * (BOX_PADDING_EM + MARKER_RADIUS_EM) + 0.1;
/** From the top of a box to the middle of its first line, and of its marker. */
export const FIRST_LINE_EM = BOX_PADDING_EM + MARKER_RADIUS_EM;
const MIN_WRAP_WIDTH_EM = 13;
const MAX_WRAP_WIDTH_EM = 22;
/** The width-to-height ratio that the wrap width aims for. */
const TEXT_ASPECT_RATIO = 3;

export interface PlacedNote {
  note: Note;
  box: OrientedBox;
  /** Empty for a marker. */
  lines: string[];
}

const wrapNoteText = memoizeByIdentity(
  ({ text }: Note, maxLineCount: number, measureText: TextMeasurer) => {
    // A character is about half an em wide.
    const areaEm2 = (text.length / 2) * LINE_HEIGHT_EM;
    const idealWidthEm = Math.sqrt(areaEm2 * TEXT_ASPECT_RATIO);
    const maxWidthEm = clampValue(idealWidthEm, MIN_WRAP_WIDTH_EM, MAX_WRAP_WIDTH_EM);
    const allLines = wrapText(text, maxWidthEm, { fontSizePt: 1, isBold: false }, measureText);
    const lines = allLines.slice(0, maxLineCount);
    if (allLines.length > maxLineCount) lines[maxLineCount - 1] += '…';
    return { lines, widthEm: Math.max(...lines.map((line) => measureText(line, 1, false))) };
  },
);

export function layoutMarker({ style, mmPerPt }: DrawingContext, note: Note): PlacedNote {
  const sizeMm = 2 * MARKER_EXTENT_EM * style.noteFontSizePt * mmPerPt;
  return { note, box: createBox(note.position, X_AXIS, sizeMm, sizeMm), lines: [] };
}

function layoutNote(context: DrawingContext, note: Note): PlacedNote {
  const { style, mmPerPt, measureText } = context;
  const isBox =
    note.displayMode === 'box' && mmPerPt <= style.overviewMmPerPt && note.text.trim() !== '';
  if (!isBox) return layoutMarker(context, note);

  const emMm = style.noteFontSizePt * mmPerPt;
  const { lines, widthEm } = wrapNoteText(note, style.maxNoteLineCount, measureText);
  const widthMm = (TEXT_INDENT_EM + widthEm + BOX_PADDING_EM) * emMm;
  const heightMm = (2 * FIRST_LINE_EM + (lines.length - 1) * LINE_HEIGHT_EM) * emMm;
  return { note, box: createBox(note.position, X_AXIS, widthMm, heightMm), lines };
}

/** Lays out the notes of the level that reach into bounds, with a selected note on top. */
export function layoutNotes(context: DrawingContext, bounds: Bounds): PlacedNote[] {
  const { plan, levelId, style, mmPerPt, content } = context;
  if (!content.notes) return [];
  // Text is wrapped only for notes that are near enough for a box of the maximum size to matter.
  const maxSizeEm =
    TEXT_INDENT_EM + Math.max(MAX_WRAP_WIDTH_EM + 2, style.maxNoteLineCount * LINE_HEIGHT_EM);
  const extentMm = (maxSizeEm / 2) * style.noteFontSizePt * mmPerPt;
  const searchBounds = expandBounds(bounds, extentMm);
  const getPaintRank = ({ id }: Note): number => (isSelected(context, 'note', id) ? 1 : 0);
  return plan.notes
    .filter((note) => note.levelId === levelId && isPointInBounds(note.position, searchBounds))
    .sort((a, b) => getPaintRank(a) - getPaintRank(b))
    .map((note) => layoutNote(context, note))
    .filter(({ box }) => doBoundsOverlap(box, bounds));
}
