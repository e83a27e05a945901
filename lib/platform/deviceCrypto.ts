import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESEncryptionKey,
  AESSealedData,
  CryptoDigestAlgorithm,
  digestStringAsync,
  getRandomValues,
  randomUUID,
} from 'expo-crypto';
import type { Crypto } from '@/lib/services/ports/crypto';

export const deviceCrypto: Crypto = {
  createId: () => randomUUID(),
  createRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
  hashTexts: (texts) =>
    Promise.all(texts.map((text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text))),
  async encryptBytes(plaintext, key) {
    const sealedData = await aesEncryptAsync(plaintext, await AESEncryptionKey.import(key));
    return sealedData.combined();
  },
  async decryptBytes(sealedBytes, key) {
    const sealedData = AESSealedData.fromCombined(sealedBytes);
    const plaintext = await aesDecryptAsync(sealedData, await AESEncryptionKey.import(key));
    // Android returns its whole output buffer, whose size is only an upper bound.
    return plaintext.subarray(0, sealedBytes.length - sealedData.ivSize - sealedData.tagSize);
  },
};
