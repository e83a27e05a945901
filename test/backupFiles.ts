import { crc32, deflateRawSync } from 'node:zlib';

// These follow docs/backup-and-export.md and share no code with the app's own encoder.

export const HEADER_LENGTH = 28;

export function wrapPayload(payload: Uint8Array, version = 1) {
  const header = Buffer.alloc(HEADER_LENGTH);
  header.write('TFBACKUP');
  header.writeUInt32BE(version, 8);
  header.writeUInt32BE(payload.length, 16);
  header.writeUInt32BE(crc32(payload), 20);
  header.writeUInt32BE(crc32(header.subarray(0, 24)), 24);
  return Buffer.concat([header, payload]);
}

export function buildBackupFile(jsonLines: string, version = 1) {
  return wrapPayload(deflateRawSync(jsonLines), version);
}

export function invertByte(bytes: Uint8Array, byteIndex: number) {
  return bytes.map((byte, index) => (index === byteIndex ? ~byte : byte));
}
