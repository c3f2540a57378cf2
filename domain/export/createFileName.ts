import { strToU8 } from 'fflate';
import { replaceControlCharacters } from '@/domain/text/replaceControlCharacters';
import { splitGraphemes } from '@/domain/text/splitGraphemes';

/** File systems allow 255 bytes; the rest is left for the extension and a copy's suffix. */
const MAX_BASE_NAME_BYTE_COUNT = 200;
const RESERVED_CHARACTER_PATTERN = /[\s/\\:*?"<>|]+/g;
const WINDOWS_DEVICE_NAME_PATTERN = /^(con|prn|aux|nul|com\d|lpt\d)(?=\.|$)/i;

function truncateToByteCount(text: string, maxByteCount: number): string {
  let byteCount = 0;
  return splitGraphemes(text)
    .filter((grapheme) => (byteCount += strToU8(grapheme).length) <= maxByteCount)
    .join('');
}

/** Returns a name that is valid on iOS, Android, Windows and cloud drives. extension has no dot. */
export function createFileName(title: string, extension: string): string {
  const validText = replaceControlCharacters(title).replace(RESERVED_CHARACTER_PATTERN, ' ');
  const baseName = truncateToByteCount(validText, MAX_BASE_NAME_BYTE_COUNT)
    .replace(/^[ .]+|[ .]+$/g, '')
    .replace(WINDOWS_DEVICE_NAME_PATTERN, '$1_');
  return `${baseName || 'Plan'}.${extension}`;
}
