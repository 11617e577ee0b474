import type { KeyValueStore } from "@/adapters/data-adapters";
import { createSerialExecutor, type SerialExecutor } from "@/lib/serial-executor";

import type { Encryption } from "./encryption";
import { decodeEntry, encodeEntry } from "./entry-codec";

export interface CollectionFormat {
  name: string;
  /** The version of the values' shape. An entry of another version is unreadable. */
  version: number;
}

export interface Entry<Value> {
  id: string;
  value: Value;
  /** The stored size, in bytes. */
  size: number;
}

/** JSON values, each encrypted under its own key. Operations take effect in call order. */
export interface Collection<Value> {
  listIds(): Promise<string[]>;
  /** Returns null for an entry that is missing or unreadable. Rejects without the key. */
  read(id: string): Promise<Entry<Value> | null>;
  readAll(): Promise<{ entries: Entry<Value>[]; unreadableIds: string[] }>;
  /** Returns the stored size, in bytes. */
  write(id: string, value: Value): Promise<number>;
  remove(id: string): Promise<void>;
  removeAll(): Promise<void>;
}

/** The collections of one worker, or of the device. */
export interface Partition {
  openCollection<Value>(format: CollectionFormat): Collection<Value>;
}

export interface EncryptedStore {
  openPartition(ownerId: string): Partition;
}

export function createEncryptedStore(
  keyValueStore: KeyValueStore,
  encryption: Encryption,
): EncryptedStore {
  // One executor for each collection, so that a large cache write never delays a queue write.
  const executors = new Map<string, SerialExecutor>();

  function openCollection<Value>(ownerId: string, format: CollectionFormat): Collection<Value> {
    const prefix = `homeround/${ownerId}/${format.name}/`;
    const runSerially = executors.get(prefix) ?? createSerialExecutor();
    executors.set(prefix, runSerially);

    async function listIds(): Promise<string[]> {
      const keys = await keyValueStore.getAllKeys();
      return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
    }

    async function readEntry(id: string): Promise<Entry<Value> | null> {
      // A key that is unavailable for now must not make an intact entry count as unreadable.
      await encryption.ensureKey();
      try {
        const text = await keyValueStore.getItem(prefix + id);
        if (text === null) return null;
        const value = await decodeEntry<Value>(encryption, format.version, text);
        return { id, value, size: text.length };
      } catch {
        return null;
      }
    }

    return {
      listIds: () => runSerially(listIds),
      read: (id) => runSerially(() => readEntry(id)),
      readAll: () =>
        runSerially(async () => {
          const ids = await listIds();
          const entries = await Promise.all(ids.map(readEntry));
          return {
            entries: entries.filter((entry) => entry !== null),
            unreadableIds: ids.filter((_, index) => entries[index] === null),
          };
        }),
      write: (id, value) =>
        runSerially(async () => {
          const text = await encodeEntry(encryption, format.version, value);
          await keyValueStore.setItem(prefix + id, text);
          return text.length;
        }),
      remove: (id) => runSerially(() => keyValueStore.removeItem(prefix + id)),
      removeAll: () =>
        runSerially(async () => {
          const ids = await listIds();
          await Promise.all(ids.map((id) => keyValueStore.removeItem(prefix + id)));
        }),
    };
  }

  return {
    openPartition: (ownerId) => ({ openCollection: (format) => openCollection(ownerId, format) }),
  };
}
