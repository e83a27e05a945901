import { fromBase32crockford, toBase32crockford } from '@exodus/bytes/base32.js';
import { crc32 } from '@exodus/bytes/crc.js';
import { z } from 'zod';
import { splitIntoChunks } from '../collections';

export const KEY_BYTE_COUNT = 16;
const CHECKSUM_BYTE_COUNT = 4;
const CODE_LENGTH = 32;
const GROUP_LENGTH = 4;

/** Returns the key and its CRC-32 in Crockford's base 32, as eight groups joined by hyphens. */
export function formatRecoveryCode(key: Uint8Array): string {
  const bytes = new Uint8Array(KEY_BYTE_COUNT + CHECKSUM_BYTE_COUNT);
  bytes.set(key);
  new DataView(bytes.buffer).setUint32(KEY_BYTE_COUNT, crc32(key));
  return splitIntoChunks([...toBase32crockford(bytes)], GROUP_LENGTH)
    .map((group) => group.join(''))
    .join('-');
}

/** The alphabet has no I, L, O or U. The decoder itself reads I and L as 1, and O as 0. */
function normalizeCode(text: string): string {
  return text
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[^0-9A-Z]/g, '')
    .replaceAll('U', 'V');
}

function hasValidChecksum(bytes: Uint8Array): boolean {
  const checksum = new DataView(bytes.buffer, bytes.byteOffset).getUint32(KEY_BYTE_COUNT);
  return checksum === crc32(bytes.subarray(0, KEY_BYTE_COUNT));
}

/** Converts a typed recovery code to its key. The messages are shown beside the field. */
export const recoveryCodeSchema = z
  .string()
  .transform(normalizeCode)
  .refine((code) => code.length === CODE_LENGTH, `A code has ${CODE_LENGTH} letters and digits.`)
  .transform((code) => fromBase32crockford(code))
  .refine(hasValidChecksum, 'There’s a typo in this code. Check each group.')
  .transform((bytes): Uint8Array => bytes.slice(0, KEY_BYTE_COUNT));
