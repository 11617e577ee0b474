import { type ApiClient, ApiError } from "@homeround/api-client";
import { QueryCache, QueryClient, type QueryKey } from "@tanstack/react-query";

import type { Snapshot } from "@/lib/query-state";
import { findContainedRevision } from "@/lib/queued-action";
import type { ServerClock } from "@/services/http/server-clock";
import type { ActionQueue } from "@/services/queue/action-queue";
import type { Partition } from "@/services/storage/encrypted-store";

import type { QueryDefinition } from "./query-definition";
import { createSnapshotStorage, isLaunchQuery, type SnapshotStorage } from "./snapshot-storage";

/** A screen that opens refetches data older than this. */
const STALE_TIME_MS = 30_000;

interface SnapshotQueryOptions<Data> {
  queryKey: QueryKey;
  queryFn: () => Promise<Snapshot<Data>>;
}

/** One worker's TanStack Query cache. Queries made from a `QueryDefinition` are also stored. */
export interface WorkerCache {
  queryClient: QueryClient;
  snapshotStorage: SnapshotStorage;
  /** Resolves once the snapshots that the first screen does not need are in memory too. */
  restoration: Promise<void>;
  getQueryOptions<Data>(definition: QueryDefinition<Data>): SnapshotQueryOptions<Data>;
  getSnapshot<Data>(definition: QueryDefinition<Data>): Snapshot<Data> | undefined;
  /** Caches and stores `data` as if it had just been fetched. Only for data that no action affects. */
  setData(queryKey: QueryKey, data: unknown): void;
  /** Empties the memory. Nothing is written to storage once it has resolved. */
  close(): Promise<void>;
}

interface CacheOptions {
  api: ApiClient;
  queue: ActionQueue;
  serverClock: ServerClock;
  storage: Partition;
}

export function isAccessDenied(error: unknown): boolean {
  return error instanceof ApiError && (error.status === 403 || error.status === 404);
}

export function isSnapshot(data: unknown): data is Snapshot<unknown> {
  return typeof data === "object" && data !== null && "fetchedAtMs" in data;
}

function createQueryClient(snapshotStorage: SnapshotStorage): QueryClient {
  const queryCache = new QueryCache({
    onError(error, query) {
      if (!isAccessDenied(error)) return;
      query.setState({ data: undefined });
      snapshotStorage.remove(query.queryKey);
    },
  });
  // Requests ignore the connectivity flag, which can be wrong. Periodic synchronisation replaces
  // the library's retries, and pruning replaces its garbage collection.
  const sharedOptions = { networkMode: "always", retry: false, gcTime: Infinity } as const;
  return new QueryClient({
    queryCache,
    defaultOptions: {
      queries: { ...sharedOptions, staleTime: STALE_TIME_MS },
      mutations: sharedOptions,
    },
  });
}

export async function loadWorkerCache(options: CacheOptions): Promise<WorkerCache> {
  const { api, queue, serverClock } = options;
  const snapshotStorage = createSnapshotStorage(options.storage);
  const queryClient = createQueryClient(snapshotStorage);
  let isClosed = false;

  function createSnapshot<Data>(data: Data, revision: number): Snapshot<Data> {
    return { data, revision, fetchedAtMs: serverClock.getCurrentTime().getTime() };
  }

  async function restoreSnapshots(queryKeys: QueryKey[]): Promise<void> {
    for (const queryKey of queryKeys) {
      const snapshot = await snapshotStorage.read(queryKey);
      if (!snapshot || isClosed || queryClient.getQueryData(queryKey) !== undefined) continue;
      const revision = findContainedRevision(queue.store.getState().actions, snapshot);
      queryClient.setQueryData(queryKey, { ...snapshot, revision }, { updatedAt: 0 });
    }
  }

  const unsubscribe = queryClient.getQueryCache().subscribe((event) => {
    const { queryKey, state } = event.query;
    if (event.type === "removed") snapshotStorage.remove(queryKey);
    const hasNewData =
      event.type === "updated" && event.action.type === "success" && state.dataUpdatedAt > 0;
    if (hasNewData && isSnapshot(state.data)) snapshotStorage.write(queryKey, state.data);
  });

  const storedKeys = await snapshotStorage.listQueryKeys();
  await restoreSnapshots(storedKeys.filter(isLaunchQuery));

  return {
    queryClient,
    snapshotStorage,
    restoration: restoreSnapshots(storedKeys.filter((queryKey) => !isLaunchQuery(queryKey))),
    getQueryOptions: ({ queryKey, fetchData }) => ({
      queryKey,
      async queryFn() {
        const revision = queue.getRevision();
        return createSnapshot(await fetchData(api), revision);
      },
    }),
    getSnapshot: ({ queryKey }) => queryClient.getQueryData(queryKey),
    setData(queryKey, data) {
      queryClient.setQueryData(queryKey, createSnapshot(data, queue.getRevision()));
    },
    async close() {
      isClosed = true;
      unsubscribe();
      queryClient.clear();
      await snapshotStorage.flush();
    },
  };
}
