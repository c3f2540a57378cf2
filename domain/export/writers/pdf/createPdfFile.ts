import { strToU8 } from 'fflate';
import type { TextPrimitive } from '@/domain/drawing/primitives';
import { createFileName } from '@/domain/export/createFileName';
import type { ByteSink, ExportFile, ProgressListener } from '@/domain/export/exportFile';
import { drawTextLines, TEXT_STYLES } from '@/domain/export/layout/pagePrimitives';
import type { Page } from '@/domain/export/page';
import { getBoundsCenter, type Bounds } from '@/domain/geometry/bounds';
import { sumValues } from '@/domain/geometry/scalar';
import type { Typesetter } from '@/domain/text/typesetter';
import { yieldToEventLoop } from '@/domain/utils/yieldToEventLoop';
import { formatNumbers } from '../formatNumber';
import { formatPageOperators, type TextFormatter } from '../graphicsOperators';
import { createPdfFileWriter, formatHexUtf16, type PdfFileWriter } from './pdfFileWriter';
import { writeFont } from './pdfFont';
import { parseJpeg, writeImage } from './pdfImage';
import { formatPdfText, type PdfFonts } from './pdfText';

interface PdfDocument {
  title: string;
  pages: Page[];
  typesetter: Typesetter;
}

interface PageWriterContext {
  writer: PdfFileWriter;
  pageTree: number;
  fontResources: number;
  formatText: TextFormatter;
  completeStep: () => Promise<void>;
}

/** One missing or damaged photo must not prevent a whole report. */
function drawImagePlaceholder(bounds: Bounds): TextPrimitive[] {
  return drawTextLines(['Photo unavailable'], getBoundsCenter(bounds), TEXT_STYLES.body, 'middle');
}

async function writePage(page: Page, context: PageWriterContext): Promise<number> {
  const { writer, pageTree, fontResources, formatText, completeStep } = context;
  const imageResources: string[] = [];
  const imageOperators: string[] = [];
  for (const { bounds, loadJpeg } of page.images ?? []) {
    const jpeg = await loadJpeg()
      .then(parseJpeg)
      .catch(() => null);
    if (jpeg) {
      const { objectNumber, matrix } = await writeImage(writer, jpeg, bounds);
      imageResources.push(`/Image${objectNumber} ${objectNumber} 0 R`);
      imageOperators.push(`q ${matrix} cm /Image${objectNumber} Do Q`);
    } else {
      imageOperators.push(...drawImagePlaceholder(bounds).map(formatText));
    }
    await completeStep();
  }
  const operators = formatPageOperators(page, formatText, imageOperators);
  const contents = await writer.writeCompressedStream('', strToU8(operators));
  await completeStep();
  return writer.writeDictionary(
    `/Type /Page /Parent ${pageTree} 0 R /Contents ${contents} 0 R ` +
      `/MediaBox [0 0 ${formatNumbers(page.widthPt, page.heightPt)}] ` +
      `/Resources << /Font ${fontResources} 0 R /XObject << ${imageResources.join(' ')} >> >>`,
  );
}

async function writePdf(
  { title, pages, typesetter }: PdfDocument,
  sink: ByteSink,
  onProgress: ProgressListener,
): Promise<void> {
  const writer = createPdfFileWriter(sink);
  const fonts: PdfFonts = new Map();
  // One step for each page and each image, and one for the fonts.
  const stepCount = sumValues(pages.map(({ images = [] }) => 1 + images.length)) + 1;
  let completedStepCount = 0;
  const context: PageWriterContext = {
    writer,
    pageTree: writer.reserveObject(),
    fontResources: writer.reserveObject(),
    formatText: (text) => formatPdfText(text, typesetter.shapeLine(text.text, text.isBold), fonts),
    completeStep() {
      onProgress(++completedStepCount / stepCount);
      return yieldToEventLoop();
    },
  };

  const pageReferences: string[] = [];
  for (const page of pages) pageReferences.push(`${await writePage(page, context)} 0 R`);
  const fontEntries: string[] = [];
  for (const font of fonts.values()) {
    fontEntries.push(`/${font.face.id} ${await writeFont(writer, font)} 0 R`);
  }

  writer.writeDictionary(fontEntries.join(' '), context.fontResources);
  writer.writeDictionary(
    `/Type /Pages /Count ${pages.length} /Kids [${pageReferences.join(' ')}]`,
    context.pageTree,
  );
  const catalog = writer.writeDictionary(
    `/Type /Catalog /Pages ${context.pageTree} 0 R ` +
      '/ViewerPreferences << /PrintScaling /None /PickTrayByPDFSize true >>',
  );
  const info = writer.writeDictionary(
    `/Title <feff${formatHexUtf16(title)}> /Producer (Cornerwise)`,
  );
  await writer.writeTrailer(`/Root ${catalog} 0 R /Info ${info} 0 R`);
  onProgress(1);
}

/** The file is named after title. Writing holds one image and one page's operators at a time. */
export function createPdfFile(document: PdfDocument): ExportFile {
  return {
    fileName: createFileName(document.title, 'pdf'),
    mimeType: 'application/pdf',
    writeContents: (sink, onProgress) => writePdf(document, sink, onProgress),
  };
}
