import { strToU8 } from 'fflate';
import type { FontFace, ShapedGlyph } from '@/domain/text/fontFace';
import { getOrCreate } from '@/domain/utils/getOrCreate';
import { formatHexUint16, formatHexUtf16, type PdfFileWriter } from './pdfFileWriter';

const MAX_CMAP_BLOCK_LENGTH = 100;
const SYMBOLIC_FLAG = 4;
const SUBSET_TAG_LENGTH = 6;

/**
 * Each distinct pair of glyph and text has its own CID, because shaping can use one glyph for
 * different characters and ToUnicode maps each CID to one string.
 */
export interface PdfFont {
  face: FontFace;
  /** Index 0 holds CID 1; CID 0 is reserved. */
  glyphs: ShapedGlyph[];
  hexCidsByKey: Map<string, string>;
}

export function createPdfFont(face: FontFace): PdfFont {
  return { face, glyphs: [], hexCidsByKey: new Map() };
}

/** Returns the CID of glyph as four hexadecimal digits, adding it to font if it is new. */
export function encodeGlyph(font: PdfFont, glyph: ShapedGlyph): string {
  const key = `${glyph.glyphId} ${glyph.text}`;
  return getOrCreate(font.hexCidsByKey, key, () => formatHexUint16(font.glyphs.push(glyph)));
}

/** Returns the advance that the font declares, before shaping adjusts it. */
export function getNominalAdvance({ face, glyphId }: ShapedGlyph): number {
  return face.font.getGlyph(glyphId).advanceWidth;
}

function formatToUnicodeMap(glyphs: ShapedGlyph[]): string {
  const mappings = glyphs.map(
    ({ text }, index) => `<${formatHexUint16(index + 1)}> <${formatHexUtf16(text)}>`,
  );
  const blocks: string[] = [];
  for (let startIndex = 0; startIndex < mappings.length; startIndex += MAX_CMAP_BLOCK_LENGTH) {
    const block = mappings.slice(startIndex, startIndex + MAX_CMAP_BLOCK_LENGTH);
    blocks.push(`${block.length} beginbfchar\n${block.join('\n')}\nendbfchar`);
  }
  return [
    '/CIDInit /ProcSet findresource begin 12 dict begin begincmap',
    '/CIDSystemInfo << /Registry (Adobe) /Ordering (UCS) /Supplement 0 >> def',
    '/CMapName /Adobe-Identity-UCS def /CMapType 2 def',
    '1 begincodespacerange <0000> <ffff> endcodespacerange',
    ...blocks,
    'endcmap CMapName currentdict /CMap defineresource pop end end',
  ].join('\n');
}

/** Different subsets need different tags, or a tool that merges PDFs treats them as one font. */
function createSubsetTag(glyphs: ShapedGlyph[]): string {
  const hash = glyphs.reduce((sum, { glyphId }) => (Math.imul(sum, 31) + glyphId) >>> 0, 0);
  return Array.from({ length: SUBSET_TAG_LENGTH }, (_, index) =>
    String.fromCharCode('A'.charCodeAt(0) + (Math.floor(hash / 26 ** index) % 26)),
  ).join('');
}

/** Embeds the subset as a Type 0 font and returns its object number. */
export async function writeFont(writer: PdfFileWriter, { face, glyphs }: PdfFont): Promise<number> {
  const { postscriptName, bbox, ascent, descent, capHeight } = face.font;
  const fontName = `${createSubsetTag(glyphs)}+${postscriptName}`;
  const subset = face.font.createSubset();
  const cidToGid = new DataView(new ArrayBuffer((glyphs.length + 1) * 2));
  glyphs.forEach(({ glyphId }, index) =>
    cidToGid.setUint16((index + 1) * 2, subset.includeGlyph(glyphId)),
  );
  const fontBytes = subset.encode();

  const fontFile = await writer.writeCompressedStream(`/Length1 ${fontBytes.length}`, fontBytes);
  const cidToGidMap = await writer.writeCompressedStream('', new Uint8Array(cidToGid.buffer));
  const toUnicode = await writer.writeCompressedStream('', strToU8(formatToUnicodeMap(glyphs)));
  const descriptor = writer.writeDictionary(
    `/Type /FontDescriptor /FontName /${fontName} /Flags ${SYMBOLIC_FLAG} ` +
      `/FontBBox [${bbox.minX} ${bbox.minY} ${bbox.maxX} ${bbox.maxY}] /ItalicAngle 0 /StemV 0 ` +
      `/Ascent ${ascent} /Descent ${descent} /CapHeight ${capHeight} /FontFile2 ${fontFile} 0 R`,
  );
  const cidFont = writer.writeDictionary(
    `/Type /Font /Subtype /CIDFontType2 /BaseFont /${fontName} /FontDescriptor ${descriptor} 0 R ` +
      '/CIDSystemInfo << /Registry (Adobe) /Ordering (Identity) /Supplement 0 >> ' +
      `/CIDToGIDMap ${cidToGidMap} 0 R /W [1 [${glyphs.map(getNominalAdvance).join(' ')}]]`,
  );
  return writer.writeDictionary(
    `/Type /Font /Subtype /Type0 /BaseFont /${fontName} /Encoding /Identity-H ` +
      `/DescendantFonts [${cidFont} 0 R] /ToUnicode ${toUnicode} 0 R`,
  );
}
