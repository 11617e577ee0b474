/** The device interfaces of the data layer, which needs neither React nor React Native. */
import type { FileStore } from "./file-store";

export type Unsubscribe = () => void;

export interface SecureStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface KeyValueStore extends SecureStore {
  getAllKeys(): Promise<readonly string[]>;
}

/** AES-256-GCM. A ciphertext is the 12-byte nonce, the encrypted bytes and the 16-byte tag. */
export interface Cipher {
  generateKey(): Promise<Uint8Array>;
  encrypt(key: Uint8Array, plaintext: Uint8Array): Promise<Uint8Array>;
  /** Rejects when `ciphertext` was modified or made with another key. */
  decrypt(key: Uint8Array, ciphertext: Uint8Array): Promise<Uint8Array>;
  /** Returns the digest of the UTF-8 bytes of `text`, in lower-case hexadecimal. */
  computeSha256(text: string): Promise<string>;
  createUuid(): string;
}

export interface Connectivity {
  /** Calls `listener` with the current flag and after each change. The flag can be wrong. */
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}

export interface AppStateMonitor {
  /** Calls `listener` when the app enters or leaves the foreground. */
  subscribe(listener: (isActive: boolean) => void): Unsubscribe;
}

export interface Clock {
  /** The device's uncorrected time, in epoch milliseconds. */
  now(): number;
  /** Returns a function that cancels the call. */
  schedule(callback: () => void, delayMs: number): () => void;
}

export interface Http {
  baseUrl: string;
  fetch(request: Request, init?: { signal: AbortSignal; redirect: "error" }): Promise<Response>;
}

export interface DataAdapters {
  secureStore: SecureStore;
  keyValueStore: KeyValueStore;
  fileStore: FileStore;
  cipher: Cipher;
  connectivity: Connectivity;
  appState: AppStateMonitor;
  clock: Clock;
  http: Http;
}
