import { execFileSync } from 'node:child_process';

export interface PdfPage {
  widthMm: number;
  heightMm: number;
  /** One string for each run of text in one font. */
  texts: string[];
  /** The vertices of each subpath, in millimetres on paper from the top left corner. */
  contours: { x: number; y: number }[][];
  imageCount: number;
}

/** Parses bytes with pdf.js, in a child process because Jest cannot load its ES modules. */
export function readPdf(bytes: Uint8Array): {
  title: string;
  printScaling: string;
  pages: PdfPage[];
} {
  const output = execFileSync(process.execPath, ['test/support/extractPdfContent.mjs'], {
    input: bytes,
    encoding: 'utf8',
    maxBuffer: Infinity,
  });
  return JSON.parse(output);
}

/** Returns the size on paper of each contour's bounding box, formatted as `80.00 × 60.00`. */
export function findContourSizesMm(page: PdfPage): string[] {
  const formatExtent = (values: number[]) => (Math.max(...values) - Math.min(...values)).toFixed(2);
  return page.contours.map(
    (points) =>
      `${formatExtent(points.map(({ x }) => x))} × ${formatExtent(points.map(({ y }) => y))}`,
  );
}
