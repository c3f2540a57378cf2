import { wrapText } from '@/domain/text/wrapText';

const STYLE = { fontSizePt: 1, isBold: false };
const measureCodeUnits = (text: string) => text.length;

describe('wrapText', () => {
  it.each([
    ['breaks between words', 'Crack in plaster above', 10, ['Crack in', 'plaster', 'above']],
    ['keeps line breaks and blank lines', 'a\r\nb\n\nc', 10, ['a', 'b', '', 'c']],
    ['breaks a word that is wider than the line', 'abcdefgh ij', 4, ['abcd', 'efgh', 'ij']],
    ['keeps a right-to-left paragraph direction', 'סדק PVC א', 5, ['סדק', '\u200FPVC א']],
    ['keeps a left-to-right paragraph direction', 'Crack סדק a', 5, ['Crack', '\u200Eסדק a']],
    ['breaks Chinese between characters', '客厅墙面裂缝', 4, ['客厅墙面', '裂缝']],
    ['never starts a line with closing punctuation', '客厅墙面。裂', 4, ['客厅墙', '面。裂']],
    ['keeps Thai vowels and tone marks with their consonant', 'ห้องน้ำเก่า', 5, ['ห้อง', 'น้ำ', 'เก่า']],
    ['keeps a surrogate pair whole', '😀😀😀', 3, ['😀', '😀', '😀']],
    ['keeps a combining sequence whole', 'e\u0301e\u0301', 3, ['e\u0301', 'e\u0301']],
    ['keeps a Devanagari conjunct whole', 'कक्षा', 4, ['क', 'क्षा']],
    ['returns one empty line for empty text', '', 10, ['']],
  ])('%s', (_, text, maxWidthPt, expectedLines) => {
    expect(wrapText(text, maxWidthPt, STYLE, measureCodeUnits)).toEqual(expectedLines);
  });
});
