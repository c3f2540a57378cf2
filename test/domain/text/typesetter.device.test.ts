import { readFontFile } from '@/dev/fakes/readFontFile';
import { loadTypesetter } from '@/domain/text/typesetter';

async function shapeGlyphs(text) {
  const typesetter = await loadTypesetter([text], readFontFile);
  return typesetter.shapeLine(text, false).glyphs;
}

describe('font selection', () => {
  it.each([
    ['Küche Κουζίνα Кухня', []],
    ['غرفة', ['arabic']],
    ['חדר', ['hebrew']],
    ['कमरा', ['devanagari']],
    ['ห้อง', ['thai']],
    ['客厅 リビング', ['simplifiedChinese']],
    ['거실', ['korean']],
    ['😀', []],
  ])('loads only the fonts that %s needs', async (text, expectedFontIds) => {
    const loadFont = jest.fn(readFontFile);

    await loadTypesetter([text], loadFont);

    expect(loadFont.mock.calls.flat()).toEqual(['sans', 'sansBold', ...expectedFontIds]);
  });

  it('reads each font once across exports', async () => {
    const loadFont = jest.fn(readFontFile);

    await loadTypesetter(['Hall'], loadFont);
    await loadTypesetter(['Kitchen'], loadFont);

    expect(loadFont).toHaveBeenCalledTimes(2);
  });

  it('retries a font whose load failed', async () => {
    const loadFont = jest.fn(readFontFile).mockRejectedValueOnce(new Error('ENOSPC'));

    await expect(loadTypesetter([], loadFont)).rejects.toThrow('ENOSPC');
    await expect(loadTypesetter([], loadFont)).resolves.toMatchObject({ missingCharacters: [] });
  });
});

describe('missingCharacters', () => {
  it('lists each uncovered grapheme once', async () => {
    const { missingCharacters } = await loadTypesetter(['Leak 💧💧', 'ა 👷🏽‍♀️'], readFontFile);

    expect(missingCharacters).toEqual(['💧', 'ა', '👷🏽‍♀️']);
  });

  it('omits control characters, direction marks and symbols that a fallback font has', async () => {
    const { missingCharacters } = await loadTypesetter(
      ['a\tb\r\n\u200Fc ≤ → ✓\uFE0F'],
      readFontFile,
    );

    expect(missingCharacters).toEqual([]);
  });
});

describe('shapeLine', () => {
  it.each([
    ['⌀', 'Ø'],
    ['✔️', '✓'],
    ['❌', '×'],
  ])('draws %s, which no font has, as %s', async (symbol, substitute) => {
    const [glyph, expectedGlyph] = await shapeGlyphs(symbol + substitute);

    expect(glyph.glyphId).toBe(expectedGlyph.glyphId);
  });

  it('keeps digits left to right inside right-to-left text', async () => {
    const glyphs = await shapeGlyphs('אב 12');

    expect(glyphs.map((glyph) => glyph.text)).toEqual(['1', '2', ' ', 'ב', 'א']);
  });

  it('mirrors a bracket in right-to-left text', async () => {
    const [leftmostGlyph] = await shapeGlyphs('א (ב)');

    expect(leftmostGlyph.face.font.stringsForGlyph(leftmostGlyph.glyphId)).toEqual(['(']);
  });

  it('gives an Arabic letter its initial, medial and final forms', async () => {
    const letters = (await shapeGlyphs('ممم')).map((glyph) => glyph.glyphId);

    expect(new Set(letters).size).toBe(3);
  });

  it('draws the Devanagari vowel sign i before its consonant', async () => {
    const [consonant] = await shapeGlyphs('क');
    const [, secondGlyph] = await shapeGlyphs('कि');

    expect(secondGlyph.glyphId).toBe(consonant.glyphId);
  });
});

it('measures text by the advance widths of the font', async () => {
  const { measureText } = await loadTypesetter([], readFontFile);

  // Each digit of Noto Sans Regular is 572/1000 em wide.
  expect(measureText('2027', 10, false)).toBeCloseTo(22.88);
});
