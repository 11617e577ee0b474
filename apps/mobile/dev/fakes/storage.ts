import type { KeyValueStore } from "@/adapters/data-adapters";

/** The part of the Web Storage API that the fakes need, so `localStorage` is a backend. */
export type StorageBackend = Pick<Storage, "getItem" | "setItem" | "removeItem" | "key" | "length">;

// The limits of AsyncStorage on Android.
const MAX_ENTRY_SIZE = 2 * 1024 * 1024;
const MAX_TOTAL_SIZE = 6 * 1024 * 1024;

export function createMemoryStorage(): StorageBackend {
  const values = new Map<string, string>();
  return {
    getItem: (key) => values.get(key) ?? null,
    setItem: (key, value) => void values.set(key, value),
    removeItem: (key) => void values.delete(key),
    key: (index) => [...values.keys()][index] ?? null,
    get length() {
      return values.size;
    },
  };
}

export interface FakeKeyValueStore extends KeyValueStore {
  setWritesFailing(isFailing: boolean): void;
  /** Makes reads of `key` fail, also after a restart. Null ends the failures. */
  setUnreadableKey(key: string | null): void;
}

export function createFakeKeyValueStore(
  backend: StorageBackend,
  prefix: string,
): FakeKeyValueStore {
  let areWritesFailing = false;
  const unreadableKeySetting = `unreadable-key:${prefix}`;
  const readValue = (key: string) => backend.getItem(prefix + key);

  function listKeys(): string[] {
    return Array.from({ length: backend.length }, (_, index) => backend.key(index) ?? "")
      .filter((key) => key.startsWith(prefix))
      .map((key) => key.slice(prefix.length));
  }

  return {
    async getItem(key) {
      if (key === backend.getItem(unreadableKeySetting)) throw new Error(`Cannot read key ${key}`);
      return readValue(key);
    },
    async setItem(key, value) {
      const totalSize = listKeys()
        .filter((otherKey) => otherKey !== key)
        .reduce((size, otherKey) => size + (readValue(otherKey)?.length ?? 0), value.length);
      if (areWritesFailing || value.length > MAX_ENTRY_SIZE || totalSize > MAX_TOTAL_SIZE) {
        throw new Error("database or disk is full (code 13 SQLITE_FULL)");
      }
      backend.setItem(prefix + key, value);
    },
    removeItem: async (key) => backend.removeItem(prefix + key),
    getAllKeys: async () => listKeys(),
    setWritesFailing(isFailing) {
      areWritesFailing = isFailing;
    },
    setUnreadableKey(key) {
      if (key === null) backend.removeItem(unreadableKeySetting);
      else backend.setItem(unreadableKeySetting, key);
    },
  };
}
