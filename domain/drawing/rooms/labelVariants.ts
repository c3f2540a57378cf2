import type { Room } from '@/domain/plan/schema';
import type { TextMeasurer } from '@/domain/text/textMeasurer';
import { truncateText } from '@/domain/text/truncateText';
import { wrapText } from '@/domain/text/wrapText';
import { formatArea } from '@/domain/units/formatQuantity';
import type { Units } from '@/domain/units/units';
import { memoizeByIdentity } from '@/domain/utils/memoizeByIdentity';
import { LINE_HEIGHT_EM } from '../shapes';

const AREA_SIZE_EM = 0.88;
const PADDING_EM = 0.2;
/** A name is also tried wrapped at these fractions of its width. */
const WRAP_RATIOS = [0.65, 0.35, 0.22];
/** Only a longer word is broken; Chinese and Japanese names have no spaces. */
const MAX_WORD_WIDTH_EM = 12;
/** In less than this width, a truncated name is no longer recognizable. */
const MIN_TRUNCATED_WIDTH_EM = 4;
/** Text is measured at this size, so that widths in points are widths in em. */
const UNIT_BOLD_FONT = { fontSizePt: 1, isBold: true };

interface LabelLine {
  text: string;
  isName: boolean;
  sizeEm: number;
}

/** One arrangement of a room's label. Sizes are relative to the font size of the name. */
export interface LabelVariant {
  lines: LabelLine[];
  widthEm: number;
  heightEm: number;
}

/** Each list is in order of preference. */
interface LabelVariants {
  withArea: LabelVariant[];
  nameOnly: LabelVariant[];
}

function createNameVariant(texts: string[], measureText: TextMeasurer): LabelVariant {
  return {
    lines: texts.map((text) => ({ text, isName: true, sizeEm: 1 })),
    widthEm: Math.max(...texts.map((text) => measureText(text, 1, true))) + 2 * PADDING_EM,
    heightEm: texts.length * LINE_HEIGHT_EM,
  };
}

function appendArea(
  { lines, widthEm, heightEm }: LabelVariant,
  room: Room,
  units: Units,
  measureText: TextMeasurer,
): LabelVariant {
  const text = formatArea(room.areaMm2, units);
  return {
    lines: [...lines, { text, isName: false, sizeEm: AREA_SIZE_EM }],
    widthEm: Math.max(widthEm, measureText(text, AREA_SIZE_EM, false) + 2 * PADDING_EM),
    heightEm: heightEm + AREA_SIZE_EM * LINE_HEIGHT_EM,
  };
}

function wrapName(name: string, measureText: TextMeasurer): string[][] {
  const words = name.trim().split(/\s+/);
  const singleLine = words.join(' ');
  const widthEm = measureText(singleLine, 1, true);
  const longestWordEm = Math.max(...words.map((word) => measureText(word, 1, true)));
  const minWidthEm = Math.min(longestWordEm, MAX_WORD_WIDTH_EM);
  const wrappings = [[singleLine]];
  if (widthEm <= minWidthEm) return wrappings;

  for (const ratio of WRAP_RATIOS) {
    const maxWidthEm = Math.max(widthEm * ratio, minWidthEm);
    const lines = wrapText(singleLine, maxWidthEm, UNIT_BOLD_FONT, measureText);
    if (lines.length > wrappings[wrappings.length - 1].length) wrappings.push(lines);
  }
  return wrappings;
}

export const getLabelVariants = memoizeByIdentity(
  (room: Room, units: Units, measureText: TextMeasurer): LabelVariants => {
    const nameOnly = wrapName(room.name, measureText).map((texts) =>
      createNameVariant(texts, measureText),
    );
    const withArea = nameOnly.map((variant) => appendArea(variant, room, units, measureText));
    return { withArea, nameOnly };
  },
);

/**
 * Returns labels whose name is shortened to two lines or one line of maxWidthEm, in order of
 * preference, or none when too little of the name would remain.
 */
export function getTruncatedVariants(
  room: Room,
  maxWidthEm: number,
  units: Units,
  measureText: TextMeasurer,
): LabelVariant[] {
  const textWidthEm = maxWidthEm - 2 * PADDING_EM;
  if (textWidthEm < MIN_TRUNCATED_WIDTH_EM) return [];
  const truncateLine = (text: string): string =>
    truncateText(text, textWidthEm, UNIT_BOLD_FONT, measureText);

  const [firstLine] = wrapText(room.name, textWidthEm, UNIT_BOLD_FONT, measureText);
  const remainder = room.name.slice(firstLine.length);
  const oneLine = createNameVariant([truncateLine(room.name)], measureText);
  const names = remainder.startsWith(' ')
    ? [createNameVariant([firstLine, truncateLine(remainder.trim())], measureText), oneLine]
    : [oneLine];
  return [...names.map((name) => appendArea(name, room, units, measureText)), oneLine];
}
