import { createCipheriv, createDecipheriv, hash, randomBytes, randomUUID } from 'node:crypto';
import type { Crypto } from '@/lib/services/ports/crypto';

const NONCE_LENGTH = 12;
const TAG_LENGTH = 16;

/** The same algorithms as expo-crypto, whose Jest mock returns empty values. */
export const nodeCrypto: Crypto = {
  createId: () => randomUUID(),
  createRandomBytes: (byteCount) => new Uint8Array(randomBytes(byteCount)),
  hashTexts: async (texts) => texts.map((text) => hash('sha256', text)),
  async encryptBytes(plaintext, key) {
    const nonce = randomBytes(NONCE_LENGTH);
    const cipher = createCipheriv('aes-128-gcm', key, nonce);
    return new Uint8Array(
      Buffer.concat([nonce, cipher.update(plaintext), cipher.final(), cipher.getAuthTag()]),
    );
  },
  async decryptBytes(sealedBytes, key) {
    const decipher = createDecipheriv('aes-128-gcm', key, sealedBytes.subarray(0, NONCE_LENGTH));
    decipher.setAuthTag(sealedBytes.subarray(-TAG_LENGTH));
    const ciphertext = sealedBytes.subarray(NONCE_LENGTH, -TAG_LENGTH);
    return new Uint8Array(Buffer.concat([decipher.update(ciphertext), decipher.final()]));
  },
};
