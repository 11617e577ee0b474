import { useStore } from "zustand";

import { useRuntime, useWorkerScope } from "@/contexts/RuntimeContext";
import type { Snapshot } from "@/lib/query-state";
import { isPending, type QueuedAction } from "@/lib/queued-action";
import { queryKeys } from "@/services/query-keys";

import { useCacheSelector } from "./useCacheSelector";

export interface QueueStatus {
  isOffline: boolean;
  isSending: boolean;
  pendingActions: QueuedAction[];
  pendingCount: number;
  lastSyncedAt: Date | null;
  sendNow: () => Promise<void>;
}

export function useQueueStatus(): QueueStatus {
  const { networkStore, synchronise } = useRuntime();
  const isOffline = useStore(networkStore, (state) => state.isOffline);
  const { actions, isSending } = useStore(useWorkerScope().queue.store);
  const lastSync = useCacheSelector((queryClient) =>
    queryClient.getQueryData<Snapshot<null>>(queryKeys.lastSync),
  );
  const pendingActions = actions.filter(isPending);

  return {
    isOffline,
    isSending,
    pendingActions,
    pendingCount: pendingActions.length,
    lastSyncedAt: lastSync ? new Date(lastSync.fetchedAtMs) : null,
    sendNow: synchronise,
  };
}
