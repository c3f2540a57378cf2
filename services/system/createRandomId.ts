import { getRandomBytes } from 'expo-crypto';
import { v4 } from 'uuid';

const UUID_BYTE_COUNT = 16;

/** Hermes has no `crypto` global, so the random bytes are passed to uuid. */
export function createRandomId(): string {
  return v4({ random: getRandomBytes(UUID_BYTE_COUNT) });
}
