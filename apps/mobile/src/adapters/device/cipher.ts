import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESEncryptionKey,
  AESSealedData,
  CryptoDigestAlgorithm,
  digestStringAsync,
  randomUUID,
} from "expo-crypto";

import type { Cipher } from "@/adapters/data-adapters";

// Every argument is bytes: expo-crypto reads a string as base64, and on Android
// AESSealedData.fromCombined accepts no string.
export const deviceCipher: Cipher = {
  async generateKey() {
    const key = await AESEncryptionKey.generate();
    return key.bytes();
  },
  async encrypt(key, plaintext) {
    const sealedData = await aesEncryptAsync(plaintext, await AESEncryptionKey.import(key));
    return sealedData.combined();
  },
  async decrypt(key, ciphertext) {
    const sealedData = AESSealedData.fromCombined(ciphertext);
    return aesDecryptAsync(sealedData, await AESEncryptionKey.import(key));
  },
  computeSha256: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
  createUuid: () => randomUUID(),
};
