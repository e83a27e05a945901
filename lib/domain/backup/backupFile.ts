import { crc32 } from '@exodus/bytes/crc.js';
import { utf8fromString } from '@exodus/bytes/utf8.js';
import { BackupError, type BackupProblem } from './backupError';

const FORMAT_VERSION = 1;

export const MAX_BACKUP_MEGABYTES = 64;
export const MAX_BACKUP_BYTE_COUNT = MAX_BACKUP_MEGABYTES * 1_000_000;

// Every version has this header, so an older release distinguishes "newerVersion" from "altered".
const SIGNATURE = utf8fromString('TFBACKUP');
/** Each field is a big-endian 32-bit unsigned integer. */
const OFFSETS = { version: 8, encryption: 12, payloadLength: 16, payloadCrc: 20, headerCrc: 24 };
const HEADER_LENGTH = 28;

export type BackupFile = { isEncrypted: boolean; payload: Uint8Array };

export function encodeBackupFile({ isEncrypted, payload }: BackupFile): Uint8Array {
  const byteCount = HEADER_LENGTH + payload.length;
  if (byteCount > MAX_BACKUP_BYTE_COUNT)
    throw new BackupError('tooLarge', `byteCount ${byteCount} exceeds ${MAX_BACKUP_BYTE_COUNT}`);
  const bytes = new Uint8Array(byteCount);
  const view = new DataView(bytes.buffer);
  bytes.set(SIGNATURE);
  view.setUint32(OFFSETS.version, FORMAT_VERSION);
  view.setUint32(OFFSETS.encryption, Number(isEncrypted));
  view.setUint32(OFFSETS.payloadLength, payload.length);
  view.setUint32(OFFSETS.payloadCrc, crc32(payload));
  view.setUint32(OFFSETS.headerCrc, crc32(bytes.subarray(0, OFFSETS.headerCrc)));
  bytes.set(payload, HEADER_LENGTH);
  return bytes;
}

/** The checksum covers the payload as stored, so damage is never mistaken for a wrong key. */
export function decodeBackupFile(bytes: Uint8Array): BackupFile | { problem: BackupProblem } {
  if (!SIGNATURE.every((byte, index) => bytes[index] === byte)) return { problem: 'notBackup' };
  if (bytes.length < HEADER_LENGTH) return { problem: 'truncated' };

  const view = new DataView(bytes.buffer, bytes.byteOffset, HEADER_LENGTH);
  if (view.getUint32(OFFSETS.headerCrc) !== crc32(bytes.subarray(0, OFFSETS.headerCrc)))
    return { problem: 'altered' };
  if (view.getUint32(OFFSETS.version) > FORMAT_VERSION) return { problem: 'newerVersion' };

  const payload = bytes.subarray(HEADER_LENGTH);
  if (payload.length < view.getUint32(OFFSETS.payloadLength)) return { problem: 'truncated' };
  if (view.getUint32(OFFSETS.payloadCrc) !== crc32(payload)) return { problem: 'altered' };
  return { isEncrypted: view.getUint32(OFFSETS.encryption) === 1, payload };
}
