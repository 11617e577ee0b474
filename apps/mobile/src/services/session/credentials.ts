import type { SecureStore } from "@/adapters/data-adapters";
import { createSerialExecutor } from "@/lib/serial-executor";

const SECURE_STORE_KEY = "homeround.session.v1";

export interface Credentials {
  workerId: string;
  accessToken: string;
  refreshToken: string;
  /** The corrected time of the worker's last touch, in epoch milliseconds. */
  lastActivityAtMs: number;
}

export interface CredentialStorage {
  read(): Promise<Credentials | null>;
  write(credentials: Credentials): Promise<void>;
  remove(): Promise<void>;
}

export function createCredentialStorage(secureStore: SecureStore): CredentialStorage {
  // In call order, so that a slow write cannot bring back a session that has ended.
  const runSerially = createSerialExecutor();
  return {
    async read() {
      const text = await runSerially(() => secureStore.getItem(SECURE_STORE_KEY));
      return text === null ? null : (JSON.parse(text) as Credentials);
    },
    write: (credentials) =>
      runSerially(() => secureStore.setItem(SECURE_STORE_KEY, JSON.stringify(credentials))),
    remove: () => runSerially(() => secureStore.removeItem(SECURE_STORE_KEY)),
  };
}
