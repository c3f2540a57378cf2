// fflate reads the central directory only from a complete in-memory archive. Its streaming reader
// finds the end of an entry by scanning for signatures, which also occur inside stored photos.
// zip.js does not compile to Hermes bytecode, and unzipit requires DecompressionStream.
// The field offsets are those of the .ZIP File Format Specification, sections 4.3 and 4.5.3.
import { strFromU8 } from 'fflate';
import type { FileStore } from '@/services/files/FileStore';
import { BackupError } from './backupFormat';

const LOCAL_HEADER = { signature: 0x04034b50, byteCount: 30 };
const DIRECTORY_HEADER = { signature: 0x02014b50, byteCount: 46 };
const END_RECORD = { signature: 0x06054b50, byteCount: 22 };
const ZIP64_END_RECORD = { signature: 0x06064b50, byteCount: 56 };
const ZIP64_LOCATOR = { signature: 0x07064b50, byteCount: 20 };
const ZIP64_EXTRA_FIELD_ID = 1;
const ZIP64_PLACEHOLDER = 0xffffffff;
const MAX_COMMENT_BYTE_COUNT = 0xffff;
const MAX_DIRECTORY_BYTE_COUNT = 20_000_000;

export interface ZipArchive {
  byteCount: number;
  /** Rejects with a BackupError when the range extends beyond the archive. */
  readRange(offset: number, byteCount: number): Promise<Uint8Array>;
}

export interface ZipEntry {
  /** With `/` as the separator. */
  name: string;
  isEncrypted: boolean;
  compressionMethod: number;
  crc32: number;
  byteCount: number;
  compressedByteCount: number;
  headerOffset: number;
}

export async function openZipArchive(fileStore: FileStore, path: string): Promise<ZipArchive> {
  const archiveByteCount = await fileStore.getByteCount(path);
  return {
    byteCount: archiveByteCount,
    async readRange(offset, byteCount) {
      if (offset + byteCount > archiveByteCount) {
        throw new BackupError('damaged', `${byteCount} bytes at offset ${offset} are out of range`);
      }
      return byteCount === 0 ? new Uint8Array() : fileStore.readRange(path, offset, byteCount);
    },
  };
}

/** Reads an unsigned little-endian integer. The result is NaN when it is outside bytes. */
function readInteger(bytes: Uint8Array, offset: number, byteCount: 2 | 4 | 8): number {
  let value = 0;
  for (let index = byteCount - 1; index >= 0; index--) value = value * 256 + bytes[offset + index];
  return value;
}

function assertRecord(bytes: Uint8Array, { signature, byteCount }: typeof LOCAL_HEADER): void {
  if (bytes.length >= byteCount && readInteger(bytes, 0, 4) === signature) return;
  throw new BackupError('damaged', `expected a record with signature 0x${signature.toString(16)}`);
}

async function readRecord(
  archive: ZipArchive,
  offset: number,
  record: typeof LOCAL_HEADER,
): Promise<Uint8Array> {
  const bytes = await archive.readRange(offset, record.byteCount);
  assertRecord(bytes, record);
  return bytes;
}

async function locateDirectory(
  archive: ZipArchive,
): Promise<{ offset: number; byteCount: number }> {
  const maxTailByteCount = ZIP64_LOCATOR.byteCount + END_RECORD.byteCount + MAX_COMMENT_BYTE_COUNT;
  const tailByteCount = Math.min(archive.byteCount, maxTailByteCount);
  const tail = await archive.readRange(archive.byteCount - tailByteCount, tailByteCount);
  let endOffset = tail.length - END_RECORD.byteCount;
  while (endOffset >= 0 && readInteger(tail, endOffset, 4) !== END_RECORD.signature) endOffset--;
  if (endOffset < 0) {
    const head = await archive.readRange(0, Math.min(archive.byteCount, 4));
    const isTruncatedZip = readInteger(head, 0, 4) === LOCAL_HEADER.signature;
    throw new BackupError(isTruncatedZip ? 'damaged' : 'notBackup', 'archive has no end record');
  }

  const locatorOffset = endOffset - ZIP64_LOCATOR.byteCount;
  if (readInteger(tail, locatorOffset, 4) !== ZIP64_LOCATOR.signature) {
    return {
      offset: readInteger(tail, endOffset + 16, 4),
      byteCount: readInteger(tail, endOffset + 12, 4),
    };
  }
  const record = await readRecord(
    archive,
    readInteger(tail, locatorOffset + 8, 8),
    ZIP64_END_RECORD,
  );
  return { offset: readInteger(record, 48, 8), byteCount: readInteger(record, 40, 8) };
}

/** Replaces each ZIP64_PLACEHOLDER in values with the next value of the Zip64 extra field. */
function resolveZip64Values(values: number[], extraFields: Uint8Array): number[] {
  let fieldOffset = 0;
  while (
    fieldOffset < extraFields.length &&
    readInteger(extraFields, fieldOffset, 2) !== ZIP64_EXTRA_FIELD_ID
  ) {
    fieldOffset += 4 + readInteger(extraFields, fieldOffset + 2, 2);
  }
  let zip64ValueCount = 0;
  return values.map((value) => {
    if (value !== ZIP64_PLACEHOLDER) return value;
    const zip64Value = readInteger(extraFields, fieldOffset + 4 + 8 * zip64ValueCount++, 8);
    if (Number.isNaN(zip64Value))
      throw new BackupError('damaged', 'extraFields lacks a Zip64 value');
    return zip64Value;
  });
}

/** header starts at a directory header and extends to the end of the directory. */
function parseDirectoryHeader(header: Uint8Array): { entry: ZipEntry; headerByteCount: number } {
  assertRecord(header, DIRECTORY_HEADER);
  const nameEnd = DIRECTORY_HEADER.byteCount + readInteger(header, 28, 2);
  const extraFieldsEnd = nameEnd + readInteger(header, 30, 2);
  const [byteCount, compressedByteCount, headerOffset] = resolveZip64Values(
    [readInteger(header, 24, 4), readInteger(header, 20, 4), readInteger(header, 42, 4)],
    header.subarray(nameEnd, extraFieldsEnd),
  );
  const isLatin1 = true;
  const name = strFromU8(header.subarray(DIRECTORY_HEADER.byteCount, nameEnd), isLatin1);
  const entry = {
    name: name.replaceAll('\\', '/'),
    isEncrypted: (readInteger(header, 8, 2) & 1) === 1,
    compressionMethod: readInteger(header, 10, 2),
    crc32: readInteger(header, 16, 4),
    byteCount,
    compressedByteCount,
    headerOffset,
  };
  return { entry, headerByteCount: extraFieldsEnd + readInteger(header, 32, 2) };
}

/** Returns the entries by name. */
export async function readZipDirectory(archive: ZipArchive): Promise<Map<string, ZipEntry>> {
  const { offset, byteCount } = await locateDirectory(archive);
  if (byteCount > MAX_DIRECTORY_BYTE_COUNT) {
    throw new BackupError(
      'damaged',
      `directory byteCount ${byteCount} exceeds ${MAX_DIRECTORY_BYTE_COUNT}`,
    );
  }
  const entries = new Map<string, ZipEntry>();
  let headers = await archive.readRange(offset, byteCount);
  while (headers.length > 0) {
    const { entry, headerByteCount } = parseDirectoryHeader(headers);
    entries.set(entry.name, entry);
    headers = headers.subarray(headerByteCount);
  }
  return entries;
}

/** The name and the extra fields of a local header may differ in length from the directory's. */
export async function readDataOffset(archive: ZipArchive, entry: ZipEntry): Promise<number> {
  const header = await readRecord(archive, entry.headerOffset, LOCAL_HEADER);
  return (
    entry.headerOffset + header.length + readInteger(header, 26, 2) + readInteger(header, 28, 2)
  );
}
