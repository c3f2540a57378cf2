import { splitGraphemes } from './splitGraphemes';
import type { FontStyle, TextMeasurer } from './textMeasurer';

const ELLIPSIS = '…';

/**
 * Returns text when it fits maxWidthPt, and otherwise its longest prefix that fits with an
 * ellipsis. Returns '' when not even one grapheme fits.
 */
export function truncateText(
  text: string,
  maxWidthPt: number,
  { fontSizePt, isBold }: FontStyle,
  measureText: TextMeasurer,
): string {
  if (measureText(text, fontSizePt, isBold) <= maxWidthPt) return text;

  const graphemes = splitGraphemes(text);
  let longestFit = '';
  let minCount = 1;
  let maxCount = graphemes.length - 1;
  while (minCount <= maxCount) {
    const graphemeCount = Math.floor((minCount + maxCount) / 2);
    const candidate = graphemes.slice(0, graphemeCount).join('').trimEnd() + ELLIPSIS;
    if (measureText(candidate, fontSizePt, isBold) <= maxWidthPt) {
      longestFit = candidate;
      minCount = graphemeCount + 1;
    } else {
      maxCount = graphemeCount - 1;
    }
  }
  return longestFit;
}
