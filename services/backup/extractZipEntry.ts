import { buf as computeCrc32 } from 'crc-32';
import { Inflate } from 'fflate';
import type { ByteSink } from '@/domain/export/exportFile';
import { BackupError } from './backupFormat';
import { readDataOffset, type ZipArchive, type ZipEntry } from './zipDirectory';

export const STORED_METHOD = 0;
const DEFLATED_METHOD = 8;
const STORED_CHUNK_BYTE_COUNT = 512 * 1024;
/** Small, because a deflated chunk can expand about 1000 times before its size is checked. */
const DEFLATED_CHUNK_BYTE_COUNT = 32 * 1024;

interface Decompressor {
  chunkByteCount: number;
  decompressChunk(chunk: Uint8Array, isFinal: boolean): Uint8Array[];
}

function createDecompressor({ name, isEncrypted, compressionMethod }: ZipEntry): Decompressor {
  if (isEncrypted) throw new BackupError('encrypted', `entry ${name} is encrypted`);
  if (compressionMethod === STORED_METHOD) {
    return { chunkByteCount: STORED_CHUNK_BYTE_COUNT, decompressChunk: (chunk) => [chunk] };
  }
  if (compressionMethod !== DEFLATED_METHOD) {
    throw new BackupError(
      'unsupportedCompression',
      `entry ${name} has compressionMethod ${compressionMethod}`,
    );
  }

  const outputChunks: Uint8Array[] = [];
  const inflate = new Inflate((bytes) => outputChunks.push(bytes));
  return {
    chunkByteCount: DEFLATED_CHUNK_BYTE_COUNT,
    decompressChunk(chunk, isFinal) {
      try {
        inflate.push(chunk, isFinal);
      } catch (error) {
        throw new BackupError('damaged', `entry ${name} cannot be inflated: ${error}`);
      }
      return outputChunks.splice(0);
    },
  };
}

/**
 * Streams at most entry.byteCount bytes to sink. Rejects with a BackupError when the contents
 * differ from the declared size or checksum; the caller then discards what sink has received.
 */
export async function extractZipEntry(
  archive: ZipArchive,
  entry: ZipEntry,
  sink: ByteSink,
): Promise<void> {
  const { chunkByteCount, decompressChunk } = createDecompressor(entry);
  const startOffset = await readDataOffset(archive, entry);
  const endOffset = startOffset + entry.compressedByteCount;
  let byteCount = 0;
  let crc32 = 0;

  for (let offset = startOffset; offset < endOffset; offset += chunkByteCount) {
    const chunk = await archive.readRange(offset, Math.min(chunkByteCount, endOffset - offset));
    for (const bytes of decompressChunk(chunk, offset + chunk.length === endOffset)) {
      byteCount += bytes.length;
      if (byteCount > entry.byteCount) {
        throw new BackupError(
          'damaged',
          `entry ${entry.name} exceeds its byteCount ${entry.byteCount}`,
        );
      }
      crc32 = computeCrc32(bytes, crc32) >>> 0;
      await sink(bytes);
    }
  }
  if (byteCount !== entry.byteCount || crc32 !== entry.crc32) {
    throw new BackupError('damaged', `entry ${entry.name} does not match its byteCount and crc32`);
  }
}
