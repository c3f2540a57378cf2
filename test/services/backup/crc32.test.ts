import * as fc from 'fast-check';
import { crc32 } from 'node:zlib';
import { computeCrc32 } from '@/services/backup/crc32';

describe('computeCrc32', () => {
  it('returns the standard check value', () => {
    expect(computeCrc32(new TextEncoder().encode('123456789'))).toBe(0xcbf43926);
  });

  it('agrees with zlib wherever the input is split', () => {
    const property = fc.property(
      fc.uint8Array({ maxLength: 300, size: 'max' }),
      fc.nat(20),
      (bytes, splitIndex) => {
        const firstCrc = computeCrc32(bytes.subarray(0, splitIndex));

        expect(computeCrc32(bytes.subarray(splitIndex), firstCrc)).toBe(crc32(bytes));
      },
    );

    fc.assert(property, { seed: 1, numRuns: 300 });
  });
});
