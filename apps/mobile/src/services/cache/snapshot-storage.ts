import { hashKey, partialMatchKey, type QueryKey } from "@tanstack/react-query";

import type { Snapshot } from "@/lib/query-state";
import { createSerialExecutor } from "@/lib/serial-executor";
import { logFailure } from "@/services/log-failure";
import { queryKeys } from "@/services/query-keys";
import type { Partition } from "@/services/storage/encrypted-store";

/** Half of what AsyncStorage holds on Android. The other half is reserved for the queue. */
export const MAX_CACHE_SIZE_BYTES = 3 * 1024 * 1024;
/** Android can write an entry above 2 MB, but cannot read it back. */
const MAX_ENTRY_SIZE_BYTES = 1024 * 1024;

const LAUNCH_KEY_PREFIXES = [queryKeys.me, queryKeys.lastSync, queryKeys.allVisits];
/** From the last to be evicted to the first. Any other key is evicted before these. */
const KEY_PREFIXES_BY_PRIORITY = [
  ...LAUNCH_KEY_PREFIXES,
  queryKeys.directory,
  queryKeys.allServiceUsers,
  queryKeys.allMars,
];

function getEvictionRank(queryKey: QueryKey): number {
  const index = KEY_PREFIXES_BY_PRIORITY.findIndex((prefix) => partialMatchKey(queryKey, prefix));
  return index === -1 ? KEY_PREFIXES_BY_PRIORITY.length : index;
}

/** Whether the first screen needs the query. */
export function isLaunchQuery(queryKey: QueryKey): boolean {
  return getEvictionRank(queryKey) < LAUNCH_KEY_PREFIXES.length;
}

function parseQueryKey(id: string): QueryKey {
  return JSON.parse(id) as QueryKey;
}

/** The stored copy of the query cache: one entry for each query, within a size budget. */
export interface SnapshotStorage {
  listQueryKeys(): Promise<QueryKey[]>;
  read(queryKey: QueryKey): Promise<Snapshot<unknown> | null>;
  write(queryKey: QueryKey, snapshot: Snapshot<unknown>): void;
  remove(queryKey: QueryKey): void;
  /** Resolves once all earlier calls have taken effect. */
  flush(): Promise<void>;
  /** Evicts the least important kind of entry. Returns false when only launch queries are left. */
  freeSpace(): Promise<boolean>;
  removeAll(): Promise<void>;
}

export function createSnapshotStorage(storage: Partition): SnapshotStorage {
  const collection = storage.openCollection<Snapshot<unknown>>({ name: "cache", version: 1 });
  const runSerially = createSerialExecutor();
  const sizesById = new Map<string, number>();

  async function removeEntry(id: string): Promise<void> {
    sizesById.delete(id);
    await collection.remove(id).catch(logFailure("Removing a cache entry"));
  }

  function listEntriesByRank(): { id: string; size: number; rank: number }[] {
    return [...sizesById]
      .map(([id, size]) => ({ id, size, rank: getEvictionRank(parseQueryKey(id)) }))
      .sort((a, b) => a.rank - b.rank);
  }

  async function freeSpace(): Promise<boolean> {
    const entries = listEntriesByRank().filter(({ rank }) => rank >= LAUNCH_KEY_PREFIXES.length);
    for (const { id, rank } of entries) {
      if (rank === entries.at(-1)?.rank) await removeEntry(id);
    }
    return entries.length > 0;
  }

  async function enforceSizeLimits(): Promise<void> {
    let totalSize = 0;
    for (const { id, size } of listEntriesByRank()) {
      const isWithinLimits =
        size <= MAX_ENTRY_SIZE_BYTES && totalSize + size <= MAX_CACHE_SIZE_BYTES;
      if (isWithinLimits) totalSize += size;
      else await removeEntry(id);
    }
  }

  async function writeEntry(id: string, snapshot: Snapshot<unknown>): Promise<void> {
    try {
      sizesById.set(id, await collection.write(id, snapshot));
    } catch {
      // The previous snapshot may lack actions that are about to leave the queue. No action
      // affects `GET /me`, and an offline launch needs it.
      if (id !== hashKey(queryKeys.me)) await removeEntry(id);
    }
    await enforceSizeLimits();
  }

  async function readEntry(id: string): Promise<Snapshot<unknown> | null> {
    const entry = await collection.read(id);
    if (entry) sizesById.set(id, entry.size);
    else await removeEntry(id);
    return entry?.value ?? null;
  }

  return {
    listQueryKeys: async () => (await collection.listIds()).map(parseQueryKey),
    read: (queryKey) => runSerially(() => readEntry(hashKey(queryKey))),
    write: (queryKey, snapshot) => void runSerially(() => writeEntry(hashKey(queryKey), snapshot)),
    remove: (queryKey) => void runSerially(() => removeEntry(hashKey(queryKey))),
    flush: () => runSerially(() => Promise.resolve()),
    freeSpace: () => runSerially(freeSpace),
    removeAll: () =>
      runSerially(() => {
        sizesById.clear();
        return collection.removeAll();
      }),
  };
}
