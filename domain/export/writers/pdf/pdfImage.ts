import { getBoundsCenter, type Bounds } from '@/domain/geometry/bounds';
import { formatNumbers } from '../formatNumber';
import type { PdfFileWriter } from './pdfFileWriter';

const START_OF_IMAGE = 0xffd8;
/** Baseline, extended and progressive: the JPEG processes that DCTDecode supports. */
const START_OF_FRAME_MARKERS = [0xffc0, 0xffc1, 0xffc2];
const FRAME_HEADER_BYTE_COUNT = 10;
const COLOR_SPACES: Record<number, string | undefined> = { 1: 'DeviceGray', 3: 'DeviceRGB' };

interface Jpeg {
  bytes: Uint8Array;
  widthPx: number;
  heightPx: number;
  colorSpace: string;
}

/** Reads only the frame header. */
export function parseJpeg(bytes: Uint8Array): Jpeg {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  let offset = 2;
  while (offset + FRAME_HEADER_BYTE_COUNT <= bytes.length && view.getUint16(0) === START_OF_IMAGE) {
    const colorSpace = COLOR_SPACES[view.getUint8(offset + 9)];
    if (START_OF_FRAME_MARKERS.includes(view.getUint16(offset)) && colorSpace) {
      return {
        bytes,
        heightPx: view.getUint16(offset + 5),
        widthPx: view.getUint16(offset + 7),
        colorSpace,
      };
    }
    offset += 2 + view.getUint16(offset + 2);
  }
  throw new TypeError(`bytes (length ${bytes.length}) is not a greyscale or RGB JPEG`);
}

/** Embeds the JPEG unchanged. matrix maps the image's unit square to page coordinates. */
export async function writeImage(
  writer: PdfFileWriter,
  { bytes, widthPx, heightPx, colorSpace }: Jpeg,
  bounds: Bounds,
): Promise<{ objectNumber: number; matrix: string }> {
  const objectNumber = await writer.writeStream(
    `/Type /XObject /Subtype /Image /Width ${widthPx} /Height ${heightPx} ` +
      `/ColorSpace /${colorSpace} /BitsPerComponent 8 /Filter /DCTDecode`,
    bytes,
  );
  const ptPerPx = Math.min(
    (bounds.maxX - bounds.minX) / widthPx,
    (bounds.maxY - bounds.minY) / heightPx,
  );
  const widthPt = widthPx * ptPerPx;
  const heightPt = heightPx * ptPerPx;
  const { x, y } = getBoundsCenter(bounds);
  const matrix = formatNumbers(widthPt, 0, 0, -heightPt, x - widthPt / 2, y + heightPt / 2);
  return { objectNumber, matrix };
}
