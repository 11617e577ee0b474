import { shareConcurrentCalls } from "@homeround/api-client";
import { fromByteArray, toByteArray } from "base64-js";

import type { DataAdapters } from "@/adapters/data-adapters";

const SECURE_STORE_KEY = "homeround.encryption-key.v1";

/** AES-GCM with the installation's key, which is created on first use in the secure store. */
export interface Encryption {
  /** Rejects while the secure store cannot be read. */
  ensureKey(): Promise<void>;
  encrypt(plaintext: Uint8Array): Promise<Uint8Array>;
  decrypt(ciphertext: Uint8Array): Promise<Uint8Array>;
}

export function createEncryption({ cipher, secureStore }: DataAdapters): Encryption {
  let key: Uint8Array | null = null;

  // A failed read throws: replacing an existing key would make every queued action unreadable.
  const loadKey = shareConcurrentCalls(async () => {
    const storedKey = await secureStore.getItem(SECURE_STORE_KEY);
    if (storedKey !== null) return toByteArray(storedKey);
    const newKey = await cipher.generateKey();
    await secureStore.setItem(SECURE_STORE_KEY, fromByteArray(newKey));
    return newKey;
  });

  async function getKey(): Promise<Uint8Array> {
    key ??= await loadKey();
    return key;
  }

  return {
    ensureKey: async () => void (await getKey()),
    encrypt: async (plaintext) => cipher.encrypt(await getKey(), plaintext),
    decrypt: async (ciphertext) => cipher.decrypt(await getKey(), ciphertext),
  };
}
