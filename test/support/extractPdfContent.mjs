// Reads a PDF from stdin with pdf.js and prints its content as JSON. See readPdf.ts.
import { buffer } from 'node:stream/consumers';
import { getDocument, OPS, Util } from 'pdfjs-dist/legacy/build/pdf.mjs';

const MM_PER_PT = 25.4 / 72;
const COORDINATE_COUNTS = {
  [OPS.moveTo]: 2,
  [OPS.lineTo]: 2,
  [OPS.curveTo]: 6,
  [OPS.rectangle]: 4,
};

/** Returns the end points of the segments of each subpath, transformed by matrix. */
function readContours([operators, coordinates], matrix) {
  const contours = [];
  let endIndex = 0;
  for (const operator of operators) {
    endIndex += COORDINATE_COUNTS[operator] ?? 0;
    if (operator === OPS.closePath || operator === OPS.rectangle) continue;
    if (operator === OPS.moveTo) contours.push([]);
    const [x, y] = Util.applyTransform(coordinates.slice(endIndex - 2, endIndex), matrix);
    contours.at(-1).push({ x, y });
  }
  return contours;
}

async function readPage(page) {
  const viewport = page.getViewport({ scale: MM_PER_PT });
  const { fnArray, argsArray } = await page.getOperatorList();
  const matrices = [viewport.transform];
  const contours = [];
  fnArray.forEach((operator, index) => {
    const args = argsArray[index];
    if (operator === OPS.save) matrices.push(matrices.at(-1));
    if (operator === OPS.restore) matrices.pop();
    if (operator === OPS.transform) matrices.push(Util.transform(matrices.pop(), args));
    if (operator === OPS.constructPath) contours.push(...readContours(args, matrices.at(-1)));
  });
  const { items } = await page.getTextContent({ disableNormalization: true });
  return {
    widthMm: viewport.width,
    heightMm: viewport.height,
    texts: items.map((item) => item.str).filter((text) => text.trim() !== ''),
    contours,
    imageCount: fnArray.filter((operator) => operator === OPS.paintImageXObject).length,
  };
}

const data = new Uint8Array(await buffer(process.stdin));
const document = await getDocument({ data, stopAtErrors: true, verbosity: 0 }).promise;
const pages = [];
for (let pageNumber = 1; pageNumber <= document.numPages; pageNumber++) {
  pages.push(await readPage(await document.getPage(pageNumber)));
}
const preferences = await document.getViewerPreferences();
const { info } = await document.getMetadata();
console.log(JSON.stringify({ title: info.Title, printScaling: preferences?.PrintScaling, pages }));
