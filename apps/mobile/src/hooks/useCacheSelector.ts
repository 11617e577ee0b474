import { notifyManager, type QueryClient } from "@tanstack/react-query";
import { useCallback, useSyncExternalStore } from "react";

import { useWorkerScope } from "@/contexts/RuntimeContext";

/** Reads the query cache without fetching. `select` must return a value that the cache holds. */
export function useCacheSelector<Value>(select: (queryClient: QueryClient) => Value): Value {
  const { queryClient } = useWorkerScope();
  const subscribe = useCallback(
    (listener: () => void) =>
      queryClient.getQueryCache().subscribe(notifyManager.batchCalls(listener)),
    [queryClient],
  );
  return useSyncExternalStore(subscribe, () => select(queryClient));
}
