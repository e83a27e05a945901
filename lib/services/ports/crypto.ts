export type Crypto = {
  /** Returns a random UUID. */
  createId: () => string;
  createRandomBytes: (byteCount: number) => Uint8Array;
  /** Returns the SHA-256 digest of each text's UTF-8 bytes, in lower-case hexadecimal. */
  hashTexts: (texts: readonly string[]) => Promise<string[]>;
  /** Encrypts with AES-GCM and returns the 12-byte nonce, the ciphertext and the 16-byte tag. */
  encryptBytes: (plaintext: Uint8Array, key: Uint8Array) => Promise<Uint8Array>;
  /** Rejects when `key` is wrong or `sealedBytes` was altered. */
  decryptBytes: (sealedBytes: Uint8Array, key: Uint8Array) => Promise<Uint8Array>;
};
