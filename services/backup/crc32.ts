// fflate does not verify checksums, and it computes them one byte at a time, which dominates the
// cost of a backup without a JIT. This implementation consumes four bytes in each iteration.

const REVERSED_POLYNOMIAL = 0xedb88320;
const TABLE_LENGTH = 0x10000;

/** The register after 32 shifts, for each value of its low half and of its high half. */
let cachedTables: { low: Int32Array; high: Int32Array } | undefined;

function shiftRegister(register: number, bitCount: number): number {
  for (let bitIndex = 0; bitIndex < bitCount; bitIndex++) {
    register = (register >>> 1) ^ (register & 1 ? REVERSED_POLYNOMIAL : 0);
  }
  return register;
}

/** A CRC is linear, so the entry for an index is the XOR of the entries for its bits. */
function buildTable(bitOffset: number): Int32Array {
  const table = new Int32Array(TABLE_LENGTH);
  for (let bit = 1; bit < TABLE_LENGTH; bit *= 2) {
    const bitEntry = shiftRegister(bit << bitOffset, 32);
    for (let index = 0; index < bit; index++) table[bit + index] = bitEntry ^ table[index];
  }
  return table;
}

/** Returns the CRC-32 of a stream, given its next bytes and the CRC-32 of the preceding ones. */
export function computeCrc32(bytes: Uint8Array, previousCrc = 0): number {
  const { low, high } = (cachedTables ??= { low: buildTable(0), high: buildTable(16) });
  const alignedBytes = bytes.byteOffset % 4 === 0 ? bytes : new Uint8Array(bytes);
  const wordCount = bytes.length >>> 2;
  // Every supported processor is little-endian.
  const words = new Int32Array(alignedBytes.buffer, alignedBytes.byteOffset, wordCount);

  let register = ~previousCrc;
  for (let index = 0; index < wordCount; index++) {
    register ^= words[index];
    register = low[register & 0xffff] ^ high[register >>> 16];
  }
  for (const byte of bytes.subarray(wordCount * 4)) register = shiftRegister(register ^ byte, 8);
  return ~register >>> 0;
}
