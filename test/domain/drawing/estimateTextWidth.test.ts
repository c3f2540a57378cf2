import { create } from 'fontkit';
import { readFontFile } from '@/dev/fakes/readFontFile';
import { estimateTextWidth } from '@/domain/drawing/estimateTextWidth';

const TEXTS = ['12.00 m²', `13' 1 1/2"`, 'Living room', 'Küche', 'WC', 'Гостиная', 'Κουζίνα'];

describe('estimateTextWidth', () => {
  describe.each(['sans', 'sansBold'])('against the font %s', (fontId) => {
    it.each(TEXTS)('is 1 to 1.35 times the width of %s', async (text) => {
      const font = create(await readFontFile(fontId));

      const ratio =
        estimateTextWidth(text, font.unitsPerEm, fontId === 'sansBold') /
        font.layout(text).advanceWidth;

      expect(ratio).toBeGreaterThanOrEqual(1);
      expect(ratio).toBeLessThanOrEqual(1.35);
    });
  });

  it.each(['卧室', 'トイレ', '침실'])('gives each character of %s one em', (text) => {
    expect(estimateTextWidth(text, 10, false)).toBe(10 * text.length);
  });
});
