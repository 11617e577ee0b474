import { gcm } from "@noble/ciphers/aes";
import { managedNonce, randomBytes } from "@noble/ciphers/webcrypto";
import { sha256 } from "@noble/hashes/sha2";
import { bytesToHex, utf8ToBytes } from "@noble/hashes/utils";

import type { Cipher } from "@/adapters/data-adapters";

const KEY_SIZE_BYTES = 32;
const createAesGcm = managedNonce(gcm);

/** AES-GCM in JavaScript. Unlike Web Crypto it uses no thread, so it works under fake timers. */
export const fakeCipher: Cipher = {
  generateKey: async () => randomBytes(KEY_SIZE_BYTES),
  encrypt: async (key, plaintext) => createAesGcm(key).encrypt(plaintext),
  decrypt: async (key, ciphertext) => createAesGcm(key).decrypt(ciphertext),
  computeSha256: async (text) => bytesToHex(sha256(utf8ToBytes(text))),
  createUuid: () => crypto.randomUUID(),
};
