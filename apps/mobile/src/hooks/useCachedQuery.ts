import { useQuery } from "@tanstack/react-query";
import { useCallback, useMemo } from "react";
import { useStore } from "zustand";

import { useRuntime, useWorkerScope } from "@/contexts/RuntimeContext";
import type { QueryState, Snapshot } from "@/lib/query-state";
import { isAccessDenied } from "@/services/cache/query-cache";
import type { QueryDefinition } from "@/services/cache/query-definition";

interface SnapshotQuery<Data> {
  snapshot: Snapshot<Data> | undefined;
  error: Error | null;
  refetch: () => Promise<void>;
}

export function useSnapshotQuery<Data>(definition: QueryDefinition<Data>): SnapshotQuery<Data> {
  const { cache, processor } = useWorkerScope();
  const { data, error, refetch: refetchQuery } = useQuery(cache.getQueryOptions(definition));
  const refetch = useCallback(async () => {
    void processor.run();
    await refetchQuery();
  }, [processor, refetchQuery]);
  return { snapshot: data, error, refetch };
}

/** Combines a query with the `data` that a screen derives from its snapshot. */
export function useQueryState<Data>(
  { snapshot, error, refetch }: SnapshotQuery<unknown>,
  data: Data | undefined,
): QueryState<Data> {
  const isOffline = useStore(useRuntime().networkStore, (state) => state.isOffline);
  const fetchedAtMs = snapshot?.fetchedAtMs;

  return useMemo(() => {
    if (isAccessDenied(error)) return { status: "denied", refetch };
    if (data !== undefined && fetchedAtMs !== undefined) {
      const isStale = isOffline || error !== null;
      return { status: "content", data, updatedAt: new Date(fetchedAtMs), isStale, refetch };
    }
    if (isOffline) return { status: "offline", refetch };
    return { status: error ? "error" : "loading", refetch };
  }, [data, error, fetchedAtMs, isOffline, refetch]);
}

/** Fetches through the worker's stored cache, and yields the one state that a screen draws. */
export function useCachedQuery<Data>(definition: QueryDefinition<Data>): QueryState<Data> {
  const query = useSnapshotQuery(definition);
  return useQueryState(query, query.snapshot?.data);
}
