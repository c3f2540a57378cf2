import { truncateText } from '@/domain/text/truncateText';

const STYLE = { fontSizePt: 1, isBold: false };
const measureCodeUnits = (text: string) => text.length;

describe('truncateText', () => {
  it.each([
    ['returns text that fits unchanged', 'Kitchen', 7, 'Kitchen'],
    ['ends the longest prefix that fits with an ellipsis', 'Living room', 10, 'Living ro…'],
    ['drops a space before the ellipsis', 'Living room', 8, 'Living…'],
    ['keeps a surrogate pair whole', '😀😀😀', 4, '😀…'],
    ['returns an empty string when no grapheme fits', 'Kitchen', 1, ''],
  ])('%s', (_, text, maxWidthPt, expectedText) => {
    expect(truncateText(text, maxWidthPt, STYLE, measureCodeUnits)).toBe(expectedText);
  });
});
