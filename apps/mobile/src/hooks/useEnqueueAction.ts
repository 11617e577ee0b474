import { useWorkerScope } from "@/contexts/RuntimeContext";
import type { EnqueueAction } from "@/services/queue/enqueue-action";

/** The one write path for care actions. `SyncDialogs` tells the worker when a save has failed. */
export function useEnqueueAction(): EnqueueAction {
  return useWorkerScope().enqueueAction;
}
