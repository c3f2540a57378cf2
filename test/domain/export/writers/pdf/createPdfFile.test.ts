import { readFontFile } from '@/dev/fakes/readFontFile';
import { drawTextLines, TEXT_STYLES } from '@/domain/export/layout/pagePrimitives';
import { createPdfFile } from '@/domain/export/writers/pdf/createPdfFile';
import { loadTypesetter } from '@/domain/text/typesetter';
import { readExportFile } from '@/test/support/readExportFile';
import { readPdf } from '@/test/support/readPdf';

/** A start-of-image marker and a baseline frame header for 4 × 2 RGB pixels. */
const JPEG_HEADER = Uint8Array.of(0xff, 0xd8, 0xff, 0xc0, 0, 17, 8, 0, 2, 0, 4, 3);
const IMAGE_BOUNDS = { minX: 0, minY: 0, maxX: 100, maxY: 100 };

async function createFile(contents, userTexts = []) {
  const pages = contents.map((content) => ({
    widthPt: 400,
    heightPt: 200,
    primitives: [],
    ...content,
  }));
  const typesetter = await loadTypesetter(userTexts, readFontFile);
  return createPdfFile({ title: 'Küche (1)', pages, typesetter });
}

function createTextFile(texts) {
  const contents = texts.map((text) => ({
    primitives: drawTextLines([text], { x: 20, y: 20 }, TEXT_STYLES.body),
  }));
  return createFile(contents, texts);
}

describe('text extraction', () => {
  const TEXTS = {
    Latin: 'Küche, façade, Łódź, Phòng ngủ',
    'PDF delimiters': 'a (b) \\ c) <d> 100%',
    'decomposed accents': 'Phòng ngủ ở tầng trệt'.normalize('NFD'),
    'a substituted symbol': 'Pipe ⌀50',
    Greek: 'Υπνοδωμάτιο',
    Cyrillic: 'Гостиная комната',
    Arabic: 'غرفة الاستقبال',
    'Arabic with vowel marks': 'مَطْبخ عبد الله',
    'Arabic words that end in a vowel mark': 'غرفةٌ كبيرةٌ جداً هنا',
    Hebrew: 'חדר שינה',
    'Hebrew with vowel points': 'שָׁלוֹם בְּתוֹךְ הבית',
    Devanagari: 'शर्मा जी की खिड़की कुछ क्षतिग्रस्त है',
    Thai: 'ห้องน้ำ ชั้นล่าง',
    Chinese: '客厅墙面裂缝，臺灣',
    Japanese: 'リビングの天井にひび',
    Korean: '거실 벽 균열',
    'a character with no glyph': 'Leak 💧',
  };
  let pdf;

  beforeAll(async () => {
    pdf = readPdf(await readExportFile(await createTextFile(Object.values(TEXTS))));
  });

  it.each(Object.keys(TEXTS).map((name, pageIndex) => [name, pageIndex]))(
    'returns %s intact',
    (name, pageIndex) => {
      expect(pdf.pages[pageIndex].texts).toEqual([TEXTS[name]]);
    },
  );

  it('returns the title intact', () => {
    expect(pdf.title).toBe('Küche (1)');
  });
});

it('embeds only the glyphs in use from a 10 MB font', async () => {
  const bytes = await readExportFile(await createTextFile(['客厅']));

  expect(bytes.length).toBeLessThan(10_000);
});

describe('images', () => {
  it('passes each image to the sink before it loads the next', async () => {
    const events = [];
    const loadJpeg = async () => {
      events.push('load');
      return JPEG_HEADER;
    };
    const image = { bounds: IMAGE_BOUNDS, loadJpeg };
    const file = await createFile([{ images: [image, image] }]);

    await file.writeContents(
      async (bytes) => void (bytes === JPEG_HEADER && events.push('write')),
      () => {},
    );

    expect(events).toEqual(['load', 'write', 'load', 'write']);
  });

  it.each([
    ['cannot be read', () => Promise.reject(new Error('ENOENT'))],
    ['is not a JPEG', async () => new Uint8Array(64)],
  ])('writes a placeholder for an image that %s', async (_, loadJpeg) => {
    const file = await createFile([{ images: [{ bounds: IMAGE_BOUNDS, loadJpeg }] }]);

    expect(readPdf(await readExportFile(file)).pages[0].texts).toEqual(['Photo unavailable']);
  });
});

it('reports progress after each page and at the end', async () => {
  const onProgress = jest.fn();
  const file = await createFile([{}, {}, {}]);

  await file.writeContents(async () => {}, onProgress);

  expect(onProgress.mock.calls.flat()).toEqual([0.25, 0.5, 0.75, 1]);
});

it('lets timers run while it writes', async () => {
  const file = await createFile([{}, {}]);
  const onTimeout = jest.fn();
  setTimeout(onTimeout, 0);

  await readExportFile(file);

  expect(onTimeout).toHaveBeenCalled();
});
