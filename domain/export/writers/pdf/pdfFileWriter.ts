import { strToU8, zlibSync } from 'fflate';
import type { ByteSink } from '@/domain/export/exportFile';

/** The comment's non-ASCII characters mark the file as binary. */
const FILE_HEADER = '%PDF-1.7\n%ÿÿ\n';
/** The fastest level, because phones run the compressor without a JIT. */
const COMPRESSION_LEVEL = 1;

/** Writes indirect objects and the cross-reference table. `entries` is the body of a dictionary. */
export interface PdfFileWriter {
  /** Returns an object number that can be referenced before its object is written. */
  reserveObject(): number;
  /** Returns the object number. The object is buffered until the next stream or the trailer. */
  writeDictionary(entries: string, objectNumber?: number): number;
  writeStream(entries: string, bytes: Uint8Array): Promise<number>;
  writeCompressedStream(entries: string, bytes: Uint8Array): Promise<number>;
  writeTrailer(entries: string): Promise<void>;
}

export function formatHexUint16(value: number): string {
  return value.toString(16).padStart(4, '0');
}

export function formatHexUtf16(text: string): string {
  return text
    .split('')
    .map((codeUnit) => formatHexUint16(codeUnit.charCodeAt(0)))
    .join('');
}

export function createPdfFileWriter(sink: ByteSink): PdfFileWriter {
  /** Index 0 holds the offset of object 1. */
  const byteOffsets: number[] = [];
  let byteCount = 0;
  let bufferedText = '';

  function appendText(text: string): void {
    bufferedText += text;
    byteCount += strToU8(text).length;
  }

  async function flushText(): Promise<void> {
    await sink(strToU8(bufferedText));
    bufferedText = '';
  }

  const reserveObject = (): number => byteOffsets.push(0);

  function beginObject(entries: string, objectNumber: number): void {
    byteOffsets[objectNumber - 1] = byteCount;
    appendText(`${objectNumber} 0 obj\n<< ${entries} >>\n`);
  }

  function writeDictionary(entries: string, objectNumber = reserveObject()): number {
    beginObject(entries, objectNumber);
    appendText('endobj\n');
    return objectNumber;
  }

  async function writeStream(entries: string, bytes: Uint8Array): Promise<number> {
    const objectNumber = reserveObject();
    beginObject(`${entries} /Length ${bytes.length}`, objectNumber);
    appendText('stream\n');
    await flushText();
    await sink(bytes);
    byteCount += bytes.length;
    appendText('\nendstream\nendobj\n');
    return objectNumber;
  }

  function writeCompressedStream(entries: string, bytes: Uint8Array): Promise<number> {
    const compressedBytes = zlibSync(bytes, { level: COMPRESSION_LEVEL });
    return writeStream(`${entries} /Filter /FlateDecode`, compressedBytes);
  }

  function writeTrailer(entries: string): Promise<void> {
    const tableOffset = byteCount;
    const rowCount = byteOffsets.length + 1;
    const rows = byteOffsets.map((offset) => `${String(offset).padStart(10, '0')} 00000 n \n`);
    appendText(`xref\n0 ${rowCount}\n0000000000 65535 f \n${rows.join('')}`);
    appendText(`trailer\n<< ${entries} /Size ${rowCount} >>\nstartxref\n${tableOffset}\n%%EOF\n`);
    return flushText();
  }

  appendText(FILE_HEADER);
  return { reserveObject, writeDictionary, writeStream, writeCompressedStream, writeTrailer };
}
