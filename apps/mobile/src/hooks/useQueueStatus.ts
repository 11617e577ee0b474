import { useStore } from "zustand";

import { useRuntime, useWorkerScope } from "@/contexts/RuntimeContext";
import type { Snapshot } from "@/lib/query-state";
import { isPending, type QueuedAction } from "@/lib/queued-action";
import { queryKeys } from "@/services/query-keys";

import { useCacheSelector } from "./useCacheSelector";
import { useUnsentPhotoSets } from "./usePackPhotos";

export interface QueueStatus {
  isOffline: boolean;
  isSending: boolean;
  pendingActions: QueuedAction[];
  /** Pending actions and unsent sets of pack photos. */
  pendingCount: number;
  /** As `pendingCount`, without photos that the server refused. */
  queuedCount: number;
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
  const photoSets = useUnsentPhotoSets();
  const queuedPhotoSets = photoSets.filter(({ status }) => status === "queued");

  return {
    isOffline,
    isSending,
    pendingActions,
    pendingCount: pendingActions.length + photoSets.length,
    queuedCount: pendingActions.length + queuedPhotoSets.length,
    lastSyncedAt: lastSync ? new Date(lastSync.fetchedAtMs) : null,
    sendNow: synchronise,
  };
}
