import { inheritDirection } from './bidiRuns';
import { splitGraphemes } from './splitGraphemes';
import type { FontStyle, TextMeasurer } from './textMeasurer';

const LINE_BREAK_PATTERN = /\r\n|[\n\r\u2028\u2029]/;
const IDEOGRAPH_OR_KANA =
  '\\u3041-\\u3096\\u30A1-\\u30FA\\u3400-\\u9FFF\\uF900-\\uFAFF\\u{20000}-\\u{3FFFF}';
/** A word with its trailing spaces. Chinese and Japanese may break before each character. */
const WORD_PATTERN = new RegExp(`[「『（【《“]*\\S[^\\s「『（【《${IDEOGRAPH_OR_KANA}]*\\s*`, 'gu');

function wrapParagraph(
  paragraph: string,
  maxWidthPt: number,
  getWidthPt: (text: string) => number,
): string[] {
  const segments = (paragraph.match(WORD_PATTERN) ?? []).flatMap((word) =>
    getWidthPt(word.trimEnd()) > maxWidthPt ? splitGraphemes(word) : [word],
  );
  const spaceWidthPt = getWidthPt(' ');
  const lines: string[] = [];
  let line = '';
  let lineWidthPt = 0;
  for (const segment of segments) {
    const visibleText = segment.trimEnd();
    const widthPt = getWidthPt(visibleText);
    if (line !== '' && visibleText !== '' && lineWidthPt + widthPt > maxWidthPt) {
      lines.push(line.trimEnd());
      line = '';
      lineWidthPt = 0;
    }
    line += segment;
    lineWidthPt += widthPt + (segment.length - visibleText.length) * spaceWidthPt;
  }
  return inheritDirection([...lines, line.trimEnd()], paragraph);
}

/**
 * Breaks text into lines of at most maxWidthPt, keeping its own line breaks. A word wider than
 * maxWidthPt is broken between graphemes. Returns at least one line.
 */
export function wrapText(
  text: string,
  maxWidthPt: number,
  { fontSizePt, isBold }: FontStyle,
  measureText: TextMeasurer,
): string[] {
  const getWidthPt = (segment: string): number => measureText(segment, fontSizePt, isBold);
  return text
    .trim()
    .split(LINE_BREAK_PATTERN)
    .flatMap((paragraph) => wrapParagraph(paragraph, maxWidthPt, getWidthPt));
}
